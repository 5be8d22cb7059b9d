import type { Protocol } from '@tankside/domain/model';
import { getProtocolUsage, saveProtocol } from '@tankside/domain/protocols';
import type { TestLab } from '@tankside/domain/testing';

import { LAB_AGE_DAYS, type DemoStep } from '../DemoLabBuilder';

const ANIMAL_PROTOCOLS = {
  colony: {
    title: 'AUP-0112 Breeding colony and line maintenance',
    usageRatio: 0.58,
    remainingDayCount: 410,
  },
  heart: {
    title: 'AUP-0147 Heart and vessel regeneration',
    usageRatio: 0.95,
    remainingDayCount: 195,
  },
  neural: {
    title: 'AUP-0203 Neural circuits of larval behaviour',
    usageRatio: 0.36,
    remainingDayCount: 41,
  },
  tumour: {
    title: 'AUP-0231 Tumour suppressor pilot study',
    usageRatio: 1,
    remainingDayCount: 280,
  },
};

const PROTOCOL_BODY = `Approved for **zebrafish** of all life stages, kept in the main fish room and the nursery.

## Approved procedures

- Natural spawning, and raising the offspring
- Fin clips under anaesthesia, for genotyping
- Live imaging of anaesthetized larvae

## Humane endpoints

A fish that cannot swim upright or has stopped feeding is euthanized the same day.`;

export type DemoProtocolName = keyof typeof ANIMAL_PROTOCOLS;

export function getDemoProtocol(lab: TestLab, name: DemoProtocolName): Protocol {
  const protocol = lab.state.protocol
    .getAll()
    .find(({ title }) => title === ANIMAL_PROTOCOLS[name].title);
  if (!protocol) throw new Error(`protocol ${name} does not exist yet`);
  return protocol;
}

export const scheduleAnimalProtocols: DemoStep = (builder) => {
  const { lab } = builder;
  for (const { title, usageRatio, remainingDayCount } of Object.values(ANIMAL_PROTOCOLS)) {
    builder.scheduleAction({ daysAgo: LAB_AGE_DAYS, hour: 11 }, () => {
      const validUntil = builder.getDate(remainingDayCount);
      const { protocolId } = lab.runCommand(
        saveProtocol,
        { title, kind: 'animalProtocol', validUntil, body: PROTOCOL_BODY },
        lab.manager,
      );
      // After every other action, so that the ratio holds whichever stocks the other steps add.
      builder.scheduleAction({ daysAgo: 0, hour: 24 }, () =>
        setFishLimit(lab, protocolId, usageRatio),
      );
    });
  }
};

function setFishLimit(lab: TestLab, protocolId: string, usageRatio: number): void {
  const protocol = lab.getRow('protocol', protocolId);
  const { title, kind } = protocol;
  const { usedCount } = getProtocolUsage(lab.state, protocol);
  const approvedFishLimit = Math.max(usedCount, Math.floor(usedCount / usageRatio / 10) * 10);
  lab.runCommand(saveProtocol, { protocolId, title, kind, approvedFishLimit }, lab.manager);
}

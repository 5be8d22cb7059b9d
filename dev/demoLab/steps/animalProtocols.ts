import { createChangeSet, editRecord } from '@tankside/domain/commands';
import type { Protocol } from '@tankside/domain/model';
import { stocksByProtocolId } from '@tankside/domain/state';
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
      const { id } = lab.insertRecord(
        'protocol',
        { title, kind: 'animalProtocol', validUntil },
        lab.manager,
      );
      // After every other action, so that the ratio holds whichever stocks the other steps add.
      builder.scheduleAction({ daysAgo: 0, hour: 24 }, () => setFishLimit(lab, id, usageRatio));
    });
  }
};

function setFishLimit(lab: TestLab, protocolId: string, usageRatio: number): void {
  const usedCount = lab.state.stock
    .findBy(stocksByProtocolId, protocolId)
    .filter((stock) => stock.origin !== 'distributed')
    .reduce((sum, stock) => sum + stock.initialCount, 0);
  const approvedFishLimit = Math.max(usedCount, Math.floor(usedCount / usageRatio / 10) * 10);
  const edit = editRecord('protocol', lab.getRow('protocol', protocolId), { approvedFishLimit });
  lab.applyChangeSet(createChangeSet(lab.getContext(), { records: [edit] }), lab.manager);
}

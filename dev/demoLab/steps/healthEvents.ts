import { voidEvents } from '@tankside/domain/commands';
import { HEALTH_SIGNS, logDeath, logSickness } from '@tankside/domain/health';
import type { TankAssignment } from '@tankside/domain/model';
import { recountFish } from '@tankside/domain/tanks';
import type { TestLab } from '@tankside/domain/testing';

import type { DemoStep } from '../DemoLabBuilder';
import type { SeededRandom } from '../SeededRandom';

/** A year of daily findings, a few recounts, one voided mistake and one tank with repeated deaths. */
export const scheduleHealthEvents: DemoStep = (builder, random) => {
  const { lab } = builder;
  for (let daysAgo = 365; daysAgo >= 0; daysAgo--) {
    const findingCount = random.drawInteger(1, 3);
    for (let index = 0; index < findingCount; index++)
      builder.scheduleAction({ daysAgo, hour: 8 + 1.5 * random.drawFraction() }, () =>
        logFinding(lab, random),
      );
  }

  for (let daysAgo = 340; daysAgo >= 0; daysAgo -= 16) {
    builder.scheduleAction({ daysAgo, hour: 15 }, () => {
      const { tankId, count } = pickStockedTank(lab, random);
      lab.runCommand(
        recountFish,
        { tankId, count: count + random.pickItem([-2, -1, -1, 1]) },
        lab.manager,
      );
    });
  }

  builder.scheduleAction({ daysAgo: 6, hour: 10 }, () => {
    const { tankId } = pickStockedTank(lab, random);
    const { eventId } = lab.runCommand(logDeath, { tankId, count: 11 }, lab.member);
    lab.runCommand(voidEvents, { eventType: 'healthEvent', eventIds: [eventId] }, lab.member);
  });

  builder.scheduleAction({ daysAgo: 5, hour: 8 }, () => {
    const { tankId } = pickStockedTank(lab, random);
    for (const daysAgo of [4, 2, 1]) {
      builder.scheduleAction({ daysAgo, hour: 8.5 }, () => {
        if (lab.getRow('tank', tankId).stockId)
          lab.runCommand(logDeath, { tankId, count: 1 }, lab.manager);
      });
    }
  });
};

function pickStockedTank(lab: TestLab, random: SeededRandom): TankAssignment {
  return random.pickItem(lab.state.tankAssignment.getAll().filter(({ count }) => count >= 12));
}

function logFinding(lab: TestLab, random: SeededRandom): void {
  const { tankId } = pickStockedTank(lab, random);
  const user = random.pickItem([lab.manager, lab.manager, lab.member, lab.otherMember]);
  const finding = { tankId, count: random.drawBoolean(0.15) ? 2 : 1 };
  const sign = random.pickItem(HEALTH_SIGNS);
  const percentile = random.drawInteger(1, 100);
  if (percentile <= 62) lab.runCommand(logDeath, finding, user);
  else if (percentile <= 66) lab.runCommand(logDeath, { ...finding, cause: 'missing' }, user);
  else if (percentile <= 78)
    lab.runCommand(logDeath, { ...finding, cause: 'euthanized', sign }, user);
  else lab.runCommand(logSickness, { ...finding, sign }, user);
}

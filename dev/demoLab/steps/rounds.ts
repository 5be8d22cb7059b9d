import { signRack } from '@tankside/domain/rounds';

import type { DemoStep } from '../DemoLabBuilder';
import { ADULT_RACK_NAMES, NURSERY_RACK_NAMES, QUARANTINE_RACK_NAMES } from './facility';

const HISTORY_DAYS = 45;
const RACK_NAMES = [...ADULT_RACK_NAMES, ...NURSERY_RACK_NAMES, ...QUARANTINE_RACK_NAMES];

/** How many racks were signed, by days ago, on the days without a complete round. */
const SIGNED_RACK_COUNTS: Partial<Record<number, number>> = { 0: 2, 5: 6, 13: 0 };

/** Daily rounds with one missed day, one missed rack, and today's round under way. */
export const scheduleRounds: DemoStep = (builder, random) => {
  const { lab } = builder;
  for (let daysAgo = HISTORY_DAYS; daysAgo >= 0; daysAgo--) {
    const user = random.pickItem([lab.manager, lab.manager, lab.member, lab.otherMember]);
    const startHour = 9.5 + random.drawFraction() / 2;
    RACK_NAMES.slice(0, SIGNED_RACK_COUNTS[daysAgo]).forEach((rackName, index) => {
      builder.scheduleAction({ daysAgo, hour: startHour + index / 10 }, () => {
        for (const rack of builder.listRacks([rackName]))
          lab.runCommand(signRack, { rackId: rack.id, isFed: random.drawBoolean(0.97) }, user);
      });
    });
  }
};

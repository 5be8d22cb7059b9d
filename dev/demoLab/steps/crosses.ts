import { getTankRest, setUpCross, updateCross } from '@tankside/domain/crosses';
import { listRackTanks } from '@tankside/domain/integrity';
import { getTankContents } from '@tankside/domain/tanks';

import type { DemoLabBuilder, DemoStep } from '../DemoLabBuilder';
import type { SeededRandom } from '../SeededRandom';
import { ADULT_RACK_NAMES } from './facility';

const HISTORY_DAY_COUNT = 60;
const NO_EGGS_PROBABILITY = 0.15;

/** The parents of the cross that was set up this many days ago have not been returned. */
const OVERDUE_DAYS_AGO = 3;

/** One cross a day for two months. Yesterday's three and today's are waiting for their outcome. */
export const scheduleCrosses: DemoStep = (builder, random) => {
  const dailyDaysAgo = Array.from({ length: HISTORY_DAY_COUNT }, (_, daysAgo) => daysAgo);
  for (const daysAgo of [...dailyDaysAgo, 1, 1])
    builder.scheduleAction({ daysAgo, hour: 16.5 }, () => addCross(builder, random, daysAgo));
};

function addCross(builder: DemoLabBuilder, random: SeededRandom, daysAgo: number): void {
  const { lab } = builder;
  const today = lab.getDate();
  const candidates = builder
    .listRacks(ADULT_RACK_NAMES)
    .flatMap((rack) => listRackTanks(lab.state, rack.id))
    .filter(
      (tank) =>
        tank.state === 'active' && (getTankRest(lab.state, tank.id, today)?.isRested ?? true),
    );
  const femaleTank = random.pickItem(candidates);
  const wildTypeId = lab.addStrain('AB').id;
  const wildTypeTanks = candidates.filter(
    (tank) => lab.state.stock.get(tank.stockId)?.strainId === wildTypeId,
  );
  const maleTank = random.drawBoolean(0.6)
    ? femaleTank
    : random.pickItem([femaleTank, ...wildTypeTanks]);
  const owner = getTankContents(lab.state, femaleTank.id)?.owner;
  const { crossId } = lab.runCommand(
    setUpCross,
    { femaleTankId: femaleTank.id, maleTankId: maleTank.id },
    owner,
  );
  if (daysAgo <= 1) return;

  builder.scheduleAction({ daysAgo: daysAgo - 1, hour: 10 }, () => {
    const eggCount = 10 * random.drawInteger(6, 32);
    const input = {
      crossId,
      outcome: random.drawBoolean(NO_EGGS_PROBABILITY) ? 'noEggs' : 'eggs',
      eggCount,
      viableEmbryoCount: Math.round(eggCount * (0.65 + 0.3 * random.drawFraction())),
      areParentsReturned: daysAgo !== OVERDUE_DAYS_AGO,
      notes: random.drawBoolean(0.2) ? 'Dividers pulled at 09:00 for injections.' : '',
    } as const;
    lab.runCommand(updateCross, input, owner);
  });
}

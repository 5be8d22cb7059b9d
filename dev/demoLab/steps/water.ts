import { voidEvents } from '@tankside/domain/commands';
import { WATER_PARAMS, type WaterParam } from '@tankside/domain/model';
import { recordWaterReadings, saveWaterSystem, setWaterRanges } from '@tankside/domain/water';

import type { DemoStep } from '../DemoLabBuilder';
import type { SeededRandom } from '../SeededRandom';
import { NURSERY_RACK_NAMES } from './facility';

const HISTORY_DAYS = 45;
const ALERT_RACK_NAME = 'Rack C';
/** The pH of the alert rack; the index is the number of days ago. */
const RISING_PH_VALUES = [8.2, 7.75, 7.6];

const SYSTEMS = [
  { name: 'Main system', rackNames: ['Rack A', 'Rack B', 'Rack D'] },
  { name: 'Nursery system', rackNames: NURSERY_RACK_NAMES },
];

/** The other parameters are tested once a week. */
const DAILY_PARAMS: readonly WaterParam[] = ['temp', 'pH', 'conductivity'];

const VALUE_MODELS: Record<WaterParam, { mean: number; spread: number; decimalCount: number }> = {
  temp: { mean: 27.9, spread: 0.4, decimalCount: 1 },
  pH: { mean: 7.3, spread: 0.14, decimalCount: 2 },
  conductivity: { mean: 740, spread: 60, decimalCount: 0 },
  ammonia: { mean: 0.02, spread: 0.01, decimalCount: 2 },
  nitrite: { mean: 0.02, spread: 0.01, decimalCount: 2 },
  nitrate: { mean: 14, spread: 5, decimalCount: 0 },
  DO: { mean: 7.3, spread: 0.3, decimalCount: 1 },
};

/** A slow drift with some noise. */
function drawValue(param: WaterParam, daysAgo: number, random: SeededRandom): number {
  const { mean, spread, decimalCount } = VALUE_MODELS[param];
  const deviation = Math.sin(daysAgo / 3) + 0.7 * (random.drawFraction() - 0.5);
  return Number((mean + spread * deviation).toFixed(decimalCount));
}

/** Two systems and two racks with their own water, one rising pH, and one voided typing error. */
export const scheduleWater: DemoStep = (builder, random) => {
  const { lab } = builder;
  const listSources = () => [
    ...lab.state.waterSystem.getAll(),
    ...lab.state.rack.getAll().filter((rack) => rack.waterSystemId === null),
  ];

  builder.scheduleAction({ daysAgo: HISTORY_DAYS, hour: 7 }, () => {
    lab.runCommand(setWaterRanges, { pH: { min: 6.8, max: 7.8 } }, lab.manager);
    for (const { name, rackNames } of SYSTEMS) {
      const rackIds = builder.listRacks(rackNames).map((rack) => rack.id);
      lab.runCommand(saveWaterSystem, { name, rackIds }, lab.manager);
    }
  });

  for (let daysAgo = HISTORY_DAYS; daysAgo >= 0; daysAgo--) {
    builder.scheduleAction({ daysAgo, hour: 8.5 + random.drawFraction() / 2 }, () => {
      const user = random.pickItem([lab.manager, lab.manager, lab.otherMember]);
      for (const { id: sourceId, name } of listSources()) {
        const risingPh = name === ALERT_RACK_NAME ? RISING_PH_VALUES[daysAgo] : undefined;
        const measurements = (daysAgo % 7 === 2 ? WATER_PARAMS : DAILY_PARAMS).map((param) => ({
          param,
          value: param === 'pH' && risingPh ? risingPh : drawValue(param, daysAgo, random),
        }));
        lab.runCommand(recordWaterReadings, { sourceId, measurements }, user);
      }
    });
  }

  builder.scheduleAction({ daysAgo: 3, hour: 8.4 }, () => {
    for (const rack of builder.listRacks([ALERT_RACK_NAME])) {
      const input = { sourceId: rack.id, measurements: [{ param: 'pH', value: 3.7 }] } as const;
      const { eventIds } = lab.runCommand(recordWaterReadings, input, lab.member);
      lab.runCommand(voidEvents, { eventType: 'waterReading', eventIds }, lab.member);
    }
  });
};

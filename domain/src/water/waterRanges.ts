import { PARAM_RANGE_IDS, type ParamRange, type WaterParam, type WaterReading } from '../model';
import type { LabState } from '../state';

/** Both bounds are in range. */
export type WaterRange = Pick<ParamRange, 'min' | 'max'>;

export type WaterMeasurement = Pick<WaterReading, 'param' | 'value'>;

export type WaterLevel = 'low' | 'inRange' | 'high';

export const DEFAULT_WATER_RANGES: Record<WaterParam, WaterRange> = {
  temp: { min: 26, max: 29 },
  pH: { min: 6.8, max: 8 },
  conductivity: { min: 150, max: 1_700 },
  ammonia: { min: 0, max: 0.1 },
  nitrite: { min: 0, max: 0.1 },
  nitrate: { min: 0, max: 50 },
  DO: { min: 6, max: 8.5 },
};

export function getWaterRange(state: LabState, param: WaterParam): WaterRange {
  const { min, max } =
    state.paramRange.getUndeleted(PARAM_RANGE_IDS[param]) ?? DEFAULT_WATER_RANGES[param];
  return { min, max };
}

/** Classifies a measurement against the lab's current range. */
export function getWaterLevel(state: LabState, { param, value }: WaterMeasurement): WaterLevel {
  const { min, max } = getWaterRange(state, param);
  if (value < min) return 'low';
  return value > max ? 'high' : 'inRange';
}

export function isOutOfRange(state: LabState, measurement: WaterMeasurement): boolean {
  return getWaterLevel(state, measurement) !== 'inRange';
}

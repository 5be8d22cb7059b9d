import type { WaterParam } from '@tankside/domain/model';

import { formatNumber } from '@/utils';

export const WATER_PARAM_LABELS: Record<WaterParam, string> = {
  temp: 'Temperature',
  pH: 'pH',
  conductivity: 'Conductivity',
  ammonia: 'Ammonia',
  nitrite: 'Nitrite',
  nitrate: 'Nitrate',
  DO: 'Dissolved oxygen',
};

export const WATER_PARAM_UNITS: Record<WaterParam, string> = {
  temp: '°C',
  pH: '',
  conductivity: 'µS/cm',
  ammonia: 'mg/L',
  nitrite: 'mg/L',
  nitrate: 'mg/L',
  DO: 'mg/L',
};

/** Returns `28.4 °C`. */
export function formatWaterValue(param: WaterParam, value: number): string {
  return `${formatNumber(value)} ${WATER_PARAM_UNITS[param]}`.trim();
}

import type { WaterParam } from '@tankside/domain/model';
import type { WaterMeasurement } from '@tankside/domain/water';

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

const WATER_PARAM_UNITS: Record<WaterParam, string> = {
  temp: '°C',
  pH: '',
  conductivity: 'µS/cm',
  ammonia: 'mg/L',
  nitrite: 'mg/L',
  nitrate: 'mg/L',
  DO: 'mg/L',
};

/** Returns `Temperature 28.1 °C`. */
export function formatMeasurement({ param, value }: WaterMeasurement): string {
  return `${WATER_PARAM_LABELS[param]} ${formatNumber(value)} ${WATER_PARAM_UNITS[param]}`.trim();
}

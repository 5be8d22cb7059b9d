import type { WaterParam } from '@tankside/domain/model';
import type { WaterMeasurement } from '@tankside/domain/water';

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

function createValueFormat(minimumFractionDigits: number): Intl.NumberFormat {
  return new Intl.NumberFormat('en-US', { minimumFractionDigits, maximumFractionDigits: 6 });
}

/** Each parameter shows at least the decimals that its meter or test kit does. */
const VALUE_FORMATS: Record<WaterParam, Intl.NumberFormat> = {
  temp: createValueFormat(1),
  pH: createValueFormat(1),
  conductivity: createValueFormat(0),
  ammonia: createValueFormat(2),
  nitrite: createValueFormat(2),
  nitrate: createValueFormat(0),
  DO: createValueFormat(1),
};

/** Returns `28.0`. */
export function formatWaterNumber({ param, value }: WaterMeasurement): string {
  return VALUE_FORMATS[param].format(value);
}

/** Returns `28.1 °C`. */
export function formatWaterValue(measurement: WaterMeasurement): string {
  return `${formatWaterNumber(measurement)} ${WATER_PARAM_UNITS[measurement.param]}`.trim();
}

/** Returns `Temperature 28.1 °C`. */
export function formatMeasurement(measurement: WaterMeasurement): string {
  return `${WATER_PARAM_LABELS[measurement.param]} ${formatWaterValue(measurement)}`;
}

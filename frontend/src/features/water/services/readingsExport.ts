import type { ExportColumn, ExportTable } from '@tankside/domain/exports';
import type { WaterReading } from '@tankside/domain/model';
import { getLab, type LabState } from '@tankside/domain/state';
import { getWaterLevel, getWaterRange } from '@tankside/domain/water';

import { WATER_PARAM_LABELS, WATER_PARAM_UNITS } from '@/components/lab';
import { splitTimestamp } from '@/utils';

import { formatWaterRange, getReadingSourceName, LEVEL_APPEARANCES } from './waterText';

const COLUMNS: ExportColumn[] = [
  { header: 'Date', type: 'date' },
  { header: 'Time' },
  { header: 'Rack or system', type: 'name' },
  { header: 'Parameter' },
  { header: 'Value', type: 'number' },
  { header: 'Unit' },
  { header: 'Range' },
  { header: 'Status' },
  { header: 'Recorded by' },
];

export function createReadingsTable(
  state: LabState,
  readings: readonly WaterReading[],
): ExportTable {
  const { timeZone } = getLab(state);
  return {
    columns: COLUMNS,
    rows: readings.map((reading) => [
      ...splitTimestamp(reading.at, timeZone),
      getReadingSourceName(state, reading),
      WATER_PARAM_LABELS[reading.param],
      reading.value,
      WATER_PARAM_UNITS[reading.param],
      formatWaterRange(getWaterRange(state, reading.param)),
      reading.voidedAt === null ? LEVEL_APPEARANCES[getWaterLevel(state, reading)].label : 'Voided',
      state.user.get(reading.userId)?.displayName ?? null,
    ]),
    note: 'Each reading is compared with the range in force on the day of this export.',
  };
}

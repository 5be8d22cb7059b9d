import { mapInBatches, type Checkpoint } from '@tankside/domain/collections';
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

export async function createReadingsTable(
  state: LabState,
  readings: readonly WaterReading[],
  checkpoint: Checkpoint,
): Promise<ExportTable> {
  const { timeZone } = getLab(state);
  const createRow = (reading: WaterReading) => [
    ...splitTimestamp(reading.at, timeZone),
    getReadingSourceName(state, reading),
    WATER_PARAM_LABELS[reading.param],
    reading.value,
    WATER_PARAM_UNITS[reading.param],
    formatWaterRange(getWaterRange(state, reading.param)),
    reading.voidedAt === null ? LEVEL_APPEARANCES[getWaterLevel(state, reading)].label : 'Voided',
    state.user.get(reading.userId)?.displayName ?? null,
  ];
  return {
    columns: COLUMNS,
    rows: await mapInBatches(readings, createRow, checkpoint),
    note: 'Each reading is compared with the range in force on the day of this export.',
  };
}

import {
  createChangeSet,
  createEvent,
  createFailure,
  createRecord,
  createSuccess,
  editRecord,
  type CommandContext,
  type CommandResult,
} from '../commands';
import { PARAM_RANGE_IDS, WATER_PARAMS, type WaterParam, type WaterReading } from '../model';
import type { LabState } from '../state';
import { getWaterRange, type WaterMeasurement, type WaterRange } from './waterRanges';
import { findLatestReading } from './waterReadings';

interface WaterReadingsInput {
  /** The ID of a rack or of a water system. */
  sourceId: string;
  measurements: readonly WaterMeasurement[];
  /** An earlier timestamp. Null, the default, is now. */
  at?: string | null;
}

export type WaterReadingsErrorCode = 'sourceNotFound' | 'noMeasurements' | 'timeInFuture';

export function recordWaterReadings(
  state: LabState,
  { sourceId, measurements, at }: WaterReadingsInput,
  context: CommandContext,
): CommandResult<WaterReadingsErrorCode, { eventIds: string[] }> {
  const rackId = state.rack.getUndeleted(sourceId)?.id ?? null;
  const waterSystemId = state.waterSystem.getUndeleted(sourceId)?.id ?? null;
  if (rackId === null && waterSystemId === null) return createFailure('sourceNotFound');
  if (measurements.length === 0) return createFailure('noMeasurements');
  if (at && at > context.now) return createFailure('timeInFuture');

  const readings = measurements.map(({ param, value }) => ({
    id: context.generateId(),
    at: at ?? getCurrentReadingTime(findLatestReading(state, sourceId, param), context),
    rackId,
    waterSystemId,
    param,
    value,
  }));
  const events = readings.map((reading) => createEvent('waterReading', reading));
  return createSuccess([createChangeSet(context, { events })], {
    eventIds: readings.map((reading) => reading.id),
  });
}

/** A reading entered as "now" follows `latestReading`, even if this device's clock is behind. */
function getCurrentReadingTime(
  latestReading: WaterReading | undefined,
  { now }: CommandContext,
): string {
  if (!latestReading || latestReading.at < now) return now;
  return new Date(Date.parse(latestReading.at) + 1).toISOString();
}

/** Writes only the ranges that differ from the current ones. */
export function setWaterRanges(
  state: LabState,
  ranges: Partial<Record<WaterParam, WaterRange>>,
  context: CommandContext,
): CommandResult<never> {
  const records = WATER_PARAMS.flatMap((param) => {
    const currentRange = getWaterRange(state, param);
    const { min, max } = ranges[param] ?? currentRange;
    if (min === currentRange.min && max === currentRange.max) return [];
    const id = PARAM_RANGE_IDS[param];
    const stored = state.paramRange.get(id);
    return stored
      ? editRecord('paramRange', stored, { min, max, deleted: false })
      : createRecord('paramRange', { id, param, min, max });
  });
  return createSuccess([createChangeSet(context, { records })]);
}

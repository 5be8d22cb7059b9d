import { isTankPositioned } from '@tankside/domain/integrity';
import { getDefaultStockCode, type RecordType, type RowByType } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';

import { formatSlotLocation, formatTankLocation } from './labText';
import { WATER_PARAM_LABELS } from './waterText';

/** In lower case, for use inside a sentence. */
const RECORD_TYPE_NOUNS: Record<RecordType, string> = {
  lab: 'lab',
  user: 'member',
  room: 'room',
  waterSystem: 'water system',
  paramRange: 'water range',
  rack: 'rack',
  strain: 'strain',
  protocol: 'protocol',
  stock: 'stock',
  tank: 'tank',
  tankAssignment: 'tank assignment',
  bioTool: 'biological tool',
  experiment: 'experiment',
  cross: 'cross',
  transfer: 'transfer',
};

/** Returns `water system`, or `water systems` unless `count` is 1. */
export function getRecordTypeNoun(type: RecordType, count = 1): string {
  if (count === 1) return RECORD_TYPE_NOUNS[type];
  return type === 'cross' ? 'crosses' : `${RECORD_TYPE_NOUNS[type]}s`;
}

const NAME_FORMATTERS: {
  [Type in RecordType]: (record: RowByType[Type], state: LabState) => string;
} = {
  lab: (lab) => lab.name,
  user: (user) => user.displayName,
  room: (room) => room.name,
  waterSystem: (waterSystem) => waterSystem.name,
  paramRange: (range) => WATER_PARAM_LABELS[range.param],
  rack: (rack) => rack.name,
  strain: (strain) => strain.name,
  protocol: (protocol) => protocol.title,
  stock: (stock) => stock.code || getDefaultStockCode(stock),
  tank: (tank, state) =>
    isTankPositioned(tank) ? formatSlotLocation(state, tank) : (tank.labelCode ?? 'Unlabelled'),
  tankAssignment: (assignment, state) => formatTankLocation(state, assignment.tankId),
  bioTool: (bioTool) => bioTool.name,
  experiment: (experiment) => experiment.title,
  cross: (cross, state) =>
    [cross.femaleStockId, cross.maleStockId]
      .map((stockId) => formatRecordName(state, 'stock', stockId))
      .join(' × '),
  transfer: ({ direction, institution }) =>
    `${direction === 'import' ? 'Import from' : 'Export to'} ${institution}`,
};

/** Returns what people call `record`. `state` supplies the records that it refers to. */
export function formatRowName<Type extends RecordType>(
  state: LabState,
  type: Type,
  record: RowByType[Type],
): string {
  return NAME_FORMATTERS[type](record, state);
}

/** Names the record with `id`, even a deleted one; `Unknown` if `state` does not have it. */
export function formatRecordName<Type extends RecordType>(
  state: LabState,
  type: Type,
  id: string | null,
): string {
  const record = state[type].get(id);
  return record ? formatRowName(state, type, record) : 'Unknown';
}

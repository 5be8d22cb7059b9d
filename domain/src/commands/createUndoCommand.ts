import type { RecordType, RowByType } from '../model';
import type { LabState } from '../state';
import { listChangedFields, type UnparsedEntry } from '../sync';
import { createFailure, type Command } from './command';

/**
 * Returns `command`, which reverses a save, with a check that it overwrites no later edit.
 * `savedState` is the state right after that save.
 */
export function createUndoCommand<Input, ErrorCode extends string, Value>(
  command: Command<Input, ErrorCode, Value>,
  savedState: LabState,
): Command<Input, ErrorCode | 'changedSinceSave', Value> {
  return function undoSave(state, input, context) {
    const result = command(state, input, context);
    if (!result.ok) return result;
    const hasConflict = result.changeSets
      .flatMap(({ records }) => records)
      .some((record) => overwritesLaterEdit(record, savedState, state));
    return hasConflict ? createFailure('changedSinceSave') : result;
  };
}

function overwritesLaterEdit(record: UnparsedEntry, savedState: LabState, state: LabState) {
  if (!record.changedFields) return false;
  // `editRecord` built the entry from a stored row, so it needs no parsing.
  const type = record.type as RecordType;
  const { id } = record.data as RowByType[RecordType];
  const savedRow = savedState[type].get(id);
  if (!savedRow) return true;
  const laterFields: string[] = listChangedFields(savedRow, state[type].getOrThrow(id));
  return record.changedFields.some((field) => laterFields.includes(field));
}

import type { RecordType, RowByType, RowInputByType } from '../model';
import { createChangeSet, createRecord, editRecord } from './changeSetBuilders';
import { createFailure, createSuccess, type Command } from './command';

/** The fields of a new record, or the `id` and the changed fields of a stored one. */
type SaveInput<Type extends RecordType> = Partial<RowByType[Type]>;

/** Returns the command that creates or edits a record whose only rules are its schema and permissions. */
export function createSaveCommand<Type extends RecordType>(
  type: Type,
): Command<SaveInput<Type>, 'recordNotFound', { id: string }> {
  return function saveRecord(state, input, context) {
    const stored = state[type].getUndeleted(input.id);
    if (input.id !== undefined && !stored) return createFailure('recordNotFound');

    const id = stored?.id ?? context.generateId();
    const record = stored
      ? editRecord(type, stored, input)
      : createRecord(type, { ...input, id } as RowInputByType[Type]);
    return createSuccess([createChangeSet(context, { records: [record] })], { id });
  };
}

import type { RecordType } from '../model';
import type { LabState } from '../state';
import { createChangeSet, editRecord } from './changeSetBuilders';
import { createFailure, createSuccess, type CommandContext, type CommandResult } from './command';

/** A record that no other record references, so that it can always be deleted. */
export interface UnreferencedRecord {
  type: 'bioTool' | 'cross' | 'experiment';
  id: string;
}

/** Deletes or restores a record. */
export function setRecordDeleted(
  state: LabState,
  { type, id, isDeleted }: { type: RecordType; id: string; isDeleted: boolean },
  context: CommandContext,
): CommandResult<'missingReference'> {
  const stored = state[type].get(id);
  if (!stored) return createFailure('missingReference');
  const record = editRecord(type, stored, { deleted: isDeleted });
  return createSuccess([createChangeSet(context, { records: [record] })]);
}

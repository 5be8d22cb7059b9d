import {
  createChangeSet,
  createSuccess,
  editRecord,
  type CommandContext,
  type CommandResult,
} from '../commands';
import type { Lab } from '../model';
import { getLab, type LabState } from '../state';

export function renameLab(
  state: LabState,
  { name }: Pick<Lab, 'name'>,
  context: CommandContext,
): CommandResult<never> {
  return editLab(state, { name }, context);
}

export function setLabTimeZone(
  state: LabState,
  { timeZone }: Pick<Lab, 'timeZone'>,
  context: CommandContext,
): CommandResult<never> {
  return editLab(state, { timeZone }, context);
}

function editLab(state: LabState, changes: Partial<Lab>, context: CommandContext) {
  const edit = editRecord('lab', getLab(state), changes);
  return createSuccess([createChangeSet(context, { records: [edit] })]);
}

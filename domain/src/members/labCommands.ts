import {
  createChangeSet,
  createFailure,
  createSuccess,
  editRecord,
  type CommandContext,
  type CommandResult,
} from '../commands';
import { isTimeZoneValid } from '../dates';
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
): CommandResult<'unknownTimeZone'> {
  if (!isTimeZoneValid(timeZone)) return createFailure('unknownTimeZone');
  return editLab(state, { timeZone }, context);
}

function editLab(state: LabState, changes: Partial<Lab>, context: CommandContext) {
  const edit = editRecord('lab', getLab(state), changes);
  return createSuccess([createChangeSet(context, { records: [edit] })]);
}

import {
  createChangeSet,
  createFailure,
  createSuccess,
  editRecord,
  type CommandContext,
  type CommandResult,
} from '../commands';
import type { User } from '../model';
import type { LabState } from '../state';

export interface EditMemberInput extends Partial<Pick<User, 'displayName' | 'role' | 'active'>> {
  userId: string;
}

/** `applyChangeSet` decides who may change which field, and keeps one admin active. */
export function editMember(
  state: LabState,
  { userId, ...changes }: EditMemberInput,
  context: CommandContext,
): CommandResult<'missingReference'> {
  const user = state.user.get(userId);
  if (!user) return createFailure('missingReference');
  return createSuccess([
    createChangeSet(context, { records: [editRecord('user', user, changes)] }),
  ]);
}

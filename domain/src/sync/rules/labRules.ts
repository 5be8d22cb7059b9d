import { hasActiveAdmin } from '../../integrity';
import { RECORD_TYPES, type Lab, type User } from '../../model';
import { canManageFacility, canManageMembers } from '../../permissions';
import type { LabState } from '../../state';
import { listChangedFields } from '../listChangedFields';
import { RejectionError } from '../rejections';
import { type EntryRule } from './EntryRule';

/** Whether the lab has nothing but its members, so that a solo rack can be uploaded to it. */
export function isLabEmpty(state: LabState): boolean {
  return RECORD_TYPES.every(
    (type) => type === 'lab' || type === 'user' || state[type].getAll().length === 0,
  );
}

export const labRule: EntryRule<Lab> = {
  immutableFields: ['mode', 'createdAt', 'deleted'],
  isPermitted: ({ stored }, { author }) => stored !== undefined && canManageFacility(author),
  validate({ stored, next }, { initialState }) {
    if (next.sourceLabId !== stored?.sourceLabId && !isLabEmpty(initialState)) {
      throw new RejectionError('labNotEmpty', 'lab.sourceLabId can only be set on an empty lab');
    }
  },
};

/** Only the server creates users, when an invitation is accepted. */
export const userRule: EntryRule<User> = {
  getAssignedFields: (_write, { author }) => ({ labId: author.labId }),
  immutableFields: ['email', 'deleted'],
  isPermitted({ stored, next }, { author }) {
    if (!stored) return false;
    if (canManageMembers(author)) return true;
    return (
      stored.id === author.id &&
      listChangedFields(stored, next).every((field) => field === 'displayName')
    );
  },
  validate(_write, { state }) {
    if (!hasActiveAdmin(state))
      throw new RejectionError('lastAdmin', 'The lab must keep one active admin');
  },
};

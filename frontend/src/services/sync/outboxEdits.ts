import { memoizeByObject, type LabState } from '@tankside/domain/state';
import { parseChangeSet, type ChangeSet } from '@tankside/domain/sync';

import {
  getChangeSetId,
  setChangeStatus,
  type JournalItem,
  type LoggedChange,
} from '../storage/journal';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

const listNamedIds = memoizeByObject(
  (changeSet: ChangeSet): string[] => JSON.stringify(changeSet).match(UUID_PATTERN) ?? [],
);

/** Returns the rejected changes of `actionId`, and the rejected changes that need what they create. */
export function listRejectedWithDependants(
  outbox: readonly LoggedChange[],
  actionId: string,
): LoggedChange[] {
  const rejectedChanges = outbox.filter((change) => change.status === 'rejected');
  const actionIds = new Set([actionId]);
  const createdIds = new Set<string>();
  for (const change of rejectedChanges) {
    const namedIds = listNamedIds(change.changeSet);
    if (namedIds.some((id) => createdIds.has(id))) actionIds.add(change.actionId);
    if (actionIds.has(change.actionId)) {
      listCreatedIds(change.changeSet).forEach((id) => createdIds.add(id));
    }
  }
  return rejectedChanges.filter((change) => actionIds.has(change.actionId));
}

/** Moves `changes` to the end of the outbox as pending. */
export function requeueChanges(changes: readonly LoggedChange[]): JournalItem | null {
  if (changes.length === 0) return null;
  return {
    removedChangeSetIds: changes.map(getChangeSetId),
    appendedChanges: changes.map((change) => setChangeStatus(change, { status: 'pending' })),
  };
}

/** Gives each edit in `changes` the next version of its record, so that it is the last write. */
export function rebaseEdits(state: LabState, changes: readonly LoggedChange[]): LoggedChange[] {
  const versionsById = new Map<string, number>();
  return changes.map((change) => {
    const result = parseChangeSet(change.changeSet);
    if (!result.ok) return change;
    const records = result.changeSet.records.map((edit) => {
      const stored = state[edit.type].get(edit.data.id);
      if (!stored || !edit.changedFields) return edit;
      const version = (versionsById.get(stored.id) ?? stored.version) + 1;
      versionsById.set(stored.id, version);
      return { ...edit, data: { ...edit.data, version } };
    });
    return { ...change, wasAccepted: false, changeSet: { ...change.changeSet, records } };
  });
}

/** For a server that was restored: queues the retained `log` before the outbox, and drops the cursor. */
export function requeueLog(
  log: readonly LoggedChange[],
  outbox: readonly LoggedChange[],
): JournalItem {
  // During an earlier recovery a change is in both lists. It keeps its position in the log.
  const changesById = new Map([...log, ...outbox].map((change) => [change.changeSet.id, change]));
  return {
    position: { cursor: null },
    removedChangeSetIds: outbox.map(getChangeSetId),
    appendedChanges: [...changesById.values()].map((change) =>
      change.status === 'confirmed' || change.status === 'accepted'
        ? { ...change, status: 'pending', wasAccepted: true }
        : change,
    ),
  };
}

function listCreatedIds(changeSet: ChangeSet): string[] {
  const result = parseChangeSet(changeSet);
  if (!result.ok) return [];
  const { records, events } = result.changeSet;
  return [...records.filter((edit) => !edit.changedFields), ...events].map(({ data }) => data.id);
}

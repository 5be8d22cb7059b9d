import { MAX_PUSH_BODY_BYTES, MAX_PUSH_CHANGE_SET_COUNT } from '@tankside/domain/api';
import { memoizeByObject } from '@tankside/domain/state';
import { MAX_CHANGE_SET_ENTRY_COUNT, type ChangeSet } from '@tankside/domain/sync';

import type { LoggedChange } from '../storage/journal';

/** Well under the server's limit, so that a batch crosses a weak network within the timeout. */
const TARGET_BATCH_BYTES = 1_000_000;
/** An upper bound of what surrounds a change set in a push body: the keys and the cursor. */
const ENVELOPE_BYTES = 256;

/**
 * Returns an upper bound of the size of a push body that holds only `changeSet`. The save and every
 * attempt to push need it.
 */
const getPushByteCount = memoizeByObject(
  (changeSet: ChangeSet) =>
    new TextEncoder().encode(JSON.stringify(changeSet)).length + ENVELOPE_BYTES,
);

export function isChangeSetTooLarge(changeSet: ChangeSet): boolean {
  const entryCount = changeSet.records.length + changeSet.events.length;
  return (
    entryCount > MAX_CHANGE_SET_ENTRY_COUNT || getPushByteCount(changeSet) > MAX_PUSH_BODY_BYTES
  );
}

/** Returns the longest prefix of `changes` that has one author and fits in one push. */
export function takeBatch(changes: readonly LoggedChange[]): LoggedChange[] {
  const batch: LoggedChange[] = [];
  let byteCount = 0;
  for (const change of changes.slice(0, MAX_PUSH_CHANGE_SET_COUNT)) {
    byteCount += getPushByteCount(change.changeSet);
    const [firstChange] = batch;
    if (firstChange && (change.userId !== firstChange.userId || byteCount > TARGET_BATCH_BYTES)) {
      break;
    }
    batch.push(change);
  }
  return batch;
}

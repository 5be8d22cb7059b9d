import type { LabState } from '@tankside/domain/state';
import { useMemo } from 'react';

import { useAppSelector, useLabState } from '@/hooks';
import { selectPendingChanges, selectRejectedChanges, selectReplacedChanges } from '@/store';

import type { ListedChange } from './listedChange';
import { addMissingRecords } from './describeChange';

export interface ChangeSection {
  title: string;
  changes: readonly ListedChange[];
}

/** Returns the non-empty sections of the outbox, and a state that has every record they name. */
export function useChangeList(): { sections: ChangeSection[]; state: LabState } {
  const labState = useLabState();
  const rejectedChanges = useAppSelector(selectRejectedChanges);
  const replacedChanges = useAppSelector(selectReplacedChanges);
  const pendingChanges = useAppSelector(selectPendingChanges);

  const state = useMemo(
    () => addMissingRecords(labState, [...rejectedChanges, ...replacedChanges]),
    [labState, rejectedChanges, replacedChanges],
  );
  const sections = [
    { title: 'Rejected', changes: rejectedChanges },
    { title: 'Replaced', changes: replacedChanges },
    { title: 'Pending', changes: pendingChanges },
  ];
  return { sections: sections.filter((section) => section.changes.length > 0), state };
}

import { isEventEntry } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';

import {
  Column,
  DividedRows,
  Notice,
  PropertyRow,
  SectionLabel,
  Typography,
} from '@/components/ui';
import { formatCount } from '@/utils';

import { describeEntry, listChangeEntries, type ChangeEntry } from '../services/describeChange';
import { listFieldTexts } from '../services/describeRecordEdit';
import { findChangeProblem, isChangeReplaced, type ListedChange } from '../services/listedChange';

const MAX_SHOWN_ENTRY_COUNT = 12;

export interface ChangeProps {
  state: LabState;
  change: ListedChange;
}

/** Why a change has not synced, and what it contains. */
export function ChangeDetails({ state, change }: ChangeProps) {
  const problem = findChangeProblem(state, change);
  const entries = listChangeEntries(change);
  const hiddenCount = entries.length - MAX_SHOWN_ENTRY_COUNT;
  return (
    <>
      {problem ? (
        <Notice {...problem} />
      ) : (
        <Notice
          tone="info"
          icon="time-outline"
          message="Saved on this device. It is sent at the next sync."
        />
      )}
      {entries.slice(0, MAX_SHOWN_ENTRY_COUNT).map((entry, index) => (
        <Column key={index} gap="none">
          {entries.length > 1 && (
            <Typography variant="strong">{describeEntry(state, entry).title}</Typography>
          )}
          <EntryValues state={state} entry={entry} hasComparison={isChangeReplaced(change)} />
        </Column>
      ))}
      {hiddenCount > 0 && (
        <Typography color="muted">
          And {formatCount(hiddenCount, 'more entry', 'more entries')}
        </Typography>
      )}
    </>
  );
}

interface EntryValuesProps {
  state: LabState;
  entry: ChangeEntry;
  /** Shows the lab's value below each value that it replaced. */
  hasComparison: boolean;
}

function EntryValues({ state, entry, hasComparison }: EntryValuesProps) {
  if (isEventEntry(entry)) {
    const { detail } = describeEntry(state, entry);
    return detail === '' ? null : <Typography color="secondary">{detail}</Typography>;
  }
  return (
    <DividedRows>
      {listFieldTexts(state, entry).map(({ label, value, currentValue }) =>
        hasComparison && currentValue !== undefined ? (
          <Column key={label} gap="none">
            <SectionLabel>{label}</SectionLabel>
            <PropertyRow label="This change" value={value} />
            <PropertyRow label="In the lab now" value={currentValue} />
          </Column>
        ) : (
          <PropertyRow key={label} label={label} value={value} />
        ),
      )}
    </DividedRows>
  );
}

import type { Transfer } from '@tankside/domain/model';

import { DividedRows, Panel, PropertyRow } from '@/components/ui';
import { useLabCalendar, useLabState } from '@/hooks';
import { formatDate, formatTimestamp } from '@/utils';

import { DIRECTIONS } from '../services/transferText';

export function TransferProperties({ transfer }: { transfer: Transfer }) {
  const calendar = useLabCalendar();
  const { dateLabel, completedLabel } = DIRECTIONS[transfer.direction];
  const closedLabel = transfer.state === 'cancelled' ? 'Cancelled' : completedLabel;
  const closingUser = useLabState().user.get(transfer.closedBy);
  return (
    <Panel padding="rows">
      <DividedRows>
        <PropertyRow
          label={transfer.direction === 'import' ? 'From' : 'To'}
          value={transfer.institution}
        />
        <PropertyRow label={dateLabel} value={formatDate(transfer.date)} />
        <PropertyRow label="Permit number" value={transfer.permitNo || 'Not recorded'} />
        {transfer.closedAt !== null && (
          <PropertyRow label={closedLabel} value={formatTimestamp(transfer.closedAt, calendar)} />
        )}
        {closingUser && <PropertyRow label={`${closedLabel} by`} value={closingUser.displayName} />}
      </DividedRows>
    </Panel>
  );
}

import { groupBy } from '@tankside/domain/collections';
import type { Transfer } from '@tankside/domain/model';
import { sumFishCounts } from '@tankside/domain/stocks';
import { getTransferDetail } from '@tankside/domain/transfers';
import { ScrollView } from 'react-native';

import {
  Column,
  DividedRows,
  IconDisc,
  Panel,
  Pill,
  PropertyRow,
  Row,
  Typography,
} from '@/components/ui';
import { ProtocolLimitNotice } from '@/features/protocols';
import { useLabCalendar, useLabState } from '@/hooks';
import { formatCount, formatDate, formatFishCount, formatTimestamp } from '@/utils';

import { DIRECTIONS, STATE_PILLS } from '../services/transferText';
import { TransferLineRow } from './TransferLineRow';

/** A transfer, on its own screen or in a detail pane. It fills its parent. */
export function TransferView({ transfer }: { transfer: Transfer }) {
  const state = useLabState();
  const { lines, fishCount } = getTransferDetail(state, transfer);
  const { icon, tone } = DIRECTIONS[transfer.direction];

  return (
    <ScrollView>
      <Column>
        {transfer.state === 'pending' && <ImportLimitNotices lines={transfer.lines} />}
        <Panel>
          <Row gap="md">
            <IconDisc icon={icon} tone={tone} size={48} />
            <Column gap="none" fill>
              <Typography variant="figure">{formatFishCount(fishCount)}</Typography>
              <Typography variant="detail" color="muted">
                {formatCount(transfer.stockIds.length, 'stock')}
              </Typography>
            </Column>
            <Pill {...STATE_PILLS[transfer.state]} />
          </Row>
          <DividedRows>
            {lines.map((detail) => (
              <TransferLineRow key={detail.line.stockId} transfer={transfer} detail={detail} />
            ))}
          </DividedRows>
        </Panel>
        <TransferProperties transfer={transfer} />
        {transfer.notes !== '' && (
          <Panel title="Notes" gap="xs">
            <Typography color="secondary">{transfer.notes}</Typography>
          </Panel>
        )}
      </Column>
    </ScrollView>
  );
}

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

/** Warns for each protocol that cannot take its part of `lines`. */
export function ImportLimitNotices({ lines }: { lines: Transfer['lines'] }) {
  return [...groupBy(lines, (line) => line.protocolId ?? '')].map(([protocolId, protocolLines]) => (
    <ProtocolLimitNotice
      key={protocolId}
      protocolId={protocolId}
      addedCount={sumFishCounts(protocolLines)}
    />
  ));
}

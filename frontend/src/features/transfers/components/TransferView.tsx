import type { Transfer } from '@tankside/domain/model';
import { getTransferDetail } from '@tankside/domain/transfers';
import { ScrollView } from 'react-native';

import { Column, DividedRows, IconDisc, Panel, Pill, Row, Typography } from '@/components/ui';
import { useLabState } from '@/hooks';
import { formatCount, formatFishCount } from '@/utils';

import { DIRECTIONS, STATE_PILLS } from '../services/transferText';
import { ImportLimitNotices } from './ImportLimitNotices';
import { TransferLineRow } from './TransferLineRow';
import { TransferProperties } from './TransferProperties';

/** A transfer, on its own screen or in a detail pane. It fills its parent. */
export function TransferView({ transfer }: { transfer: Transfer }) {
  const state = useLabState();
  const { lines, fishCount } = getTransferDetail(state, transfer);
  const { icon, tone } = DIRECTIONS[transfer.direction];
  // An import line of which no fish arrived creates no stock.
  const stockCount = transfer.stockIds.length - lines.filter(({ count }) => count === 0).length;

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
                {formatCount(stockCount, 'stock')}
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

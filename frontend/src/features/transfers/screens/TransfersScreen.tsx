import type { Transfer } from '@tankside/domain/model';
import { canManageFacility } from '@tankside/domain/permissions';
import { listTransfers, searchTransfers, type TransferDetail } from '@tankside/domain/transfers';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { listChoices } from '@/components/form';
import { DetailPane, RecordListPage, type RecordRowProps } from '@/components/layout';
import { EmptyView, ListRow, Pill, Row, SegmentPicker } from '@/components/ui';
import { useCurrentUser, useLabQuery, useToday } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { spacing, useLayout } from '@/theme';
import {
  formatCount,
  formatFishCount,
  formatNumber,
  formatRelativeDate,
  joinDetails,
} from '@/utils';

import { TransferView } from '../components/TransferView';
import { useTransferFrame } from '../components/useTransferFrame';
import { DIRECTIONS, STATE_PILLS } from '../services/transferText';

const PANE_WIDTH_RATIO = 0.36;
const FILTER_LABELS = { all: 'All', pending: 'Pending', import: 'Imports', export: 'Exports' };

export function TransfersScreen({ navigation }: ScreenProps<'Transfers'>) {
  const transfers = useLabQuery(listTransfers);
  const canCreate = canManageFacility(useCurrentUser());
  const { width } = useWindowDimensions();
  const [filter, setFilter] = useState<keyof typeof FILTER_LABELS>('all');

  const isListed = ({ transfer }: TransferDetail) =>
    filter === 'all' || filter === transfer.state || filter === transfer.direction;
  const pendingCount = transfers.filter(({ transfer }) => transfer.state === 'pending').length;
  const addActions = (canCreate ? (['import', 'export'] as const) : []).map((direction) => ({
    label: `New ${DIRECTIONS[direction].label.toLowerCase()}`,
    icon: DIRECTIONS[direction].icon,
    onPress: () => navigation.navigate('TransferForm', { direction }),
  }));

  return (
    <RecordListPage
      title="Transfers"
      subtitle={joinDetails(
        formatCount(transfers.length, 'transfer'),
        `${formatNumber(pendingCount)} pending`,
      )}
      addAction={addActions}
      searchLabel="Search transfers"
      searchPlaceholder="Institution, permit or strain"
      filters={
        <SegmentPicker
          label="Show"
          choices={listChoices(FILTER_LABELS)}
          value={filter}
          onChange={setFilter}
        />
      }
      listItems={(query) => searchTransfers(transfers, query).filter(isListed)}
      renderRow={(detail, rowProps) => <TransferRow detail={detail} {...rowProps} />}
      renderPane={({ transfer }) => <TransferPane transfer={transfer} />}
      paneWidth={width * PANE_WIDTH_RATIO}
      onOpen={({ id }) => navigation.navigate('TransferDetail', { transferId: id })}
      emptyView={
        transfers.length === 0 && (
          <EmptyView
            icon="swap-horizontal-outline"
            title="No transfers yet"
            message={
              canCreate
                ? 'Record the fish that arrive from another institution, or leave for one.'
                : 'A facility manager records the lab’s imports and exports here.'
            }
            action={addActions[0]}
            secondaryAction={addActions[1]}
          />
        )
      }
    />
  );
}

function TransferRow({ detail, ...rowProps }: { detail: TransferDetail } & RecordRowProps) {
  const today = useToday();
  const { transfer, fishCount } = detail;
  const { label, icon, tone } = DIRECTIONS[transfer.direction];
  const { isLargeTextPhone } = useLayout();
  const statePill = <Pill {...STATE_PILLS[transfer.state]} />;
  return (
    <ListRow
      {...rowProps}
      icon={icon}
      tone={tone}
      title={transfer.institution}
      subtitle={joinDetails(
        label,
        formatFishCount(fishCount),
        formatRelativeDate(transfer.date, today),
      )}
      trailing={!isLargeTextPhone && statePill}
      footer={isLargeTextPhone && <Row style={{ marginTop: spacing.xs }}>{statePill}</Row>}
      hasChevron={false}
    />
  );
}

function TransferPane({ transfer }: { transfer: Transfer }) {
  return (
    <DetailPane {...useTransferFrame(transfer)}>
      <TransferView transfer={transfer} />
    </DetailPane>
  );
}

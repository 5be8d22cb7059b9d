import type { Transfer } from '@tankside/domain/model';
import { canManageFacility } from '@tankside/domain/permissions';
import { listTransfers, searchTransfers } from '@tankside/domain/transfers';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { listChoices } from '@/components/form';
import { DetailPane, Page, SplitView } from '@/components/layout';
import {
  ActionButton,
  EmptyView,
  ListRow,
  NoMatchesView,
  Pill,
  RecordList,
  Row,
  SearchBox,
  SegmentPicker,
} from '@/components/ui';
import { useCurrentUser, useLabQuery } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { useLayout } from '@/theme';
import { formatCount, formatDate, formatFishCount, formatNumber, joinDetails } from '@/utils';

import { TransferView } from '../components/TransferView';
import { useTransferFrame } from '../components/useTransferFrame';
import { DIRECTIONS, STATE_PILLS } from '../services/transferText';

const PANE_WIDTH_RATIO = 0.36;
const FILTER_LABELS = { all: 'All', pending: 'Pending', import: 'Imports', export: 'Exports' };

export function TransfersScreen({ navigation }: ScreenProps<'Transfers'>) {
  const transfers = useLabQuery(listTransfers);
  const canCreate = canManageFacility(useCurrentUser());
  const { isPhone, isWide } = useLayout();
  const { width } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<keyof typeof FILTER_LABELS>('all');
  const [selectedId, setSelectedId] = useState(transfers[0]?.transfer.id);

  const matches = searchTransfers(transfers, query).filter(
    ({ transfer }) =>
      filter === 'all' || filter === transfer.state || filter === transfer.direction,
  );
  const selected = matches.find(({ transfer }) => transfer.id === selectedId) ?? matches[0];
  const pendingCount = transfers.filter(({ transfer }) => transfer.state === 'pending').length;
  const createActions = (canCreate ? (['import', 'export'] as const) : []).map((direction) => ({
    label: `New ${DIRECTIONS[direction].label.toLowerCase()}`,
    icon: DIRECTIONS[direction].icon,
    onPress: () => navigation.navigate('TransferForm', { direction }),
  }));

  function openTransfer(transferId: string) {
    if (isWide) setSelectedId(transferId);
    else navigation.navigate('TransferDetail', { transferId });
  }

  if (transfers.length === 0) {
    return (
      <Page title="Transfers" subtitle="Imports and exports" layout="fixed">
        <EmptyView
          icon="swap-horizontal-outline"
          title="No transfers yet"
          message={
            canCreate
              ? 'Record the fish that arrive from another institution, or leave for one.'
              : 'A facility manager records the lab’s imports and exports here.'
          }
          action={createActions[0]}
          secondaryAction={createActions[1]}
        />
      </Page>
    );
  }

  return (
    <Page
      title="Transfers"
      subtitle={joinDetails(
        formatCount(transfers.length, 'transfer'),
        `${formatNumber(pendingCount)} pending`,
      )}
      layout="fixed"
      actions={isPhone ? [] : createActions}
      footer={
        isPhone &&
        canCreate && (
          <Row>
            {createActions.map((action) => (
              <ActionButton key={action.label} fill {...action} />
            ))}
          </Row>
        )
      }
    >
      <SplitView
        paneWidth={width * PANE_WIDTH_RATIO}
        pane={
          selected ? (
            <TransferPane key={selected.transfer.id} transfer={selected.transfer} />
          ) : (
            <EmptyView
              icon="swap-horizontal-outline"
              tone="neutral"
              title="No transfer open"
              message="Choose one from the list."
            />
          )
        }
      >
        <SearchBox
          label="Search transfers"
          placeholder="Institution, permit or strain"
          value={query}
          onChange={setQuery}
        />
        <SegmentPicker
          label="Show"
          choices={listChoices(FILTER_LABELS)}
          value={filter}
          onChange={setFilter}
        />
        {matches.length === 0 ? (
          <NoMatchesView message="No transfer fits this search and filter." />
        ) : (
          <RecordList
            data={matches}
            keyExtractor={({ transfer }) => transfer.id}
            renderItem={({ item: { transfer, fishCount } }) => {
              const { label, icon, tone } = DIRECTIONS[transfer.direction];
              return (
                <ListRow
                  variant="card"
                  icon={icon}
                  tone={tone}
                  title={transfer.institution}
                  subtitle={joinDetails(
                    label,
                    formatFishCount(fishCount),
                    formatDate(transfer.date),
                  )}
                  query={query}
                  trailing={<Pill {...STATE_PILLS[transfer.state]} />}
                  hasChevron={false}
                  isSelected={isWide && transfer === selected?.transfer}
                  onPress={() => openTransfer(transfer.id)}
                />
              );
            }}
          />
        )}
      </SplitView>
    </Page>
  );
}

function TransferPane({ transfer }: { transfer: Transfer }) {
  return (
    <DetailPane {...useTransferFrame(transfer)}>
      <TransferView transfer={transfer} />
    </DetailPane>
  );
}

import { listLiveStocks, sumDisplayCounts } from '@tankside/domain/counts';
import { canManageFacility } from '@tankside/domain/permissions';
import { findFilteredStocks, type StockFilter } from '@tankside/domain/stocks';
import { useDeferredValue, useState } from 'react';

import { Page } from '@/components/layout';
import {
  ActionButton,
  EmptyView,
  NoMatchesView,
  Row,
  SearchBox,
  SectionLabel,
  type Action,
} from '@/components/ui';
import { useCurrentUser, useLabQuery, useLabState, useToday } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { useLayout } from '@/theme';
import { formatCount, formatFishCount, joinDetails } from '@/utils';

import { StockFilterBar } from '../components/StockFilterBar';
import { StockList } from '../components/StockList';

const NO_FILTER: StockFilter = { status: null, strainId: null, ownerId: null, lifeStage: null };

export function StocksScreen({ route, navigation }: ScreenProps<'Stocks'>) {
  const { status = 'live', strainId = null, ownerId = null } = route.params ?? {};
  const [filter, setFilter] = useState<StockFilter>({ ...NO_FILTER, status, strainId, ownerId });
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const { isWide, isLandscapePhone } = useLayout();
  const hasHeaderActions = isWide || isLandscapePhone;
  const canImport = canManageFacility(useCurrentUser());
  const state = useLabState();
  const liveStockCount = useLabQuery(listLiveStocks).length;
  const stocks = useLabQuery(findFilteredStocks, filter, deferredQuery, useToday());

  const addAction: Required<Action> = {
    label: 'Add a stock',
    icon: 'add',
    onPress: () => navigation.navigate('AddStock', { strainId: filter.strainId ?? undefined }),
  };
  const spawnAction: Required<Action> = {
    label: 'New spawn',
    icon: 'egg-outline',
    onPress: () => navigation.navigate('SpawnStock'),
  };
  const importAction = canImport && {
    label: 'Import a spreadsheet',
    onPress: () => navigation.navigate('SpreadsheetImport'),
  };

  if (liveStockCount === 0 && state.stock.getAll().length === 0) {
    return (
      <Page title="Stocks" subtitle="No live stocks" layout="fixed">
        <EmptyView
          icon="fish-outline"
          title="No stocks yet"
          message={
            canImport
              ? 'Add the fish you already have, or bring in the spreadsheet your lab uses today.'
              : 'Add the fish you already have. A manager can also import the lab’s spreadsheet.'
          }
          action={addAction}
          secondaryAction={importAction}
        />
      </Page>
    );
  }

  const isFiltered = Object.values(filter).some((value) => value !== null);
  return (
    <Page
      title="Stocks"
      subtitle={liveStockCount === 0 ? 'No live stocks' : formatCount(liveStockCount, 'live stock')}
      actions={hasHeaderActions ? [addAction, spawnAction] : []}
      menuActions={[importAction && { ...importAction, icon: 'document-attach-outline' }]}
      layout="fixed"
      footer={
        !hasHeaderActions && (
          <Row wrap>
            <ActionButton {...addAction} fill variant="secondary" />
            <ActionButton {...spawnAction} fill />
          </Row>
        )
      }
    >
      <SearchBox
        label="Search stocks"
        placeholder="Strain, code, genotype or label"
        value={query}
        onChange={setQuery}
      />
      <StockFilterBar filter={filter} onChange={setFilter} />
      {stocks.length === 0 ? (
        <NoMatchesView
          message={isFiltered ? 'No stock matches these filters.' : undefined}
          action={isFiltered && { label: 'Clear filters', onPress: () => setFilter(NO_FILTER) }}
        />
      ) : (
        <>
          <SectionLabel>
            {joinDetails(
              formatCount(stocks.length, 'stock'),
              formatFishCount(sumDisplayCounts(stocks)),
            )}
          </SectionLabel>
          <StockList
            stocks={stocks}
            query={deferredQuery}
            scrollResetKey={JSON.stringify([filter, deferredQuery])}
          />
        </>
      )}
    </Page>
  );
}

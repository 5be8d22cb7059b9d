import { countLiveFish } from '@tankside/domain/animalCare';
import { getDisplayCount } from '@tankside/domain/counts';
import type { Stock } from '@tankside/domain/model';
import {
  getProtocolUsage,
  listCountedStocks,
  listLiveProtocolStocks,
} from '@tankside/domain/protocols';
import type { LabState } from '@tankside/domain/state';
import { sortStocks } from '@tankside/domain/stocks';

import { Page, PageList } from '@/components/layout';
import { EmptyView, ListRow, SegmentPicker, Typography } from '@/components/ui';
import { useLabQuery, useLabState } from '@/hooks';
import type { LabRoutes, ScreenProps } from '@/navigation/routes';
import { formatCount, formatFishCount, formatNumber, joinDetails } from '@/utils';

function listStocks(state: LabState, { protocolId, scope }: LabRoutes['ProtocolStocks']): Stock[] {
  return sortStocks(
    scope === 'used' && protocolId !== null
      ? listCountedStocks(state, protocolId)
      : listLiveProtocolStocks(state, protocolId),
  );
}

export function ProtocolStocksScreen({ route, navigation }: ScreenProps<'ProtocolStocks'>) {
  const { protocolId, scope } = route.params;
  const state = useLabState();
  const stocks = useLabQuery(listStocks, route.params);
  const protocol = state.protocol.get(protocolId);
  const liveCount = countLiveFish(state, protocolId);
  const stockText = formatCount(stocks.length, 'stock');

  return (
    <Page
      title={protocol ? 'Protocol stocks' : 'Without a protocol'}
      subtitle={protocol?.title ?? 'Edit each stock to give it a protocol'}
      layout="fixed"
      isNarrow
    >
      {protocol && (
        <SegmentPicker
          label="Figure"
          choices={
            [
              {
                value: 'used',
                label: `${formatNumber(getProtocolUsage(state, protocol).usedCount)} used`,
              },
              { value: 'live', label: `${formatNumber(liveCount)} alive` },
            ] as const
          }
          value={scope}
          onChange={(value) => navigation.setParams({ scope: value })}
        />
      )}
      {stocks.length === 0 ? (
        <EmptyView
          icon="fish-outline"
          title={scope === 'live' ? 'No live stocks' : 'No fish used yet'}
          message={
            protocol
              ? 'Choose this protocol when you add, spawn or import a stock.'
              : 'Every live stock is on a protocol.'
          }
        />
      ) : (
        <>
          <Typography variant="detail" color="muted" style={{ flexShrink: 0 }}>
            {scope === 'used'
              ? `The starting counts of ${stockText}. Fish distributed within the protocol count once, with their source.`
              : `${formatFishCount(liveCount)} in ${stockText}`}
          </Typography>
          <PageList
            data={stocks}
            keyExtractor={(stock) => stock.id}
            renderItem={({ item: stock }) => (
              <ListRow
                variant="card"
                icon={stock.status === 'live' ? 'fish-outline' : 'archive-outline'}
                tone={stock.status === 'live' ? 'success' : 'neutral'}
                title={state.strain.get(stock.strainId)?.name ?? stock.code}
                subtitle={joinDetails(
                  stock.code,
                  stock.status === 'live' ? state.user.get(stock.ownerId)?.displayName : 'Archived',
                )}
                trailing={
                  <Typography variant="strong">
                    {formatFishCount(
                      scope === 'used' ? stock.initialCount : getDisplayCount(stock),
                    )}
                  </Typography>
                }
                onPress={() => navigation.navigate('StockDetail', { stockId: stock.id })}
              />
            )}
          />
        </>
      )}
    </Page>
  );
}

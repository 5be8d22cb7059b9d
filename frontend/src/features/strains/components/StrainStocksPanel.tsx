import { getStrainColony } from '@tankside/domain/stocks';

import { StockRow } from '@/components/lab';
import { PropertyRow, RelatedRecordsPanel } from '@/components/ui';
import { useLabQuery } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { formatCount } from '@/utils';

export function StrainStocksPanel({ strainId }: { strainId: string }) {
  const navigation = useLabNavigation();
  const { liveStocks, archivedStockCount } = useLabQuery(getStrainColony, strainId);

  return (
    <RelatedRecordsPanel
      title="Stocks"
      items={liveStocks}
      renderRow={(stock) => <StockRow key={stock.id} stock={stock} titleField="code" />}
      emptyMessage="The lab has no live fish of this strain."
      addAction={{
        label: 'Add a stock',
        onPress: () => navigation.navigate('AddStock', { strainId }),
      }}
      footer={
        archivedStockCount > 0 && (
          <PropertyRow
            label="Archived"
            value={formatCount(archivedStockCount, 'stock')}
            onPress={() => navigation.push('Stocks', { strainId, status: 'archived' })}
          />
        )
      }
    />
  );
}

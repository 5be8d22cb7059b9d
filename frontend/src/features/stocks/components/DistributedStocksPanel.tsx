import { stocksBySourceStockId } from '@tankside/domain/state';
import { sortStocks } from '@tankside/domain/stocks';

import { StockRow } from '@/components/lab';
import { RelatedRecordsPanel } from '@/components/ui';
import { useLabState } from '@/hooks';

export function DistributedStocksPanel({ sourceStockId }: { sourceStockId: string }) {
  const stocks = sortStocks(useLabState().stock.findBy(stocksBySourceStockId, sourceStockId));
  if (stocks.length === 0) return null;

  return (
    <RelatedRecordsPanel
      title="Distributed to"
      items={stocks}
      renderRow={(stock) => <StockRow key={stock.id} stock={stock} titleField="code" />}
    />
  );
}

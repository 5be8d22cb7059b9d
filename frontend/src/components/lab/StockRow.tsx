import { getDisplayCount } from '@tankside/domain/counts';
import type { Stock } from '@tankside/domain/model';

import { Column, ListRow, Pill, Typography, type ListRowProps } from '@/components/ui';
import { useLabState, useToday } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { formatFishCount, joinDetails } from '@/utils';

import { formatStockAge, formatStockLocations } from './stockText';

interface StockRowProps extends Pick<ListRowProps, 'query' | 'variant'> {
  stock: Stock;
  /** `code` is for a list whose stocks share one strain. */
  titleField?: 'strain' | 'code';
}

/** A stock with its tanks, count and age. It opens Stock Detail. */
export function StockRow({ stock, titleField = 'strain', ...rowProps }: StockRowProps) {
  const state = useLabState();
  const navigation = useLabNavigation();
  const today = useToday();
  const strainName = titleField === 'strain' ? state.strain.get(stock.strainId)?.name : undefined;

  return (
    <ListRow
      {...rowProps}
      title={strainName ?? stock.code}
      subtitle={joinDetails(
        strainName !== undefined && stock.code,
        stock.genotype,
        formatStockLocations(state, stock),
      )}
      trailing={
        stock.status === 'archived' ? (
          <Pill label="Archived" />
        ) : (
          <Column gap="none" align="flex-end">
            <Typography variant="strong">{formatFishCount(getDisplayCount(stock))}</Typography>
            <Typography variant="detail" color="muted">
              {formatStockAge(stock, today)}
            </Typography>
          </Column>
        )
      }
      onPress={() => navigation.push('StockDetail', { stockId: stock.id })}
    />
  );
}

import { getDisplayCount } from '@tankside/domain/counts';
import { countDaysBetween } from '@tankside/domain/dates';
import type { Stock } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';
import { listStockLocations } from '@tankside/domain/stocks';

import { Column, ListRow, Pill, Typography, type ListRowProps } from '@/components/ui';
import { useLabState, useToday } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { formatCount, formatFishCount, joinDetails } from '@/utils';

import { formatTankLocation } from './labText';

const MAX_LISTED_LOCATION_COUNT = 2;

/** Returns `Rack A · B4, Rack A · B5 and 2 more`; '' for an archived stock. */
export function formatStockLocations(state: LabState, stock: Stock): string {
  const locations = listStockLocations(state, stock);
  const text = locations
    .slice(0, MAX_LISTED_LOCATION_COUNT)
    .map(({ tankId }) => formatTankLocation(state, tankId))
    .join(', ');
  const omittedCount = locations.length - MAX_LISTED_LOCATION_COUNT;
  return omittedCount > 0 ? `${text} and ${omittedCount} more` : text;
}

interface StockRowProps extends Pick<ListRowProps, 'query' | 'variant'> {
  stock: Stock;
  /** `code` is for a list whose stocks share one strain. */
  titleField?: 'strain' | 'code';
}

/** A stock with its tanks, count and age. It opens Stock Detail. */
export function StockRow({ stock, titleField = 'strain', ...rowProps }: StockRowProps) {
  const state = useLabState();
  const navigation = useLabNavigation();
  const ageDays = countDaysBetween(stock.birthDate, useToday());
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
              {formatCount(ageDays, 'day')}
            </Typography>
          </Column>
        )
      }
      onPress={() => navigation.push('StockDetail', { stockId: stock.id })}
    />
  );
}

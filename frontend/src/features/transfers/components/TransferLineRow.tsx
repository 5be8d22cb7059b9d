import type { Transfer } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';
import { countExportableFish, type TransferLineDetail } from '@tankside/domain/transfers';

import { Column, ListRow, Typography } from '@/components/ui';
import { useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { formatFishCount, formatNumber, joinDetails } from '@/utils';

interface TransferLineRowProps {
  transfer: Transfer;
  detail: TransferLineDetail;
}

function getCountWarning(
  state: LabState,
  { transfer, detail }: TransferLineRowProps,
): string | undefined {
  const { line, count } = detail;
  if (count !== line.count) return `${formatNumber(line.count)} expected`;
  if (transfer.state !== 'pending' || transfer.direction === 'import') return undefined;
  const availableCount = countExportableFish(state, line.stockId);
  return availableCount < count ? `Only ${formatNumber(availableCount)} left` : undefined;
}

export function TransferLineRow(props: TransferLineRowProps) {
  const state = useLabState();
  const navigation = useLabNavigation();
  const { line, stock, strain, count } = props.detail;
  const { genotype, ownerId } = stock ?? line;
  const warning = getCountWarning(state, props);

  function openRecord() {
    if (stock) navigation.navigate('StockDetail', { stockId: stock.id });
    else if (strain) navigation.navigate('StrainDetail', { strainId: strain.id });
  }

  return (
    <ListRow
      title={strain?.name ?? 'Deleted stock'}
      subtitle={joinDetails(stock?.code, genotype, state.user.get(ownerId)?.displayName)}
      onPress={strain && openRecord}
      trailing={
        <Column gap="none" align="flex-end">
          <Typography variant="strong">{formatFishCount(count)}</Typography>
          {warning !== undefined && (
            <Typography variant="detail" color="warning">
              {warning}
            </Typography>
          )}
        </Column>
      }
    />
  );
}

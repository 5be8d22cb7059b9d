import type { Cross } from '@tankside/domain/model';

import { ListRow, Pill, type ListRowProps } from '@/components/ui';
import { useLabState, useToday } from '@/hooks';
import { formatRelativeDate, joinDetails } from '@/utils';

import { describeOutcome, formatCrossName, formatParentTanks } from '../services/crossText';

export function CrossRow({ cross, ...rowProps }: { cross: Cross } & Partial<ListRowProps>) {
  const state = useLabState();
  const setupDay = formatRelativeDate(cross.setupDate, useToday());
  return (
    <ListRow
      title={formatCrossName(state, cross)}
      subtitle={joinDetails(setupDay, formatParentTanks(state, cross))}
      trailing={<Pill {...describeOutcome(state, cross)} />}
      {...rowProps}
    />
  );
}

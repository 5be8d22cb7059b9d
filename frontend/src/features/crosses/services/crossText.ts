import type { CrossStage } from '@tankside/domain/crosses';
import type { Cross } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';
import { getShortStrainName } from '@tankside/domain/strains';

import { formatTankLocation } from '@/components/lab';
import type { PillProps } from '@/components/ui';
import { formatCount } from '@/utils';

export const STAGE_LABELS: Record<CrossStage, string> = {
  due: 'Due today',
  setUpToday: 'Set up today',
  incubating: 'Clutches to raise',
  finished: 'Finished',
};

/** Returns `fli1:EGFP × AB`, female first, or `AB incross`. */
export function formatCrossName(state: LabState, { femaleStockId, maleStockId }: Cross): string {
  const getName = (stockId: string) =>
    getShortStrainName(state.strain.get(state.stock.get(stockId)?.strainId)?.name ?? '');
  if (femaleStockId === maleStockId) return `${getName(femaleStockId)} incross`;
  return `${getName(femaleStockId)} × ${getName(maleStockId)}`;
}

/** Returns `Rack A · B4 × Rack C · A1`, or one location if both parents came from one tank. */
export function formatParentTanks(state: LabState, { femaleTankId, maleTankId }: Cross): string {
  return [...new Set([femaleTankId, maleTankId])]
    .map((tankId) => formatTankLocation(state, tankId))
    .join(' × ');
}

export function describeOutcome(state: LabState, cross: Cross): PillProps {
  if (state.stock.getUndeleted(cross.offspringStockId))
    return { label: 'Raised', tone: 'info', icon: 'fish-outline' };
  if (cross.outcome === 'pending')
    return { label: 'Waiting', tone: 'warning', icon: 'time-outline' };
  if (cross.outcome === 'noEggs') return { label: 'No eggs', tone: 'neutral' };
  const label = cross.eggCount === null ? 'Eggs' : formatCount(cross.eggCount, 'egg');
  return { label, tone: 'success' };
}

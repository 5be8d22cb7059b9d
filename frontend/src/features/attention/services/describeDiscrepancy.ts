import type { Discrepancy } from '@tankside/domain/attention';
import type { Tank, User } from '@tankside/domain/model';
import { canEditStock, canEditTank } from '@tankside/domain/permissions';
import { stocksByStrainId, type LabState } from '@tankside/domain/state';
import { getTankContents } from '@tankside/domain/tanks';

import { formatStockName, formatTankLocation } from '@/components/lab';
import { formatFishCount, formatNumber, joinDetails } from '@/utils';

import { getStockLink, getTankLink, type ItemDescription } from './itemDescription';

/** Where `user` may not make the fix, the item opens the record instead. */
export function describeDiscrepancy(
  state: LabState,
  item: Discrepancy,
  user: User,
): ItemDescription {
  switch (item.kind) {
    case 'excessRemoval':
      return {
        icon: 'calculator-outline',
        tone: 'error',
        title: `${formatNumber(item.excessCount)} more fish removed than there were`,
        detail: joinDetails(
          formatTankLocation(state, item.tankId),
          formatStockName(state, state.stock.getOrThrow(item.stockId)),
        ),
        fixLabel: 'Resolve',
        fix: { sheet: 'excessRemoval', location: { stockId: item.stockId, tankId: item.tankId } },
      };
    case 'fishWithoutTank':
      return describeFishWithoutTank(state, item, user);
    case 'tankWithoutPosition':
      return describeUnpositionedTank(state, state.tank.getOrThrow(item.tankId), user);
    case 'tankWithoutLabel':
      return {
        icon: 'pricetag-outline',
        tone: 'warning',
        title: 'Tank needs a label',
        detail: joinDetails(
          formatTankLocation(state, item.tankId),
          'Another tank has the label it was given',
        ),
        fixLabel: 'Add label',
        fix: { sheet: 'relabel', tank: state.tank.getOrThrow(item.tankId) },
      };
    case 'duplicateStrainName':
      return describeDuplicateStrains(state, item.strainIds);
    case 'duplicateStockCode':
      return describeDuplicateStocks(state, item.stockIds, user);
  }
}

function describeFishWithoutTank(
  state: LabState,
  { stockId, count }: { stockId: string; count: number },
  user: User,
): ItemDescription {
  const stock = state.stock.getOrThrow(stockId);
  const text = {
    icon: 'fish-outline',
    tone: 'warning',
    title: `${formatFishCount(count)} without a tank`,
    detail: formatStockName(state, stock),
  } as const;
  if (!canEditStock(user, stock)) return { ...text, ...getStockLink(stockId) };
  return {
    ...text,
    fixLabel: 'Choose tank',
    fix: { sheet: 'moveFish', location: { stockId, tankId: null } },
  };
}

function describeUnpositionedTank(state: LabState, tank: Tank, user: User): ItemDescription {
  const text = {
    icon: 'grid-outline',
    tone: 'warning',
    title: `${formatTankLocation(state, tank.id)} is not on a rack`,
    detail: getTankContents(state, tank.id)?.strain.name ?? 'Empty',
  } as const;
  // Tank Detail can also retire it.
  if (tank.labelCode === null && tank.stockId === null)
    return {
      ...text,
      detail: 'Empty. Retire it if it was entered twice.',
      ...getTankLink(tank.id),
    };
  if (!canEditTank(state, user, tank)) return { ...text, ...getTankLink(tank.id) };
  return { ...text, fixLabel: 'Place tank', fix: { sheet: 'moveTank', tank } };
}

/** Opens the strain with the fewest stocks, which is the easiest to rename or delete. */
function describeDuplicateStrains(state: LabState, strainIds: string[]): ItemDescription {
  const countStocks = (id: string) => state.stock.findBy(stocksByStrainId, id).length;
  const strainId = strainIds.reduce((first, second) =>
    countStocks(second) < countStocks(first) ? second : first,
  );
  return {
    icon: 'copy-outline',
    tone: 'warning',
    title: `${strainIds.length} strains are called ${state.strain.getOrThrow(strainId).name}`,
    detail: 'A manager can rename or delete one',
    fixLabel: 'Open strain',
    fix: { route: 'StrainDetail', params: { strainId } },
  };
}

function describeDuplicateStocks(state: LabState, stockIds: string[], user: User): ItemDescription {
  const editableId = stockIds.find((id) => canEditStock(user, state.stock.getOrThrow(id)));
  const stock = state.stock.getOrThrow(editableId ?? stockIds[0]);
  const text = {
    icon: 'copy-outline',
    tone: 'warning',
    title: `${stockIds.length} stocks have the code ${stock.code}`,
    detail: 'One of them needs another code',
  } as const;
  if (editableId === undefined) return { ...text, ...getStockLink(stock.id) };
  return {
    ...text,
    fixLabel: 'Edit stock',
    fix: { route: 'StockForm', params: { stockId: stock.id } },
  };
}

import { getToday, type CommandContext } from '../commands';
import { normalizeCode, type Stock } from '../model';
import { stocksByCode, type LabState } from '../state';

export type StockFieldErrorCode = 'birthDateInFuture' | 'parentNotOlder' | 'stockCodeTaken';

type CheckedFields = Pick<Stock, 'id' | 'birthDate'> &
  Partial<Pick<Stock, 'code' | 'femaleParentId' | 'maleParentId'>>;

/** Checks the fields of a new or edited stock against the other stocks. */
export function findStockFieldError(
  state: LabState,
  stock: CheckedFields,
  context: CommandContext,
): StockFieldErrorCode | undefined {
  if (stock.birthDate > getToday(state, context)) return 'birthDateInFuture';

  const parents = [state.stock.get(stock.femaleParentId), state.stock.get(stock.maleParentId)];
  if (parents.some((parent) => parent && parent.birthDate >= stock.birthDate))
    return 'parentNotOlder';

  const stocksWithCode = stock.code
    ? state.stock.findBy(stocksByCode, normalizeCode(stock.code))
    : [];
  if (stocksWithCode.some((other) => other.id !== stock.id)) return 'stockCodeTaken';
  return undefined;
}

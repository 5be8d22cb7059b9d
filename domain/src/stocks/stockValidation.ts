import { getToday, type CommandContext } from '../commands';
import { normalizeCode, type Stock } from '../model';
import { stocksByCode, type LabState } from '../state';

export type StockFieldErrorCode = 'birthDateInFuture' | 'parentNotOlder' | 'stockCodeTaken';

type CheckedFields = Pick<Stock, 'id' | 'birthDate'> &
  Partial<Pick<Stock, 'code' | 'femaleParentId' | 'maleParentId'>>;

export function findBirthDateError(
  state: LabState,
  stock: CheckedFields,
  context: CommandContext,
): StockFieldErrorCode | undefined {
  if (stock.birthDate > getToday(state, context)) return 'birthDateInFuture';
  const parents = [state.stock.get(stock.femaleParentId), state.stock.get(stock.maleParentId)];
  if (parents.some((parent) => parent && parent.birthDate >= stock.birthDate))
    return 'parentNotOlder';
  return undefined;
}

export function isStockCodeTaken(state: LabState, { id, code }: CheckedFields): boolean {
  if (!code) return false;
  return state.stock.findBy(stocksByCode, normalizeCode(code)).some((other) => other.id !== id);
}

/** Checks the fields of a new stock against the other stocks. */
export function findStockFieldError(
  state: LabState,
  stock: CheckedFields,
  context: CommandContext,
): StockFieldErrorCode | undefined {
  const birthDateError = findBirthDateError(state, stock, context);
  if (birthDateError) return birthDateError;
  return isStockCodeTaken(state, stock) ? 'stockCodeTaken' : undefined;
}

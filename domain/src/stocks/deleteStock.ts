import {
  createChangeSet,
  createFailure,
  createSuccess,
  editRecord,
  type CommandContext,
  type CommandResult,
} from '../commands';
import { isStockInUse } from '../integrity';
import type { LabState } from '../state';

export type DeleteStockErrorCode = 'stockNotFound' | 'stockInUse';

/** Deletes a stock that was entered by mistake. A distributed stock returns its fish to its source. */
export function deleteStock(
  state: LabState,
  { stockId }: { stockId: string },
  context: CommandContext,
): CommandResult<DeleteStockErrorCode> {
  const stock = state.stock.getUndeleted(stockId);
  if (!stock) return createFailure('stockNotFound');
  if (isStockInUse(state, stockId)) return createFailure('stockInUse');
  return createSuccess([
    createChangeSet(context, { records: [editRecord('stock', stock, { deleted: true })] }),
  ]);
}

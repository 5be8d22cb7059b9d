import {
  createChangeSet,
  createSuccess,
  editRecord,
  type CommandContext,
  type CommandResult,
} from '../commands';
import type { LabState } from '../state';
import { deleteStock, type DeleteStockErrorCode } from './deleteStock';

export interface NewStocks {
  stockIds: string[];
  /** The tanks that were created for the stocks, in free slots. */
  newTankIds: string[];
}

/** Returns the `tankIds` that `state` does not have yet. */
export function listNewTankIds(state: LabState, tankIds: readonly string[]): string[] {
  return tankIds.filter((tankId) => !state.tank.get(tankId));
}

/** Deletes stocks that were just saved, and frees the slots of their new tanks. */
export function undoNewStocks(
  state: LabState,
  { stockIds, newTankIds }: NewStocks,
  context: CommandContext,
): CommandResult<DeleteStockErrorCode> {
  const changeSets = [];
  for (const stockId of stockIds) {
    const result = deleteStock(state, { stockId }, context);
    if (!result.ok) return result;
    changeSets.push(...result.changeSets);
  }
  const records = newTankIds.map((tankId) =>
    editRecord('tank', state.tank.getOrThrow(tankId), { deleted: true }),
  );
  return createSuccess([...changeSets, createChangeSet(context, { records })]);
}

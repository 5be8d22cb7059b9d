import {
  createChangeSet,
  createEvent,
  createFailure,
  createSuccess,
  getStockEventTime,
  type CommandContext,
  type CommandResult,
} from '../commands';
import type { Transfer } from '../model';
import type { LabState } from '../state';
import { listStockLocations, sumFishCounts } from '../stocks';
import { findLocatedFish } from '../tanks';
import { createClosingEvent, findLineError, type TransferLineErrorCode } from './transferCommands';

/** The fish that an export takes from one tank, or from a stock's fish without a tank. */
export interface Removal {
  stockId: string;
  tankId: string | null;
  count: number;
}

export type ShipErrorCode =
  TransferLineErrorCode | 'transferClosed' | 'countExceedsTank' | 'removalsMismatch';

/** Returns a removal for every tank of the export's stocks. The fullest tanks are emptied first. */
export function suggestRemovals(state: LabState, transfer: Transfer): Removal[] {
  return transfer.lines.flatMap(({ stockId, count: lineCount }) => {
    const stock = state.stock.getUndeleted(stockId);
    let remainingCount = lineCount;
    return (stock ? listStockLocations(state, stock) : [])
      .sort((first, second) => second.count - first.count)
      .map((group) => {
        const count = Math.min(group.count, remainingCount);
        remainingCount -= count;
        return { stockId, tankId: group.tankId, count };
      });
  });
}

/** Completes an export. The removals of each stock must sum to the count of its line. */
export function shipExport(
  state: LabState,
  input: { transferId: string; removals?: readonly Removal[] },
  context: CommandContext,
): CommandResult<ShipErrorCode> {
  const transfer = state.transfer.getUndeleted(input.transferId);
  if (transfer?.state !== 'pending' || transfer.direction !== 'export')
    return createFailure('transferClosed');
  const lineError = findLineError(state, 'export', transfer.lines);
  if (lineError) return createFailure(lineError);

  const { transferId, removals = suggestRemovals(state, transfer) } = input;
  if (!doRemovalsMatchLines(removals, transfer)) return createFailure('removalsMismatch');

  const events = [createClosingEvent(transferId, 'complete', context)];
  for (const removal of removals.filter(({ count }) => count > 0)) {
    const fish = findLocatedFish(state, removal);
    if (!fish || removal.count > fish.count) return createFailure('countExceedsTank');
    const at = getStockEventTime(fish.stock, context);
    events.push(
      createEvent('countEvent', {
        ...removal,
        id: context.generateId(),
        kind: 'export',
        at,
        transferId,
      }),
    );
  }
  return createSuccess([createChangeSet(context, { events })]);
}

function doRemovalsMatchLines(removals: readonly Removal[], { lines }: Transfer): boolean {
  return (
    sumFishCounts(removals) === sumFishCounts(lines) &&
    lines.every(
      (line) =>
        sumFishCounts(removals.filter(({ stockId }) => stockId === line.stockId)) === line.count,
    )
  );
}

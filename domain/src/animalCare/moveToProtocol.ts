import {
  createChangeSet,
  createFailure,
  createSuccess,
  getToday,
  type CommandContext,
  type CommandResult,
} from '../commands';
import { sumDisplayCounts } from '../counts';
import type { Stock } from '../model';
import { isProtocolExpired, isStockCounted } from '../protocols';
import type { LabState } from '../state';
import { buildDistributionEntries, listStockLocations } from '../stocks';

export type MoveToProtocolErrorCode = 'protocolNotFound' | 'protocolExpired' | 'nothingToMove';

/** Returns how much moving `stocks` adds to the protocol's usage. Fish that return to it add nothing. */
export function countFishNewToProtocol(
  state: LabState,
  stocks: readonly Stock[],
  protocolId: string,
): number {
  return sumDisplayCounts(
    stocks.filter((stock) => isStockCounted(state, { protocolId, sourceStockId: stock.id })),
  );
}

/**
 * Distributes the live fish of each stock within their own tanks, so that the old protocol keeps its
 * usage and the new one counts the survivors.
 */
export function moveToProtocol(
  state: LabState,
  { stockIds, protocolId }: { stockIds: readonly string[]; protocolId: string },
  context: CommandContext,
): CommandResult<MoveToProtocolErrorCode, { tankIds: string[] }> {
  const protocol = state.protocol.getUndeleted(protocolId);
  if (protocol?.kind !== 'animalProtocol') return createFailure('protocolNotFound');
  if (isProtocolExpired(protocol, getToday(state, context)))
    return createFailure('protocolExpired');

  const moves = [...new Set(stockIds)]
    .flatMap((stockId) => state.stock.getUndeleted(stockId) ?? [])
    .filter((stock) => stock.status === 'live' && stock.protocolId !== protocolId)
    .map((stock) => ({ stock, locations: listStockLocations(state, stock) }));
  if (moves.length === 0) return createFailure('nothingToMove');

  const changeSets = moves.map(({ stock, locations }) => {
    const groups = locations.map(({ tankId, count, femaleCount, maleCount }) => ({
      sourceTankId: tankId,
      targetTankId: tankId,
      count,
      femaleCount,
      maleCount,
      protocolId,
    }));
    return createChangeSet(context, buildDistributionEntries(stock, groups, context));
  });
  const tankIds = moves.flatMap(({ locations }) => locations.flatMap(({ tankId }) => tankId ?? []));
  return createSuccess(changeSets, { tankIds });
}

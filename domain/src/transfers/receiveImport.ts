import {
  createChangeSet,
  createEvent,
  createFailure,
  createRecord,
  createSuccess,
  getToday,
  type CommandContext,
  type CommandResult,
} from '../commands';
import type { LabState } from '../state';
import { sumFishCounts } from '../stocks';
import type { ChangeSet, UnparsedEntry } from '../sync';
import {
  resolveTankTargets,
  setQuarantine,
  type TankTarget,
  type TankTargetErrorCode,
} from '../tanks';
import { createClosingEvent } from './transferCommands';

/** The fish of one import line that arrived alive. */
export interface Arrival {
  stockId: string;
  birthDate: string;
  placements: readonly { target: TankTarget; count: number }[];
}

interface ReceiveImportInput {
  transferId: string;
  /** A line without an arrival creates no stock. */
  arrivals: readonly Arrival[];
  /** The default is true. */
  isQuarantined?: boolean;
}

export type ReceiveErrorCode =
  TankTargetErrorCode | 'transferClosed' | 'nothingArrived' | 'linesChanged' | 'birthDateInFuture';

/** Completes an import. A protocol's limit does not block it, since the fish are already here. */
export function receiveImport(
  state: LabState,
  { transferId, arrivals, isQuarantined = true }: ReceiveImportInput,
  context: CommandContext,
): CommandResult<ReceiveErrorCode, { tankIds: string[] }> {
  const transfer = state.transfer.getUndeleted(transferId);
  if (transfer?.state !== 'pending' || transfer.direction !== 'import')
    return createFailure('transferClosed');

  const stocks: UnparsedEntry[] = [];
  for (const { stockId, birthDate, placements } of arrivals) {
    const line = transfer.lines.find((other) => other.stockId === stockId);
    if (!line?.strainId) return createFailure('linesChanged');
    if (birthDate > getToday(state, context)) return createFailure('birthDateInFuture');
    stocks.push(
      createRecord('stock', {
        id: stockId,
        origin: 'imported',
        strainId: line.strainId,
        ownerId: line.ownerId ?? context.userId,
        protocolId: line.protocolId,
        genotype: line.genotype,
        birthDate,
        initialCount: sumFishCounts(placements),
      }),
    );
  }
  if (stocks.length === 0) return createFailure('nothingArrived');

  const placements = arrivals.flatMap(({ stockId, placements: stockPlacements }) =>
    stockPlacements.map((placement) => ({ ...placement, stockId })),
  );
  const tanks = resolveTankTargets(
    state,
    placements.map(({ target }) => target),
    context,
    {
      newTankState: isQuarantined ? 'quarantine' : 'empty',
    },
  );
  if (!tanks.ok) return tanks;

  const { tankIds, newTankRecords } = tanks;
  const assignments = placements.map(({ stockId, count }, index) => {
    const isLastOfStock = placements[index + 1]?.stockId !== stockId;
    return createEvent('countEvent', {
      id: context.generateId(),
      kind: 'assign',
      at: context.now,
      stockId,
      targetTankId: tankIds[index],
      // The last tank takes the rest, so every fish has a tank after `initialCount` is corrected.
      count: isLastOfStock ? null : count,
    });
  });
  const events = [createClosingEvent(transferId, 'complete', context), ...assignments];

  // The tanks are saved apart: if the completion is a duplicate, later events still reference them.
  return createSuccess(
    [
      createChangeSet(context, { records: newTankRecords }),
      createChangeSet(context, { records: stocks, events }),
      ...(isQuarantined ? quarantineStoredTanks(state, tankIds, context) : []),
    ],
    { tankIds },
  );
}

function quarantineStoredTanks(
  state: LabState,
  tankIds: readonly string[],
  context: CommandContext,
): ChangeSet[] {
  return tankIds.flatMap((tankId) => {
    const result = setQuarantine(state, { tankId, isQuarantined: true }, context);
    return result.ok ? result.changeSets : [];
  });
}

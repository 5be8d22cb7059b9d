import {
  createChangeSet,
  createEvent,
  createFailure,
  createSuccess,
  getStockEventTime,
  voidEvents,
  type CommandContext,
  type CommandResult,
} from '../commands';
import type { Stock } from '../model';
import type { LabState } from '../state';
import { resolveTankTargets, type TankTarget, type TankTargetErrorCode } from '../tanks';
import { buildDistributionEntries } from './buildDistributionEntries';
import { planDistribution } from './planDistribution';
import { listStockLocations, type StockLocation } from './stockLocations';
import { listNewTankIds, undoNewStocks, type NewStocks } from './undoNewStocks';

export const MAX_DISTRIBUTION_TARGET_COUNT = 100;

interface DistributeStockInput {
  stockId: string;
  /** The tanks to take from, null being the fish without a tank. The default is all of them. */
  sourceTankIds?: readonly (string | null)[];
  /** Each becomes a stock. `ownerId` and `genotype` default to the source's. */
  groups: readonly ({ target: TankTarget; count: number } & Partial<
    Pick<Stock, 'ownerId' | 'genotype'>
  >)[];
}

export type DistributeStockErrorCode =
  TankTargetErrorCode | 'stockNotFound' | 'tooManyTargets' | 'countExceedsSource';

interface Distribution extends NewStocks {
  /** `stockIds` and `tankIds` are in the order of the groups. */
  tankIds: string[];
  poolingEventIds: string[];
}

export function listDistributionSources(
  state: LabState,
  stock: Stock,
  sourceTankIds: DistributeStockInput['sourceTankIds'],
): StockLocation[] {
  return listStockLocations(state, stock).filter(
    ({ tankId }) => sourceTankIds?.includes(tankId) ?? true,
  );
}

/** Creates one new stock per target tank from the fish of a stock. */
export function distributeStock(
  state: LabState,
  { stockId, sourceTankIds, groups }: DistributeStockInput,
  context: CommandContext,
): CommandResult<DistributeStockErrorCode, Distribution> {
  const stock = state.stock.getUndeleted(stockId);
  if (!stock) return createFailure('stockNotFound');
  if (groups.length > MAX_DISTRIBUTION_TARGET_COUNT) return createFailure('tooManyTargets');
  const plan = planDistribution(listDistributionSources(state, stock, sourceTankIds), groups);
  if (!plan) return createFailure('countExceedsSource');

  const isQuarantined = [
    ...plan.poolingMoves.map((move) => move.tankId),
    ...plan.groups.map((group) => group.sourceTankId),
  ].some((tankId) => state.tank.get(tankId)?.state === 'quarantine');
  const targets = resolveTankTargets(
    state,
    groups.map((group) => group.target),
    context,
    { newTankState: isQuarantined ? 'quarantine' : 'empty' },
  );
  if (!targets.ok) return targets;

  const { tankIds, newTankRecords } = targets;
  const at = getStockEventTime(stock, context);
  const poolingMoves = plan.poolingMoves.map((move) => ({ ...move, id: context.generateId() }));
  const { records, events, stockIds } = buildDistributionEntries(
    stock,
    plan.groups.map((group, index) => ({ ...group, targetTankId: tankIds[index] ?? null })),
    context,
  );
  const changeSet = createChangeSet(context, {
    records: [...newTankRecords, ...records],
    events: [
      ...poolingMoves.map((move) =>
        createEvent('countEvent', { ...move, kind: 'move', stockId, at }),
      ),
      ...events,
    ],
  });
  const poolingEventIds = poolingMoves.map((move) => move.id);
  const newTankIds = listNewTankIds(state, tankIds);
  return createSuccess([changeSet], { stockIds, tankIds, newTankIds, poolingEventIds });
}

/** Deletes the new stocks and returns their fish to the tanks that they came from. */
export function undoDistribution(
  state: LabState,
  distribution: Distribution,
  context: CommandContext,
): CommandResult<'distributionInUse'> {
  const results = [
    undoNewStocks(state, distribution, context),
    voidEvents(state, { eventType: 'countEvent', eventIds: distribution.poolingEventIds }, context),
  ];
  if (!results.every((result) => result.ok)) return createFailure('distributionInUse');
  return createSuccess(results.flatMap((result) => result.changeSets));
}

import {
  createChangeSet,
  createFailure,
  createRecord,
  createSuccess,
  getToday,
  type CommandContext,
  type CommandResult,
} from '../commands';
import type { Cross, Stock } from '../model';
import { checkSpawn, type SpawnBlockCode } from '../protocols';
import type { LabState } from '../state';
import { resolveTankTargets, type TankTarget, type TankTargetErrorCode } from '../tanks';
import { createFirstAssignment } from './createFirstAssignment';
import { findStockFieldError, type StockFieldErrorCode } from './stockValidation';
import { listNewTankIds } from './undoNewStocks';

interface SpawnStockInput
  extends
    Pick<Stock, 'strainId' | 'birthDate'>,
    Partial<Pick<Stock, 'code' | 'ownerId' | 'protocolId' | 'genotype' | 'notes'>> {
  femaleParentId: string;
  maleParentId: string;
  /** The number of embryos. */
  count: number;
  target: TankTarget;
  /** The cross whose clutch is raised. Its `offspringStockId` becomes the stock's ID. */
  crossId?: string;
}

export type ClutchErrorCode = 'crossNotFound' | 'crossHasNoEggs' | 'clutchAlreadyRaised';

export type SpawnStockErrorCode =
  | StockFieldErrorCode
  | TankTargetErrorCode
  | ClutchErrorCode
  | SpawnBlockCode
  | 'femaleParentNotLive'
  | 'maleParentNotLive';

/** Returns the parents' strain if they share one, and the female parent's protocol. */
export function getSpawnDefaults(
  state: LabState,
  parents: Pick<Stock, 'femaleParentId' | 'maleParentId'>,
): { strainId: string | null; protocolId: string | null } {
  const female = state.stock.get(parents.femaleParentId);
  const male = state.stock.get(parents.maleParentId);
  return {
    strainId: female && female.strainId === male?.strainId ? female.strainId : null,
    protocolId: female?.protocolId ?? null,
  };
}

/** Returns why the clutch of `cross` cannot be raised. */
function findClutchError(state: LabState, cross: Cross | undefined): ClutchErrorCode | undefined {
  if (!cross) return 'crossNotFound';
  if (state.stock.get(cross.offspringStockId)) return 'clutchAlreadyRaised';
  return cross.outcome === 'eggs' ? undefined : 'crossHasNoEggs';
}

/** The parents of `cross` were live when it was set up, so they may be archived by now. */
function canBeParent(state: LabState, stockId: string, cross: Cross | undefined): boolean {
  if (stockId === cross?.femaleStockId || stockId === cross?.maleStockId) return true;
  return state.stock.getUndeleted(stockId)?.status === 'live';
}

/** Creates a stock of embryos from two live parents, which may be one stock. */
export function spawnStock(
  state: LabState,
  input: SpawnStockInput,
  context: CommandContext,
): CommandResult<
  SpawnStockErrorCode,
  { stockId: string; tankIds: string[]; newTankIds: string[] }
> {
  const {
    target,
    count,
    crossId,
    ownerId = context.userId,
    protocolId = getSpawnDefaults(state, input).protocolId,
    ...fields
  } = input;

  const cross = state.cross.getUndeleted(crossId);
  const clutchError = crossId === undefined ? undefined : findClutchError(state, cross);
  if (clutchError) return createFailure(clutchError);
  if (!canBeParent(state, input.femaleParentId, cross)) return createFailure('femaleParentNotLive');
  if (!canBeParent(state, input.maleParentId, cross)) return createFailure('maleParentNotLive');

  const stockId = cross?.offspringStockId ?? context.generateId();
  const stock = { ...fields, id: stockId, ownerId, protocolId, initialCount: count };
  const fieldError = findStockFieldError(state, stock, context);
  if (fieldError) return createFailure(fieldError);
  const protocolCheck = checkSpawn(state, { protocolId, count }, getToday(state, context));
  if (protocolCheck.isBlocked) return createFailure(protocolCheck.errorCode);
  const targets = resolveTankTargets(state, [target], context);
  if (!targets.ok) return targets;

  const { tankIds, newTankRecords } = targets;
  return createSuccess(
    [
      // Separate, so that the new tank is kept if another device raised the same clutch first.
      createChangeSet(context, { records: newTankRecords }),
      createChangeSet(context, {
        records: [createRecord('stock', { ...stock, origin: 'spawned' })],
        events: [createFirstAssignment({ stockId, targetTankId: tankIds[0] }, context)],
      }),
    ],
    { stockId, tankIds, newTankIds: listNewTankIds(state, tankIds) },
  );
}

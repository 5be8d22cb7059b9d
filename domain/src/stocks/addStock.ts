import {
  createChangeSet,
  createFailure,
  createRecord,
  createSuccess,
  type CommandContext,
  type CommandResult,
} from '../commands';
import { doSexCountsExceedCount } from '../counts';
import type { Stock } from '../model';
import type { LabState } from '../state';
import {
  resolveTankTargets,
  type CountInput,
  type TankTarget,
  type TankTargetErrorCode,
} from '../tanks';
import { createFirstAssignment } from './createFirstAssignment';
import { findStockFieldError, type StockFieldErrorCode } from './stockValidation';
import { listNewTankIds } from './undoNewStocks';

type OptionalField =
  'code' | 'ownerId' | 'protocolId' | 'femaleParentId' | 'maleParentId' | 'genotype' | 'notes';

export interface AddStockInput
  extends CountInput, Pick<Stock, 'strainId' | 'birthDate'>, Partial<Pick<Stock, OptionalField>> {
  target: TankTarget;
}

type AddStockErrorCode = StockFieldErrorCode | TankTargetErrorCode | 'sexCountsExceedCount';

/** Records fish that the lab already has. */
export function addStock(
  state: LabState,
  input: AddStockInput,
  context: CommandContext,
): CommandResult<AddStockErrorCode, { stockId: string; newTankIds: string[] }> {
  const { target, count, femaleCount, maleCount, ownerId = context.userId, ...fields } = input;
  const stock = { ...fields, id: context.generateId(), ownerId, initialCount: count };

  const fieldError = findStockFieldError(state, stock, context);
  if (fieldError) return createFailure(fieldError);
  if (doSexCountsExceedCount(input)) return createFailure('sexCountsExceedCount');
  const targets = resolveTankTargets(state, [target], context);
  if (!targets.ok) return targets;

  const assignment = createFirstAssignment(
    { stockId: stock.id, targetTankId: targets.tankIds[0], femaleCount, maleCount },
    context,
  );
  const records = [
    ...targets.newTankRecords,
    createRecord('stock', { ...stock, origin: 'existing' }),
  ];
  return createSuccess([createChangeSet(context, { records, events: [assignment] })], {
    stockId: stock.id,
    newTankIds: listNewTankIds(state, targets.tankIds),
  });
}

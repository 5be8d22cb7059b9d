import {
  createChangeSet,
  createFailure,
  createRecord,
  createSuccess,
  editRecord,
  getToday,
  type CommandContext,
  type CommandResult,
} from '../commands';
import { addCalendarDays } from '../dates';
import type { Cross } from '../model';
import type { LabState } from '../state';

interface SetUpCrossInput extends Pick<Cross, 'femaleTankId' | 'maleTankId'> {
  /** The default is today. */
  setupDate?: string;
}

export type SetUpCrossErrorCode = 'parentTankEmpty' | 'setupDateInFuture';

/** Records that fish from two tanks, or twice the same tank, are paired. No count changes. */
export function setUpCross(
  state: LabState,
  input: SetUpCrossInput,
  context: CommandContext,
): CommandResult<SetUpCrossErrorCode, { crossId: string }> {
  const today = getToday(state, context);
  const { femaleTankId, maleTankId, setupDate = today } = input;
  const femaleStockId = state.tank.getUndeleted(femaleTankId)?.stockId;
  const maleStockId = state.tank.getUndeleted(maleTankId)?.stockId;
  if (!femaleStockId || !maleStockId) return createFailure('parentTankEmpty');
  if (setupDate > today) return createFailure('setupDateInFuture');

  const crossId = context.generateId();
  const record = createRecord('cross', {
    id: crossId,
    femaleStockId,
    maleStockId,
    femaleTankId,
    maleTankId,
    setupDate,
    offspringStockId: context.generateId(),
  });
  return createSuccess([createChangeSet(context, { records: [record] })], { crossId });
}

type EditableField =
  'setupDate' | 'outcome' | 'fertilizationDate' | 'eggCount' | 'viableEmbryoCount' | 'notes';

export interface UpdateCrossInput extends Partial<Pick<Cross, EditableField>> {
  crossId: string;
  areParentsReturned?: boolean;
}

export type UpdateCrossErrorCode =
  | 'crossNotFound'
  | 'setupDateInFuture'
  | 'fertilizationBeforeSetup'
  | 'fertilizationInFuture'
  | 'viableCountExceedsEggs'
  | 'clutchAlreadyRaised';

export const NO_CLUTCH = { fertilizationDate: null, eggCount: null, viableEmbryoCount: null };

/** Records the outcome or the parents' return, or corrects a cross. Only `eggs` keeps a clutch. */
export function updateCross(
  state: LabState,
  { crossId, areParentsReturned, ...changes }: UpdateCrossInput,
  context: CommandContext,
): CommandResult<UpdateCrossErrorCode> {
  const stored = state.cross.getUndeleted(crossId);
  if (!stored) return createFailure('crossNotFound');
  const today = getToday(state, context);

  const edited = { ...stored, ...changes };
  const cross: Cross = edited.outcome === 'eggs' ? edited : { ...edited, ...NO_CLUTCH };
  if (cross.outcome === 'eggs')
    cross.fertilizationDate ??= getDefaultFertilizationDate(cross, today);
  if (areParentsReturned !== undefined)
    cross.parentsReturnedAt = areParentsReturned ? (stored.parentsReturnedAt ?? context.now) : null;

  const { setupDate, fertilizationDate, eggCount, viableEmbryoCount } = cross;
  if (changes.setupDate && changes.setupDate > today) return createFailure('setupDateInFuture');
  if (fertilizationDate !== null && fertilizationDate > today)
    return createFailure('fertilizationInFuture');
  if (fertilizationDate !== null && fertilizationDate < setupDate)
    return createFailure('fertilizationBeforeSetup');
  if (eggCount !== null && viableEmbryoCount !== null && viableEmbryoCount > eggCount)
    return createFailure('viableCountExceedsEggs');
  const isClutchRemoved = stored.outcome === 'eggs' && cross.outcome !== 'eggs';
  if (isClutchRemoved && state.stock.getUndeleted(cross.offspringStockId))
    return createFailure('clutchAlreadyRaised');

  return createSuccess([
    createChangeSet(context, { records: [editRecord('cross', stored, cross)] }),
  ]);
}

/** Zebrafish spawn on the morning after the set-up. */
export function getDefaultFertilizationDate({ setupDate }: Cross, today: string): string {
  return setupDate < today ? addCalendarDays(setupDate, 1) : today;
}

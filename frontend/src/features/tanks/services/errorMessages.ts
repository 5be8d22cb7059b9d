import type { VoidEventsErrorCode } from '@tankside/domain/commands';
import type { HealthErrorCode } from '@tankside/domain/health';
import type { FishErrorCode, TankErrorCode } from '@tankside/domain/tanks';

import type { ErrorMessages } from '@/components/form';
import { SEX_COUNT_ERROR_MESSAGES, TANK_TARGET_ERROR_MESSAGES } from '@/components/lab';

export const TANK_ERROR_MESSAGES: ErrorMessages<TankErrorCode> = {
  tankNotFound: { message: 'This tank is no longer in use.' },
  labelTaken: { field: 'labelCode', message: 'Another tank has this label' },
  slotTaken: { field: 'columnSpan', message: 'The tank does not fit there' },
  swapDoesNotFit: { message: 'These tanks do not fit in each other’s slots' },
  swapForbidden: { message: 'Only its owner or a manager can move that tank' },
  tankNotEmpty: { message: 'Move the fish out before you retire this tank.' },
};

export const FISH_ERROR_MESSAGES: ErrorMessages<FishErrorCode | HealthErrorCode> = {
  ...TANK_TARGET_ERROR_MESSAGES,
  ...SEX_COUNT_ERROR_MESSAGES,
  stockNotFound: { message: 'These fish are no longer in this tank.' },
  countExceedsTank: { field: 'count', message: 'Count exceeds fish in tank' },
  targetIsSource: { field: 'target', message: 'The fish are already in this tank' },
  timeInFuture: { field: 'at', message: 'Cannot be in the future' },
  timeBeforeBirth: { field: 'at', message: 'Cannot be before the birth date' },
};

export const UNDO_MOVE_ERROR_MESSAGES: ErrorMessages<VoidEventsErrorCode> = {
  eventNotVoidable: { message: 'This move is already voided, or one of its tanks was recounted.' },
  sourceTankOccupied: { message: 'Their previous tank now holds another stock.' },
};

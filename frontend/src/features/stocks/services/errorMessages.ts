import {
  MAX_DISTRIBUTION_TARGET_COUNT,
  type DeleteStockErrorCode,
  type DistributeStockErrorCode,
  type EditStockErrorCode,
  type SpawnStockErrorCode,
  type StockFieldErrorCode,
} from '@tankside/domain/stocks';

import type { ErrorMessages } from '@/components/form';
import { TANK_TARGET_ERROR_MESSAGES } from '@/components/lab';

const stockNotFound = { message: 'This stock was deleted.' };
const PARENT_NOT_LIVE_MESSAGE = 'Both parents must be live stocks';

export const STOCK_FIELD_ERROR_MESSAGES: ErrorMessages<StockFieldErrorCode> = {
  birthDateInFuture: { field: 'birthDate', message: 'Cannot be in the future' },
  parentNotOlder: { field: 'birthDate', message: 'Must be after the parents’ birth dates' },
  stockCodeTaken: { field: 'code', message: 'Another stock has this code' },
};

export const DELETE_STOCK_ERROR_MESSAGES: ErrorMessages<DeleteStockErrorCode> = {
  stockNotFound,
  stockInUse: {
    message:
      'A stock with later entries, offspring, crosses, experiments or exports cannot be deleted.',
  },
};

export const EDIT_STOCK_ERROR_MESSAGES: ErrorMessages<EditStockErrorCode> = {
  ...STOCK_FIELD_ERROR_MESSAGES,
  stockNotFound,
  fieldInherited: { message: 'Correct the strain, birth date and parents on the source stock.' },
  offspringNotYounger: {
    field: 'birthDate',
    message: 'Must be before its offspring’s birth dates',
  },
  initialCountTooLow: { field: 'initialCount', message: 'More fish than this have died or left' },
};

export const SPAWN_ERROR_MESSAGES: ErrorMessages<SpawnStockErrorCode> = {
  ...STOCK_FIELD_ERROR_MESSAGES,
  ...TANK_TARGET_ERROR_MESSAGES,
  femaleParentNotLive: { field: 'femaleParentId', message: PARENT_NOT_LIVE_MESSAGE },
  maleParentNotLive: { field: 'maleParentId', message: PARENT_NOT_LIVE_MESSAGE },
  protocolExpired: { field: 'protocolId', message: 'This protocol has expired' },
  protocolLimitReached: { field: 'protocolId', message: 'This protocol has reached its limit' },
  crossNotFound: { message: 'This cross was deleted.' },
  crossHasNoEggs: { message: 'Record the eggs of this cross first.' },
  clutchAlreadyRaised: { message: 'This clutch was already raised.' },
};

export const DISTRIBUTE_ERROR_MESSAGES: ErrorMessages<
  DistributeStockErrorCode | 'distributionInUse'
> = {
  stockNotFound,
  targetNotFound: { message: 'One of these tanks is no longer in use.' },
  targetOccupied: { message: 'One of these tanks now holds another stock.' },
  tooManyTargets: { message: `Choose at most ${MAX_DISTRIBUTION_TARGET_COUNT} tanks at a time.` },
  countExceedsSource: { message: 'The counts add up to more fish than there are.' },
  distributionInUse: { message: 'These fish have later entries, so this cannot be undone.' },
};

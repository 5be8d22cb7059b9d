import type { SetUpCrossErrorCode, UpdateCrossErrorCode } from '@tankside/domain/crosses';

import type { ErrorMessages } from '@/components/form';

export const CROSS_ERROR_MESSAGES: ErrorMessages<SetUpCrossErrorCode | UpdateCrossErrorCode> = {
  crossNotFound: { message: 'This cross was deleted.' },
  parentTankEmpty: { message: 'One of these tanks no longer holds fish.' },
  setupDateInFuture: { field: 'setupDate', message: 'Cannot be in the future' },
  fertilizationInFuture: { field: 'fertilizationDate', message: 'Cannot be in the future' },
  fertilizationBeforeSetup: { field: 'fertilizationDate', message: 'Cannot be before the set-up' },
  viableCountExceedsEggs: { field: 'viableEmbryoCount', message: 'Cannot exceed the eggs' },
  clutchAlreadyRaised: { field: 'outcome', message: 'A stock was raised from these eggs' },
};

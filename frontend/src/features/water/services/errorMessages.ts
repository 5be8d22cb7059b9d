import type { WaterReadingsErrorCode, WaterSystemErrorCode } from '@tankside/domain/water';

import type { ErrorMessages } from '@/components/form';

export const READING_ERROR_MESSAGES: ErrorMessages<WaterReadingsErrorCode> = {
  sourceNotFound: { message: 'This rack or water system was deleted.' },
  noMeasurements: { message: 'Enter at least one value.' },
  timeInFuture: { field: 'at', message: 'This is in the future' },
};

export const WATER_SYSTEM_ERROR_MESSAGES: ErrorMessages<WaterSystemErrorCode> = {
  waterSystemNotFound: { message: 'This water system was deleted.' },
  waterSystemNameTaken: { field: 'name', message: 'Another water system has this name' },
};

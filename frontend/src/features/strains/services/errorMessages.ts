import type { StrainErrorCode } from '@tankside/domain/strains';

import type { ErrorMessages } from '@/components/form';

export const STRAIN_ERROR_MESSAGES: ErrorMessages<StrainErrorCode> = {
  strainNotFound: { message: 'This strain was deleted.' },
  strainNameTaken: { field: 'name', message: 'The lab already has this strain' },
  strainInUse: { message: 'A strain with live stocks cannot be deleted.' },
};

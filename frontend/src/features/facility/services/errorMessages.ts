import type { RackErrorCode } from '@tankside/domain/facility';

import type { ErrorMessages } from '@/components/form';

export const RACK_ERROR_MESSAGES: ErrorMessages<RackErrorCode> = {
  soloRackLimit: { message: 'This device holds one rack. Connect to a lab server to add more.' },
  rackNotFound: { message: 'This rack was deleted.' },
  rackNameTaken: { field: 'name', message: 'This room already has a rack with this name' },
  tanksOutsideLayout: {
    field: 'cols',
    message: 'Some tanks would be outside the rack. Move them first.',
  },
};

import type { RackErrorCode, RoomErrorCode } from '@tankside/domain/facility';

import type { ErrorMessages } from '@/components/form';

const TANKS_OUTSIDE_MESSAGE = 'Some tanks would be outside the rack. Move them first.';

export const RACK_ERROR_MESSAGES: ErrorMessages<RackErrorCode> = {
  soloRackLimit: { message: 'This device holds one rack. Connect to a lab server to add more.' },
  rackHasFish: { message: 'This rack has fish. Move them before you delete it.' },
  rackNotFound: { message: 'This rack was deleted.' },
  rackNameTaken: { field: 'name', message: 'The room already has a rack with this name' },
  tanksOutsideRows: { field: 'rows', message: TANKS_OUTSIDE_MESSAGE },
  tanksOutsideColumns: { field: 'cols', message: TANKS_OUTSIDE_MESSAGE },
};

export const ROOM_ERROR_MESSAGES: ErrorMessages<RoomErrorCode> = {
  roomNotFound: { message: 'This room was deleted.' },
  roomNameTaken: { field: 'name', message: 'Another room has this name' },
  roomHasRacks: { message: 'This room has racks. Move or delete them first.' },
};

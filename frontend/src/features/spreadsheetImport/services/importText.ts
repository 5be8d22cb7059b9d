import type {
  DateOrder,
  ImportErrorCode,
  ImportField,
  PlaceTanksErrorCode,
  RowStatus,
} from '@tankside/domain/spreadsheetImport';

import type { ErrorMessages } from '@/components/form';

export const FIELD_LABELS: Record<ImportField, string> = {
  strainName: 'Strain',
  birthDate: 'Birth date',
  fishCount: 'Number of fish',
  labelCode: 'Tank label',
  femaleCount: 'Females',
  maleCount: 'Males',
  status: 'Status',
  deathDate: 'Death date',
  stockCode: 'Stock code',
  genotype: 'Genotype',
  femaleParent: 'Female parent',
  maleParent: 'Male parent',
  owner: 'Owner',
  protocol: 'Animal protocol',
  roomName: 'Room',
  rackName: 'Rack',
  shelf: 'Shelf',
  position: 'Position',
  volume: 'Tank volume',
  notes: 'Notes',
};

export const STATUS_LABELS: Record<RowStatus, string> = {
  live: 'Live fish',
  quarantine: 'Live, in quarantine',
  withoutTank: 'Live, without a tank',
  euthanized: 'Archived: euthanized',
  foundDead: 'Archived: found dead',
  removed: 'Archived: not a death',
  emptyTank: 'Empty tank',
  ignored: 'Leave these rows out',
};

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

export const IMPORT_ERROR_MESSAGES: ErrorMessages<ImportErrorCode> = {
  racksChanged: { message: 'The lab’s racks changed after the review.' },
};

export const PLACEMENT_ERROR_MESSAGES: ErrorMessages<PlaceTanksErrorCode> = {
  tankNotFound: { message: 'A tank is no longer in use.' },
  slotTaken: { message: 'Choose an empty slot that the tank fits in.' },
};

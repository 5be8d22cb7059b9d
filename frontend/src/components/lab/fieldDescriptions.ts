import type { RecordType, RowByType } from '@tankside/domain/model';

import {
  BIO_TOOL_KIND_LABELS,
  CROSS_OUTCOME_LABELS,
  PROTOCOL_KIND_LABELS,
  ROLE_LABELS,
} from './labText';

export interface FieldDescription {
  label: string;
  /** The value is the ID of a record of this type, or a list of such IDs. */
  recordType?: RecordType;
  /** The words for each value of an enum or a boolean. */
  valueLabels?: Record<string, string>;
  format?: 'date' | 'timestamp' | 'days' | 'volume' | 'shelf' | 'position' | 'transferLine';
}

const name = { label: 'Name' };
const title = { label: 'Title' };
const notes = { label: 'Notes' };
const genotype = { label: 'Genotype' };
const protocolId: FieldDescription = { label: 'Protocol', recordType: 'protocol' };
const stockIds: FieldDescription = { label: 'Stocks', recordType: 'stock' };

/** The fields that mean something to a user. Bookkeeping fields and internal IDs are left out. */
export const FIELD_DESCRIPTIONS: {
  [Type in RecordType]: { [Field in keyof RowByType[Type]]?: FieldDescription };
} = {
  lab: {
    name,
    timeZone: { label: 'Time zone' },
    strainRenewalAgeDays: { label: 'Strain renewal age', format: 'days' },
    stockRetirementAgeDays: { label: 'Stock retirement age', format: 'days' },
    crossRestDays: { label: 'Rest between crosses', format: 'days' },
    parentReturnDays: { label: 'Return parents within', format: 'days' },
    protocolExpiryWarningDays: { label: 'Protocol expiry warning', format: 'days' },
    maxAdultsPerLitre: { label: 'Most adults per litre' },
    repeatedDeathDays: { label: 'Repeated deaths warning', format: 'days' },
  },
  user: {
    displayName: name,
    email: { label: 'Email' },
    role: { label: 'Role', valueLabels: ROLE_LABELS },
    active: { label: 'Account', valueLabels: { true: 'Active', false: 'Deactivated' } },
  },
  room: {
    name,
    gridX: { label: 'Floor plan column', format: 'position' },
    gridY: { label: 'Floor plan row', format: 'position' },
  },
  waterSystem: { name },
  paramRange: { min: { label: 'Minimum' }, max: { label: 'Maximum' } },
  rack: {
    name,
    roomId: { label: 'Room', recordType: 'room' },
    template: {
      label: 'Layout',
      valueLabels: { generic: 'Custom', makerPreset: "Maker's preset" },
    },
    rows: { label: 'Shelves' },
    cols: { label: 'Slots per shelf' },
    posX: { label: 'Column in the room', format: 'position' },
    posY: { label: 'Row in the room', format: 'position' },
    defaultVolumeL: { label: 'Tank volume', format: 'volume' },
    waterSystemId: { label: 'Water system', recordType: 'waterSystem' },
  },
  strain: {
    name,
    alleles: { label: 'Alleles' },
    aliases: { label: 'Aliases' },
    genotype,
    description: { label: 'Description' },
  },
  protocol: {
    title,
    kind: {
      label: 'Kind',
      valueLabels: PROTOCOL_KIND_LABELS,
    },
    approvedFishLimit: { label: 'Approved fish limit' },
    validUntil: { label: 'Valid until', format: 'date' },
    body: { label: 'Text' },
    fileName: { label: 'PDF' },
  },
  stock: {
    code: { label: 'Stock code' },
    strainId: { label: 'Strain', recordType: 'strain' },
    ownerId: { label: 'Owner', recordType: 'user' },
    birthDate: { label: 'Birth date', format: 'date' },
    femaleParentId: { label: 'Female parent', recordType: 'stock' },
    maleParentId: { label: 'Male parent', recordType: 'stock' },
    sourceStockId: { label: 'Distributed from', recordType: 'stock' },
    protocolId,
    initialCount: { label: 'Starting count' },
    genotype,
    notes,
    status: { label: 'Status', valueLabels: { live: 'Live', archived: 'Archived' } },
  },
  tank: {
    labelCode: { label: 'Label' },
    rackId: { label: 'Rack', recordType: 'rack' },
    row: { label: 'Shelf', format: 'shelf' },
    col: { label: 'Slot' },
    columnSpan: { label: 'Width in slots' },
    volumeL: { label: 'Volume', format: 'volume' },
    state: {
      label: 'State',
      valueLabels: {
        empty: 'Empty',
        active: 'Active',
        quarantine: 'Quarantine',
        retired: 'Retired',
      },
    },
    stockId: { label: 'Stock', recordType: 'stock' },
  },
  tankAssignment: {},
  bioTool: {
    name,
    kind: { label: 'Kind', valueLabels: BIO_TOOL_KIND_LABELS },
    location: { label: 'Storage location' },
    strainIds: { label: 'Strains', recordType: 'strain' },
    notes,
  },
  experiment: { title, stockIds, protocolId, start: { label: 'Start', format: 'date' }, notes },
  cross: {
    femaleStockId: { label: 'Female stock', recordType: 'stock' },
    maleStockId: { label: 'Male stock', recordType: 'stock' },
    femaleTankId: { label: 'Female tank', recordType: 'tank' },
    maleTankId: { label: 'Male tank', recordType: 'tank' },
    setupDate: { label: 'Set up', format: 'date' },
    outcome: { label: 'Outcome', valueLabels: CROSS_OUTCOME_LABELS },
    fertilizationDate: { label: 'Fertilized', format: 'date' },
    eggCount: { label: 'Eggs' },
    viableEmbryoCount: { label: 'Viable embryos' },
    parentsReturnedAt: { label: 'Parents returned', format: 'timestamp' },
    notes,
  },
  transfer: {
    direction: { label: 'Direction', valueLabels: { import: 'Import', export: 'Export' } },
    institution: { label: 'Institution' },
    permitNo: { label: 'Permit number' },
    lines: { label: 'Fish', format: 'transferLine' },
    fishCount: { label: 'Number of fish' },
    date: { label: 'Date', format: 'date' },
    state: {
      label: 'State',
      valueLabels: { pending: 'Pending', completed: 'Completed', cancelled: 'Cancelled' },
    },
    notes,
  },
};

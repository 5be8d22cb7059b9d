import type { ExportCell, ExportColumn } from '../exports';
import { formatPosition } from '../facility';
import { isTankPositioned } from '../integrity';
import type { Rack, Tank } from '../model';
import type { LabState } from '../state';
import {
  formatLocations,
  formatTankRowLocation,
  getLocationOrder,
  NO_TANK_TEXT,
} from './reportLocations';
import type { ReportRow } from './reportRows';

interface ReportColumn extends ExportColumn {
  getValue: (row: ReportRow, state: LabState) => ExportCell | undefined;
  /** Replaces `getValue` when sorting. */
  getOrder?: (row: ReportRow) => number;
  hasTotal?: boolean;
}

function findTank(row: ReportRow): Tank | undefined {
  return row.tanks[0]?.tank;
}

function findRack(row: ReportRow, state: LabState): Rack | undefined {
  return state.rack.get(findTank(row)?.rackId);
}

function formatTankPosition(row: ReportRow): string | null {
  const tank = findTank(row);
  return tank && isTankPositioned(tank) ? formatPosition(tank) : null;
}

function formatTankState(row: ReportRow): string {
  const tank = findTank(row);
  if (!tank) return NO_TANK_TEXT;
  return tank.state === 'quarantine' ? 'Quarantine' : 'Active';
}

function formatOwners(row: ReportRow, state: LabState): string {
  const ownerIds = [...new Set(row.stocks.map((stock) => stock.ownerId))];
  const names = ownerIds.flatMap((ownerId) => state.user.get(ownerId)?.displayName ?? []);
  return names.sort().join(', ');
}

const COLUMNS = {
  label: { header: 'Label', getValue: (row) => findTank(row)?.labelCode },
  room: {
    header: 'Room',
    getValue: (row, state) => state.room.get(findRack(row, state)?.roomId)?.name,
  },
  rack: { header: 'Rack', getValue: (row, state) => findRack(row, state)?.name },
  position: { header: 'Position', getValue: formatTankPosition },
  location: { header: 'Location', getValue: formatTankRowLocation, getOrder: getLocationOrder },
  volume: {
    header: 'Volume (L)',
    type: 'number',
    getValue: (row) => findTank(row)?.volumeL,
  },
  state: { header: 'State', getValue: formatTankState },
  femaleCount: {
    header: 'Females',
    type: 'number',
    getValue: (row) => row.tanks[0]?.assignment.femaleCount,
  },
  maleCount: {
    header: 'Males',
    type: 'number',
    getValue: (row) => row.tanks[0]?.assignment.maleCount,
  },

  stock: { header: 'Stock', getValue: (row) => row.stock.code },
  genotype: { header: 'Genotype', getValue: (row) => row.stock.genotype },
  birthDate: { header: 'Birth date', type: 'date', getValue: (row) => row.stock.birthDate },
  age: { header: 'Age (days)', type: 'number', getValue: (row) => row.ageDays },
  fishCount: { header: 'Fish', type: 'number', hasTotal: true, getValue: (row) => row.fishCount },
  tanks: { header: 'Tanks', getValue: formatLocations, getOrder: getLocationOrder },
  owner: {
    header: 'Owner',
    getValue: (row, state) => state.user.get(row.stock.ownerId)?.displayName,
  },
  protocol: {
    header: 'Protocol',
    getValue: (row, state) => state.protocol.get(row.stock.protocolId)?.title,
  },
  notes: { header: 'Notes', getValue: (row) => row.stock.notes },

  strain: {
    header: 'Strain',
    type: 'name',
    getValue: (row, state) => state.strain.get(row.stock.strainId)?.name,
  },
  alleles: {
    header: 'Alleles',
    getValue: (row, state) => state.strain.get(row.stock.strainId)?.alleles.join(', '),
  },
  stockCount: {
    header: 'Stocks',
    type: 'number',
    hasTotal: true,
    getValue: (row) => row.stocks.length,
  },
  tankCount: {
    header: 'Tanks',
    type: 'number',
    hasTotal: true,
    getValue: (row) => row.tanks.length,
  },
  youngestAge: { header: 'Youngest (days)', type: 'number', getValue: (row) => row.ageDays },
  oldestAge: { header: 'Oldest (days)', type: 'number', getValue: (row) => row.oldestAgeDays },
  owners: { header: 'Owners', getValue: formatOwners },
} satisfies Record<string, ReportColumn>;

export type ReportColumnId = keyof typeof COLUMNS;

export function getReportColumn(columnId: ReportColumnId): ReportColumn {
  return COLUMNS[columnId];
}

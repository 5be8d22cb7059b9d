import type { Protocol, Stock, Strain } from '../../model';
import type { Slot } from '../parsing/cellValues';
import type { ImportRow } from '../parsing/parseRow';
import type { RowProblem } from '../parsing/parseTable';

/** Names a rack that may not exist yet. */
export interface RackAddress {
  roomName: string;
  rackName: string;
}

export interface PlannedRack extends RackAddress {
  rows: number;
  cols: number;
}

export interface PlannedTank {
  /** The ID of the lab's empty tank with the row's label, or of the tank to create. */
  id: string;
  row: ImportRow;
  position?: RackAddress & Slot;
}

export type StockFields = Pick<
  Stock,
  | 'id'
  | 'code'
  | 'strainId'
  | 'ownerId'
  | 'protocolId'
  | 'birthDate'
  | 'femaleParentId'
  | 'maleParentId'
  | 'initialCount'
  | 'genotype'
  | 'notes'
>;

export interface PlannedStock {
  fields: StockFields;
  rows: [ImportRow, ...ImportRow[]];
  /** One for each row whose fish are in a tank. */
  tanks: PlannedTank[];
}

/** What an import adds to the lab. */
export interface ImportPlan {
  strains: Pick<Strain, 'id' | 'name'>[];
  protocols: Pick<Protocol, 'id' | 'title'>[];
  racks: PlannedRack[];
  /** Oldest first, so that parents precede their offspring. */
  stocks: PlannedStock[];
  emptyTanks: PlannedTank[];
  /** The rows that are left out because the lab already has them. */
  existingRows: ImportRow[];
  /** Errors first, each kind in file order. */
  problems: RowProblem[];
}

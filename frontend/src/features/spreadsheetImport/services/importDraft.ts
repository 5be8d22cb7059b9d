import {
  suggestColumns,
  type ColumnMapping,
  type DateOrder,
  type ImportTable,
  type RowStatus,
  type ValueMappings,
} from '@tankside/domain/spreadsheetImport';

/** A file and the user's choices about it. The maps hold only what replaces a suggestion. */
export interface ImportDraft extends ValueMappings {
  fileName: string;
  tables: readonly ImportTable[];
  /** The one of `tables` to import. */
  table: ImportTable;
  columns: ColumnMapping;
  /** Null until the user chooses or confirms it. */
  dateOrder: DateOrder | null;
  statuses: ReadonlyMap<string, RowStatus>;
}

export interface DraftProps {
  draft: ImportDraft;
  onChange: (draft: ImportDraft) => void;
}

export function createDraft(
  fileName: string,
  tables: readonly ImportTable[],
  table: ImportTable,
): ImportDraft {
  return {
    fileName,
    tables,
    table,
    columns: suggestColumns(table.headers),
    dateOrder: null,
    statuses: new Map(),
    ownerIds: new Map(),
    protocols: new Map(),
  };
}

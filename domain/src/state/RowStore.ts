export interface TableRow {
  id: string;
  deleted?: boolean;
}

/**
 * Returns the keys under which `row` is found, or null to leave it out. Define an index at module
 * level: a table keeps one lookup per function, and updates it at each write.
 */
export type TableIndex<Row> = (row: Row) => string | readonly string[] | null;

/** They apply in order. An undefined `row` removes the row. */
export type RowChanges<Row> = readonly { id: string; row: Row | undefined }[];

type Lookup<Row> = Map<string, Row[]>;

/** A write of more than this part of the rows drops the lookups, which is cheaper than updating them. */
const MAX_INCREMENTAL_WRITE_RATIO = 0.25;

/** The mutable rows behind the versions of a `Table`, with indexes that are built on first use. */
export class RowStore<Row extends TableRow> {
  readonly rowsById = new Map<string, Row>();
  private readonly lookups = new Map<TableIndex<Row>, Lookup<Row>>();

  constructor(rows: readonly Row[]) {
    rows.forEach((row) => this.rowsById.set(row.id, row));
  }

  /** The arrays in a lookup are replaced, never changed, so a caller can keep them. */
  getLookup(index: TableIndex<Row>): ReadonlyMap<string, readonly Row[]> {
    let lookup = this.lookups.get(index);
    if (!lookup) {
      lookup = buildLookup(index, this.rowsById);
      this.lookups.set(index, lookup);
    }
    return lookup;
  }

  /** Applies `changes`, and returns the changes that reverse them. */
  applyChanges(changes: RowChanges<Row>): RowChanges<Row> {
    const { rowsById, lookups } = this;
    if (changes.length > rowsById.size * MAX_INCREMENTAL_WRITE_RATIO) lookups.clear();

    const reverseChanges = changes.map(({ id, row }) => {
      const previousRow = rowsById.get(id);
      if (row) rowsById.set(id, row);
      else rowsById.delete(id);
      lookups.forEach((lookup, index) => updateLookup(lookup, index, previousRow, row));
      return { id, row: previousRow };
    });
    return reverseChanges.reverse();
  }
}

function listKeys<Row extends TableRow>(
  index: TableIndex<Row>,
  row: Row | undefined,
): readonly string[] {
  const keys = !row || row.deleted ? null : index(row);
  if (keys === null) return [];
  return typeof keys === 'string' ? [keys] : keys;
}

function buildLookup<Row extends TableRow>(
  index: TableIndex<Row>,
  rowsById: Map<string, Row>,
): Lookup<Row> {
  const lookup: Lookup<Row> = new Map();
  const addRow = (key: string, row: Row) => {
    const rows = lookup.get(key);
    if (!rows) lookup.set(key, [row]);
    else if (rows[rows.length - 1] !== row) rows.push(row);
  };
  // Start-up runs this for every row, so it avoids the array that `listKeys` allocates.
  rowsById.forEach((row) => {
    const keys = row.deleted ? null : index(row);
    if (typeof keys === 'string') addRow(keys, row);
    else if (keys) for (const key of keys) addRow(key, row);
  });
  return lookup;
}

function updateLookup<Row extends TableRow>(
  lookup: Lookup<Row>,
  index: TableIndex<Row>,
  previousRow: Row | undefined,
  row: Row | undefined,
): void {
  const keys = listKeys(index, row);
  listKeys(index, previousRow).forEach((key) => {
    if (!keys.includes(key)) replaceRow(lookup, key, previousRow, undefined);
  });
  keys.forEach((key, keyIndex) => {
    if (keys.indexOf(key) === keyIndex) replaceRow(lookup, key, previousRow, row);
  });
}

/** Adds `row` under `key` if `previousRow` is not there. An undefined `row` only removes. */
function replaceRow<Row extends TableRow>(
  lookup: Lookup<Row>,
  key: string,
  previousRow: Row | undefined,
  row: Row | undefined,
): void {
  const rows = lookup.get(key)?.slice() ?? [];
  const previousIndex = previousRow ? rows.indexOf(previousRow) : -1;
  if (row) rows[previousIndex === -1 ? rows.length : previousIndex] = row;
  else if (previousIndex !== -1) rows.splice(previousIndex, 1);

  if (rows.length > 0) lookup.set(key, rows);
  else lookup.delete(key);
}

export interface TableRow {
  id: string;
  deleted?: boolean;
}

/**
 * Returns the keys under which `row` is found, or null to leave it out. Define an index at module
 * level: a table caches the lookup structure per function.
 */
export type TableIndex<Row> = (row: Row) => string | readonly string[] | null;

/** An index with an order among the rows of each key. Define it at module level too. */
export interface OrderedIndex<Row> {
  getKeys: TableIndex<Row>;
  compare: (first: Row, second: Row) => number;
}

const MIN_OVERLAY_SIZE = 32;
const NO_ROWS: readonly never[] = [];

function findLastRow<Row>(rows: readonly Row[], { compare }: OrderedIndex<Row>): Row | undefined {
  if (rows.length === 0) return undefined;
  return rows.reduce((lastRow, row) => (compare(row, lastRow) > 0 ? row : lastRow));
}

/** Rows by ID, with indexes that are built on first use. */
class Layer<Row extends TableRow> {
  private readonly lookups = new Map<TableIndex<Row>, Map<string, Row[]>>();
  private readonly duplicateKeys = new Map<TableIndex<Row>, string[]>();
  private readonly lastRows = new Map<OrderedIndex<Row>, Map<string, Row | undefined>>();

  constructor(readonly rowsById: ReadonlyMap<string, Row>) {}

  findBy(index: TableIndex<Row>, key: string): readonly Row[] {
    return this.getLookup(index).get(key) ?? NO_ROWS;
  }

  findLastBy(index: OrderedIndex<Row>, key: string): Row | undefined {
    let rowsByKey = this.lastRows.get(index);
    if (!rowsByKey) {
      const groups = [...this.getLookup(index.getKeys)];
      rowsByKey = new Map(groups.map(([groupKey, rows]) => [groupKey, findLastRow(rows, index)]));
      this.lastRows.set(index, rowsByKey);
    }
    return rowsByKey.get(key);
  }

  listKeys(index: TableIndex<Row>): string[] {
    return [...this.getLookup(index).keys()];
  }

  listDuplicateKeys(index: TableIndex<Row>): readonly string[] {
    let keys = this.duplicateKeys.get(index);
    if (!keys) {
      keys = this.listKeys(index).filter((key) => this.findBy(index, key).length > 1);
      this.duplicateKeys.set(index, keys);
    }
    return keys;
  }

  private getLookup(index: TableIndex<Row>): Map<string, Row[]> {
    let lookup = this.lookups.get(index);
    if (!lookup) {
      lookup = this.buildLookup(index);
      this.lookups.set(index, lookup);
    }
    return lookup;
  }

  private buildLookup(index: TableIndex<Row>): Map<string, Row[]> {
    const lookup = new Map<string, Row[]>();
    const addRow = (key: string, row: Row) => {
      const rows = lookup.get(key);
      if (!rows) lookup.set(key, [row]);
      else if (rows[rows.length - 1] !== row) rows.push(row);
    };
    this.rowsById.forEach((row) => {
      const keys = row.deleted ? null : index(row);
      if (typeof keys === 'string') addRow(keys, row);
      else keys?.forEach((key) => addRow(key, row));
    });
    return lookup;
  }
}

/**
 * An immutable collection of rows. A write copies only the overlay of recently written rows; the
 * base and its indexes are shared between versions until the overlay is merged into it.
 */
export class Table<Row extends TableRow> {
  private undeletedRows: readonly Row[] | undefined;

  private constructor(
    private readonly base: Layer<Row>,
    private readonly overlay: Layer<Row>,
  ) {}

  static createEmpty<Row extends TableRow>(): Table<Row> {
    return new Table(new Layer<Row>(new Map()), new Layer<Row>(new Map()));
  }

  /** Returns the row even if it is soft-deleted, since history still names deleted rows. */
  get(id: string | null | undefined): Row | undefined {
    if (!id) return undefined;
    return this.overlay.rowsById.get(id) ?? this.base.rowsById.get(id);
  }

  /** For an `id` that another row references, which therefore exists. */
  getOrThrow(id: string | undefined): Row {
    const row = this.get(id);
    if (!row) throw new RangeError(`The table has no row with id ${id}`);
    return row;
  }

  getUndeleted(id: string | null | undefined): Row | undefined {
    const row = this.get(id);
    return row?.deleted ? undefined : row;
  }

  /** Returns the rows that are not soft-deleted, in no particular order. */
  getAll(): readonly Row[] {
    this.undeletedRows ??= this.getAllIncludingDeleted().filter((row) => !row.deleted);
    return this.undeletedRows;
  }

  getAllIncludingDeleted(): readonly Row[] {
    return this.mergeRows([...this.base.rowsById.values()], [...this.overlay.rowsById.values()]);
  }

  /** Returns the rows that `index` lists under `key` and are not soft-deleted, in no particular order. */
  findBy(index: TableIndex<Row>, key: string): readonly Row[] {
    return this.mergeRows(this.base.findBy(index, key), this.overlay.findBy(index, key));
  }

  /** Returns the last row under `key` in the order of `index`, usually without reading the others. */
  findLastBy(index: OrderedIndex<Row>, key: string): Row | undefined {
    const baseRow = this.base.findLastBy(index, key);
    const isBaseRowReplaced = baseRow !== undefined && this.overlay.rowsById.has(baseRow.id);
    const candidates = isBaseRowReplaced
      ? this.findBy(index.getKeys, key)
      : [baseRow, this.overlay.findLastBy(index, key)].filter((row) => row !== undefined);
    return findLastRow(candidates, index);
  }

  /** Returns each set of two or more rows that `index` lists under one key. */
  findDuplicates(index: TableIndex<Row>): (readonly Row[])[] {
    const keys = new Set([...this.base.listDuplicateKeys(index), ...this.overlay.listKeys(index)]);
    return [...keys].map((key) => this.findBy(index, key)).filter((rows) => rows.length > 1);
  }

  /**
   * Returns the table as `baseRows` minus `replacedRows` plus `recentRows`, soft-deleted rows included.
   * `baseRows` keeps its identity over many writes, so a sum over it can be cached and corrected.
   */
  getDelta() {
    const baseRows = this.base.rowsById;
    const recentRows = [...this.overlay.rowsById.values()];
    const replacedRows = recentRows.flatMap((row) => baseRows.get(row.id) ?? []);
    return { baseRows, replacedRows, recentRows };
  }

  /** Returns a table in which `rows` are added, or replace the rows with their IDs. */
  put(rows: readonly Row[]): Table<Row> {
    if (rows.length === 0) return this;
    const overlayRows = new Map(this.overlay.rowsById);
    rows.forEach((row) => overlayRows.set(row.id, row));

    // The square root balances the cost of each copy against the cost of each merge.
    const maxOverlaySize = Math.max(MIN_OVERLAY_SIZE, 4 * Math.sqrt(this.base.rowsById.size));
    if (overlayRows.size <= maxOverlaySize) return new Table(this.base, new Layer(overlayRows));

    const baseRows = new Map(this.base.rowsById);
    overlayRows.forEach((row, id) => baseRows.set(id, row));
    return new Table(new Layer(baseRows), new Layer<Row>(new Map()));
  }

  private mergeRows(baseRows: readonly Row[], overlayRows: readonly Row[]): readonly Row[] {
    const { rowsById } = this.overlay;
    if (rowsById.size === 0) return baseRows;
    return baseRows.filter((row) => !rowsById.has(row.id)).concat(overlayRows);
  }
}

import { memoizeByObject } from './memoizeByObject';
import { RowStore, type RowChanges, type TableIndex, type TableRow } from './RowStore';

export type { TableIndex, TableRow };

/** An index with an order among the rows of each key. Define it at module level too. */
export interface OrderedIndex<Row> {
  getKeys(row: Row): ReturnType<TableIndex<Row>>;
  compare(first: Row, second: Row): number;
}

const NO_ROWS: readonly never[] = [];

const getLastRowFinder = memoizeByObject(({ compare }: OrderedIndex<TableRow>) =>
  memoizeByObject((rows: readonly TableRow[]) =>
    rows.reduce((lastRow, row) => (compare(row, lastRow) > 0 ? row : lastRow)),
  ),
);

/**
 * An immutable collection of rows whose writes cost the same at any size.
 *
 * The versions of a table share one `RowStore`, which holds the version that was used last. Every
 * other version keeps only its difference from a neighbouring version, and a read of it first
 * applies the differences in between. A loop should therefore not alternate between two versions
 * that are many writes apart.
 */
export class Table<Row extends TableRow> {
  /** `changes` turn `neighbour` into this version. Undefined while the store holds this version. */
  private difference: { neighbour: Table<Row>; changes: RowChanges<Row> } | undefined;
  private undeletedRows: readonly Row[] | undefined;

  private constructor(private readonly store: RowStore<Row>) {}

  static createEmpty<Row extends TableRow>(): Table<Row> {
    return new Table(new RowStore<Row>([]));
  }

  /** Returns the row even if it is soft-deleted, since history still names deleted rows. */
  get(id: string | null | undefined): Row | undefined {
    return id ? this.getStore().rowsById.get(id) : undefined;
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
    return [...this.getStore().rowsById.values()];
  }

  /** Returns the rows that `index` lists under `key` and are not soft-deleted, in no particular order. */
  findBy(index: TableIndex<Row>, key: string): readonly Row[] {
    return this.getStore().getLookup(index).get(key) ?? NO_ROWS;
  }

  /** Returns the last row under `key` in the order of `index`. It is cached until those rows change. */
  findLastBy(index: OrderedIndex<Row>, key: string): Row | undefined {
    const rows = this.findBy(index.getKeys, key);
    return rows.length === 0 ? undefined : (getLastRowFinder(index)(rows) as Row);
  }

  /** Returns the rows of each key. An array keeps its identity until one of its rows changes. */
  listGroups(index: TableIndex<Row>): (readonly Row[])[] {
    return [...this.getStore().getLookup(index).values()];
  }

  /** Returns each set of two or more rows that `index` lists under one key. */
  findDuplicates(index: TableIndex<Row>): (readonly Row[])[] {
    return this.listGroups(index).filter((rows) => rows.length > 1);
  }

  /** Returns a table in which `rows` are added, or replace the rows with their IDs. */
  put(rows: readonly Row[]): Table<Row> {
    if (rows.length === 0) return this;
    // Unrelated labs can start from one empty table, so it shares its store with none of them.
    const store = this.getStore();
    if (store.rowsById.size === 0) return new Table(new RowStore(rows));

    const table = new Table(store);
    const changes = rows.map((row) => ({ id: row.id, row }));
    this.passStoreTo(table, changes);
    return table;
  }

  /** Returns the store, after making it hold this version. */
  private getStore(): RowStore<Row> {
    if (!this.difference) return this.store;
    const steps = [{ version: this as Table<Row>, ...this.difference }];
    // The loop also visits the steps that it appends.
    for (const { neighbour } of steps) {
      if (neighbour.difference) steps.push({ version: neighbour, ...neighbour.difference });
    }
    steps
      .reverse()
      .forEach(({ version, neighbour, changes }) => neighbour.passStoreTo(version, changes));
    return this.store;
  }

  /** The store must hold this version, which `changes` turn into `version`. */
  private passStoreTo(version: Table<Row>, changes: RowChanges<Row>): void {
    this.difference = { neighbour: version, changes: this.store.applyChanges(changes) };
    // An older version keeps this one reachable, so it must not keep a copy of the rows.
    this.undeletedRows = undefined;
    version.difference = undefined;
  }
}

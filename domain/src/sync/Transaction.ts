import type { Entry, EntryType, RowByType, StockEvent, User } from '../model';
import { putRows, type LabState } from '../state';

export interface ApplyContext {
  /** The author of the change set. */
  userId: string;
  /** Becomes `updatedAt` of the records that change. */
  now: string;
  generateId: () => string;
  /** The server passes its own time; an event dated later is stored with this time. */
  maxEventTime?: string;
}

export interface Write<Row> {
  /** Undefined for a new row. */
  stored: Row | undefined;
  next: Row;
}

/** A written row. `stored` is the row that it replaces, if any. */
export type EntryWrite = Entry & { stored?: Entry['data'] };

/** The rows written so far while one change set is applied. */
export class Transaction {
  state: LabState;
  private readonly writesByType = new Map<EntryType, Map<string, Write<Entry['data']>>>();

  constructor(
    /** A read of it undoes and redoes the writes to that table, so prefer `getStoredRow`. */
    readonly initialState: LabState,
    readonly author: User,
    readonly context: ApplyContext,
    /** `createdAt` of the change set. */
    readonly createdAt: string,
  ) {
    this.state = initialState;
  }

  put<Type extends EntryType>(type: Type, row: RowByType[Type]): void {
    const write = { stored: this.getStoredRow(type, row.id), next: row };
    const writesById = this.writesByType.get(type) ?? new Map<string, Write<Entry['data']>>();
    this.writesByType.set(type, writesById.set(row.id, write));
    this.state = putRows(this.state, type, [row]);
  }

  /** Returns the row as it was before the change set, even if it is soft-deleted. */
  getStoredRow<Type extends EntryType>(type: Type, id: string): RowByType[Type] | undefined {
    const write = this.writesByType.get(type)?.get(id);
    return write ? (write.stored as RowByType[Type] | undefined) : this.state[type].get(id);
  }

  /** Returns `updatedAt` and `updatedBy` for a record that this change set writes. */
  getUpdateFields(): { updatedAt: string; updatedBy: string } {
    return { updatedAt: this.context.now, updatedBy: this.author.id };
  }

  listWrittenRows<Type extends EntryType>(type: Type): RowByType[Type][] {
    const rows: RowByType[Type][] = [];
    this.writesByType.get(type)?.forEach(({ next }) => rows.push(next as RowByType[Type]));
    return rows;
  }

  listWrittenStockEvents(): StockEvent[] {
    return [...this.listWrittenRows('healthEvent'), ...this.listWrittenRows('countEvent')];
  }

  listWrittenEntries(): Entry[] {
    const entries: Entry[] = [];
    this.writesByType.forEach((writesById, type) =>
      writesById.forEach(({ next }) => entries.push({ type, data: next } as Entry)),
    );
    return entries;
  }

  listWrites(): EntryWrite[] {
    return this.listWrittenEntries().map(
      ({ type, data }) =>
        ({
          type,
          data,
          stored: this.getStoredRow(type, data.id),
        }) as EntryWrite,
    );
  }
}

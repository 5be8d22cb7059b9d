import type { Entry, EntryType, RowByType, User } from '../model';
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

/** The rows written so far while one change set is applied. */
export class Transaction {
  state: LabState;
  private readonly writtenRows = new Map<EntryType, Map<string, Entry['data']>>();

  constructor(
    readonly initialState: LabState,
    readonly author: User,
    readonly context: ApplyContext,
    /** `createdAt` of the change set. */
    readonly createdAt: string,
  ) {
    this.state = initialState;
  }

  put<Type extends EntryType>(type: Type, row: RowByType[Type]): void {
    this.state = putRows(this.state, type, [row]);
    const rowsById = this.writtenRows.get(type) ?? new Map<string, Entry['data']>();
    this.writtenRows.set(type, rowsById.set(row.id, row));
  }

  /** Returns `updatedAt` and `updatedBy` for a record that this change set writes. */
  getUpdateFields(): { updatedAt: string; updatedBy: string } {
    return { updatedAt: this.context.now, updatedBy: this.author.id };
  }

  listWrittenRows<Type extends EntryType>(type: Type): RowByType[Type][] {
    return [...(this.writtenRows.get(type)?.values() ?? [])] as RowByType[Type][];
  }

  listWrittenEntries(): Entry[] {
    return [...this.writtenRows.keys()].flatMap((type) =>
      this.listWrittenRows(type).map((data) => ({ type, data }) as Entry),
    );
  }
}

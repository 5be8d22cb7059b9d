import type { RecordType } from '../../model';
import { canManageFacility } from '../../permissions';
import type { LabState } from '../../state';
import type { Transaction, Write } from '../Transaction';

/** A null `id` is an optional reference that is not set. */
export type Reference = [type: RecordType, id: string | null];

/** How `applyChangeSet` treats one entry type. */
export interface EntryRule<Row> {
  /** Returns the values that replace pushed ones: derived fields, the lab and the author. */
  getAssignedFields?(write: Write<Row>, transaction: Transaction): Partial<Row>;
  immutableFields?: readonly (keyof Row)[];
  isPermitted(write: Write<Row>, transaction: Transaction): boolean;
  listReferences?(row: Row): Reference[];
  /** Whether a row that is not deleted needs its references to `type` undeleted. Default: true. */
  isReferenceActive?(row: Row, type: RecordType): boolean;
  /** Whether other rows prevent the deletion of the record `id`. */
  isInUse?(state: LabState, id: string): boolean;
  /** Throws a `RejectionError`. Runs after every entry is written and before counts are derived. */
  validate?(write: Write<Row>, transaction: Transaction): void;
}

export function permitEveryMember(): boolean {
  return true;
}

export function permitManagers(_write: unknown, { author }: Transaction): boolean {
  return canManageFacility(author);
}

export function assignCreator({ stored }: Write<{ createdBy: string }>, { author }: Transaction) {
  return { createdBy: stored?.createdBy ?? author.id };
}

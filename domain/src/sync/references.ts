import type { Entry, EntryType, RecordType, RowByType } from '../model';
import { RejectionError } from './rejections';
import { entryRules } from './rules';
import type { Transaction } from './Transaction';

interface RecordReference {
  type: RecordType;
  id: string;
}

/** Returns the records that `entry` names. */
export function listReferences<Type extends EntryType>({
  type,
  data,
}: Entry<Type>): RecordReference[] {
  const references: RecordReference[] = [];
  entryRules[type].listReferences?.(data).forEach(([referencedType, id]) => {
    if (id !== null) references.push({ type: referencedType, id });
  });
  return references;
}

export function assertReferencesExist(transaction: Transaction): void {
  for (const entry of transaction.listWrittenEntries()) {
    const missing = listReferences(entry).find(({ type, id }) => !transaction.state[type].get(id));
    if (missing) {
      throw new RejectionError(
        'missingReference',
        `${entry.type} ${entry.data.id} references ${missing.type} ${missing.id}, which does not exist`,
      );
    }
  }
}

/** Undeletes the records that the written rows start to use: another device deleted them first. */
export function restoreReferencedRecords(transaction: Transaction): void {
  const isDeleted = ({ type, id }: RecordReference) => transaction.state[type].get(id)?.deleted;
  for (const entry of transaction.listWrittenEntries()) {
    if (!listReferences(entry).some(isDeleted)) continue;
    listNewReferences(transaction, entry).forEach((reference) =>
      restoreRecord(transaction, reference.type, reference.id),
    );
  }
}

function listNewReferences<Type extends EntryType>(
  transaction: Transaction,
  { type, data }: Entry<Type>,
): RecordReference[] {
  const stored = transaction.getStoredRow(type, data.id);
  const previousIds = new Set(listActiveReferences(type, stored).map((reference) => reference.id));
  return listActiveReferences(type, data).filter((reference) => !previousIds.has(reference.id));
}

function listActiveReferences<Type extends EntryType>(
  type: Type,
  data: RowByType[Type] | undefined,
): RecordReference[] {
  if (!data || ('deleted' in data && data.deleted)) return [];
  return listReferences({ type, data }).filter(
    (reference) => entryRules[type].isReferenceActive?.(data, reference.type) ?? true,
  );
}

function restoreRecord<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  id: string,
): void {
  const record = transaction.state[type].get(id);
  if (!record?.deleted) return;
  const restoredRecord = { ...record, ...transaction.getUpdateFields(), deleted: false };
  transaction.put(type, restoredRecord);
  listActiveReferences(type, restoredRecord).forEach((reference) =>
    restoreRecord(transaction, reference.type, reference.id),
  );
}

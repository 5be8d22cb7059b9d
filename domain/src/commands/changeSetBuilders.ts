import type { EventType, RecordType, RowByType, RowInputByType } from '../model';
import { listChangedFields, type ChangeSet, type UnparsedEntry } from '../sync';
import type { CommandContext } from './command';

/** Fields that only make sense together: an edit of one writes them all. */
const FIELD_GROUPS: { [Type in RecordType]?: (keyof RowByType[Type] & string)[] } = {
  room: ['gridX', 'gridY'],
  rack: ['roomId', 'posX', 'posY'],
  tank: ['rackId', 'row', 'col'],
  paramRange: ['min', 'max'],
  transfer: ['lines', 'stockIds', 'fishCount'],
  cross: ['outcome', 'fertilizationDate', 'eggCount', 'viableEmbryoCount'],
  protocol: ['fileRef', 'fileName'],
};

export function createRecord<Type extends RecordType>(
  type: Type,
  data: RowInputByType[Type],
): UnparsedEntry {
  return { type, data };
}

/** Returns an edit of `stored`. Undefined values in `changes` leave their fields unchanged. */
export function editRecord<Type extends RecordType>(
  type: Type,
  stored: RowByType[Type],
  changes: Partial<RowByType[Type]>,
): UnparsedEntry {
  const definedChanges = Object.entries(changes).filter(([, value]) => value !== undefined);
  const data = { ...stored, ...Object.fromEntries(definedChanges), version: stored.version + 1 };
  const changedFields = new Set<string>(listChangedFields<RowByType[Type]>(stored, data));
  const fieldGroup: string[] = FIELD_GROUPS[type] ?? [];
  if (fieldGroup.some((field) => changedFields.has(field)))
    fieldGroup.forEach((field) => changedFields.add(field));
  return { type, data, changedFields: [...changedFields] };
}

export function createEvent<Type extends EventType>(
  type: Type,
  data: RowInputByType[Type],
): UnparsedEntry {
  return { type, data };
}

/** Drops the edits that change nothing. A change set with events must not edit an existing record. */
export function createChangeSet(
  context: CommandContext,
  { records = [], events = [] }: Partial<Pick<ChangeSet, 'records' | 'events'>>,
): ChangeSet {
  return {
    id: context.generateId(),
    createdAt: context.now,
    records: records.filter((record) => record.changedFields?.length !== 0),
    events,
  };
}

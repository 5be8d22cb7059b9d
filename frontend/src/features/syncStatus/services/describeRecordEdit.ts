import type { RecordType, Stock } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';
import type { RecordEdit } from '@tankside/domain/sync';

import {
  findFieldDescription,
  formatFieldValue,
  formatRowName,
  getRecordTypeNoun,
  isFieldValueEmpty,
} from '@/components/lab';
import type { IconName } from '@/components/ui';
import { formatNumber } from '@/utils';

import type { EntryDescription } from './EntryDescription';

const RECORD_ICONS: Record<RecordType, IconName> = {
  lab: 'business-outline',
  user: 'person-outline',
  room: 'map-outline',
  waterSystem: 'water-outline',
  paramRange: 'options-outline',
  rack: 'grid-outline',
  strain: 'git-branch-outline',
  protocol: 'book-outline',
  stock: 'fish-outline',
  tank: 'cube-outline',
  tankAssignment: 'cube-outline',
  bioTool: 'beaker-outline',
  experiment: 'flask-outline',
  cross: 'male-female-outline',
  transfer: 'swap-horizontal-outline',
};

const STOCK_ORIGIN_VERBS: Record<Stock['origin'], string> = {
  existing: 'Added',
  spawned: 'Spawned',
  distributed: 'Distributed to',
  imported: 'Imported',
};

const NAME_FIELDS = ['name', 'title', 'displayName', 'code'];
const POSITION_FIELDS = ['rackId', 'row', 'col', 'roomId', 'posX', 'posY', 'gridX', 'gridY'];

interface FieldText {
  label: string;
  value: string;
  /** The value that `state` has instead; undefined if it is the same. */
  currentValue: string | undefined;
}

export function getEditVerb(edit: RecordEdit): string {
  const fields: string[] | undefined = edit.changedFields;
  if (!fields) return edit.type === 'stock' ? STOCK_ORIGIN_VERBS[edit.data.origin] : 'Added';
  if (fields.includes('deleted')) return edit.data.deleted ? 'Deleted' : 'Restored';
  if (edit.type === 'user' && fields.includes('active'))
    return edit.data.active ? 'Reactivated' : 'Deactivated';
  if (edit.type === 'tank' && fields.includes('state')) {
    if (edit.data.state === 'retired') return 'Retired';
    if (edit.data.state === 'quarantine') return 'Quarantined';
  }
  if (fields.every((field) => NAME_FIELDS.includes(field))) return 'Renamed';
  if (fields.every((field) => POSITION_FIELDS.includes(field))) return 'Moved';
  return 'Edited';
}

export function describeRecordEdit(state: LabState, edit: RecordEdit): EntryDescription {
  const { type, data } = edit;
  const verb = getEditVerb(edit);
  const name = formatRowName(state, type, data);
  return {
    icon: RECORD_ICONS[type],
    tone: data.deleted ? 'error' : 'success',
    title: formatTitle(verb, getRecordTypeNoun(type), name),
    formatGroupTitle: (count) => `${verb} ${formatNumber(count)} ${getRecordTypeNoun(type, count)}`,
  };
}

/** Lists the changed fields of an edit, or the fields that a new record has a value for. */
export function listFieldTexts(
  state: LabState,
  { type, data, changedFields }: RecordEdit,
): FieldText[] {
  const values: Record<string, unknown> = data;
  const currentValues: Record<string, unknown> = state[type].get(data.id) ?? data;
  const fields =
    changedFields ?? Object.keys(values).filter((field) => !isFieldValueEmpty(values[field]));
  return fields.flatMap((field) => {
    const description = findFieldDescription(type, field);
    if (!description) return [];
    const value = formatFieldValue(state, description, values[field]);
    const currentValue = formatFieldValue(state, description, currentValues[field]);
    return {
      label: description.label,
      value,
      currentValue: currentValue === value ? undefined : currentValue,
    };
  });
}

function formatTitle(verb: string, noun: string, name: string): string {
  if (verb === 'Renamed') return `Renamed ${noun} to ${name}`;
  // "Added Rack A" rather than "Added rack Rack A".
  const isNounInName = name.toLowerCase().split(' ').includes(noun);
  return isNounInName ? `${verb} ${name}` : `${verb} ${noun} ${name}`;
}

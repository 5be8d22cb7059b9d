import { getCalendarDate } from '@tankside/domain/dates';
import { getShelfLetter } from '@tankside/domain/facility';
import { transferLineSchema, type RecordType } from '@tankside/domain/model';
import { getLab, type LabState } from '@tankside/domain/state';

import {
  formatCount,
  formatDate,
  formatFishCount,
  formatNumber,
  formatTime,
  formatVolume,
} from '@/utils';

import { FIELD_DESCRIPTIONS, type FieldDescription } from './fieldDescriptions';
import { formatRecordName } from './recordText';

/** Returns undefined for a field that is not shown to users, such as `version`. */
export function findFieldDescription(
  type: RecordType,
  field: string,
): FieldDescription | undefined {
  const descriptions: Partial<Record<string, FieldDescription>> = FIELD_DESCRIPTIONS[type];
  return descriptions[field];
}

export function isFieldValueEmpty(value: unknown): boolean {
  return Array.isArray(value) ? value.length === 0 : (value ?? '') === '';
}

/** Puts a stored value in the user's words: names for IDs, labels for enum values, `None` if empty. */
export function formatFieldValue(
  state: LabState,
  description: FieldDescription,
  value: unknown,
): string {
  if (isFieldValueEmpty(value)) return 'None';
  if (Array.isArray(value)) {
    return value.map((item) => formatFieldValue(state, description, item)).join(', ');
  }
  if (typeof value === 'number') return formatNumberValue(description, value);
  if (description.format === 'transferLine') return formatTransferLine(state, value);

  const text = String(value);
  const { recordType, valueLabels, format } = description;
  if (recordType) return formatRecordName(state, recordType, text);
  if (valueLabels) return valueLabels[text] ?? 'Unknown';
  if (format === 'date') return formatDate(text);
  if (format !== 'timestamp') return text;
  const { timeZone } = getLab(state);
  return `${formatDate(getCalendarDate(text, timeZone))} ${formatTime(text, timeZone)}`;
}

/** An import's line is named by its strain, since its stock does not exist until completion. */
function formatTransferLine(state: LabState, value: unknown): string {
  const { data: line } = transferLineSchema.safeParse(value);
  if (!line) return 'Unknown';
  const name = line.strainId
    ? formatRecordName(state, 'strain', line.strainId)
    : formatRecordName(state, 'stock', line.stockId);
  return `${name} (${formatFishCount(line.count)})`;
}

function formatNumberValue({ format }: FieldDescription, value: number): string {
  switch (format) {
    case 'days':
      return formatCount(value, 'day');
    case 'volume':
      return formatVolume(value);
    case 'shelf':
      return getShelfLetter(value);
    case 'position':
      return formatNumber(value + 1);
    default:
      return formatNumber(value);
  }
}

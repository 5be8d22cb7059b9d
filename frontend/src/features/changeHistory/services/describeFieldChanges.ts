import type { FieldChange } from '@tankside/domain/api';
import type { RecordType } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';

import { findFieldDescription, formatFieldValue } from '@/components/lab';

export interface FieldChangeText {
  label: string;
  fromText: string;
  toText: string;
}

/** Puts `changes` in the user's words, and leaves out the fields that users do not see. */
export function describeFieldChanges(
  state: LabState,
  recordType: RecordType,
  changes: readonly FieldChange[],
): FieldChangeText[] {
  const hasNewFileName = changes.some(({ field }) => field === 'fileName');
  return changes.flatMap(({ field, from, to }) => {
    if (field === 'fileRef' && !hasNewFileName) {
      return { label: 'PDF', fromText: 'Earlier file', toText: 'New file with the same name' };
    }
    const description = findFieldDescription(recordType, field);
    if (!description) return [];
    return {
      label: description.label,
      fromText: formatFieldValue(state, description, from),
      toText: formatFieldValue(state, description, to),
    };
  });
}

import { BARCODE_KINDS, LABEL_FORMAT_IDS } from '@tankside/domain/labels';
import { z } from 'zod';

import type { KeyValueStorage } from '@/device';
import { ignoreStorageError } from '@/services/storage/errors';
import { JsonStorage } from '@/services/storage/JsonStorage';

/** Not namespaced by lab: the label stock depends on the printer that the device uses. */
const STORAGE_NAME = 'labelPreferences';

const labelPreferencesSchema = z.object({
  formatId: z.enum(LABEL_FORMAT_IDS),
  barcodeKind: z.enum(BARCODE_KINDS),
});
export type LabelPreferences = z.infer<typeof labelPreferencesSchema>;

/** Resolves to undefined if no usable value is stored. */
export async function readLabelPreferences(
  storage: KeyValueStorage,
): Promise<LabelPreferences | undefined> {
  const storedValue = await new JsonStorage(storage, '')
    .readRoot(STORAGE_NAME)
    .catch(ignoreStorageError);
  return labelPreferencesSchema.safeParse(storedValue).data;
}

/** A storage failure is ignored, since it must not prevent printing. */
export function writeLabelPreferences(
  storage: KeyValueStorage,
  preferences: LabelPreferences,
): Promise<void> {
  return new JsonStorage(storage, '')
    .writeRoot(STORAGE_NAME, preferences)
    .catch(ignoreStorageError);
}

import { idSchema, timestampSchema } from '@tankside/domain/model';
import { z } from 'zod';

import type { SoloLabArchive } from '../session/soloLabArchive';

export const BACKUP_FORMAT_NAME = 'tankside-backup';
export const BACKUP_FORMAT_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 250;
/** Limits both the file and its unpacked members, since a restore holds them in memory. */
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export const MANIFEST_PATH = 'manifest.json';
export const METADATA_PATH = 'metadata.json';
export const ENTRIES_PATH = 'entries.jsonl';
export const CHANGE_SETS_PATH = 'changeSets.jsonl';

/** The part of the manifest that every format version has. */
export const formatHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT_NAME),
  formatVersion: z.int().min(1),
});

export const manifestSchema = formatHeaderSchema.extend({
  /** The CRC-32 of every other member, by path. */
  checksums: z.record(z.string(), z.int()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const metadataSchema = z.object({ createdAt: timestampSchema, userId: idSchema });

export interface Backup {
  createdAt: string;
  archive: SoloLabArchive;
  pdfsByFileRef: ReadonlyMap<string, Uint8Array>;
}

/** Returns the `fileRef` of each protocol that is not deleted. */
export function listFileRefs({ entries }: SoloLabArchive): string[] {
  return entries.flatMap(({ type, data }) =>
    type === 'protocol' && !data.deleted && data.fileRef ? data.fileRef : [],
  );
}

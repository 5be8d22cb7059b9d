import { splitIntoBatches, type Checkpoint } from '@tankside/domain/collections';
import { createFailure } from '@tankside/domain/commands';

import { getDocumentPath } from '../documents/DocumentFiles';
import type { Result } from '../result';
import {
  BACKUP_FORMAT_NAME,
  BACKUP_FORMAT_VERSION,
  CHANGE_SETS_PATH,
  ENTRIES_PATH,
  MANIFEST_PATH,
  MAX_BACKUP_BYTES,
  METADATA_PATH,
  type Backup,
  type Manifest,
} from './backupFormat';
import { ZipWriter } from './ZipWriter';

const LINES_PER_CHUNK = 25;

/** Fails with `tooLarge` rather than return a file that `decodeBackup` would refuse. */
export async function encodeBackup(
  { createdAt, archive, pdfsByFileRef }: Backup,
  checkpoint: Checkpoint,
  { isCompressed = true } = {},
): Promise<Result<'tooLarge', Uint8Array>> {
  const writer = new ZipWriter(checkpoint);
  const manifest: Manifest = {
    format: BACKUP_FORMAT_NAME,
    formatVersion: BACKUP_FORMAT_VERSION,
    checksums: {},
  };
  const textChunksByPath = {
    [METADATA_PATH]: [JSON.stringify({ createdAt, userId: archive.userId })],
    [ENTRIES_PATH]: generateJsonLines(archive.entries),
    [CHANGE_SETS_PATH]: generateJsonLines(archive.changeSets),
  };

  for (const [path, chunks] of Object.entries(textChunksByPath)) {
    manifest.checksums[path] = await writer.addFile(path, chunks, { isCompressed });
  }
  for (const [fileRef, pdfBytes] of pdfsByFileRef) {
    const path = getDocumentPath(fileRef);
    manifest.checksums[path] = await writer.addFile(path, [pdfBytes], { isCompressed: false });
  }
  await writer.addFile(MANIFEST_PATH, [JSON.stringify(manifest)]);

  const bytes = writer.finishArchive();
  const isTooLarge = Math.max(bytes.length, writer.contentByteCount) > MAX_BACKUP_BYTES;
  return isTooLarge ? createFailure('tooLarge') : { ok: true, value: bytes };
}

function* generateJsonLines(values: readonly unknown[]): Iterable<string> {
  for (const batch of splitIntoBatches(values, LINES_PER_CHUNK)) {
    yield batch.map((value) => `${JSON.stringify(value)}\n`).join('');
  }
}

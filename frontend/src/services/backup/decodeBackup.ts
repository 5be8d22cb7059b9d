import { utf8toString } from '@exodus/bytes/utf8.js';
import { mapInBatches, type Checkpoint } from '@tankside/domain/collections';
import { createFailure } from '@tankside/domain/commands';
import { buf as computeCrc32 } from 'crc-32';
import { unzipSync, type UnzipFileInfo } from 'fflate';

import { getDocumentPath } from '../documents/DocumentFiles';
import type { Result } from '../result';
import { parseSoloLabArchive } from '../session/soloLabArchive';
import {
  BACKUP_FORMAT_VERSION,
  CHANGE_SETS_PATH,
  ENTRIES_PATH,
  formatHeaderSchema,
  listFileRefs,
  MANIFEST_PATH,
  manifestSchema,
  MAX_BACKUP_BYTES,
  METADATA_PATH,
  metadataSchema,
  type Backup,
  type Manifest,
} from './backupFormat';

export type BackupFileErrorCode = 'notBackup' | 'damaged' | 'tooLarge' | 'newerFormat';
type DecodeResult = Result<BackupFileErrorCode, Backup>;

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const CHECKSUM_BLOCK_BYTES = 64 * 1024;

/** Checks the format version, the size, each checksum, and every row with its references. */
export async function decodeBackup(
  bytes: Uint8Array,
  checkpoint?: Checkpoint,
): Promise<DecodeResult> {
  const isZip = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  if (!isZip) return createFailure('notBackup');
  try {
    return await decodeZip(bytes, checkpoint);
  } catch {
    return createFailure('damaged');
  }
}

/** Rejects if the file is damaged. */
async function decodeZip(bytes: Uint8Array, checkpoint?: Checkpoint): Promise<DecodeResult> {
  const members = listMembers(bytes);
  if (!members.some((member) => member.name === MANIFEST_PATH)) return createFailure('notBackup');
  const contentByteCount = members.reduce((sum, member) => sum + member.originalSize, 0);
  if (contentByteCount > MAX_BACKUP_BYTES) return createFailure('tooLarge');

  const manifest = parseJson(extractMember(bytes, MANIFEST_PATH));
  const { data: header } = formatHeaderSchema.safeParse(manifest);
  if (!header) return createFailure('notBackup');
  if (header.formatVersion > BACKUP_FORMAT_VERSION) return createFailure('newerFormat');
  return {
    ok: true,
    value: await extractBackup(bytes, manifestSchema.parse(manifest), checkpoint),
  };
}

async function extractBackup(
  bytes: Uint8Array,
  { checksums }: Manifest,
  checkpoint?: Checkpoint,
): Promise<Backup> {
  // fflate does not verify the checksums in the ZIP headers.
  async function extractVerifiedMember(path: string): Promise<Uint8Array> {
    const content = extractMember(bytes, path);
    const checksum = await computeChecksum(content, checkpoint);
    if (checksum !== checksums[path]) {
      throw new Error(`The CRC-32 of ${path} must be ${checksums[path]}, got ${checksum}`);
    }
    return content;
  }

  const metadata = metadataSchema.parse(parseJson(await extractVerifiedMember(METADATA_PATH)));
  const content = {
    userId: metadata.userId,
    entries: await parseJsonLines(await extractVerifiedMember(ENTRIES_PATH), checkpoint),
    changeSets: await parseJsonLines(await extractVerifiedMember(CHANGE_SETS_PATH), checkpoint),
  };
  const archive = await parseSoloLabArchive(content, checkpoint);
  if (!archive) throw new Error('The rows of the backup are not a complete solo lab');

  // A PDF that only the manifest or only the ZIP directory names fails its verification.
  const paths = new Set([...Object.keys(checksums), ...listMembers(bytes).map(({ name }) => name)]);
  const pdfsByFileRef = new Map<string, Uint8Array>();
  for (const fileRef of listFileRefs(archive)) {
    const path = getDocumentPath(fileRef);
    if (paths.has(path)) pdfsByFileRef.set(fileRef, await extractVerifiedMember(path));
  }
  return { createdAt: metadata.createdAt, archive, pdfsByFileRef };
}

/** Reads the ZIP directory without unpacking a member. */
function listMembers(bytes: Uint8Array): UnzipFileInfo[] {
  const members: UnzipFileInfo[] = [];
  unzipSync(bytes, {
    filter: (member) => {
      members.push(member);
      return false;
    },
  });
  return members;
}

/** fflate's streaming `Unzip` would not block, but it ends a member at any bytes that equal a signature. */
function extractMember(bytes: Uint8Array, path: string): Uint8Array {
  const content = unzipSync(bytes, { filter: (member) => member.name === path })[path];
  if (!content) throw new Error(`The ZIP file has no member ${path}`);
  return content;
}

function parseJson(bytes: Uint8Array): unknown {
  return JSON.parse(utf8toString(bytes));
}

async function parseJsonLines(bytes: Uint8Array, checkpoint?: Checkpoint): Promise<unknown[]> {
  const lines = utf8toString(bytes).split('\n').filter(Boolean);
  return mapInBatches(lines, (line): unknown => JSON.parse(line), checkpoint);
}

/** Resolves to the CRC-32 of `bytes`, as an unsigned integer. */
async function computeChecksum(bytes: Uint8Array, checkpoint?: Checkpoint): Promise<number> {
  let checksum = 0;
  for (let offset = 0; offset < bytes.length; offset += CHECKSUM_BLOCK_BYTES) {
    checksum = computeCrc32(bytes.subarray(offset, offset + CHECKSUM_BLOCK_BYTES), checksum);
    await checkpoint?.();
  }
  return checksum >>> 0;
}

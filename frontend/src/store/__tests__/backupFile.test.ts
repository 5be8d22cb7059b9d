import { createTestDevice } from '@tankside/dev/testing/headless';
import { buf as computeCrc32 } from 'crc-32';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { MAX_BACKUP_BYTES } from '@/services/backup/backupFormat';

import { createBackupFile } from '..';
import { previewFile, readArchive, restoreFile } from './backupFixtures';
import { createHistoryFixture } from './fixtures';

const FILE_REF = '5b9e3f40-7a11-4d2c-8e67-0a9b8c7d6e5f';
const PDF_PATH = `documents/${FILE_REF}.pdf`;
const PDF_TEXT = '%PDF-1.7 Fin clipping';

async function createBackupFixture({ hasPdf = true, pdfText = PDF_TEXT } = {}) {
  const { lab } = createHistoryFixture();
  lab.insertRecord('protocol', { title: 'Fin clip β 🐟', kind: 'SOP', fileRef: FILE_REF });
  const source = await createTestDevice({ soloLab: lab });
  if (hasPdf) await source.adapters.fileStorage.writeFile(PDF_PATH, strToU8(pdfText));
  const { value: bytes } = await source.dispatch(createBackupFile());
  return { source, bytes, device: await createTestDevice() };
}

function replaceMember(bytes, path, text) {
  return zipSync({ ...unzipSync(bytes), [path]: strToU8(text) });
}

function editManifest(bytes, getChanges) {
  const manifest = JSON.parse(strFromU8(unzipSync(bytes)['manifest.json']));
  return replaceMember(
    bytes,
    'manifest.json',
    JSON.stringify({ ...manifest, ...getChanges(manifest) }),
  );
}

function removeAllRows(bytes) {
  return editManifest(replaceMember(bytes, 'entries.jsonl', '\n'), ({ checksums }) => ({
    checksums: { ...checksums, 'entries.jsonl': computeCrc32(strToU8('\n')) >>> 0 },
  }));
}

function declareOversizedMember(bytes) {
  const buffer = Buffer.from(bytes);
  // In the ZIP directory, a member's unpacked size is 22 bytes before its name.
  const originalSizeOffset = buffer.lastIndexOf(PDF_PATH) - 22;
  buffer.writeUInt32LE(MAX_BACKUP_BYTES, originalSizeOffset);
  return new Uint8Array(buffer);
}

it('restores every row and the log on another device', async () => {
  const { source, bytes, device } = await createBackupFixture();

  await restoreFile(device, bytes);

  expect(await readArchive(device)).toEqual(await readArchive(source));
});

it('restores the PDF of a protocol', async () => {
  const { bytes, device } = await createBackupFixture();

  await restoreFile(device, bytes);

  expect(strFromU8(device.adapters.fileStorage.files.get(PDF_PATH))).toBe(PDF_TEXT);
});

it('restores a PDF that contains a ZIP signature', async () => {
  const pdfText = `${PDF_TEXT} PK\x07\x08 ${PDF_TEXT}`;
  const { bytes, device } = await createBackupFixture({ pdfText });

  await restoreFile(device, bytes);

  expect(strFromU8(device.adapters.fileStorage.files.get(PDF_PATH))).toBe(pdfText);
});

it('counts a PDF that is neither in the backup nor on the device', async () => {
  const { bytes, device } = await createBackupFixture({ hasPdf: false });

  const { value } = await previewFile(device, bytes);

  expect(value.missingPdfCount).toBe(1);
});

it.each([
  ['an empty file', () => new Uint8Array(), 'notBackup'],
  ['a text file', () => strToU8('Tank,Strain'), 'notBackup'],
  ['a workbook', () => zipSync({ 'xl/workbook.xml': strToU8('<a/>') }), 'notBackup'],
  ["another app's backup", () => zipSync({ 'manifest.json': strToU8('{}') }), 'notBackup'],
  ['a truncated backup', (bytes) => bytes.slice(0, -30), 'damaged'],
  ['a backup with an altered PDF', (bytes) => replaceMember(bytes, PDF_PATH, '%PDF-'), 'damaged'],
  ['a backup with valid checksums but no lab', removeAllRows, 'damaged'],
  ['a newer backup', (bytes) => editManifest(bytes, () => ({ formatVersion: 2 })), 'newerFormat'],
  ['a backup that unpacks past the size limit', declareOversizedMember, 'tooLarge'],
])('refuses %s, and writes nothing', async (_description, alterFile, errorCode) => {
  const { bytes, device } = await createBackupFixture();

  const result = await restoreFile(device, alterFile(bytes));

  expect(result).toEqual({ ok: false, errorCode });
  expect(device.adapters.storage.writeCount).toBe(0);
  expect(device.adapters.fileStorage.files.size).toBe(0);
});

it('refuses a file past the size limit without reading it', async () => {
  const file = { byteCount: MAX_BACKUP_BYTES + 1, readBytes: jest.fn() };

  const result = await previewFile(await createTestDevice(), [], file);

  expect(result).toEqual({ ok: false, errorCode: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

it('reports a file that cannot be read', async () => {
  const readBytes = () => Promise.reject(new Error('Simulated read failure'));

  const result = await previewFile(await createTestDevice(), [], { readBytes });

  expect(result).toEqual({ ok: false, errorCode: 'unreadable' });
});

it('never accepts altered content after a bit flip', async () => {
  const { bytes, device } = await createBackupFixture();
  const expectedBackup = (await previewFile(device, bytes)).value.backup;

  for (let offset = 0; offset < bytes.length; offset += 7) {
    const alteredBytes = bytes.slice();
    alteredBytes[offset] ^= 1;
    const result = await previewFile(device, alteredBytes);

    if (result.ok) expect(result.value.backup).toEqual(expectedBackup);
  }
});

it('removes the PDFs of a restore that could not store its rows', async () => {
  const { bytes, device } = await createBackupFixture();
  device.adapters.storage.failWrites();

  const result = await restoreFile(device, bytes);

  expect(result).toEqual({ ok: false, errorCode: 'storageFailed' });
  expect(device.adapters.fileStorage.files.size).toBe(0);
});

it("keeps the current lab's PDF when a restore of the same PDF fails", async () => {
  const { source, bytes } = await createBackupFixture();
  source.adapters.storage.failWrites();

  await restoreFile(source, bytes);

  expect(source.adapters.fileStorage.files.has(PDF_PATH)).toBe(true);
});

it('does not create a backup that is too large to restore', async () => {
  const { source } = await createBackupFixture();
  await source.adapters.fileStorage.writeFile(PDF_PATH, new Uint8Array(MAX_BACKUP_BYTES + 1));

  expect(await source.dispatch(createBackupFile())).toEqual({ ok: false, errorCode: 'tooLarge' });
});

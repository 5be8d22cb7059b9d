import { File, Paths } from 'expo-file-system';

import { expoFileStorage } from '../expoFileStorage';

const PATH = 'lab/protocols/first.pdf';
const CONTENT = Uint8Array.of(1, 2, 3);

/** Writes one byte of the content to the file system, then fails. */
async function interruptWrite(path) {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (content) {
    this.write(content.slice(0, 1));
    throw new Error('No space left on device');
  });
  await expect(expoFileStorage.writeFile(path, Uint8Array.of(7, 8))).rejects.toThrow('No space');
}

beforeEach(async () => {
  Paths.document.list().forEach((entry) => entry.delete());
  await expoFileStorage.writeFile(PATH, CONTENT);
});

it('reads a file that was written into new directories', async () => {
  expect(await expoFileStorage.readFile(PATH)).toEqual(CONTENT);
});

it('replaces an existing file', async () => {
  await expoFileStorage.writeFile(PATH, Uint8Array.of(9));

  expect(await expoFileStorage.readFile(PATH)).toEqual(Uint8Array.of(9));
});

it('keeps the previous content after an interrupted write', async () => {
  await interruptWrite(PATH);

  expect(await expoFileStorage.readFile(PATH)).toEqual(CONTENT);
});

it('lists no partial file after an interrupted write', async () => {
  await interruptWrite('lab/protocols/second.pdf');

  expect(await expoFileStorage.listFiles('lab/protocols')).toEqual(['first.pdf']);
});

it('writes again after an interrupted write', async () => {
  await interruptWrite(PATH);

  await expoFileStorage.writeFile(PATH, Uint8Array.of(9));

  expect(await expoFileStorage.readFile(PATH)).toEqual(Uint8Array.of(9));
});

it('does not list directories', async () => {
  expect(await expoFileStorage.listFiles('lab')).toEqual([]);
});

it('lists nothing in a missing directory', async () => {
  expect(await expoFileStorage.listFiles('missing')).toEqual([]);
});

it('reads a deleted file as null', async () => {
  await expoFileStorage.deleteFile(PATH);

  expect(await expoFileStorage.readFile(PATH)).toBeNull();
});

it('ignores the deletion of a missing file', async () => {
  await expect(expoFileStorage.deleteFile('missing.pdf')).resolves.toBeUndefined();
});

it('returns a URI that locates the content', async () => {
  const uri = await expoFileStorage.getFileUri(PATH);

  expect(await new File(uri).bytes()).toEqual(CONTENT);
});

it('returns no URI for a missing file', async () => {
  expect(await expoFileStorage.getFileUri('missing.pdf')).toBeNull();
});

import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../fileAdapters';

const ROOT_DIRECTORY_NAME = 'files';
/** Outside the root directory, so that no listing has it. Writes are synchronous, so one suffices. */
const TEMPORARY_FILE_NAME = 'write.tmp';

function getFile(path: string): File {
  return new File(Paths.document, ROOT_DIRECTORY_NAME, path);
}

export const expoFileStorage: FileStorage = {
  async readFile(path) {
    const file = getFile(path);
    return file.exists ? file.bytes() : null;
  },

  async writeFile(path, content) {
    const temporaryFile = new File(Paths.document, TEMPORARY_FILE_NAME);
    temporaryFile.create({ overwrite: true });
    temporaryFile.write(content);

    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    temporaryFile.moveSync(file, { overwrite: true });
  },

  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, ROOT_DIRECTORY_NAME, directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => file.name);
  },

  async getFileUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },
};

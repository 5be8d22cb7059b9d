import { exportSoloLab, previewPickedBackup, restoreBackup } from '..';

export function previewFile(device, bytes, overrides = {}) {
  const file = { name: 'backup.zip', byteCount: bytes.length, readBytes: async () => bytes };
  return device.dispatch(previewPickedBackup({ ...file, ...overrides }));
}

export async function restoreFile(device, bytes) {
  const preview = await previewFile(device, bytes);
  return preview.ok ? device.dispatch(restoreBackup(preview.value.backup)) : preview;
}

/** The entries are sorted, so that two archives can be compared. */
export async function readArchive(device) {
  const { value: archive } = await device.dispatch(exportSoloLab());
  const getKey = ({ type, data }) => type + data.id;
  archive.entries.sort((first, second) => getKey(first).localeCompare(getKey(second)));
  return archive;
}

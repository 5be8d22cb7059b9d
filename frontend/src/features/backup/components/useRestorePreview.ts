import { useState } from 'react';

import { useFileTask } from '@/components/export';
import { useAdapters } from '@/device';
import { useAppDispatch } from '@/hooks';
import {
  previewAutomaticBackup,
  previewPickedBackup,
  ZIP_MEDIA_TYPE,
  type AutomaticBackupFile,
  type RestorePreviewResult,
} from '@/store';

/** Mail apps and cloud drives do not agree on the type of a ZIP file. */
const BACKUP_MEDIA_TYPES = [
  ZIP_MEDIA_TYPE,
  'application/x-zip-compressed',
  'application/octet-stream',
];

/** Opens and checks a backup. Pass `result` to `RestorePrompt`. */
export function useRestorePreview() {
  const dispatch = useAppDispatch();
  const { fileExchange } = useAdapters();
  const { runningTaskName, runTask } = useFileTask<'preview'>();
  const [result, setResult] = useState<RestorePreviewResult | null>(null);

  function startPreview(loadPreview: () => Promise<RestorePreviewResult | null>) {
    void runTask('preview', 'Could not open the file', async () => {
      setResult(null);
      setResult(await loadPreview());
    });
  }

  return {
    result,
    isChecking: runningTaskName !== null,
    pickBackupFile: () =>
      startPreview(async () => {
        const file = await fileExchange.pickFile(BACKUP_MEDIA_TYPES);
        return file && dispatch(previewPickedBackup(file));
      }),
    openAutomaticBackup: (file: AutomaticBackupFile) =>
      startPreview(() => dispatch(previewAutomaticBackup(file))),
    clearResult: () => setResult(null),
  };
}

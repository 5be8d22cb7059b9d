import { canManageFacility } from '@tankside/domain/permissions';
import { useState } from 'react';

import { useFileTask } from '@/components/export';
import { ActionButton, Column, Meter, Notice, Typography } from '@/components/ui';
import { useAdapters } from '@/device';
import { useAppDispatch, useCurrentUser, useToday } from '@/hooks';
import { createTableArchive, ZIP_MEDIA_TYPE } from '@/store';

import { TaskPanel } from './TaskPanel';

export function TableExportPanel() {
  const dispatch = useAppDispatch();
  const { fileExchange } = useAdapters();
  const canExport = canManageFacility(useCurrentUser());
  const today = useToday();
  const { runningTaskName, runTask } = useFileTask<'export'>();
  const [percent, setPercent] = useState(0);
  const isExporting = runningTaskName !== null;

  async function shareTables() {
    setPercent(0);
    const result = await dispatch(
      createTableArchive((ratio) => setPercent(Math.floor(ratio * 100))),
    );
    if (!result.ok) throw new Error(`createTableArchive failed with ${result.errorCode}`);
    await fileExchange.shareFile({
      name: `Tankside tables ${today}.zip`,
      mimeType: ZIP_MEDIA_TYPE,
      content: result.value,
    });
  }

  return (
    <TaskPanel
      icon="grid-outline"
      title="Export all tables"
      description="Every tank, stock, strain and logged event, from the first day on, as CSV files in one ZIP file. It is for spreadsheets and analysis, and cannot be restored."
    >
      {isExporting && (
        <Column gap="xs">
          <Meter label="Export progress" ratio={percent / 100} />
          <Typography variant="detail" color="muted">
            {percent === 0 ? 'Reading the records…' : `Writing the tables… ${percent}%`}
          </Typography>
        </Column>
      )}
      {canExport ? (
        <ActionButton
          variant="secondary"
          label="Export CSV files"
          icon="download-outline"
          isBusy={isExporting}
          onPress={() => void runTask('export', 'Could not export the tables', shareTables)}
        />
      ) : (
        <Notice tone="info" message="Only a manager or an admin can export all tables." />
      )}
    </TaskPanel>
  );
}

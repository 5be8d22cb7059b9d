import { Page } from '@/components/layout';
import { Grid, PropertyRow } from '@/components/ui';
import { useAppSelector, useLab } from '@/hooks';
import { selectSession } from '@/store';
import { useLayout } from '@/theme';

import { AutomaticBackupPanel } from '../components/AutomaticBackupPanel';
import { BackupFilePanel } from '../components/BackupFilePanel';
import { RestorePanel } from '../components/RestorePanel';
import { TableExportPanel } from '../components/TableExportPanel';
import { TaskPanel } from '../components/TaskPanel';

export function BackupScreen() {
  const lab = useLab();
  const { serverUrl } = useAppSelector(selectSession);
  const { isWide } = useLayout();
  const isSolo = lab.mode === 'solo';
  const columnCount = isSolo && isWide ? 2 : 1;

  return (
    <Page title="Backup and export" subtitle={lab.name} isNarrow={columnCount === 1}>
      {isSolo ? (
        <Grid columnCount={columnCount}>
          <BackupFilePanel />
          <RestorePanel />
          <AutomaticBackupPanel />
          <TableExportPanel />
        </Grid>
      ) : (
        <Grid columnCount={columnCount}>
          <TableExportPanel />
          <TaskPanel
            icon="server-outline"
            title="Backups are made on the server"
            description="A backup of the lab server’s database holds every record, document and account. Ask whoever runs the server how often one is made."
          >
            <PropertyRow label="Lab server" value={serverUrl ?? ''} />
          </TaskPanel>
        </Grid>
      )}
    </Page>
  );
}

import { ListRow, Pill } from '@/components/ui';
import { useServerAddress } from '@/features/auth';
import { useSyncDescription } from '@/features/syncStatus';
import { useAppSelector } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { selectSession } from '@/store';

import { SettingsGroup } from './SettingsGroup';

export function ServerGroup() {
  const navigation = useLabNavigation();
  const serverAddress = useServerAddress();
  const { hasSoloLab } = useAppSelector(selectSession);
  const { label, tone, lastSyncText } = useSyncDescription();
  return (
    <SettingsGroup
      title="Lab server"
      footnote={hasSoloLab && 'This device also holds a single rack. Sign out to open it.'}
    >
      <ListRow icon="server-outline" title="Server address" subtitle={serverAddress} />
      <ListRow
        icon="sync-outline"
        title="Sync status"
        subtitle={lastSyncText}
        trailing={<Pill label={label} tone={tone} />}
        onPress={() => navigation.navigate('SyncStatus')}
      />
    </SettingsGroup>
  );
}

export function SoloServerGroup() {
  const navigation = useLabNavigation();
  return (
    <SettingsGroup title="Lab server">
      <ListRow
        icon="cloud-upload-outline"
        title="Connect to lab server"
        subtitle="Add racks and share them with your lab"
        onPress={() => navigation.navigate('ConnectServer')}
      />
    </SettingsGroup>
  );
}

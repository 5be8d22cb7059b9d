import { REQUEST_ERROR_MESSAGES } from '@/components/form';
import { ActionButton, Column, IconDisc, Panel, Row, Typography } from '@/components/ui';
import { useAppSelector, useSyncNow } from '@/hooks';
import { selectSyncErrorCode } from '@/store';
import { useLayout } from '@/theme';

import { useSyncDescription } from '../services/useSyncDescription';
import { OrphanedChangesNotice } from './OrphanedChangesNotice';

export function SyncSummaryPanel() {
  const { label, icon, tone, lastSyncText } = useSyncDescription();
  const errorCode = useAppSelector(selectSyncErrorCode);
  const { isPhone } = useLayout();
  return (
    <Panel>
      <Row gap="lg">
        <IconDisc icon={icon} tone={tone} size={56} />
        <Column gap="none" fill>
          <Typography variant="title">{label}</Typography>
          {errorCode && (
            <Typography color="secondary">{REQUEST_ERROR_MESSAGES[errorCode].message}</Typography>
          )}
          <Typography variant="detail" color="muted">
            {lastSyncText}
          </Typography>
        </Column>
        {!isPhone && <SyncNowButton />}
      </Row>
      <OrphanedChangesNotice />
    </Panel>
  );
}

export function SyncNowButton() {
  const { isSyncing, startSync } = useSyncNow();
  return (
    <ActionButton icon="sync-outline" label="Sync now" isBusy={isSyncing} onPress={startSync} />
  );
}

import { ActivityIndicator } from 'react-native-paper';

import { REQUEST_ERROR_MESSAGES } from '@/components/form';
import { ActionButton, Meter, Notice, Panel, Row, Typography } from '@/components/ui';
import { useAppSelector, useSyncNow } from '@/hooks';
import { selectFirstSyncProgress, selectSyncErrorCode } from '@/store';

import { WelcomeFrame } from '../components/WelcomeFrame';
import { useServerAddress } from '../services/useServerAddress';
import { useSignOut } from '../services/useSignOut';

const PHASE_TEXTS = {
  downloading: {
    title: 'Downloading your lab',
    message: 'This happens once. Afterwards this device works without a signal.',
  },
  uploading: {
    title: 'Uploading your rack',
    message:
      'It stays on this device until the server has all of it. An interrupted upload continues where it stopped.',
  },
};

export function FirstSyncScreen() {
  const { phase, fraction } = useAppSelector(selectFirstSyncProgress);
  const errorCode = useAppSelector(selectSyncErrorCode);
  const serverAddress = useServerAddress();
  const { isSyncing, startSync } = useSyncNow();
  const signOut = useSignOut();
  const { title, message } = PHASE_TEXTS[phase];

  return (
    <WelcomeFrame title={title}>
      <Typography color="secondary">{message}</Typography>
      <Panel>
        <Row justify="space-between">
          <Row>
            {!errorCode && <ActivityIndicator size={16} aria-label="Syncing" />}
            <Typography variant="strong">{Math.floor(fraction * 100)}%</Typography>
          </Row>
          <Typography variant="detail" color="muted" numberOfLines={1}>
            {serverAddress}
          </Typography>
        </Row>
        <Meter label={title} ratio={fraction} tone={errorCode ? 'warning' : 'success'} />
      </Panel>
      {errorCode && (
        <>
          <Notice tone="error" message={REQUEST_ERROR_MESSAGES[errorCode].message} />
          <ActionButton label="Try again" icon="refresh" isBusy={isSyncing} onPress={startSync} />
        </>
      )}
      <ActionButton variant="secondary" label="Sign out" onPress={() => void signOut()} />
    </WelcomeFrame>
  );
}

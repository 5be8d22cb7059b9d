import {
  ActionButton,
  Column,
  InitialsDisc,
  Panel,
  Row,
  SectionLabel,
  Typography,
  useFeedback,
} from '@/components/ui';
import { useSignOut } from '@/features/auth';
import { useAppSelector, useCurrentUser, useLab } from '@/hooks';
import { selectSyncSummary } from '@/store';

import { createSignOutConfirmation } from '../services/signOutConfirmation';
import { RolePill } from './RolePill';

export function ProfilePanel() {
  const user = useCurrentUser();
  const hasServer = useLab().mode === 'server';
  return (
    <Column gap="sm">
      <SectionLabel>{hasServer ? 'Signed in' : 'This device'}</SectionLabel>
      <Panel>
        <Row gap="md">
          <InitialsDisc name={user.displayName} />
          <Column gap="none" fill>
            <Row justify="space-between">
              <Typography variant="heading" numberOfLines={2}>
                {user.displayName}
              </Typography>
              {hasServer && <RolePill user={user} />}
            </Row>
            <Typography variant="detail" color="muted" numberOfLines={2}>
              {hasServer ? user.email : 'Single rack, stored only on this device'}
            </Typography>
          </Column>
        </Row>
        {hasServer && <SignOutButton />}
      </Panel>
    </Column>
  );
}

function SignOutButton() {
  const summary = useAppSelector(selectSyncSummary);
  const { requestConfirmation } = useFeedback();
  const signOut = useSignOut();

  async function confirmSignOut() {
    if (await requestConfirmation(createSignOutConfirmation(summary))) await signOut();
  }

  return (
    <ActionButton
      variant="secondary"
      icon="log-out-outline"
      label="Sign out"
      onPress={() => void confirmSignOut()}
    />
  );
}

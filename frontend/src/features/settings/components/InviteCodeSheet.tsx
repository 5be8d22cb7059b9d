import { INVITATION_LIFETIME_DAYS } from '@tankside/domain/api';
import { useState } from 'react';
import { Share } from 'react-native';

import { ActionButton, Notice, Panel, Row, SectionLabel, Sheet, Typography } from '@/components/ui';
import { useServerAddress } from '@/features/auth';
import { useLab } from '@/hooks';

export interface UnsentInvitation {
  email: string;
  code: string;
}

/** Shows the code of an invitation whose mail failed. The server cannot show it again. */
export function InviteCodeSheet({
  email,
  code,
  onClose,
}: UnsentInvitation & { onClose: () => void }) {
  const lab = useLab();
  const serverAddress = useServerAddress();
  const [hasShareFailed, setHasShareFailed] = useState(false);

  function shareCode() {
    const message = `Join ${lab.name} on Tankside.\nServer address: ${serverAddress}\nInvite code: ${code}`;
    Share.share({ message }).catch(() => setHasShareFailed(true));
  }

  const footer = (
    <Row>
      <ActionButton fill variant="secondary" label="Done" onPress={onClose} />
      <ActionButton fill icon="share-outline" label="Share code" onPress={shareCode} />
    </Row>
  );
  return (
    <Sheet title="Pass this code on" subtitle={email} footer={footer} onClose={onClose}>
      <Notice
        tone="warning"
        title="The email could not be sent."
        message={`The code works once, for ${INVITATION_LIFETIME_DAYS} days, and is shown only now.`}
      />
      <Panel align="center" gap="xs">
        <SectionLabel>Invite code</SectionLabel>
        <Typography variant="title" color="primary" align="center" selectable>
          {code}
        </Typography>
        <Typography variant="detail" color="muted" align="center" selectable>
          {serverAddress}
        </Typography>
      </Panel>
      {hasShareFailed && (
        <Notice tone="error" message="Could not share. Press and hold the code to copy it." />
      )}
    </Sheet>
  );
}

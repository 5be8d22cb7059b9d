import { useState } from 'react';

import {
  ActionButton,
  Column,
  IconDisc,
  Notice,
  Sheet,
  Typography,
  type IconName,
} from '@/components/ui';
import { useAppDispatch, useAppSelector, useLab } from '@/hooks';
import {
  dismissSoloUploadOutcome,
  selectSession,
  selectSyncSummary,
  type SoloUploadStatus,
} from '@/store';
import type { ToneName } from '@/theme';
import { formatCount } from '@/utils';

interface Outcome {
  icon: IconName;
  tone: ToneName;
  title: string;
  message: string;
}

const OUTCOMES: Partial<Record<SoloUploadStatus, Outcome>> = {
  uploaded: {
    icon: 'cloud-done-outline',
    tone: 'success',
    title: 'Your rack is uploaded',
    message: 'Its tanks, stocks and history are now in the lab, under your name.',
  },
  labNotEmpty: {
    icon: 'albums-outline',
    tone: 'warning',
    title: 'Your rack was not uploaded',
    message: 'This lab already has records, and a rack can only be uploaded to an empty lab.',
  },
  forbidden: {
    icon: 'lock-closed-outline',
    tone: 'warning',
    title: 'Your rack was not uploaded',
    message:
      'Only a manager or an admin can upload a rack. It uploads when one signs in on this device, if the lab is still empty.',
  },
};

/** Says once what became of the solo rack after a sign-in. */
export function SoloUploadOutcomeSheet() {
  const dispatch = useAppDispatch();
  const lab = useLab();
  const { soloUploadStatus, hasSoloLab } = useAppSelector(selectSession);
  const rejectedCount = useAppSelector((state) => selectSyncSummary(state).rejectedCount);
  // The sheet must close even if the dismissal cannot be stored.
  const [isClosed, setIsClosed] = useState(false);
  const outcome = soloUploadStatus && OUTCOMES[soloUploadStatus];
  if (!outcome || isClosed) return null;

  function closeSheet() {
    setIsClosed(true);
    void dispatch(dismissSoloUploadOutcome());
  }

  return (
    <Sheet
      title={outcome.title}
      subtitle={`Connected to ${lab.name}`}
      footer={<ActionButton label="Open the lab" onPress={closeSheet} />}
      onClose={closeSheet}
    >
      <Column align="center">
        <IconDisc icon={outcome.icon} tone={outcome.tone} size={72} />
        <Typography color="secondary" align="center">
          {outcome.message}
        </Typography>
      </Column>
      {hasSoloLab && (
        <Notice
          tone="info"
          message="Your rack is still on this device. To open it, sign out and choose “Single rack on this device”."
        />
      )}
      {!hasSoloLab && rejectedCount > 0 && (
        <Notice
          tone="warning"
          message={`The server did not accept ${formatCount(rejectedCount, 'change')}. See Sync status.`}
        />
      )}
    </Sheet>
  );
}

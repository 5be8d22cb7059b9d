import { useState } from 'react';

import { SAVE_ERROR_MESSAGES } from '@/components/form';
import { ActionButton, ChoiceCard, Column, Notice } from '@/components/ui';
import { RestoreOffer } from '@/features/backup';
import { useAppDispatch, useAppSelector } from '@/hooks';
import { selectSession, startSoloMode } from '@/store';

import { SignInForm } from '../components/SignInForm';
import { WelcomeFrame } from '../components/WelcomeFrame';

export function WelcomeScreen() {
  const { serverUrl, hasSoloLab, isExpired, isSoloUploadDue } = useAppSelector(selectSession);
  const [isSolo, setIsSolo] = useState(serverUrl === null);

  return (
    <WelcomeFrame title="How will you use Tankside?">
      {isExpired && (
        <Notice
          tone="warning"
          title="You were signed out."
          message="Your password changed, your session expired or your account was deactivated. Pending changes are kept."
        />
      )}
      <Column role="radiogroup" aria-label="Mode">
        <ChoiceCard
          icon="tablet-landscape-outline"
          title="Single rack on this device"
          description={
            hasSoloLab
              ? 'Open the rack that is stored here.'
              : 'Free, with no account. Connect to a lab later.'
          }
          isSelected={isSolo}
          onPress={() => setIsSolo(true)}
        />
        <ChoiceCard
          icon="people-outline"
          title="Connect to lab server"
          description="Share the whole facility with your lab."
          isSelected={!isSolo}
          onPress={() => setIsSolo(false)}
        />
      </Column>
      {!isSolo && isSoloUploadDue && (
        <Notice
          tone="info"
          message="If the lab is empty and you manage it, connecting uploads the rack on this device."
        />
      )}
      {isSolo ? <SoloModeButton /> : <SignInForm />}
      {isSolo && <RestoreOffer />}
    </WelcomeFrame>
  );
}

function SoloModeButton() {
  const dispatch = useAppDispatch();
  const [hasFailed, setHasFailed] = useState(false);

  async function openSoloLab() {
    const result = await dispatch(startSoloMode());
    setHasFailed(!result.ok);
  }

  return (
    <>
      {hasFailed && <Notice tone="error" message={SAVE_ERROR_MESSAGES.storageFailed} />}
      <ActionButton label="Continue" onPress={() => void openSoloLab()} />
    </>
  );
}

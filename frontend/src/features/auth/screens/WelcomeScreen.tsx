import { useState } from 'react';

import { SAVE_ERROR_MESSAGES } from '@/components/form';
import { ActionButton, ChoiceCard, Column, Notice } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks';
import { selectSession, startSoloMode } from '@/store';

import { SignInForm } from '../components/SignInForm';
import { WelcomeFrame } from '../components/WelcomeFrame';

export function WelcomeScreen() {
  const dispatch = useAppDispatch();
  const { serverUrl } = useAppSelector(selectSession);
  const [isSolo, setIsSolo] = useState(serverUrl === null);
  const [hasFailed, setHasFailed] = useState(false);

  async function openSoloLab() {
    const result = await dispatch(startSoloMode());
    setHasFailed(!result.ok);
  }

  return (
    <WelcomeFrame title="How will you use Tankside?">
      <Column role="radiogroup" aria-label="Mode">
        <ChoiceCard
          icon="tablet-landscape-outline"
          title="Single rack on this device"
          description="Free, with no account. Connect to a lab later."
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
      {hasFailed && <Notice tone="error" message={SAVE_ERROR_MESSAGES.storageFailed} />}
      {isSolo ? (
        <ActionButton label="Continue" onPress={() => void openSoloLab()} />
      ) : (
        <SignInForm />
      )}
    </WelcomeFrame>
  );
}

import { useState } from 'react';

import { SAVE_ERROR_MESSAGES } from '@/components/form';
import { ActionButton, ChoiceCard, Column, Notice } from '@/components/ui';
import { useAppDispatch } from '@/hooks';
import { startSoloMode } from '@/store';

import { WelcomeFrame } from '../components/WelcomeFrame';

export function WelcomeScreen() {
  const dispatch = useAppDispatch();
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
          isSelected
          onPress={() => undefined}
        />
      </Column>
      {hasFailed && <Notice tone="error" message={SAVE_ERROR_MESSAGES.storageFailed} />}
      <ActionButton label="Continue" onPress={() => void openSoloLab()} />
    </WelcomeFrame>
  );
}

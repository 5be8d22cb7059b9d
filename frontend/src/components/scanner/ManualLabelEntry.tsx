import { useState } from 'react';

import { CodeEntry } from '@/components/form';
import { ActionButton, Panel } from '@/components/ui';

interface ManualLabelEntryProps {
  submitLabel: string;
  /** Takes the keyboard focus when it appears. */
  autoFocus: boolean;
  /** Returns whether the label was accepted. */
  onSubmit: (labelCode: string, isFromEnterKey: boolean) => boolean;
}

/** A Bluetooth scanner types into this field and presses Enter. */
export function ManualLabelEntry({ submitLabel, autoFocus, onSubmit }: ManualLabelEntryProps) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function submitText(submittedText: string, isFromEnterKey: boolean) {
    const labelCode = submittedText.trim();
    setError(labelCode === '' ? 'Type the ID printed on the tank' : undefined);
    if (labelCode === '') return;
    // After Enter the field is always cleared, so that a scanner's next code is not appended.
    if (onSubmit(labelCode, isFromEnterKey) || isFromEnterKey) setText('');
  }

  return (
    <Panel>
      <CodeEntry
        label="Tank ID"
        placeholder="Type it, or use a Bluetooth scanner"
        value={text}
        onChange={setText}
        error={text === '' ? error : undefined}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        enterKeyHint="go"
        submitBehavior="submit"
        // A scanner types faster than state updates, so the text comes from the event.
        onSubmitEditing={(event) => submitText(event.nativeEvent.text, true)}
      />
      <ActionButton label={submitLabel} onPress={() => submitText(text, false)} />
    </Panel>
  );
}

import { MIN_PASSWORD_LENGTH } from '@tankside/domain/api';
import { useState } from 'react';

import { CodeEntry, type TextEntryProps } from '@/components/form';
import { IconAction } from '@/components/ui';

type LabeledEntryProps = Omit<TextEntryProps, 'label'>;

export function ServerAddressEntry(props: LabeledEntryProps) {
  return (
    <CodeEntry
      label="Server address"
      placeholder="fish.example.edu"
      inputMode="url"
      autoComplete="off"
      {...props}
    />
  );
}

export function EmailEntry(props: LabeledEntryProps) {
  return <CodeEntry label="Email" inputMode="email" autoComplete="username" {...props} />;
}

export function OneTimeCodeEntry(props: TextEntryProps) {
  return (
    <CodeEntry
      placeholder="XXXX-XXXX-XXXX-XXXX"
      autoCapitalize="characters"
      autoComplete="one-time-code"
      {...props}
    />
  );
}

export function PasswordEntry(props: TextEntryProps) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <CodeEntry
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      trailing={
        <IconAction
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={`${isVisible ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordEntry(props: LabeledEntryProps) {
  return (
    <PasswordEntry
      label="New password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      enterKeyHint="go"
      {...props}
    />
  );
}

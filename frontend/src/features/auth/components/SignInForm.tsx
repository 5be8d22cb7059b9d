import { useRef } from 'react';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';

import { Field, SubmitButton, useSaveForm } from '@/components/form';
import { ActionButton, Row } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { selectSession, signIn } from '@/store';
import { spacing } from '@/theme';

import { SIGN_IN_ERROR_MESSAGES } from '../services/errorMessages';
import { signInSchema } from '../services/formSchemas';
import { useServerAddress } from '../services/useServerAddress';
import { EmailEntry, PasswordEntry, ServerAddressEntry } from './AccountEntries';

export function SignInForm() {
  const dispatch = useAppDispatch();
  const navigation = useLabNavigation();
  const { lastEmail } = useAppSelector(selectSession);
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const form = useSaveForm({
    schema: signInSchema,
    defaultValues: { serverAddress: useServerAddress(), email: lastEmail ?? '', password: '' },
    save: (values) => dispatch(signIn(values)),
    errorMessages: SIGN_IN_ERROR_MESSAGES,
    onSaved: () => Keyboard.dismiss(),
  });

  function openInvitation() {
    navigation.navigate('AcceptInvitation', { serverAddress: form.getValues('serverAddress') });
  }

  function openForgotPassword() {
    const { serverAddress, email } = form.getValues();
    navigation.navigate('ForgotPassword', { serverAddress, email });
  }

  return (
    <>
      <Field control={form.control} name="serverAddress">
        {(field) => (
          <ServerAddressEntry
            {...field}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => emailRef.current?.focus()}
          />
        )}
      </Field>
      <Field control={form.control} name="email">
        {(field) => (
          <EmailEntry
            {...field}
            ref={emailRef}
            selectTextOnFocus
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
        )}
      </Field>
      <Field control={form.control} name="password">
        {(field) => (
          <PasswordEntry
            {...field}
            ref={passwordRef}
            label="Password"
            enterKeyHint="go"
            onSubmitEditing={form.submit}
          />
        )}
      </Field>
      <SubmitButton form={form} submitLabel="Connect" />
      <Row justify="space-between" wrap style={styles.links}>
        <ActionButton variant="text" label="I have an invite code" onPress={openInvitation} />
        <ActionButton variant="text" label="Forgot password?" onPress={openForgotPassword} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  /** Cancels the buttons' padding, so that their text lines up with the fields. */
  links: { margin: -spacing.sm },
});

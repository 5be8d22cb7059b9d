import { Keyboard } from 'react-native';

import {
  Field,
  SubmitButton,
  TextEntry,
  useSaveForm,
  useScreenDiscardGuard,
} from '@/components/form';
import { useAppDispatch } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { acceptInvitation } from '@/store';

import {
  NewPasswordEntry,
  OneTimeCodeEntry,
  ServerAddressEntry,
} from '../components/AccountEntries';
import { SignInStepFrame } from '../components/SignInStepFrame';
import { SIGN_IN_ERROR_MESSAGES } from '../services/errorMessages';
import { acceptInvitationSchema } from '../services/formSchemas';

export function AcceptInvitationScreen({ route }: ScreenProps<'AcceptInvitation'>) {
  const dispatch = useAppDispatch();
  const form = useSaveForm({
    schema: acceptInvitationSchema,
    defaultValues: { ...route.params, code: '', displayName: '', password: '' },
    save: (values) => dispatch(acceptInvitation(values)),
    errorMessages: SIGN_IN_ERROR_MESSAGES,
    onSaved: () => Keyboard.dismiss(),
  });
  useScreenDiscardGuard(form);

  return (
    <SignInStepFrame
      title="Join your lab"
      introduction="Enter the server address and the code from your invitation, then choose a password."
    >
      <Field control={form.control} name="serverAddress">
        {(field) => <ServerAddressEntry {...field} />}
      </Field>
      <Field control={form.control} name="code">
        {(field) => <OneTimeCodeEntry {...field} label="Invite code" />}
      </Field>
      <Field control={form.control} name="displayName">
        {(field) => (
          <TextEntry {...field} label="Your name" autoCapitalize="words" autoComplete="name" />
        )}
      </Field>
      <Field control={form.control} name="password">
        {(field) => <NewPasswordEntry {...field} onSubmitEditing={form.submit} />}
      </Field>
      <SubmitButton form={form} submitLabel="Join lab" />
    </SignInStepFrame>
  );
}

import { PASSWORD_RESET_LIFETIME_MINUTES } from '@tankside/domain/api';

import { Field, SubmitButton, useSaveForm, useScreenDiscardGuard } from '@/components/form';
import { Notice, useFeedback } from '@/components/ui';
import { useAppDispatch } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { confirmPasswordReset } from '@/store';

import {
  NewPasswordEntry,
  OneTimeCodeEntry,
  ServerAddressEntry,
} from '../components/AccountEntries';
import { SignInStepFrame } from '../components/SignInStepFrame';
import { SIGN_IN_ERROR_MESSAGES } from '../services/errorMessages';
import { resetPasswordSchema } from '../services/formSchemas';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { serverAddress, email } = route.params;
  const dispatch = useAppDispatch();
  const { showSnackbar } = useFeedback();
  const form = useSaveForm({
    schema: resetPasswordSchema,
    defaultValues: { serverAddress, code: '', password: '' },
    save: (values) => dispatch(confirmPasswordReset(values)),
    errorMessages: SIGN_IN_ERROR_MESSAGES,
    onSaved: () => showSnackbar('Password changed'),
  });
  useScreenDiscardGuard(form);

  return (
    <SignInStepFrame
      title="Choose a new password"
      introduction={`A code works once, for ${PASSWORD_RESET_LIFETIME_MINUTES} minutes. The new password signs you out on your other devices.`}
    >
      {email !== undefined && (
        <Notice
          tone="info"
          icon="mail-outline"
          message={`If ${email} has an account, a code is on its way.`}
        />
      )}
      <Field control={form.control} name="serverAddress">
        {(field) => <ServerAddressEntry {...field} />}
      </Field>
      <Field control={form.control} name="code">
        {(field) => <OneTimeCodeEntry {...field} label="Reset code" />}
      </Field>
      <Field control={form.control} name="password">
        {(field) => <NewPasswordEntry {...field} onSubmitEditing={form.submit} />}
      </Field>
      <SubmitButton form={form} submitLabel="Save and sign in" />
    </SignInStepFrame>
  );
}

import { loginRequestSchema } from '@tankside/domain/api';
import { z } from 'zod';

import { Field, SubmitButton, useSaveForm } from '@/components/form';
import { useAppDispatch, useAppSelector } from '@/hooks';
import { selectSession, signIn } from '@/store';

import { SIGN_IN_ERROR_MESSAGES } from '../services/errorMessages';
import { EmailEntry, PasswordEntry, ServerAddressEntry } from './AccountEntries';

const signInSchema = loginRequestSchema.extend({ serverAddress: z.string().trim().min(1) });

export function SignInForm() {
  const dispatch = useAppDispatch();
  const { serverUrl } = useAppSelector(selectSession);
  const form = useSaveForm({
    schema: signInSchema,
    defaultValues: { serverAddress: serverUrl ?? '', email: '', password: '' },
    save: (values) => dispatch(signIn(values)),
    errorMessages: SIGN_IN_ERROR_MESSAGES,
    onSaved: () => undefined,
  });
  return (
    <>
      <Field control={form.control} name="serverAddress">
        {(binding) => <ServerAddressEntry {...binding} />}
      </Field>
      <Field control={form.control} name="email">
        {(binding) => <EmailEntry {...binding} />}
      </Field>
      <Field control={form.control} name="password">
        {(binding) => (
          <PasswordEntry
            label="Password"
            enterKeyHint="go"
            onSubmitEditing={form.submit}
            {...binding}
          />
        )}
      </Field>
      <SubmitButton form={form} submitLabel="Connect" />
    </>
  );
}

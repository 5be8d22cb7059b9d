import { Field, SubmitButton, useSaveForm } from '@/components/form';
import { ActionButton } from '@/components/ui';
import { useAppDispatch } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { requestPasswordReset } from '@/store';

import { EmailEntry, ServerAddressEntry } from '../components/AccountEntries';
import { SignInStepFrame } from '../components/SignInStepFrame';
import { SIGN_IN_ERROR_MESSAGES } from '../services/errorMessages';
import { forgotPasswordSchema } from '../services/formSchemas';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const dispatch = useAppDispatch();
  const form = useSaveForm({
    schema: forgotPasswordSchema,
    defaultValues: route.params,
    save: (values) => dispatch(requestPasswordReset(values)),
    errorMessages: SIGN_IN_ERROR_MESSAGES,
    onSaved: (_value, values) => navigation.replace('ResetPassword', values),
  });

  function skipRequest() {
    navigation.replace('ResetPassword', { serverAddress: form.getValues('serverAddress') });
  }

  return (
    <SignInStepFrame
      title="Forgot your password?"
      introduction="Your lab server will email you a code to choose a new one."
    >
      <Field control={form.control} name="serverAddress">
        {(field) => <ServerAddressEntry {...field} />}
      </Field>
      <Field control={form.control} name="email">
        {(field) => <EmailEntry {...field} enterKeyHint="send" onSubmitEditing={form.submit} />}
      </Field>
      <SubmitButton form={form} submitLabel="Email me a code" />
      <ActionButton variant="text" label="I already have a code" onPress={skipRequest} />
    </SignInStepFrame>
  );
}

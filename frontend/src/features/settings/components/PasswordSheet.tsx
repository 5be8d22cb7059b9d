import { changePasswordRequestSchema } from '@tankside/domain/api';

import { Field, FormSheet, REQUEST_ERROR_MESSAGES, useSaveForm } from '@/components/form';
import { useFeedback } from '@/components/ui';
import { NewPasswordEntry, PasswordEntry } from '@/features/auth';
import { useAppDispatch } from '@/hooks';
import { changePassword } from '@/store';

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const { showSnackbar } = useFeedback();
  const form = useSaveForm({
    schema: changePasswordRequestSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    save: (values) => dispatch(changePassword(values)),
    errorMessages: REQUEST_ERROR_MESSAGES,
    onSaved: () => {
      onClose();
      showSnackbar('Password changed');
    },
  });
  return (
    <FormSheet
      form={form}
      title="Change password"
      subtitle="This signs you out on your other devices."
      onClose={onClose}
    >
      <Field control={form.control} name="currentPassword">
        {(field) => <PasswordEntry {...field} label="Current password" />}
      </Field>
      <Field control={form.control} name="newPassword">
        {(field) => <NewPasswordEntry {...field} onSubmitEditing={form.submit} />}
      </Field>
    </FormSheet>
  );
}

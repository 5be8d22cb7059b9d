import { ActionButton, Column, Notice } from '@/components/ui';

import type { FormSubmission } from './useSaveForm';

export interface SubmitButtonProps {
  form: FormSubmission;
  submitLabel?: string;
}

/** The Save button, below the reason why the last save failed. */
export function SubmitButton({ form, submitLabel = 'Save' }: SubmitButtonProps) {
  return (
    <Column>
      {form.saveError !== undefined && <Notice tone="error" message={form.saveError} />}
      <ActionButton label={submitLabel} isBusy={form.isSubmitting} onPress={form.submit} />
    </Column>
  );
}

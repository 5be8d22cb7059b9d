import { Sheet, type SheetProps } from '@/components/ui';

import { SubmitButton, type SubmitButtonProps } from './SubmitButton';
import { useDiscardGuard } from './useDiscardGuard';

/** A short form. */
export function FormSheet({
  form,
  submitLabel,
  onClose,
  ...sheetProps
}: SubmitButtonProps & Omit<SheetProps, 'footer'>) {
  const confirmAndLeave = useDiscardGuard(form);
  return (
    <Sheet
      {...sheetProps}
      footer={<SubmitButton form={form} submitLabel={submitLabel} />}
      onClose={() => void confirmAndLeave(onClose)}
    />
  );
}

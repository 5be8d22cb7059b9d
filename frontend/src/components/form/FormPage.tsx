import { Page, type PageProps } from '@/components/layout';

import { InputError } from './InputFrame';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';
import { useScreenDiscardGuard } from './useDiscardGuard';

/** A form that needs a whole screen. */
export function FormPage({
  form,
  submitLabel,
  ...pageProps
}: SubmitButtonProps & Omit<PageProps, 'footer'>) {
  useScreenDiscardGuard(form);
  const footer = (
    <>
      {form.hasFieldErrors && <InputError message="Check the marked fields above" />}
      <SubmitButton form={form} submitLabel={submitLabel} />
    </>
  );
  return <Page isNarrow hasScanButton={false} {...pageProps} footer={footer} />;
}

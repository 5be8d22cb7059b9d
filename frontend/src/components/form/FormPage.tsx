import type { ReactNode } from 'react';

import { Page, type PageProps } from '@/components/layout';

import { InputError } from './InputFrame';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';
import { useScreenDiscardGuard } from './useDiscardGuard';

interface FormPageProps extends SubmitButtonProps, Omit<PageProps, 'footer'> {
  /** Stays visible above the submit button. */
  summary?: ReactNode;
}

/** A form that needs a whole screen. */
export function FormPage({ form, submitLabel, summary, ...pageProps }: FormPageProps) {
  useScreenDiscardGuard(form);
  const footer = (
    <>
      {summary}
      {form.hasFieldErrors && <InputError message="Check the marked fields above" />}
      <SubmitButton form={form} submitLabel={submitLabel} />
    </>
  );
  return <Page isNarrow hasScanButton={false} {...pageProps} footer={footer} />;
}

import type { ReactNode } from 'react';

import { Column, Icon, Row, Typography } from '@/components/ui';
import { colors } from '@/theme';

import { useFieldViewRef } from './Field';

export function InputError({ message }: { message: string }) {
  return (
    <Row accessible role="alert" aria-live="polite" gap="xs">
      <Icon name="alert-circle" size={16} color={colors.error} />
      <Typography variant="label" color="error">
        {message}
      </Typography>
    </Row>
  );
}

interface InputFrameProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** Puts the label above an input, and its error or hint below. */
export function InputFrame({ label, hint, error, children }: InputFrameProps) {
  const viewRef = useFieldViewRef();
  return (
    <Column ref={viewRef} gap="xs">
      <Typography variant="label" aria-hidden>
        {label}
      </Typography>
      {children}
      {error !== undefined && <InputError message={error} />}
      {error === undefined && hint !== undefined && (
        <Typography variant="detail" color="muted">
          {hint}
        </Typography>
      )}
    </Column>
  );
}

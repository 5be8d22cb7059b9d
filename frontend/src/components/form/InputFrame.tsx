import type { ReactNode } from 'react';

import { Column, Icon, Row, Typography, useAnnouncement } from '@/components/ui';
import { colors } from '@/theme';

import { useFieldViewRef } from './Field';

/** A screen reader announces `message`, after the `label` of its input. */
export function InputError({ label, message }: { label?: string; message: string }) {
  useAnnouncement(label === undefined ? message : `${label}: ${message}`);
  return (
    <Row accessible role="alert" gap="xs">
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
      {error !== undefined && <InputError label={label} message={error} />}
      {error === undefined && hint !== undefined && (
        <Typography variant="detail" color="muted">
          {hint}
        </Typography>
      )}
    </Column>
  );
}

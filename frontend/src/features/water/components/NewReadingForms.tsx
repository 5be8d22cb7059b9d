import type { WaterSource } from '@tankside/domain/water';
import { StyleSheet } from 'react-native';

import { FormSheet, SubmitButton, useScreenDiscardGuard } from '@/components/form';
import { Column, Panel, Typography } from '@/components/ui';

import { ReadingFields } from './ReadingFields';
import { useReadingForm } from './useReadingForm';

/** The form beside the chart, on a landscape tablet. */
export function NewReadingPanel({ source }: { source: WaterSource }) {
  const readingForm = useReadingForm(source);
  useScreenDiscardGuard(readingForm.form);
  return (
    <Panel justify="space-between" style={styles.panel}>
      <Column>
        <Column gap="none">
          <Typography variant="heading" role="heading">
            New reading
          </Typography>
          <Typography variant="detail" color="muted">
            {readingForm.subtitle}
          </Typography>
        </Column>
        <ReadingFields {...readingForm} />
      </Column>
      <SubmitButton form={readingForm.form} submitLabel={readingForm.submitLabel} />
    </Panel>
  );
}

export function NewReadingSheet({ source, onClose }: { source: WaterSource; onClose: () => void }) {
  const readingForm = useReadingForm(source, onClose);
  return (
    <FormSheet
      form={readingForm.form}
      title="New reading"
      subtitle={readingForm.subtitle}
      submitLabel={readingForm.submitLabel}
      onClose={onClose}
    >
      <ReadingFields {...readingForm} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  panel: { width: 348 },
});

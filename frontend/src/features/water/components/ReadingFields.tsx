import { WATER_PARAMS, type WaterParam } from '@tankside/domain/model';
import { getWaterLevel, getWaterRange, wouldClearAlert } from '@tankside/domain/water';
import { StyleSheet } from 'react-native';

import { Field, NumberEntry, PastTimeInput, type FieldBinding } from '@/components/form';
import { WATER_PARAM_LABELS, WATER_PARAM_UNITS } from '@/components/lab';
import { Column, Grid, Icon, Notice, Row, Typography, useAnnouncement } from '@/components/ui';
import { useLabState } from '@/hooks';
import { colors, spacing } from '@/theme';
import { joinDetails } from '@/utils';

import { parseReadingText } from '../services/waterForms';
import { formatWaterRange, LEVEL_APPEARANCES } from '../services/waterText';
import type { ReadingForm } from './useReadingForm';

export function ReadingFields({ form, source, measurements, at }: ReadingForm) {
  const state = useLabState();
  const clearedLabels = measurements
    .filter((measurement) => wouldClearAlert(state, source.id, measurement, at))
    .map(({ param }) => WATER_PARAM_LABELS[param]);
  const alertNoun = clearedLabels.length === 1 ? 'alert' : 'alerts';

  return (
    <Column>
      <Grid columnCount={2}>
        {WATER_PARAMS.map((param) => (
          <Field key={param} control={form.control} name={param}>
            {(field) => <MeasurementEntry {...field} param={param} />}
          </Field>
        ))}
        <Field control={form.control} name="at">
          {(field) => <PastTimeInput {...field} label="Time" />}
        </Field>
      </Grid>
      {clearedLabels.length > 0 && (
        <Notice
          tone="success"
          message={`This reading clears the ${clearedLabels.join(', ')} ${alertNoun}.`}
        />
      )}
    </Column>
  );
}

/** Marks its value as in or out of range while it is typed. */
function MeasurementEntry({ param, ...field }: FieldBinding<string> & { param: WaterParam }) {
  const state = useLabState();
  const value = parseReadingText(param, field.value);
  const level = value === null ? undefined : getWaterLevel(state, { param, value });
  const isFlagged = level === 'low' || level === 'high';
  const warningText = isFlagged
    ? joinDetails(LEVEL_APPEARANCES[level].label, formatWaterRange(getWaterRange(state, param)))
    : undefined;
  useAnnouncement(warningText);

  const trailing = (
    <Row gap="xs" style={styles.trailing}>
      <Typography variant="detail" color="muted">
        {WATER_PARAM_UNITS[param]}
      </Typography>
      {level === 'inRange' && <Icon name="checkmark-circle" color={colors.primary} />}
      {isFlagged && <Icon name="alert-circle" color={colors.error} />}
    </Row>
  );
  return (
    <Column gap="xs">
      <NumberEntry {...field} label={WATER_PARAM_LABELS[param]} trailing={trailing} />
      {isFlagged && (
        <Typography variant="tag" color="error">
          {warningText}
        </Typography>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  trailing: { paddingRight: spacing.md, pointerEvents: 'none' },
});

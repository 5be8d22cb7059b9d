import {
  REPEATED_DEATH_WINDOW_DAYS,
  setThresholds,
  type Thresholds,
} from '@tankside/domain/attention';
import { labThresholdsSchema } from '@tankside/domain/model';
import { canManageFacility } from '@tankside/domain/permissions';
import { useState } from 'react';
import { z } from 'zod';

import {
  createNumberTextSchema,
  Field,
  FormPage,
  NumberEntry,
  pickChangedValues,
  useSaveForm,
} from '@/components/form';
import { Page } from '@/components/layout';
import { DividedRows, Grid, Notice, Panel, PropertyRow, useFeedback } from '@/components/ui';
import { useCurrentUser, useLab, useRunCommand } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { useLayout } from '@/theme';
import { formatCount, formatNumber } from '@/utils';

const HEADER = { title: 'Warning thresholds', subtitle: 'When something needs attention' };

const FIELDS: Record<keyof Thresholds, { label: string; unit: string; hint: string }> = {
  strainRenewalAgeDays: {
    label: 'Renew a strain at',
    unit: 'days',
    hint: 'The age of its youngest live stock',
  },
  stockRetirementAgeDays: {
    label: 'Retire a stock after',
    unit: 'days',
    hint: 'Counted from its birth date',
  },
  maxAdultsPerLitre: {
    label: 'Overstocked above',
    unit: 'fish/L',
    hint: 'Applies to adult fish only',
  },
  repeatedDeathDays: {
    label: 'Fish found dead on',
    unit: 'days',
    hint: `In one tank, out of the last ${REPEATED_DEATH_WINDOW_DAYS}`,
  },
  crossRestDays: {
    label: 'Rest between crosses',
    unit: 'days',
    hint: 'Shown when a cross is set up',
  },
  parentReturnDays: {
    label: 'Return parents after',
    unit: 'days',
    hint: 'Counted from the set-up date',
  },
  protocolExpiryWarningDays: {
    label: 'Protocol expires within',
    unit: 'days',
    hint: 'Leave time for the renewal',
  },
};

const FIELD_NAMES = Object.keys(FIELDS) as (keyof Thresholds)[];

function isDayCount(name: keyof Thresholds): boolean {
  return FIELDS[name].unit === 'days';
}

function formatThreshold(name: keyof Thresholds, value: number): string {
  return isDayCount(name)
    ? formatCount(value, 'day')
    : `${formatNumber(value)} ${FIELDS[name].unit}`;
}

function mapFields<Value>(getValue: (name: keyof Thresholds) => Value) {
  return Object.fromEntries(FIELD_NAMES.map((name) => [name, getValue(name)])) as Record<
    keyof Thresholds,
    Value
  >;
}

const schema = z.object(
  mapFields((name) => createNumberTextSchema(labThresholdsSchema.shape[name].unwrap())),
);

export function WarningThresholdsScreen() {
  const lab = useLab();
  if (canManageFacility(useCurrentUser())) return <ThresholdsForm thresholds={lab} />;
  return (
    <Page {...HEADER} isNarrow>
      <Notice
        tone="neutral"
        icon="lock-closed-outline"
        message="Only a manager can change these."
      />
      <Panel padding="rows">
        <DividedRows>
          {FIELD_NAMES.map((name) => (
            <PropertyRow
              key={name}
              label={FIELDS[name].label}
              value={formatThreshold(name, lab[name])}
            />
          ))}
        </DividedRows>
      </Panel>
    </Page>
  );
}

function ThresholdsForm({ thresholds }: { thresholds: Thresholds }) {
  const navigation = useLabNavigation();
  const runCommand = useRunCommand();
  const { showSnackbar } = useFeedback();
  const { isPhone } = useLayout();
  const [initialThresholds] = useState(thresholds);
  const form = useSaveForm({
    schema,
    defaultValues: mapFields((name) => String(thresholds[name])),
    save: (values) => runCommand(setThresholds, pickChangedValues(initialThresholds, values)),
    errorMessages: {},
    onSaved: () => {
      navigation.goBack();
      showSnackbar('Thresholds saved');
    },
  });

  return (
    <FormPage form={form} {...HEADER}>
      <Panel>
        <Grid columnCount={isPhone ? 1 : 2} gap="lg">
          {FIELD_NAMES.map((name) => (
            <Field key={name} control={form.control} name={name}>
              {(field) => (
                <NumberEntry
                  {...field}
                  {...FIELDS[name]}
                  unit={isDayCount(name) && field.value === '1' ? 'day' : FIELDS[name].unit}
                  isInteger={isDayCount(name)}
                />
              )}
            </Field>
          ))}
        </Grid>
      </Panel>
    </FormPage>
  );
}

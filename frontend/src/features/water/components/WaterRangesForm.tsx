import { WATER_PARAMS, type WaterParam } from '@tankside/domain/model';
import {
  DEFAULT_WATER_RANGES,
  getWaterRange,
  setWaterRanges,
  type WaterRange,
} from '@tankside/domain/water';
import { useState } from 'react';

import { Field, FormPage, NumberEntry, pickChangedValues, useSaveForm } from '@/components/form';
import { WATER_PARAM_LABELS, WATER_PARAM_UNITS } from '@/components/lab';
import { Grid, Panel, Typography, useFeedback } from '@/components/ui';
import { useLabState, useRunCommand } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { useLayout } from '@/theme';

import { mapWaterParams, rangesSchema } from '../services/waterForms';
import { formatWaterRange } from '../services/waterText';

type WaterRanges = Record<WaterParam, WaterRange>;

const BOUND_LABELS = { min: 'Minimum', max: 'Maximum' };

function getRangeTexts(ranges: WaterRanges) {
  return mapWaterParams((param) => ({
    min: String(ranges[param].min),
    max: String(ranges[param].max),
  }));
}

export function WaterRangesForm() {
  const navigation = useLabNavigation();
  const state = useLabState();
  const runCommand = useRunCommand();
  const { showSnackbar } = useFeedback();
  const { isPhone, isWide } = useLayout();
  const [initialRanges] = useState(() => mapWaterParams((param) => getWaterRange(state, param)));
  const tabletColumnCount = isWide ? 3 : 2;

  const form = useSaveForm({
    schema: rangesSchema,
    defaultValues: getRangeTexts(initialRanges),
    save: (ranges) => runCommand(setWaterRanges, pickChangedValues(initialRanges, ranges)),
    errorMessages: {},
    onSaved: () => {
      navigation.goBack();
      showSnackbar('Water ranges saved');
    },
  });

  function renderBound(param: WaterParam, bound: keyof WaterRange) {
    return (
      <Field control={form.control} name={`${param}.${bound}`}>
        {(field) => (
          <NumberEntry
            {...field}
            label={BOUND_LABELS[bound]}
            aria-label={`${WATER_PARAM_LABELS[param]} ${BOUND_LABELS[bound].toLowerCase()}`}
            unit={WATER_PARAM_UNITS[param]}
          />
        )}
      </Field>
    );
  }

  return (
    <FormPage
      form={form}
      title="Water ranges"
      isNarrow={false}
      menuActions={[
        {
          label: 'Fill in the defaults',
          icon: 'refresh',
          onPress: () =>
            form.reset(getRangeTexts(DEFAULT_WATER_RANGES), { keepDefaultValues: true }),
        },
      ]}
    >
      <Typography color="secondary">
        A reading outside its range raises an alert on the rack, until an in-range reading follows.
      </Typography>
      <Grid columnCount={isPhone ? 1 : tabletColumnCount}>
        {WATER_PARAMS.map((param) => (
          <Panel
            key={param}
            title={WATER_PARAM_LABELS[param]}
            accessory={
              <Typography variant="detail" color="muted">
                {`Default ${formatWaterRange(DEFAULT_WATER_RANGES[param])}`}
              </Typography>
            }
          >
            <Grid columnCount={2}>
              {renderBound(param, 'min')}
              {renderBound(param, 'max')}
            </Grid>
          </Panel>
        ))}
      </Grid>
    </FormPage>
  );
}

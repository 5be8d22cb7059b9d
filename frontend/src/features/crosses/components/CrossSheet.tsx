import { getDefaultFertilizationDate, NO_CLUTCH, updateCross } from '@tankside/domain/crosses';
import {
  calendarDateSchema,
  crossSchema,
  fishCountSchema,
  notesSchema,
  positiveFishCountSchema,
  type Cross,
} from '@tankside/domain/model';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  createOptionalNumberTextSchema,
  createRequiredSchema,
  DateInput,
  Field,
  FormSheet,
  listChoices,
  NumberEntry,
  pickChangedValues,
  SegmentInput,
  SwitchInput,
  TextEntry,
  useSaveForm,
} from '@/components/form';
import { CROSS_OUTCOME_LABELS, pickReplacedValues, useUndoAction } from '@/components/lab';
import { Grid, useFeedback } from '@/components/ui';
import { useLabState, useRunCommand, useToday } from '@/hooks';
import { useLayout } from '@/theme';

import { formatCrossName, formatParentTanks } from '../services/crossText';
import { CROSS_ERROR_MESSAGES } from '../services/errorMessages';

const OUTCOME_CHOICES = listChoices(CROSS_OUTCOME_LABELS);

const fieldsSchema = z.object({
  outcome: crossSchema.shape.outcome.unwrap(),
  eggCount: createOptionalNumberTextSchema(positiveFishCountSchema),
  viableEmbryoCount: createOptionalNumberTextSchema(fishCountSchema),
  setupDate: createRequiredSchema(calendarDateSchema),
  fertilizationDate: calendarDateSchema.nullable(),
  areParentsReturned: z.boolean(),
  notes: notesSchema,
});

/** The clutch fields are hidden unless the outcome is `eggs`, so their values are dropped. */
const schema = fieldsSchema.transform((values) =>
  values.outcome === 'eggs' ? values : { ...values, ...NO_CLUTCH },
);

interface CrossSheetProps {
  cross: Cross;
  initialOutcome: Cross['outcome'];
  onClose: () => void;
}

/** Records the outcome of a cross, or corrects it. */
export function CrossSheet({ cross, initialOutcome, onClose }: CrossSheetProps) {
  const state = useLabState();
  const today = useToday();
  const { isLargeTextPhone } = useLayout();
  const runCommand = useRunCommand();
  const createUndoAction = useUndoAction();
  const { showSnackbar } = useFeedback();
  const crossId = cross.id;
  const [initialValues] = useState({
    outcome: cross.outcome,
    eggCount: cross.eggCount,
    viableEmbryoCount: cross.viableEmbryoCount,
    setupDate: cross.setupDate,
    fertilizationDate: cross.fertilizationDate,
    areParentsReturned: cross.parentsReturnedAt !== null,
    notes: cross.notes,
  });
  const { eggCount, viableEmbryoCount, fertilizationDate } = initialValues;

  const form = useSaveForm({
    schema,
    defaultValues: {
      ...initialValues,
      outcome: initialOutcome,
      eggCount: String(eggCount ?? ''),
      viableEmbryoCount: String(viableEmbryoCount ?? ''),
      fertilizationDate: fertilizationDate ?? getDefaultFertilizationDate(cross, today),
    },
    save: (values) =>
      runCommand(updateCross, { crossId, ...pickChangedValues(initialValues, values) }),
    errorMessages: CROSS_ERROR_MESSAGES,
    onSaved: (_value, values) => {
      onClose();
      const undoInput = { crossId, ...pickReplacedValues(initialValues, values) };
      showSnackbar('Cross saved', createUndoAction(updateCross, undoInput, CROSS_ERROR_MESSAGES));
    },
  });
  const { control } = form;
  const hasEggs = useWatch({ control, name: 'outcome' }) === 'eggs';

  /** A count that is about to be hidden must not block Save with an error that nobody can see. */
  function clearInvalidCounts() {
    for (const name of ['eggCount', 'viableEmbryoCount'] as const)
      if (!fieldsSchema.shape[name].safeParse(form.getValues(name)).success)
        form.setValue(name, '', { shouldValidate: true });
  }

  return (
    <FormSheet
      form={form}
      title={formatCrossName(state, cross)}
      subtitle={formatParentTanks(state, cross)}
      onClose={onClose}
    >
      <Field control={control} name="outcome">
        {(field) => (
          <SegmentInput
            {...field}
            label="Outcome"
            choices={OUTCOME_CHOICES}
            onChange={(value) => {
              clearInvalidCounts();
              field.onChange(value);
            }}
          />
        )}
      </Field>
      {hasEggs && (
        <Grid columnCount={2}>
          <Field control={control} name="eggCount">
            {(field) => (
              <NumberEntry {...field} label="Number of eggs" placeholder="Not counted" isInteger />
            )}
          </Field>
          <Field control={control} name="viableEmbryoCount">
            {(field) => (
              <NumberEntry {...field} label="Viable embryos" placeholder="Not counted" isInteger />
            )}
          </Field>
        </Grid>
      )}
      <Grid columnCount={hasEggs && !isLargeTextPhone ? 2 : 1}>
        <Field control={control} name="setupDate">
          {(field) => <DateInput {...field} label="Set-up date" maxDate={today} />}
        </Field>
        {hasEggs && (
          <Field control={control} name="fertilizationDate">
            {(field) => <DateInput {...field} label="Fertilization date" maxDate={today} />}
          </Field>
        )}
      </Grid>
      <Field control={control} name="areParentsReturned">
        {(field) => <SwitchInput {...field} label="Parents are back in their tanks" />}
      </Field>
      <Field control={control} name="notes">
        {(field) => <TextEntry {...field} label="Notes" multiline />}
      </Field>
    </FormSheet>
  );
}

import { logDeath, logSickness } from '@tankside/domain/health';
import {
  DEATH_CAUSES,
  positiveFishCountSchema,
  shortTextSchema,
  timestampSchema,
  type HealthEvent,
} from '@tankside/domain/model';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  ChipInput,
  CountStepper,
  createNumberTextSchema,
  Field,
  FormSheet,
  listChoices,
  PastTimeInput,
  useSaveForm,
} from '@/components/form';
import { DEATH_CAUSE_LABELS, useVoidEvents } from '@/components/lab';
import { Grid, Notice, useFeedback } from '@/components/ui';
import { useRunCommand } from '@/hooks';
import { useLayout } from '@/theme';
import { formatCount, joinDetails } from '@/utils';

import { FISH_ERROR_MESSAGES } from '../services/errorMessages';
import { LaterRecountNotice } from './LaterRecountNotice';
import { RecountSheet } from './RecountSheet';
import { SignInput } from './SignInput';
import { useFishSheet, type FishSheetProps } from './useFishSheet';

const schema = z.object({
  count: createNumberTextSchema(positiveFishCountSchema),
  cause: z.enum(DEATH_CAUSES),
  sign: shortTextSchema,
  at: timestampSchema.nullable(),
});

/** Logs a death or a sickness. Its defaults record one fish, found now. */
export function HealthEventSheet({
  kind,
  location,
  onClose,
}: FishSheetProps & Pick<HealthEvent, 'kind'>) {
  const { tankName, subtitle } = useFishSheet(location);
  const runCommand = useRunCommand();
  const { showSnackbar } = useFeedback();
  const { createUndoAction } = useVoidEvents();
  const { isPortraitPhone } = useLayout();
  const [isRecounting, setIsRecounting] = useState(false);
  const isDeath = kind === 'death';

  const form = useSaveForm({
    schema,
    defaultValues: { count: '1', cause: 'foundDead', sign: '', at: null },
    save: ({ cause, ...values }) =>
      isDeath
        ? runCommand(logDeath, { ...location, ...values, cause })
        : runCommand(logSickness, { ...location, ...values }),
    errorMessages: FISH_ERROR_MESSAGES,
    onSaved: ({ eventId }, { count }) => {
      onClose();
      const summary = isDeath
        ? formatCount(count, 'death')
        : formatCount(count, 'sick fish', 'sick fish');
      showSnackbar(
        joinDetails(`${summary} logged`, tankName),
        createUndoAction({ eventType: 'healthEvent', eventIds: [eventId] }),
      );
    },
  });

  const at = useWatch({ control: form.control, name: 'at' });

  function closeRecount() {
    setIsRecounting(false);
    form.clearErrors('count');
  }

  return (
    <FormSheet
      form={form}
      title={isDeath ? 'Log death' : 'Log sickness'}
      subtitle={subtitle}
      onClose={onClose}
    >
      <Field control={form.control} name="count">
        {(field) => <CountStepper {...field} label="Number of fish" />}
      </Field>
      {form.formState.errors.count?.type === 'countExceedsTank' && (
        <Notice
          tone="info"
          message="Is the tank’s count wrong?"
          action={{ label: 'Recount', onPress: () => setIsRecounting(true) }}
        />
      )}
      {isDeath && (
        <Field control={form.control} name="cause">
          {(field) => (
            <ChipInput {...field} label="Cause" choices={listChoices(DEATH_CAUSE_LABELS)} />
          )}
        </Field>
      )}
      <Grid columnCount={isPortraitPhone ? 1 : 2} gap="lg">
        <Field control={form.control} name="sign">
          {(field) => <SignInput {...field} label="Sign (optional)" />}
        </Field>
        <Field control={form.control} name="at">
          {(field) => <PastTimeInput {...field} label="When" />}
        </Field>
      </Grid>
      {isDeath && at !== null && (
        <LaterRecountNotice
          location={location}
          at={at}
          onUseCurrentTime={() => form.setValue('at', null)}
        />
      )}
      {isRecounting && (
        <RecountSheet
          location={location}
          hint="Include the fish that you are about to log."
          onClose={closeRecount}
        />
      )}
    </FormSheet>
  );
}

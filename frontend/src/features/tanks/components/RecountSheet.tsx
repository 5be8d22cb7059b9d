import { fishCountSchema } from '@tankside/domain/model';
import { recountFish } from '@tankside/domain/tanks';
import { z } from 'zod';

import {
  CountStepper,
  createNumberTextSchema,
  Field,
  FormSheet,
  useSaveForm,
} from '@/components/form';
import { SexCountFields, sexCountSchemas, useVoidEvents } from '@/components/lab';
import { useFeedback } from '@/components/ui';
import { useRunCommand } from '@/hooks';
import { formatFishCount, joinDetails } from '@/utils';

import { FISH_ERROR_MESSAGES } from '../services/errorMessages';
import { useFishSheet, type FishSheetProps } from './useFishSheet';

const schema = z.object({ count: createNumberTextSchema(fishCountSchema), ...sexCountSchemas });

export function RecountSheet({
  location,
  hint = 'Any difference is kept in the stock’s history.',
  onClose,
}: FishSheetProps & { hint?: string }) {
  const { fishCount, assignment, tankName, subtitle } = useFishSheet(location);
  const runCommand = useRunCommand();
  const { showSnackbar } = useFeedback();
  const { createUndoAction } = useVoidEvents();

  const form = useSaveForm({
    schema,
    defaultValues: {
      count: String(fishCount),
      femaleCount: String(assignment?.femaleCount ?? ''),
      maleCount: String(assignment?.maleCount ?? ''),
    },
    save: (values) => runCommand(recountFish, { ...location, ...values }),
    errorMessages: FISH_ERROR_MESSAGES,
    onSaved: ({ eventId }, { count }) => {
      onClose();
      showSnackbar(
        joinDetails(`Recounted ${formatFishCount(count)}`, tankName),
        createUndoAction({ eventType: 'countEvent', eventIds: [eventId] }),
      );
    },
  });

  return (
    <FormSheet form={form} title="Recount" subtitle={subtitle} onClose={onClose}>
      <Field control={form.control} name="count">
        {(field) => <CountStepper {...field} label="Fish counted" hint={hint} min={0} />}
      </Field>
      <SexCountFields control={form.control} />
    </FormSheet>
  );
}

import { positiveFishCountSchema } from '@tankside/domain/model';
import { moveFish, undoFishMove } from '@tankside/domain/tanks';
import { z } from 'zod';

import {
  CountStepper,
  createNumberTextSchema,
  Field,
  FormSheet,
  parseNumberText,
  useSaveForm,
} from '@/components/form';
import {
  formatTankTarget,
  requiredTankTargetSchema,
  SexCountFields,
  sexCountSchemas,
  TankTargetInput,
  useUndoAction,
} from '@/components/lab';
import { useFeedback } from '@/components/ui';
import { useLabState, useRunCommand } from '@/hooks';
import { formatFishCount } from '@/utils';

import { FISH_ERROR_MESSAGES, UNDO_MOVE_ERROR_MESSAGES } from '../services/errorMessages';
import { useFishSheet, type FishSheetProps } from './useFishSheet';

const schema = z.object({
  count: createNumberTextSchema(positiveFishCountSchema),
  target: requiredTankTargetSchema,
  ...sexCountSchemas,
});

function describeRemainder(fishCount: number, countText: string): string | undefined {
  const remainingCount = fishCount - (parseNumberText(countText) ?? 0);
  if (remainingCount < 0) return undefined;
  return remainingCount === 0
    ? 'All the fish move. Lower the number to split them.'
    : `${formatFishCount(remainingCount)} will stay.`;
}

/** Splits or moves fish, or merges them into another tank of their stock. */
export function MoveFishSheet({ location, onClose }: FishSheetProps) {
  const { fishCount, subtitle } = useFishSheet(location);
  const state = useLabState();
  const runCommand = useRunCommand();
  const { showSnackbar } = useFeedback();
  const createUndoAction = useUndoAction();

  const form = useSaveForm({
    schema,
    defaultValues: { count: String(fishCount), target: null, femaleCount: '', maleCount: '' },
    save: (values) => runCommand(moveFish, { ...location, ...values }),
    errorMessages: FISH_ERROR_MESSAGES,
    onSaved: ({ eventId, targetTankId }, { count, target }) => {
      const newTankId = 'position' in target ? targetTankId : null;
      onClose();
      showSnackbar(
        `Moved ${formatFishCount(count)} to ${formatTankTarget(state, target)}`,
        createUndoAction(undoFishMove, { eventId, newTankId }, UNDO_MOVE_ERROR_MESSAGES),
      );
    },
  });

  return (
    <FormSheet
      form={form}
      title="Split or move fish"
      subtitle={subtitle}
      submitLabel="Move fish"
      onClose={onClose}
    >
      <Field control={form.control} name="count">
        {(field) => (
          <CountStepper
            {...field}
            label="Fish to move"
            max={fishCount}
            hint={describeRemainder(fishCount, field.value)}
          />
        )}
      </Field>
      <Field control={form.control} name="target">
        {(field) => (
          <TankTargetInput
            {...field}
            label="Move to"
            hint="To merge, choose a tank of the same stock."
            sourceTankId={location.tankId}
            mergeStockId={location.stockId}
          />
        )}
      </Field>
      <SexCountFields control={form.control} />
    </FormSheet>
  );
}

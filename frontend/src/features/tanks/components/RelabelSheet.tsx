import { labelCodeSchema, type Tank } from '@tankside/domain/model';
import { relabelTank } from '@tankside/domain/tanks';
import { z } from 'zod';

import { Field, FormSheet, useSaveForm } from '@/components/form';
import { formatTankName, useUndoAction } from '@/components/lab';
import { useFeedback } from '@/components/ui';
import { useRunCommand } from '@/hooks';

import { TANK_ERROR_MESSAGES } from '../services/errorMessages';
import { LabelInput } from './LabelInput';

const schema = z.object({ labelCode: labelCodeSchema });

export function RelabelSheet({ tank, onClose }: { tank: Tank; onClose: () => void }) {
  const runCommand = useRunCommand();
  const createUndoAction = useUndoAction();
  const { showSnackbar } = useFeedback();
  const { id: tankId, labelCode: previousCode } = tank;

  const form = useSaveForm({
    schema,
    defaultValues: { labelCode: '' },
    save: ({ labelCode }) => runCommand(relabelTank, { tankId, labelCode }),
    errorMessages: TANK_ERROR_MESSAGES,
    onSaved: (_value, { labelCode }) => {
      onClose();
      showSnackbar(
        `Label changed to ${labelCode}`,
        previousCode === null
          ? undefined
          : createUndoAction(relabelTank, { tankId, labelCode: previousCode }, TANK_ERROR_MESSAGES),
      );
    },
  });

  return (
    <FormSheet form={form} title="Reassign label" subtitle={formatTankName(tank)} onClose={onClose}>
      <Field control={form.control} name="labelCode">
        {(field) => (
          <LabelInput
            {...field}
            label="New label"
            hint={
              previousCode === null ? undefined : `${previousCode} will no longer open this tank.`
            }
          />
        )}
      </Field>
    </FormSheet>
  );
}

import { columnSpanSchema, volumeSchema, type Tank } from '@tankside/domain/model';
import { resizeTank } from '@tankside/domain/tanks';
import { useState } from 'react';
import { z } from 'zod';

import {
  createNumberTextSchema,
  Field,
  FormSheet,
  NumberEntry,
  pickChangedValues,
  useSaveForm,
} from '@/components/form';
import { formatTankName } from '@/components/lab';
import { useFeedback } from '@/components/ui';
import { useRunCommand } from '@/hooks';

import { TANK_ERROR_MESSAGES } from '../services/errorMessages';
import { ColumnSpanInput } from './ColumnSpanInput';

const schema = z.object({
  volumeL: createNumberTextSchema(volumeSchema),
  columnSpan: columnSpanSchema,
});

export function ResizeTankSheet({ tank, onClose }: { tank: Tank; onClose: () => void }) {
  const runCommand = useRunCommand();
  const { showSnackbar } = useFeedback();
  const [initialTank] = useState(tank);
  const form = useSaveForm({
    schema,
    defaultValues: { volumeL: String(tank.volumeL), columnSpan: tank.columnSpan },
    save: (values) =>
      runCommand(resizeTank, { tankId: tank.id, ...pickChangedValues(initialTank, values) }),
    errorMessages: TANK_ERROR_MESSAGES,
    onSaved: () => {
      onClose();
      showSnackbar('Tank size saved');
    },
  });

  return (
    <FormSheet form={form} title="Tank size" subtitle={formatTankName(tank)} onClose={onClose}>
      <Field control={form.control} name="volumeL">
        {(field) => <NumberEntry {...field} label="Volume" unit="L" />}
      </Field>
      <Field control={form.control} name="columnSpan">
        {(field) => <ColumnSpanInput {...field} />}
      </Field>
    </FormSheet>
  );
}

import { formatPosition, getDefaultColumnSpan } from '@tankside/domain/facility';
import { findTankByLabel, type SlotPosition } from '@tankside/domain/integrity';
import { columnSpanSchema, labelCodeSchema, volumeSchema } from '@tankside/domain/model';
import { createTank, suggestLabelCode } from '@tankside/domain/tanks';
import { useState } from 'react';
import { z } from 'zod';

import {
  createNumberTextSchema,
  Field,
  FormSheet,
  NumberEntry,
  parseNumberText,
  useSaveForm,
} from '@/components/form';
import { formatSlotLocation } from '@/components/lab';
import { useFeedback } from '@/components/ui';
import { useAdapters } from '@/device';
import { useLabState, useRunCommand } from '@/hooks';

import { TANK_ERROR_MESSAGES } from '../services/errorMessages';
import { ColumnSpanInput } from './ColumnSpanInput';
import { LabelInput } from './LabelInput';

const schema = z.object({
  labelCode: labelCodeSchema,
  volumeL: createNumberTextSchema(volumeSchema),
  columnSpan: columnSpanSchema,
});

interface NewTankSheetProps {
  position: SlotPosition;
  /** A label that was scanned. Without it, one is suggested. */
  labelCode?: string;
  /** Called after the sheet closes. */
  onCreated?: (tankId: string) => void;
  onClose: () => void;
}

export function NewTankSheet({ position, labelCode, onCreated, onClose }: NewTankSheetProps) {
  const state = useLabState();
  const { generateId } = useAdapters();
  const runCommand = useRunCommand();
  const { showSnackbar } = useFeedback();
  const [defaultLabelCode] = useState(() => labelCode ?? suggestLabelCode(state, generateId));
  const rack = state.rack.get(position.rackId);
  const retiredTank = findTankByLabel(state, defaultLabelCode);

  const form = useSaveForm({
    schema,
    defaultValues: {
      labelCode: defaultLabelCode,
      volumeL: String(retiredTank?.volumeL ?? rack?.defaultVolumeL ?? ''),
      columnSpan: retiredTank?.columnSpan ?? 1,
    },
    save: (values) => runCommand(createTank, { ...values, position }),
    errorMessages: TANK_ERROR_MESSAGES,
    onSaved: ({ tankId }) => {
      onClose();
      showSnackbar(`Tank ${formatPosition(position)} created`);
      onCreated?.(tankId);
    },
  });

  function suggestColumnSpan(volumeText: string) {
    if (!rack || form.getFieldState('columnSpan').isTouched) return;
    form.setValue('columnSpan', getDefaultColumnSpan(rack, parseNumberText(volumeText) ?? 0));
  }

  return (
    <FormSheet
      form={form}
      title="New tank"
      subtitle={formatSlotLocation(state, position)}
      submitLabel="Create tank"
      onClose={onClose}
    >
      <Field control={form.control} name="labelCode">
        {(field) => <LabelInput {...field} label="Label" hint="The ID printed on the tank" />}
      </Field>
      <Field control={form.control} name="volumeL">
        {(field) => (
          <NumberEntry
            {...field}
            label="Volume"
            unit="L"
            onChange={(text) => {
              field.onChange(text);
              suggestColumnSpan(text);
            }}
          />
        )}
      </Field>
      <Field control={form.control} name="columnSpan">
        {(field) => (
          <ColumnSpanInput
            {...field}
            onChange={(columnSpan) =>
              form.setValue('columnSpan', columnSpan, {
                shouldTouch: true,
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        )}
      </Field>
    </FormSheet>
  );
}

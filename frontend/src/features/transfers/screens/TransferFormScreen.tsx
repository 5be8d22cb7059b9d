import { MAX_TRANSFER_LINE_COUNT } from '@tankside/domain/model';
import { createTransfer, editTransfer } from '@tankside/domain/transfers';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';

import {
  CodeEntry,
  DateInput,
  Field,
  FormPage,
  pickChangedValues,
  TextEntry,
  useSaveForm,
} from '@/components/form';
import { ActionButton, Grid, IconAction, Panel, useFeedback } from '@/components/ui';
import { useLabState, useRunCommand, useToday } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { useLayout } from '@/theme';

import { ExportLineFields, ImportLineFields } from '../components/LineFields';
import {
  createTransferFormSchema,
  EMPTY_LINE,
  getTransferFormValues,
} from '../services/transferFormSchema';
import { DIRECTIONS, LINE_ERROR_MESSAGES } from '../services/transferText';

export function TransferFormScreen({ route, navigation }: ScreenProps<'TransferForm'>) {
  const { direction, transferId } = route.params;
  const state = useLabState();
  const today = useToday();
  const runCommand = useRunCommand();
  const { showSnackbar } = useFeedback();
  const { isPortraitPhone } = useLayout();
  const [transfer] = useState(() => state.transfer.get(transferId));
  const { label, institutionLabel, dateLabel } = DIRECTIONS[direction];
  const LineFields = direction === 'import' ? ImportLineFields : ExportLineFields;

  const form = useSaveForm({
    schema: createTransferFormSchema(state, direction),
    defaultValues: getTransferFormValues(transfer, today),
    save: (values) =>
      transfer
        ? runCommand(editTransfer, {
            transferId: transfer.id,
            ...pickChangedValues(transfer, values),
          })
        : runCommand(createTransfer, { ...values, direction }),
    errorMessages: LINE_ERROR_MESSAGES,
    onSaved: (saved) => {
      if (transfer) navigation.goBack();
      else navigation.replace('TransferDetail', saved);
      showSnackbar(`${label} saved`);
    },
  });
  const { control } = form;
  const { fields: lines, append, remove } = useFieldArray({ control, name: 'lines' });

  return (
    <FormPage
      form={form}
      title={`${transfer ? 'Edit' : 'New'} ${label.toLowerCase()}`}
      subtitle={transfer?.institution ?? 'Counts change on completion'}
      submitLabel={`Save ${label.toLowerCase()}`}
    >
      <Panel title="Shipment">
        <Field control={control} name="institution">
          {(field) => <TextEntry {...field} label={institutionLabel} autoCapitalize="words" />}
        </Field>
        <Grid columnCount={isPortraitPhone ? 1 : 2}>
          <Field control={control} name="date">
            {(field) => <DateInput {...field} label={dateLabel} />}
          </Field>
          <Field control={control} name="permitNo">
            {(field) => (
              <CodeEntry {...field} label="Permit number" placeholder="Can be added later" />
            )}
          </Field>
        </Grid>
      </Panel>
      {lines.map(({ id }, index) => (
        <Panel
          key={id}
          title={`Stock ${index + 1}`}
          button={
            lines.length > 1 && (
              <IconAction
                label={`Remove stock ${index + 1}`}
                icon="trash-outline"
                onPress={() => remove(index)}
              />
            )
          }
        >
          <LineFields control={control} index={index} />
        </Panel>
      ))}
      {lines.length > 0 && lines.length < MAX_TRANSFER_LINE_COUNT && (
        <ActionButton
          variant="secondary"
          icon="add"
          label="Add another stock"
          onPress={() => append(EMPTY_LINE)}
        />
      )}
      <Panel>
        <Field control={control} name="notes">
          {(field) => (
            <TextEntry
              {...field}
              label="Notes (optional)"
              placeholder="Courier, contact, health report"
              multiline
            />
          )}
        </Field>
      </Panel>
    </FormPage>
  );
}

import { saveExperiment } from '@tankside/domain/experiments';
import {
  calendarDateSchema,
  idListSchema,
  idSchema,
  nameSchema,
  notesSchema,
} from '@tankside/domain/model';
import { z } from 'zod';

import {
  createRequiredSchema,
  DateInput,
  Field,
  FormPage,
  RecordListInput,
  TextEntry,
} from '@/components/form';
import { describeStock, ProtocolInput, StockSheet, useRecordForm } from '@/components/lab';
import { Panel } from '@/components/ui';
import { useLabState, useToday } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

const schema = z.object({
  title: nameSchema,
  protocolId: createRequiredSchema(idSchema),
  start: createRequiredSchema(calendarDateSchema),
  stockIds: idListSchema,
  notes: notesSchema,
});

export function ExperimentFormScreen({ route, navigation }: ScreenProps<'ExperimentForm'>) {
  const { experimentId, stockId, protocolId } = route.params ?? {};
  const state = useLabState();
  const today = useToday();
  const experiment = state.experiment.get(experimentId);

  const form = useRecordForm({
    type: 'experiment',
    recordName: 'Experiment',
    record: experiment,
    saveRecord: saveExperiment,
    schema,
    defaultValues: experiment ?? {
      title: '',
      protocolId: protocolId ?? state.stock.get(stockId)?.protocolId ?? null,
      start: today,
      stockIds: stockId ? [stockId] : [],
      notes: '',
    },
  });
  const { control } = form;

  function describeRecord(id: string) {
    const stock = state.stock.getUndeleted(id);
    return stock && describeStock(state, stock, today);
  }

  return (
    <FormPage form={form} title={experiment ? 'Edit experiment' : 'New experiment'}>
      <Panel gap="lg">
        <Field control={control} name="title">
          {(field) => <TextEntry {...field} label="Title" />}
        </Field>
        <Field control={control} name="protocolId">
          {(field) => <ProtocolInput {...field} label="Protocol" />}
        </Field>
        <Field control={control} name="start">
          {(field) => <DateInput {...field} label="Start date" />}
        </Field>
        <Field control={control} name="stockIds">
          {(field) => (
            <RecordListInput
              {...field}
              label="Stocks"
              icon="fish-outline"
              addLabel="Link a stock"
              describeRecord={describeRecord}
              renderPicker={(sheetProps) => <StockSheet {...sheetProps} includesArchived />}
            />
          )}
        </Field>
        <Field control={control} name="notes">
          {(field) => <TextEntry {...field} label="Notes" multiline />}
        </Field>
      </Panel>
    </FormPage>
  );
}

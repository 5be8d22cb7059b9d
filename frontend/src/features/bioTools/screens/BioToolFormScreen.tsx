import { saveBioTool } from '@tankside/domain/bioTools';
import {
  BIO_TOOL_KINDS,
  idListSchema,
  nameSchema,
  notesSchema,
  shortTextSchema,
} from '@tankside/domain/model';
import { useState } from 'react';
import { z } from 'zod';

import {
  CodeEntry,
  Field,
  FormPage,
  listChoices,
  pickChangedValues,
  RecordListInput,
  SegmentInput,
  TextEntry,
  useSaveForm,
} from '@/components/form';
import { StrainSheet } from '@/components/lab';
import { Panel, useFeedback } from '@/components/ui';
import { useLabState, useRunCommand } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

import { KIND_LABELS } from '../services/bioToolKinds';

const schema = z.object({
  kind: z.enum(BIO_TOOL_KINDS),
  name: nameSchema,
  location: shortTextSchema,
  strainIds: idListSchema,
  notes: notesSchema,
});

export function BioToolFormScreen({ route, navigation }: ScreenProps<'BioToolForm'>) {
  const { bioToolId, strainId } = route.params ?? {};
  const state = useLabState();
  const runCommand = useRunCommand();
  const { showSnackbar } = useFeedback();
  const [tool] = useState(() => state.bioTool.get(bioToolId));

  const form = useSaveForm({
    schema,
    defaultValues: tool ?? {
      kind: 'plasmid',
      name: '',
      location: '',
      strainIds: strainId ? [strainId] : [],
      notes: '',
    },
    save: (values) =>
      runCommand(saveBioTool, tool ? { id: tool.id, ...pickChangedValues(tool, values) } : values),
    errorMessages: { recordNotFound: { message: 'This tool was deleted.' } },
    onSaved: () => {
      navigation.goBack();
      showSnackbar('Tool saved');
    },
  });
  const { control } = form;

  function describeRecord(id: string) {
    const strain = state.strain.getUndeleted(id);
    return strain && { title: strain.name };
  }

  return (
    <FormPage form={form} title={tool ? 'Edit tool' : 'New tool'}>
      <Panel gap="lg">
        <Field control={control} name="kind">
          {(field) => <SegmentInput {...field} label="Kind" choices={listChoices(KIND_LABELS)} />}
        </Field>
        <Field control={control} name="name">
          {(field) => <CodeEntry {...field} label="Name" />}
        </Field>
        <Field control={control} name="location">
          {(field) => (
            <TextEntry
              {...field}
              label="Storage location"
              placeholder="Freezer, box and position"
            />
          )}
        </Field>
        <Field control={control} name="strainIds">
          {(field) => (
            <RecordListInput
              {...field}
              label="Linked strains"
              addLabel="Link a strain"
              describeRecord={describeRecord}
              renderPicker={(sheetProps) => <StrainSheet {...sheetProps} />}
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

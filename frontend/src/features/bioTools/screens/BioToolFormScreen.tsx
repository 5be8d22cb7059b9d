import { saveBioTool } from '@tankside/domain/bioTools';
import {
  BIO_TOOL_KINDS,
  idListSchema,
  nameSchema,
  notesSchema,
  shortTextSchema,
} from '@tankside/domain/model';
import { z } from 'zod';

import {
  CodeEntry,
  Field,
  FormPage,
  listChoices,
  RecordListInput,
  SegmentInput,
  TextEntry,
} from '@/components/form';
import { BIO_TOOL_KIND_LABELS, StrainSheet, useRecordForm } from '@/components/lab';
import { Panel } from '@/components/ui';
import { useLabState } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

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
  const tool = state.bioTool.get(bioToolId);

  const form = useRecordForm({
    type: 'bioTool',
    recordName: 'Tool',
    record: tool,
    saveRecord: saveBioTool,
    schema,
    defaultValues: tool ?? {
      kind: 'plasmid',
      name: '',
      location: '',
      strainIds: strainId ? [strainId] : [],
      notes: '',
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
          {(field) => (
            <SegmentInput {...field} label="Kind" choices={listChoices(BIO_TOOL_KIND_LABELS)} />
          )}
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
              icon="git-branch-outline"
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

import {
  approvedFishLimitSchema,
  calendarDateSchema,
  nameSchema,
  protocolBodySchema,
  protocolSchema,
  type Protocol,
} from '@tankside/domain/model';
import {
  DOCUMENT_TEMPLATES,
  type DocumentTemplate,
  type ProtocolInput,
} from '@tankside/domain/protocols';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  createOptionalNumberTextSchema,
  DateInput,
  Field,
  FormPage,
  listChoices,
  NumberEntry,
  pickChangedValues,
  SegmentInput,
  TextEntry,
  useSaveForm,
} from '@/components/form';
import { PROTOCOL_KIND_LABELS } from '@/components/lab';
import { Grid, Panel, useFeedback } from '@/components/ui';
import { useAppDispatch, useLabState } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { saveDocument } from '@/store';
import { useLayout } from '@/theme';

import { MarkdownEditor } from '../components/MarkdownEditor';
import { PdfInput, type AttachedPdf } from '../components/PdfInput';
import { TemplateRow } from '../components/TemplateRow';
import { PROTOCOL_ERROR_MESSAGES } from '../services/protocolText';

const schema = z.object({
  title: nameSchema,
  kind: protocolSchema.shape.kind,
  approvedFishLimit: createOptionalNumberTextSchema(approvedFishLimitSchema),
  validUntil: calendarDateSchema.nullable(),
  body: protocolBodySchema.transform((body) => body || null),
  pdf: z.custom<AttachedPdf | null>(),
});

function getDefaultValues(
  protocol: Protocol | undefined,
  kind: Protocol['kind'],
): z.input<typeof schema> {
  return {
    title: protocol?.title ?? '',
    kind: protocol?.kind ?? kind,
    approvedFishLimit: String(protocol?.approvedFishLimit ?? ''),
    validUntil: protocol?.validUntil ?? null,
    body: protocol?.body ?? '',
    pdf: protocol?.fileRef ? { fileName: protocol.fileName } : null,
  };
}

function getFileFields(pdf: AttachedPdf | null): Pick<ProtocolInput, 'fileRef' | 'fileName'> {
  if (pdf === null) return { fileRef: null, fileName: '' };
  return pdf.pickedFile ? { fileName: pdf.fileName } : {};
}

export function ProtocolFormScreen({ route, navigation }: ScreenProps<'ProtocolForm'>) {
  const { protocolId, kind: initialKind = 'SOP' } = route.params;
  const [protocol] = useState(useLabState().protocol.get(protocolId));
  const dispatch = useAppDispatch();
  const { showSnackbar, requestConfirmation } = useFeedback();
  const { isPortraitPhone } = useLayout();

  const form = useSaveForm({
    schema,
    defaultValues: getDefaultValues(protocol, initialKind),
    save: ({ pdf, ...values }) => {
      const fields = { ...values, ...getFileFields(pdf) };
      const input = protocol
        ? { protocolId: protocol.id, ...pickChangedValues(protocol, fields) }
        : fields;
      return dispatch(saveDocument(input, pdf?.pickedFile));
    },
    errorMessages: PROTOCOL_ERROR_MESSAGES,
    onSaved: (saved) => {
      if (protocol) navigation.goBack();
      else navigation.replace('ProtocolDetail', saved);
      showSnackbar('Document saved');
    },
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });

  async function applyTemplate(template: DocumentTemplate) {
    const isConfirmed =
      form.getValues('body').trim() === '' ||
      (await requestConfirmation({
        title: 'Replace the text?',
        message: `The “${template.title}” template replaces the text that is there now.`,
        confirmLabel: 'Replace',
        isDestructive: true,
      }));
    if (!isConfirmed) return;

    const title = form.getValues('title').trim();
    const hasOwnTitle = title !== '' && !DOCUMENT_TEMPLATES.some((other) => other.title === title);
    const values = hasOwnTitle ? { ...template, title } : template;
    for (const field of ['title', 'kind', 'body'] as const)
      form.setValue(field, values[field], { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormPage
      form={form}
      title={protocol ? 'Edit document' : 'New document'}
      subtitle={protocol?.title}
    >
      {!protocol && kind !== 'animalProtocol' && (
        <TemplateRow onPick={(template) => void applyTemplate(template)} />
      )}
      <Panel>
        <Field control={control} name="title">
          {(field) => <TextEntry {...field} label="Title" />}
        </Field>
        <Field control={control} name="kind">
          {(field) => (
            <SegmentInput {...field} label="Kind" choices={listChoices(PROTOCOL_KIND_LABELS)} />
          )}
        </Field>
        {(kind === 'animalProtocol' || form.formState.errors.approvedFishLimit) && (
          <Grid columnCount={isPortraitPhone ? 1 : 2}>
            <Field control={control} name="approvedFishLimit">
              {(field) => (
                <NumberEntry
                  {...field}
                  label="Approved number of fish"
                  placeholder="No limit"
                  hint="Warns at 90%, and blocks spawns at 100%"
                  isInteger
                />
              )}
            </Field>
            <Field control={control} name="validUntil">
              {(field) => (
                <DateInput
                  {...field}
                  label="Valid until"
                  placeholder="No expiry date"
                  hint="Spawns are blocked after this day"
                  isOptional
                />
              )}
            </Field>
          </Grid>
        )}
      </Panel>
      <Field control={control} name="pdf">
        {(field) => <PdfInput {...field} />}
      </Field>
      <Field control={control} name="body">
        {(field) => <MarkdownEditor {...field} label="Text" />}
      </Field>
    </FormPage>
  );
}

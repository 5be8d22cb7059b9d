import { MAX_NAME_LENGTH } from '@tankside/domain/model';
import { useState } from 'react';

import { InputError, type FieldBinding } from '@/components/form';
import { IconAction, ListRow, ActionButton, Panel } from '@/components/ui';
import { useAdapters, type PickedFile } from '@/device';

import { MAX_PDF_SIZE_TEXT, PICK_PDF_ERROR_MESSAGES, pickPdf } from '../services/pickPdf';

export interface AttachedPdf {
  fileName: string;
  /** Undefined for the file that the document already has. */
  pickedFile?: PickedFile;
}

export function PdfInput({ value, onChange }: FieldBinding<AttachedPdf | null>) {
  const { fileExchange } = useAdapters();
  const [refusal, setRefusal] = useState<string>();

  async function chooseFile() {
    const result = await pickPdf(fileExchange);
    setRefusal(result.ok ? undefined : PICK_PDF_ERROR_MESSAGES[result.errorCode]);
    if (result.ok && result.value)
      onChange({ fileName: result.value.name.slice(0, MAX_NAME_LENGTH), pickedFile: result.value });
  }

  return (
    <Panel gap="xs">
      {value ? (
        <ListRow
          icon="document-attach-outline"
          title={value.fileName || 'PDF'}
          subtitle="Attached PDF"
          trailing={
            <IconAction label="Remove PDF" icon="trash-outline" onPress={() => onChange(null)} />
          }
        />
      ) : (
        <ListRow
          icon="document-attach-outline"
          tone="neutral"
          title="PDF"
          subtitle={`Up to ${MAX_PDF_SIZE_TEXT}`}
          trailing={
            <ActionButton
              variant="secondary"
              label="Choose PDF"
              onPress={() => void chooseFile()}
            />
          }
        />
      )}
      {refusal !== undefined && <InputError message={refusal} />}
    </Panel>
  );
}

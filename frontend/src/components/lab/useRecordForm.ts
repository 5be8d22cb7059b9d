import { setRecordDeleted, type Command, type UnreferencedRecord } from '@tankside/domain/commands';
import { useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { pickChangedValues, useSaveForm } from '@/components/form';
import { useFeedback } from '@/components/ui';
import { useRunCommand } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';

import { pickReplacedValues } from './pickReplacedValues';
import { useUndoAction } from './useUndoAction';

interface RecordFormOptions<Input, Output> {
  type: UnreferencedRecord['type'];
  /** What messages call the record, such as `Tool`. */
  recordName: string;
  /** Undefined for a new record. Only its value at the first render is used. */
  record: (NoInfer<Output> & { id: string }) | undefined;
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  saveRecord: Command<Partial<NoInfer<Output>> & { id?: string }, 'recordNotFound', { id: string }>;
}

/** The form of a screen that creates or edits one record, then closes and offers Undo. */
export function useRecordForm<Input extends FieldValues, Output extends FieldValues>({
  type,
  recordName,
  record,
  saveRecord,
  ...formOptions
}: RecordFormOptions<Input, Output>) {
  const [initialRecord] = useState(record);
  const navigation = useLabNavigation();
  const runCommand = useRunCommand();
  const createUndoAction = useUndoAction();
  const { showSnackbar } = useFeedback();
  const errorMessages = {
    recordNotFound: { message: `This ${recordName.toLowerCase()} was deleted.` },
  };

  return useSaveForm({
    ...formOptions,
    save: (values) =>
      runCommand(
        saveRecord,
        initialRecord
          ? { ...pickChangedValues(initialRecord, values), id: initialRecord.id }
          : values,
      ),
    errorMessages,
    onSaved: ({ id }, values) => {
      navigation.goBack();
      const undoAction = initialRecord
        ? createUndoAction(
            saveRecord,
            { ...pickReplacedValues(initialRecord, values), id },
            errorMessages,
          )
        : createUndoAction(setRecordDeleted, { type, id, isDeleted: true }, {});
      showSnackbar(`${recordName} saved`, undoAction);
    },
  });
}

import { nameSchema } from '@tankside/domain/model';
import { z } from 'zod';

import { Field, FormSheet, TextEntry, useSaveForm } from '@/components/form';
import { useFeedback } from '@/components/ui';
import type { SaveResult } from '@/store';

const schema = z.object({ name: nameSchema });

interface NameSheetProps {
  title: string;
  hint: string;
  currentName: string;
  saveName: (name: string) => Promise<SaveResult<never>>;
  onClose: () => void;
}

export function NameSheet({ title, hint, currentName, saveName, onClose }: NameSheetProps) {
  const { showSnackbar } = useFeedback();
  const form = useSaveForm({
    schema,
    defaultValues: { name: currentName },
    save: ({ name }) => saveName(name),
    errorMessages: {},
    onSaved: () => {
      onClose();
      showSnackbar('Name saved');
    },
  });
  return (
    <FormSheet form={form} title={title} onClose={onClose}>
      <Field control={form.control} name="name">
        {(field) => (
          <TextEntry
            {...field}
            label="Name"
            hint={hint}
            autoCapitalize="words"
            onSubmitEditing={form.submit}
          />
        )}
      </Field>
    </FormSheet>
  );
}

import { idSchema, type Stock } from '@tankside/domain/model';
import { editStock } from '@tankside/domain/stocks';
import { z } from 'zod';

import { createRequiredSchema, Field, FormSheet, useSaveForm } from '@/components/form';
import { formatStockName, MemberInput } from '@/components/lab';
import { useFeedback } from '@/components/ui';
import { useLabState, useRunCommand } from '@/hooks';

import { EDIT_STOCK_ERROR_MESSAGES } from '../services/errorMessages';

const schema = z.object({ ownerId: createRequiredSchema(idSchema) });

export function HandOverSheet({ stock, onClose }: { stock: Stock; onClose: () => void }) {
  const state = useLabState();
  const runCommand = useRunCommand();
  const { showSnackbar } = useFeedback();

  const form = useSaveForm({
    schema,
    defaultValues: { ownerId: null },
    save: ({ ownerId }) => runCommand(editStock, { stockId: stock.id, ownerId }),
    errorMessages: EDIT_STOCK_ERROR_MESSAGES,
    onSaved: (_value, { ownerId }) => {
      onClose();
      showSnackbar(`Handed over to ${state.user.get(ownerId)?.displayName}`);
    },
  });

  return (
    <FormSheet
      form={form}
      title="Hand over"
      subtitle={formatStockName(state, stock)}
      submitLabel="Hand over"
      onClose={onClose}
    >
      <Field control={form.control} name="ownerId">
        {(field) => (
          <MemberInput
            {...field}
            label="New owner"
            hint="Afterwards, only they or a manager can edit, move or hand over this stock."
          />
        )}
      </Field>
    </FormSheet>
  );
}

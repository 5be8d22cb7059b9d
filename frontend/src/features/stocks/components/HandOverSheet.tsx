import { idSchema, type Stock } from '@tankside/domain/model';
import { canEditStock } from '@tankside/domain/permissions';
import { editStock } from '@tankside/domain/stocks';
import { z } from 'zod';

import { createRequiredSchema, Field, FormSheet, useSaveForm } from '@/components/form';
import { formatStockName, MemberInput, useUndoAction } from '@/components/lab';
import { useFeedback } from '@/components/ui';
import { useCurrentUser, useLabState, useRunCommand } from '@/hooks';

import { EDIT_STOCK_ERROR_MESSAGES } from '../services/errorMessages';

const schema = z.object({ ownerId: createRequiredSchema(idSchema) });

export function HandOverSheet({ stock, onClose }: { stock: Stock; onClose: () => void }) {
  const state = useLabState();
  const user = useCurrentUser();
  const runCommand = useRunCommand();
  const createUndoAction = useUndoAction();
  const { showSnackbar } = useFeedback();

  const form = useSaveForm({
    schema,
    defaultValues: { ownerId: null },
    save: ({ ownerId }) => runCommand(editStock, { stockId: stock.id, ownerId }),
    errorMessages: EDIT_STOCK_ERROR_MESSAGES,
    onSaved: (_value, { ownerId }) => {
      onClose();
      const undoInput = { stockId: stock.id, ownerId: stock.ownerId };
      showSnackbar(
        `Handed over to ${state.user.get(ownerId)?.displayName}`,
        canEditStock(user, { ownerId })
          ? createUndoAction(editStock, undoInput, EDIT_STOCK_ERROR_MESSAGES)
          : undefined,
      );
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

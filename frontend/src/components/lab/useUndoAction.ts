import { createUndoCommand, type Command } from '@tankside/domain/commands';

import { useCommandAction, type ErrorMessages } from '@/components/form';
import type { Action } from '@/components/ui';
import { useAppStore } from '@/hooks';
import { selectLabState } from '@/store';

const changedSinceSave = { message: 'Not undone: this has been changed again since.' };

/**
 * Returns a function that creates a snackbar's Undo action, which runs `command` unless that would
 * overwrite a later edit. Call it right after the save, since later edits count from that call.
 */
export function useUndoAction() {
  const store = useAppStore();
  const runAction = useCommandAction();

  return function createUndoAction<Input, ErrorCode extends string>(
    command: Command<Input, ErrorCode, unknown>,
    input: NoInfer<Input>,
    errorMessages: NoInfer<ErrorMessages<ErrorCode>>,
    onUndone?: () => void,
  ): Action {
    const undoCommand = createUndoCommand(command, selectLabState(store.getState()));
    async function undoSave() {
      const isUndone = await runAction<Input, string, unknown>(undoCommand, input, {
        errorMessages: { ...errorMessages, changedSinceSave },
        successMessage: 'Undone',
      });
      if (isUndone) onUndone?.();
    }
    return { label: 'Undo', onPress: () => void undoSave() };
  };
}

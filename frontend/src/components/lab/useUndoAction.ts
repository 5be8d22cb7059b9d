import type { Command } from '@tankside/domain/commands';

import { useCommandAction, type ErrorMessages } from '@/components/form';
import type { Action } from '@/components/ui';

/** Returns a function that creates a snackbar's Undo action, which runs `command`. */
export function useUndoAction() {
  const runAction = useCommandAction();

  return function createUndoAction<Input, ErrorCode extends string>(
    command: Command<Input, ErrorCode, unknown>,
    input: NoInfer<Input>,
    errorMessages: NoInfer<ErrorMessages<ErrorCode>>,
    onUndone?: () => void,
  ): Action {
    async function undoSave() {
      if (await runAction(command, input, { errorMessages, successMessage: 'Undone' }))
        onUndone?.();
    }
    return { label: 'Undo', onPress: () => void undoSave() };
  };
}

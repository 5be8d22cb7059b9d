import type { Command } from '@tankside/domain/commands';
import { useRef } from 'react';

import { useFeedback, type Action, type Confirmation } from '@/components/ui';
import { useAdapters } from '@/device';
import { useRunCommand } from '@/hooks';

import { getErrorMessage, type ErrorMessages } from './saveErrors';

interface CommandActionOptions<ErrorCode extends string, Value> {
  /** Asked before the command runs. */
  confirmation?: Confirmation;
  errorMessages: NoInfer<ErrorMessages<ErrorCode>>;
  successMessage?: string;
  /** Called after the save. Returns the action beside `successMessage`. */
  createUndo?: (value: Value) => Action | undefined;
}

/**
 * Runs a command that has no form, and reports the outcome in a snackbar. The returned function
 * resolves to whether the command was saved, and ignores calls while one is running.
 */
export function useCommandAction() {
  const runCommand = useRunCommand();
  const { haptics } = useAdapters();
  const { showSnackbar, requestConfirmation } = useFeedback();
  const isRunningRef = useRef(false);

  return async function runAction<Input, ErrorCode extends string, Value>(
    command: Command<Input, ErrorCode, Value>,
    input: NoInfer<Input>,
    {
      confirmation,
      errorMessages,
      successMessage,
      createUndo,
    }: CommandActionOptions<ErrorCode, Value>,
  ): Promise<boolean> {
    if (confirmation && !(await requestConfirmation(confirmation))) return false;
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    const result = await runCommand(command, input);
    isRunningRef.current = false;

    haptics.playFeedback(result.ok ? 'success' : 'warning');
    if (!result.ok) {
      showSnackbar(getErrorMessage(result.errorCode, errorMessages).message);
    } else if (successMessage !== undefined) {
      showSnackbar(successMessage, createUndo?.(result.value));
    }
    return result.ok;
  };
}

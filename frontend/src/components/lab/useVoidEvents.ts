import {
  voidEvents,
  type VoidEventsErrorCode,
  type VoidEventsInput,
} from '@tankside/domain/commands';

import { useCommandAction, type ErrorMessages } from '@/components/form';

import { useUndoAction } from './useUndoAction';

const ERROR_MESSAGES: ErrorMessages<VoidEventsErrorCode> = {
  eventNotVoidable: { message: 'This entry is already voided, or a later recount replaced it.' },
  sourceTankOccupied: { message: 'The tank these fish came from now holds another stock.' },
};

export function useVoidEvents() {
  const runAction = useCommandAction();
  const createUndoAction = useUndoAction();
  return {
    /** Returns the Undo action for the snackbar that confirms the events. */
    createUndoAction: (input: VoidEventsInput, onUndone?: () => void) =>
      createUndoAction(voidEvents, input, ERROR_MESSAGES, onUndone),

    /** Asks first. `description` names the entry. */
    confirmAndVoid: (input: VoidEventsInput, description: string) =>
      runAction(voidEvents, input, {
        confirmation: {
          title: 'Void this entry?',
          message: `${description}. It stays visible, marked as voided, and no longer counts.`,
          confirmLabel: 'Void entry',
          isDestructive: true,
        },
        errorMessages: ERROR_MESSAGES,
        successMessage: 'Entry voided',
      }),
  };
}

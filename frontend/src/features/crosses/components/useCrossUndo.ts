import { updateCross, type UpdateCrossInput } from '@tankside/domain/crosses';

import { useCommandAction } from '@/components/form';

import { CROSS_ERROR_MESSAGES } from '../services/errorMessages';

/** Returns a function that writes a cross's earlier values back. */
export function useCrossUndo() {
  const runAction = useCommandAction();
  return (previousValues: UpdateCrossInput) =>
    void runAction(updateCross, previousValues, {
      errorMessages: CROSS_ERROR_MESSAGES,
      successMessage: 'Undone',
    });
}

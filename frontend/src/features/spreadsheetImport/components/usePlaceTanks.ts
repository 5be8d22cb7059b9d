import { clearTankPositions, placeTanks, type Placement } from '@tankside/domain/spreadsheetImport';

import { useCommandAction } from '@/components/form';

import { PLACEMENT_ERROR_MESSAGES } from '../services/importText';

/** Returns a function that saves placements, offers Undo, and resolves to whether it saved. */
export function usePlaceTanks() {
  const runAction = useCommandAction();
  return function savePlacements(
    placements: Placement[],
    successMessage: string,
  ): Promise<boolean> {
    const input = { placements };
    return runAction(placeTanks, input, {
      errorMessages: PLACEMENT_ERROR_MESSAGES,
      successMessage,
      onUndo: () =>
        void runAction(clearTankPositions, input, { errorMessages: {}, successMessage: 'Undone' }),
    });
  };
}

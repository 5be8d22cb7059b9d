import { clearTankPositions, placeTanks, type Placement } from '@tankside/domain/spreadsheetImport';

import { useCommandAction } from '@/components/form';
import { useUndoAction } from '@/components/lab';

import { PLACEMENT_ERROR_MESSAGES } from '../services/importText';

/** Returns a function that saves placements, offers Undo, and resolves to whether it saved. */
export function usePlaceTanks() {
  const runAction = useCommandAction();
  const createUndoAction = useUndoAction();
  return function savePlacements(
    placements: Placement[],
    successMessage: string,
  ): Promise<boolean> {
    const input = { placements };
    return runAction(placeTanks, input, {
      errorMessages: PLACEMENT_ERROR_MESSAGES,
      successMessage,
      createUndo: () => createUndoAction(clearTankPositions, input, {}),
    });
  };
}

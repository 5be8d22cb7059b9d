import type { Tank } from '@tankside/domain/model';
import { restoreTank, retireTank, setQuarantine } from '@tankside/domain/tanks';

import { useCommandAction } from '@/components/form';
import { formatTankName, useUndoAction } from '@/components/lab';

import { TANK_ERROR_MESSAGES as errorMessages } from '../services/errorMessages';

/** The actions on `tank` that need no form. */
export function useTankCommands(tank: Tank, canEdit: boolean) {
  const runAction = useCommandAction();
  const createUndoAction = useUndoAction();
  const tankId = tank.id;
  const tankName = formatTankName(tank);

  function changeQuarantine(isQuarantined: boolean) {
    const createUndo = () =>
      createUndoAction(setQuarantine, { tankId, isQuarantined: !isQuarantined }, errorMessages);
    void runAction(
      setQuarantine,
      { tankId, isQuarantined },
      {
        confirmation: canEdit
          ? undefined
          : {
              title: `Quarantine ${tankName}?`,
              message: 'Only its owner or a manager can end the quarantine.',
              confirmLabel: 'Start quarantine',
            },
        errorMessages,
        successMessage: isQuarantined
          ? `${tankName} is in quarantine`
          : `${tankName} is out of quarantine`,
        createUndo: canEdit ? createUndo : undefined,
      },
    );
  }

  function confirmRetirement() {
    const confirmation = {
      title: `Retire ${tankName}?`,
      message: 'Its slot becomes free. Its history is kept, and its label can be used again.',
      confirmLabel: 'Retire tank',
      isDestructive: true,
    };
    void runAction(
      retireTank,
      { tankId },
      {
        // With fish the command refuses and says why, so there is nothing to confirm.
        confirmation: tank.stockId === null ? confirmation : undefined,
        errorMessages,
        successMessage: `${tankName} retired`,
        createUndo: () =>
          createUndoAction(restoreTank, { tankId, previousState: tank.state }, errorMessages),
      },
    );
  }

  return { changeQuarantine, confirmRetirement };
}

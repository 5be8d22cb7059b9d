import { isTankPositioned, type SlotPosition } from '@tankside/domain/integrity';
import type { Tank } from '@tankside/domain/model';
import { moveTank, type TankTarget } from '@tankside/domain/tanks';
import { useRef, useState } from 'react';

import { getErrorMessage } from '@/components/form';
import {
  formatSlotLocation,
  formatTankName,
  TankPickerSheet,
  useUndoAction,
} from '@/components/lab';
import { useFeedback } from '@/components/ui';
import { useLabState, useRunCommand } from '@/hooks';

import { TANK_ERROR_MESSAGES } from '../services/errorMessages';

/** Moves a tank with its label and fish to a free slot, or swaps it with another tank. */
export function MoveTankSheet({ tank, onClose }: { tank: Tank; onClose: () => void }) {
  const state = useLabState();
  const runCommand = useRunCommand();
  const createUndoAction = useUndoAction();
  const { showSnackbar } = useFeedback();
  const [error, setError] = useState<string>();
  const isSavingRef = useRef(false);
  const canSwap = isTankPositioned(tank);

  async function moveTo(position: SlotPosition) {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    const result = await runCommand(moveTank, { tankId: tank.id, position });
    if (result.ok) {
      onClose();
      showSnackbar(
        `Tank moved to ${formatSlotLocation(state, position)}`,
        canSwap
          ? createUndoAction(moveTank, { tankId: tank.id, position: tank }, TANK_ERROR_MESSAGES)
          : undefined,
      );
    } else {
      isSavingRef.current = false;
      setError(getErrorMessage(result.errorCode, TANK_ERROR_MESSAGES).message);
    }
  }

  function getRefusal(otherTank: Tank | undefined): string | undefined {
    if (!otherTank) return undefined;
    if (otherTank.id === tank.id) return 'The tank is already here';
    return canSwap && isTankPositioned(otherTank) ? undefined : 'Choose an empty slot';
  }

  function handlePick(target: TankTarget, otherTank: Tank | undefined) {
    if ('position' in target) void moveTo(target.position);
    else if (otherTank && isTankPositioned(otherTank)) void moveTo(otherTank);
  }

  return (
    <TankPickerSheet
      title={`${canSwap ? 'Move' : 'Place'} ${formatTankName(tank)}`}
      subtitle={canSwap ? 'Choose an empty slot, or a tank to swap with' : 'Choose an empty slot'}
      initialRackId={tank.rackId}
      isScannable={canSwap}
      selectedTargets={[{ tankId: tank.id }]}
      getRefusal={getRefusal}
      error={error}
      onPick={handlePick}
      onClose={onClose}
    />
  );
}

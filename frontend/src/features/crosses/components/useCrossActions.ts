import { canRaiseClutch, updateCross, type UpdateCrossInput } from '@tankside/domain/crosses';
import type { Cross } from '@tankside/domain/model';
import { canEditCreatedRecord } from '@tankside/domain/permissions';

import { useCommandAction } from '@/components/form';
import { useUndoAction } from '@/components/lab';
import type { ActionButtonProps } from '@/components/ui';
import { useCurrentUser, useLabState, type DoubleTapGuard } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { joinDetails } from '@/utils';

import { formatCrossName } from '../services/crossText';
import { CROSS_ERROR_MESSAGES } from '../services/errorMessages';

type CrossChanges = Omit<UpdateCrossInput, 'crossId'>;

/** Returns a button for each step that is left and permitted. Any member can raise a clutch. */
export function useCrossActions(
  cross: Cross,
  onRecordEggs: () => void,
  tapGuard: DoubleTapGuard,
): ActionButtonProps[] {
  const state = useLabState();
  const navigation = useLabNavigation();
  const runAction = useCommandAction();
  const createUndoAction = useUndoAction();
  const canEdit = canEditCreatedRecord(useCurrentUser(), cross);
  const crossId = cross.id;
  const crossName = formatCrossName(state, cross);

  function createUpdateAction(label: string, changes: CrossChanges, undoChanges: CrossChanges) {
    const options = {
      errorMessages: CROSS_ERROR_MESSAGES,
      successMessage: joinDetails(label, crossName),
      createUndo: () =>
        createUndoAction(updateCross, { crossId, ...undoChanges }, CROSS_ERROR_MESSAGES),
    };
    function onPress() {
      tapGuard.startInterval();
      void runAction(updateCross, { crossId, ...changes }, options);
    }
    return { label, onPress };
  }

  const actions: ActionButtonProps[] = [];
  if (canEdit && cross.outcome === 'pending') {
    actions.push(
      { label: 'Eggs', variant: 'primary', onPress: onRecordEggs },
      createUpdateAction('No eggs', { outcome: 'noEggs' }, { outcome: 'pending' }),
    );
  }
  if (canRaiseClutch(state, cross)) {
    actions.push({
      label: 'Raise clutch',
      onPress: () => navigation.navigate('SpawnStock', { crossId }),
    });
  }
  if (canEdit && cross.parentsReturnedAt === null) {
    actions.push(
      createUpdateAction(
        'Parents returned',
        { areParentsReturned: true },
        { areParentsReturned: false },
      ),
    );
  }
  return actions.map((action) => ({
    ...action,
    accessibilityLabel: `${action.label}: ${crossName}`,
    onPress() {
      if (!tapGuard.isWithinInterval()) action.onPress();
    },
  }));
}

import { canRaiseClutch, updateCross, type UpdateCrossInput } from '@tankside/domain/crosses';
import type { Cross } from '@tankside/domain/model';
import { canEditCreatedRecord } from '@tankside/domain/permissions';
import type { ViewStyle } from 'react-native';

import { useCommandAction } from '@/components/form';
import { ActionButton, Row } from '@/components/ui';
import { useCurrentUser, useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { joinDetails } from '@/utils';

import { formatCrossName } from '../services/crossText';
import { CROSS_ERROR_MESSAGES } from '../services/errorMessages';
import { useCrossUndo } from './useCrossUndo';

type CrossChanges = Omit<UpdateCrossInput, 'crossId'>;

interface CrossActionsProps {
  cross: Cross;
  onRecordEggs: () => void;
  style?: ViewStyle;
}

/** A button for each step that is left. Any member can raise a clutch. */
export function CrossActions({ cross, onRecordEggs, style }: CrossActionsProps) {
  const state = useLabState();
  const navigation = useLabNavigation();
  const runAction = useCommandAction();
  const restoreCross = useCrossUndo();
  const crossId = cross.id;
  const crossName = formatCrossName(state, cross);
  const canEdit = canEditCreatedRecord(useCurrentUser(), cross);
  const canRecordOutcome = canEdit && cross.outcome === 'pending';
  const canReturnParents = canEdit && cross.parentsReturnedAt === null;
  const canRaise = canRaiseClutch(state, cross);
  if (!canRecordOutcome && !canReturnParents && !canRaise) return null;

  function renderButton(label: string, variant: 'primary' | 'secondary', onPress: () => void) {
    return (
      <ActionButton
        fill
        variant={variant}
        label={label}
        accessibilityLabel={`${label}: ${crossName}`}
        onPress={onPress}
      />
    );
  }

  function renderUpdateButton(label: string, changes: CrossChanges, undoChanges: CrossChanges) {
    const options = {
      errorMessages: CROSS_ERROR_MESSAGES,
      successMessage: joinDetails(label, crossName),
      onUndo: () => restoreCross({ crossId, ...undoChanges }),
    };
    return renderButton(
      label,
      'secondary',
      () => void runAction(updateCross, { crossId, ...changes }, options),
    );
  }

  return (
    <Row wrap style={style}>
      {canRecordOutcome && renderButton('Eggs', 'primary', onRecordEggs)}
      {canRecordOutcome &&
        renderUpdateButton('No eggs', { outcome: 'noEggs' }, { outcome: 'pending' })}
      {canRaise &&
        renderButton('Raise clutch', 'secondary', () =>
          navigation.navigate('SpawnStock', { crossId }),
        )}
      {canReturnParents &&
        renderUpdateButton(
          'Parents returned',
          { areParentsReturned: true },
          { areParentsReturned: false },
        )}
    </Row>
  );
}

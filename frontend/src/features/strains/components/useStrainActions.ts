import { setRecordDeleted } from '@tankside/domain/commands';
import { isStrainInUse } from '@tankside/domain/integrity';
import type { Strain } from '@tankside/domain/model';
import { canManageFacility } from '@tankside/domain/permissions';
import { deleteStrain } from '@tankside/domain/strains';

import { useCommandAction } from '@/components/form';
import { useUndoAction } from '@/components/lab';
import { useFeedback, type Action, type MenuAction } from '@/components/ui';
import { useCurrentUser, useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';

import { STRAIN_ERROR_MESSAGES as errorMessages } from '../services/errorMessages';

interface StrainActions {
  editAction: Required<Action> | false;
  menuActions: (MenuAction | false)[];
}

export function useStrainActions(strain: Strain, onDeleted?: () => void): StrainActions {
  const state = useLabState();
  const navigation = useLabNavigation();
  const canEdit = canManageFacility(useCurrentUser());
  const runAction = useCommandAction();
  const createUndoAction = useUndoAction();
  const { showSnackbar } = useFeedback();
  const strainId = strain.id;

  async function confirmDeletion() {
    if (isStrainInUse(state, strainId)) {
      showSnackbar(errorMessages.strainInUse.message);
      return;
    }
    const isDeleted = await runAction(
      deleteStrain,
      { strainId },
      {
        confirmation: {
          title: 'Delete this strain?',
          message: `${strain.name} leaves the list of strains. Its archived stocks keep its name.`,
          confirmLabel: 'Delete strain',
          isDestructive: true,
        },
        errorMessages,
        successMessage: 'Strain deleted',
        createUndo: () =>
          createUndoAction(
            setRecordDeleted,
            { type: 'strain', id: strainId, isDeleted: false },
            {},
          ),
      },
    );
    if (isDeleted) onDeleted?.();
  }

  return {
    editAction: canEdit && {
      label: 'Edit',
      icon: 'create-outline',
      onPress: () => navigation.navigate('StrainForm', { strainId }),
    },
    menuActions: [
      {
        label: 'Change history',
        icon: 'time-outline',
        onPress: () =>
          navigation.navigate('ChangeHistory', { recordType: 'strain', recordId: strainId }),
      },
      canEdit && {
        label: 'Delete strain',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => void confirmDeletion(),
      },
    ],
  };
}

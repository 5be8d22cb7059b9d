import type { Protocol } from '@tankside/domain/model';
import { canManageFacility } from '@tankside/domain/permissions';
import { deleteProtocol, listLiveProtocolStocks } from '@tankside/domain/protocols';

import { useCommandAction } from '@/components/form';
import type { PageProps } from '@/components/layout';
import { useAppDispatch, useCurrentUser, useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { deleteUnusedSoloPdf } from '@/store';

import { PROTOCOL_ERROR_MESSAGES } from '../services/protocolText';

export function useProtocolActions(
  { id: protocolId, title, fileRef }: Protocol,
  onDeleted?: () => void,
): Pick<PageProps, 'actions' | 'menuActions'> {
  const navigation = useLabNavigation();
  const dispatch = useAppDispatch();
  const runAction = useCommandAction();
  const canEdit = canManageFacility(useCurrentUser());
  const hasLiveStocks = listLiveProtocolStocks(useLabState(), protocolId).length > 0;

  async function confirmAndDelete() {
    const isDeleted = await runAction(
      deleteProtocol,
      { protocolId },
      {
        confirmation: {
          title: 'Delete this document?',
          message: `“${title}” will be removed for everyone in the lab.`,
          confirmLabel: 'Delete',
          isDestructive: true,
        },
        errorMessages: PROTOCOL_ERROR_MESSAGES,
        successMessage: 'Document deleted',
      },
    );
    if (!isDeleted) return;
    onDeleted?.();
    if (fileRef !== null) await dispatch(deleteUnusedSoloPdf(fileRef));
  }

  return {
    actions: [
      canEdit && {
        label: 'Edit',
        icon: 'create-outline',
        onPress: () => navigation.navigate('ProtocolForm', { protocolId }),
      },
    ],
    menuActions: [
      canEdit &&
        hasLiveStocks && {
          label: 'Move to protocol',
          description: 'Carry its live stocks over to a renewal',
          icon: 'arrow-redo-outline',
          onPress: () => navigation.navigate('MoveToProtocol', { sourceProtocolId: protocolId }),
        },
      {
        label: 'Change history',
        icon: 'time-outline',
        onPress: () =>
          navigation.navigate('ChangeHistory', { recordType: 'protocol', recordId: protocolId }),
      },
      canEdit &&
        !hasLiveStocks && {
          label: 'Delete document',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => void confirmAndDelete(),
        },
    ],
  };
}

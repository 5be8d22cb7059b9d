import type { Transfer } from '@tankside/domain/model';
import { canManageFacility } from '@tankside/domain/permissions';
import { cancelTransfer } from '@tankside/domain/transfers';

import { useCommandAction } from '@/components/form';
import type { PageProps } from '@/components/layout';
import { ActionButton, Row } from '@/components/ui';
import { useCurrentUser } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { formatDate, formatFishCount, joinDetails } from '@/utils';

import { DIRECTIONS } from '../services/transferText';

/** Returns what a `Page` or a `DetailPane` shows around a `TransferView`. */
export function useTransferFrame(
  transfer: Transfer,
): Pick<PageProps, 'title' | 'subtitle' | 'actions' | 'footer'> {
  const navigation = useLabNavigation();
  const runAction = useCommandAction();
  const canEdit = canManageFacility(useCurrentUser());
  const { id: transferId, direction, institution } = transfer;
  const { label, completeLabel, completeRoute } = DIRECTIONS[direction];
  const cancelLabel = `Cancel ${label.toLowerCase()}`;

  function confirmAndCancel() {
    void runAction(
      cancelTransfer,
      { transferId },
      {
        confirmation: {
          title: `Cancel this ${label.toLowerCase()}?`,
          message: `${institution}, ${formatFishCount(transfer.fishCount)}. It stays in the list as cancelled, and cannot be reopened.`,
          confirmLabel: cancelLabel,
          cancelLabel: 'Keep it',
          isDestructive: true,
        },
        errorMessages: {},
        successMessage: `${label} cancelled`,
      },
    );
  }

  return {
    title: institution,
    subtitle: joinDetails(label, formatDate(transfer.date)),
    actions: [
      canEdit && {
        label: 'Edit',
        icon: 'create-outline',
        onPress: () => navigation.navigate('TransferForm', { direction, transferId }),
      },
    ],
    footer: canEdit && transfer.state === 'pending' && (
      <Row wrap>
        <ActionButton
          fill
          variant="dangerSecondary"
          label={cancelLabel}
          onPress={confirmAndCancel}
        />
        <ActionButton
          fill
          label={completeLabel}
          onPress={() => navigation.navigate(completeRoute, { transferId })}
        />
      </Row>
    ),
  };
}

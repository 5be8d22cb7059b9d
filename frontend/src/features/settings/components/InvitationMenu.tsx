import type { Invitation } from '@tankside/domain/api';

import { REQUEST_ERROR_MESSAGES } from '@/components/form';
import { MenuSheet, useFeedback } from '@/components/ui';
import { useAppDispatch } from '@/hooks';
import { revokeInvitation } from '@/store';

interface InvitationMenuProps {
  invitation: Invitation;
  onResend: () => void;
  onRevoked: () => void;
  onClose: () => void;
}

export function InvitationMenu({ invitation, onResend, onRevoked, onClose }: InvitationMenuProps) {
  const dispatch = useAppDispatch();
  const { showSnackbar, requestConfirmation } = useFeedback();

  async function confirmRevocation() {
    const isConfirmed = await requestConfirmation({
      title: 'Revoke this invitation?',
      message: `The code for ${invitation.email} stops working.`,
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await dispatch(revokeInvitation(invitation.id));
    showSnackbar(
      result.ok ? 'Invitation revoked' : REQUEST_ERROR_MESSAGES[result.errorCode].message,
    );
    if (result.ok) onRevoked();
  }

  return (
    <MenuSheet
      title="Invitation"
      subtitle={invitation.email}
      actions={[
        {
          label: 'Send again',
          description: 'A new code replaces the old one',
          icon: 'mail-outline',
          onPress: onResend,
        },
        {
          label: 'Revoke invitation',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => void confirmRevocation(),
        },
      ]}
      onClose={onClose}
    />
  );
}

import type { Invitation } from '@tankside/domain/api';
import { getCalendarDate } from '@tankside/domain/dates';

import { REQUEST_ERROR_MESSAGES } from '@/components/form';
import { ROLE_LABELS } from '@/components/lab';
import { DividedRows, EmptyView, ListRow, LoadingView, Notice } from '@/components/ui';
import { useAppSelector, useLab } from '@/hooks';
import { formatDate, joinDetails } from '@/utils';

import type { InvitationQuery } from '../services/useInvitations';

interface InvitationListProps {
  query: InvitationQuery;
  onOpen: (invitation: Invitation) => void;
}

export function InvitationList({
  query: { isOffline, result, reload },
  onOpen,
}: InvitationListProps) {
  if (isOffline) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline-outline"
        message="Invitations need the lab server. Changes to members take effect once this device syncs."
      />
    );
  }
  if (!result) return <LoadingView label="Loading invitations…" />;
  if (!result.ok) {
    const { message } = REQUEST_ERROR_MESSAGES[result.errorCode];
    return (
      <Notice tone="error" message={message} action={{ label: 'Try again', onPress: reload }} />
    );
  }
  const { invitations } = result.value;
  if (invitations.length === 0) {
    return (
      <EmptyView
        icon="mail-outline"
        title="Nobody is waiting to join"
        message="People you invite are listed here until they do."
      />
    );
  }
  return (
    <DividedRows>
      {invitations.map((invitation) => (
        <InvitationRow
          key={invitation.id}
          invitation={invitation}
          onPress={() => onOpen(invitation)}
        />
      ))}
    </DividedRows>
  );
}

function InvitationRow({ invitation, onPress }: { invitation: Invitation; onPress: () => void }) {
  const isExpired = useAppSelector((state) => invitation.expiresAt <= state.currentMinute);
  const expiryDate = formatDate(getCalendarDate(invitation.expiresAt, useLab().timeZone));
  return (
    <ListRow
      icon={isExpired ? 'time-outline' : 'mail-outline'}
      tone={isExpired ? 'warning' : 'info'}
      title={invitation.email}
      subtitle={joinDetails(
        ROLE_LABELS[invitation.role],
        `${isExpired ? 'Expired' : 'Expires'} ${expiryDate}`,
      )}
      onPress={onPress}
    />
  );
}

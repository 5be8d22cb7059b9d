import type { CreateInvitationRequest, Invitation } from '@tankside/domain/api';
import { countActiveMembers } from '@tankside/domain/members';
import { canManageMembers } from '@tankside/domain/permissions';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Page, SplitView } from '@/components/layout';
import { ActionButton, EmptyView, Panel } from '@/components/ui';
import { useCurrentUser, useLabState } from '@/hooks';
import { useLayout } from '@/theme';
import { formatCount } from '@/utils';

import { InvitationList } from '../components/InvitationList';
import { InvitationMenu } from '../components/InvitationMenu';
import { InviteSheet } from '../components/InviteSheet';
import { MemberList } from '../components/MemberList';
import { MemberSheet } from '../components/MemberSheet';
import { useInvitations } from '../services/useInvitations';

export function MembersScreen() {
  if (canManageMembers(useCurrentUser())) return <MembersPage />;
  return (
    <Page title="Members" layout="fixed">
      <EmptyView
        icon="lock-closed-outline"
        tone="neutral"
        title="Only admins manage members"
        message="Ask a lab admin to invite someone or to change a role."
      />
    </Page>
  );
}

function MembersPage() {
  const state = useLabState();
  const invitationQuery = useInvitations();
  const { isPhone, isWide } = useLayout();
  const [openMemberId, setOpenMemberId] = useState<string>();
  const [openInvitation, setOpenInvitation] = useState<Invitation>();
  const [inviteValues, setInviteValues] = useState<CreateInvitationRequest>();
  const openMember = state.user.get(openMemberId);

  const inviteAction = {
    label: 'Invite a member',
    icon: 'person-add-outline',
    onPress: () => setInviteValues({ email: '', role: 'member' }),
  } as const;
  const invitationPanel = (
    <Panel title="Open invitations" style={isWide && styles.panePanel}>
      <InvitationList query={invitationQuery} onOpen={setOpenInvitation} />
    </Panel>
  );

  return (
    <Page
      title="Members"
      subtitle={formatCount(countActiveMembers(state), 'active member')}
      layout="fixed"
      isNarrow={!isWide}
      hasScanButton={false}
      actions={[!isPhone && inviteAction]}
      footer={isPhone && <ActionButton {...inviteAction} />}
    >
      <SplitView
        pane={<ScrollView contentContainerStyle={styles.paneContent}>{invitationPanel}</ScrollView>}
      >
        <MemberList footer={isWide ? null : invitationPanel} onOpen={setOpenMemberId} />
      </SplitView>
      {openMember && <MemberSheet member={openMember} onClose={() => setOpenMemberId(undefined)} />}
      {openInvitation && (
        <InvitationMenu
          invitation={openInvitation}
          onResend={() =>
            setInviteValues({ email: openInvitation.email, role: openInvitation.role })
          }
          onRevoked={invitationQuery.reload}
          onClose={() => setOpenInvitation(undefined)}
        />
      )}
      {inviteValues && (
        <InviteSheet
          initialValues={inviteValues}
          onInvited={invitationQuery.reload}
          onClose={() => setInviteValues(undefined)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  paneContent: { flexGrow: 1 },
  panePanel: { flexGrow: 1, borderWidth: 0 },
});

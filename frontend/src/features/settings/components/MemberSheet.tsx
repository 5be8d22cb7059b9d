import { countOwnedLiveStocks, editMember, isLastAdmin } from '@tankside/domain/members';
import { userSchema, type Role, type User } from '@tankside/domain/model';

import {
  Field,
  FormSheet,
  SAVE_ERROR_MESSAGES,
  useCommandAction,
  useSaveForm,
} from '@/components/form';
import { useUndoAction } from '@/components/lab';
import { ActionButton, Notice, Sheet, useFeedback, type Confirmation } from '@/components/ui';
import { useCurrentUser, useLabQuery, useRunCommand } from '@/hooks';
import { formatCount } from '@/utils';

import { RoleInput } from './RoleInput';

const schema = userSchema.pick({ role: true });

const OWN_DEMOTION_CONFIRMATION: Confirmation = {
  title: 'Give up your admin role?',
  message: 'Only another admin can give it back to you.',
  confirmLabel: 'Change my role',
  isDestructive: true,
};

interface MemberSheetProps {
  member: User;
  onClose: () => void;
}

export function MemberSheet({ member, onClose }: MemberSheetProps) {
  const isLocked = useLabQuery(isLastAdmin, member.id);
  if (!isLocked) return <MemberFormSheet member={member} onClose={onClose} />;
  return (
    <Sheet title={member.displayName} subtitle={member.email} onClose={onClose}>
      <Notice
        tone="info"
        icon="lock-closed-outline"
        title={SAVE_ERROR_MESSAGES.lastAdmin}
        message="Make someone else an admin before you change this role or deactivate this account."
      />
    </Sheet>
  );
}

function MemberFormSheet({ member, onClose }: MemberSheetProps) {
  const isOwnAccount = useCurrentUser().id === member.id;
  const runCommand = useRunCommand();
  const createUndoAction = useUndoAction();
  const { showSnackbar, requestConfirmation } = useFeedback();

  async function confirmRole({ role }: { role: Role }) {
    return isOwnAccount && role !== 'admin' ? requestConfirmation(OWN_DEMOTION_CONFIRMATION) : true;
  }

  const form = useSaveForm({
    schema,
    defaultValues: { role: member.role },
    confirmSave: confirmRole,
    save: ({ role }) => runCommand(editMember, { userId: member.id, role }),
    errorMessages: {},
    onSaved: () => {
      onClose();
      const undoAction = createUndoAction(editMember, { userId: member.id, role: member.role }, {});
      showSnackbar('Role saved', isOwnAccount ? undefined : undoAction);
    },
  });

  return (
    <FormSheet form={form} title={member.displayName} subtitle={member.email} onClose={onClose}>
      <Field control={form.control} name="role">
        {(field) => <RoleInput {...field} />}
      </Field>
      {!isOwnAccount && <ActivationButton member={member} onClose={onClose} />}
    </FormSheet>
  );
}

function ActivationButton({ member, onClose }: MemberSheetProps) {
  const stockCount = useLabQuery(countOwnedLiveStocks, member.id);
  const runAction = useCommandAction();

  async function toggleActivation() {
    const active = !member.active;
    const isSaved = await runAction(
      editMember,
      { userId: member.id, active },
      {
        confirmation: active ? undefined : createDeactivationConfirmation(member, stockCount),
        errorMessages: {},
        successMessage: `${member.displayName} ${active ? 'reactivated' : 'deactivated'}`,
      },
    );
    if (isSaved) onClose();
  }

  return (
    <ActionButton
      variant={member.active ? 'dangerSecondary' : 'secondary'}
      label={member.active ? 'Deactivate account' : 'Reactivate account'}
      onPress={() => void toggleActivation()}
    />
  );
}

function createDeactivationConfirmation(member: User, stockCount: number): Confirmation {
  const stockMessage =
    stockCount > 0
      ? ` They still own ${formatCount(stockCount, 'live stock')}, which a manager can hand over.`
      : '';
  return {
    title: `Deactivate ${member.displayName}?`,
    message: `They are signed out and can no longer sign in. Everything they logged is kept.${stockMessage}`,
    confirmLabel: 'Deactivate',
    isDestructive: true,
  };
}

import {
  createInvitationRequestSchema,
  INVITATION_LIFETIME_DAYS,
  type CreateInvitationRequest,
} from '@tankside/domain/api';
import { useState } from 'react';

import { Field, FormSheet, REQUEST_ERROR_MESSAGES, useSaveForm } from '@/components/form';
import { useFeedback } from '@/components/ui';
import { EmailEntry } from '@/features/auth';
import { useAppDispatch } from '@/hooks';
import { createInvitation } from '@/store';

import { InviteCodeSheet, type UnsentInvitation } from './InviteCodeSheet';
import { RoleInput } from './RoleInput';

interface InviteSheetProps {
  initialValues: CreateInvitationRequest;
  onInvited: () => void;
  onClose: () => void;
}

export function InviteSheet({ initialValues, onInvited, onClose }: InviteSheetProps) {
  const dispatch = useAppDispatch();
  const { showSnackbar } = useFeedback();
  const [unsentInvitation, setUnsentInvitation] = useState<UnsentInvitation>();
  const form = useSaveForm({
    schema: createInvitationRequestSchema,
    defaultValues: initialValues,
    save: (values) => dispatch(createInvitation(values)),
    errorMessages: REQUEST_ERROR_MESSAGES,
    onSaved: ({ code }, { email }) => {
      onInvited();
      if (code !== null) {
        setUnsentInvitation({ email, code });
        return;
      }
      onClose();
      showSnackbar(`Invitation sent to ${email}`);
    },
  });

  if (unsentInvitation) return <InviteCodeSheet {...unsentInvitation} onClose={onClose} />;
  return (
    <FormSheet
      form={form}
      title="Invite a member"
      subtitle={`They get a code by email that works for ${INVITATION_LIFETIME_DAYS} days.`}
      submitLabel="Send invitation"
      onClose={onClose}
    >
      <Field control={form.control} name="email">
        {(field) => <EmailEntry {...field} autoComplete="off" />}
      </Field>
      <Field control={form.control} name="role">
        {(field) => <RoleInput {...field} />}
      </Field>
    </FormSheet>
  );
}

import { INVITATION_LIFETIME_DAYS, PASSWORD_RESET_LIFETIME_MINUTES } from '@tankside/domain/api';

import type { MailMessage } from './Mailer';

interface InvitationDetails {
  email: string;
  code: string;
  inviterName: string;
  labName: string;
  publicUrl?: string;
}

export function composeInvitationMail(details: InvitationDetails): MailMessage {
  const { email, code, inviterName, labName, publicUrl } = details;
  return {
    to: email,
    subject: `Join ${labName} on Tankside`,
    text: [
      `${inviterName} has invited you to ${labName} on Tankside.`,
      'Open the app, choose "Connect to lab server", and enter your invite code.',
      `Server address: ${publicUrl ?? `ask ${inviterName}`}\nInvite code: ${code}`,
      `The code works once, for the next ${INVITATION_LIFETIME_DAYS} days.`,
    ].join('\n\n'),
  };
}

export function composePasswordResetMail(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Reset your Tankside password',
    text: [
      'Enter this code in the Tankside app to choose a new password.',
      `Reset code: ${code}`,
      `The code works once, for the next ${PASSWORD_RESET_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, ignore this message. Your password is unchanged.',
    ].join('\n\n'),
  };
}

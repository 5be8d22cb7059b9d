import type {
  AcceptInvitationRequest,
  CreateInvitationRequest,
  CreateInvitationResponse,
  Invitation,
  SessionResponse,
} from '@tankside/domain/api';
import type { User } from '@tankside/domain/model';
import {
  buildInvitation,
  buildInvitedUser,
  createAccountError,
  createServerCommit,
} from '@tankside/domain/server';
import { createLabState, getLab, putEntries } from '@tankside/domain/state';
import { v5 as deriveUuid } from 'uuid';

import { createDomainContext } from '../../createDomainContext';
import type { Executor } from '../../db/Database';
import { isConstraintViolation } from '../../db/databaseErrors';
import { USER_EMAIL_CONSTRAINT } from '../../db/schema';
import { deliverMail } from '../../mail/Mailer';
import { composeInvitationMail } from '../../mail/messages';
import type { ServerContext } from '../../ServerContext';
import { findAccount, upsertPassword } from '../auth/accountRepository';
import { hashPassword } from '../auth/passwordService';
import { countAttempt, limitFailures } from '../auth/rateLimits';
import { generateCode, hashCode } from '../auth/secrets';
import { createSession } from '../auth/sessionService';
import { selectEntries } from '../labs/entryRepository';
import { deleteInvitation, findValidInvitation, upsertInvitation } from './invitationRepository';

export async function issueInvitation(
  executor: Executor,
  labId: string,
  request: CreateInvitationRequest,
): Promise<{ invitation: Invitation; code: string }> {
  if (await findAccount(executor, request.email)) throw createAccountError('emailTaken');
  const invitation = buildInvitation(request, createDomainContext());
  const { code, codeHash } = generateCode();
  await upsertInvitation(executor, { ...invitation, labId, codeHash });
  return { invitation, code };
}

export async function inviteMember(
  context: ServerContext,
  { labId, displayName: inviterName }: User,
  request: CreateInvitationRequest,
): Promise<CreateInvitationResponse> {
  const { executor } = context.database;
  await countAttempt(executor, [['invitationsPerLab', labId]]);
  const lab = getLab(createLabState(await selectEntries(executor, labId, ['lab'])));
  const { invitation, code } = await issueInvitation(executor, labId, request);
  const message = composeInvitationMail({
    email: request.email,
    code,
    inviterName,
    labName: lab.name,
    publicUrl: context.publicUrl,
  });
  const isMailSent = await deliverMail(context, message);
  return { invitation, isMailSent, code: isMailSent ? null : code };
}

export async function acceptInvitation(
  context: ServerContext,
  { code, displayName, password }: AcceptInvitationRequest,
  ipAddress: string,
): Promise<SessionResponse> {
  const { executor } = context.database;
  const invitation = await limitFailures(executor, [['wrongCodesPerAddress', ipAddress]], () =>
    findValidInvitation(executor, hashCode(code)),
  );
  if (!invitation) throw createAccountError('invalidCode');

  const { labId, email, role } = invitation;
  // An account that a restore removed gets its former ID back, so that its changes apply again.
  const generateId = () => deriveUuid(email, labId);
  const user = buildInvitedUser(
    { labId, email, role, displayName },
    { ...createDomainContext(), generateId },
  );
  try {
    await createAccount(context, invitation.id, user, await hashPassword(password));
  } catch (error) {
    throw isConstraintViolation(error, USER_EMAIL_CONSTRAINT)
      ? createAccountError('emailTaken')
      : error;
  }
  return context.database.runTransaction((transaction) => createSession(transaction, user));
}

async function createAccount(
  { labStore }: ServerContext,
  invitationId: string,
  user: User,
  passwordHash: string,
): Promise<void> {
  const commit = createServerCommit([{ type: 'user', data: user }]);
  await labStore.writeLab(user.labId, async (writer) => {
    if (!(await deleteInvitation(writer.transaction, user.labId, invitationId)))
      throw createAccountError('invalidCode');
    await writer.writePart(commit, putEntries(writer.version.state, commit.writtenEntries));
    await upsertPassword(writer.transaction, user, passwordHash);
  });
}

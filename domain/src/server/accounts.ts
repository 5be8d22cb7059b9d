import { millisecondsInDay } from 'date-fns/constants';

import {
  ApiError,
  INVITATION_LIFETIME_DAYS,
  type CreateInvitationRequest,
  type Invitation,
} from '../api';
import { deriveCodeCharacters, userSchema, type User } from '../model';
import type { ApplyContext } from '../sync';

type CreationContext = Pick<ApplyContext, 'now' | 'generateId'>;

const ACCOUNT_ERROR_MESSAGES = {
  unauthorized: 'The access token is missing, expired or revoked',
  invalidCredentials: 'email or password is wrong',
  invalidRefreshToken: 'refreshToken is unknown, expired or revoked',
  accountDeactivated: 'The account is deactivated',
  emailTaken: 'An account with this email already exists',
  invalidCode: 'code is unknown, used, revoked or expired',
  wrongPassword: 'currentPassword is wrong',
} as const;

export function createAccountError(code: keyof typeof ACCOUNT_ERROR_MESSAGES): ApiError {
  return new ApiError(code, ACCOUNT_ERROR_MESSAGES[code]);
}

export function parseBearerToken(authorization: string | undefined): string {
  const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
  if (!token) throw createAccountError('unauthorized');
  return token;
}

/** Returns an invitation or password-reset code: 16 characters, or 78 bits of `generateId`. */
export function generateOneTimeCode(generateId: () => string): string {
  return Array.from({ length: 4 }, () => deriveCodeCharacters(generateId(), 4)).join('-');
}

/** Returns the form in which invitation and password-reset codes are compared. */
export function normalizeOneTimeCode(code: string): string {
  return code.toUpperCase().replace(/[^0-9A-Z]/g, '');
}

export function buildInvitation(
  request: CreateInvitationRequest,
  { now, generateId }: CreationContext,
): Invitation {
  const expiresAt = new Date(
    Date.parse(now) + INVITATION_LIFETIME_DAYS * millisecondsInDay,
  ).toISOString();
  return { ...request, id: generateId(), createdAt: now, expiresAt };
}

export function buildInvitedUser(
  fields: Pick<User, 'labId' | 'email' | 'role' | 'displayName'>,
  { now, generateId }: CreationContext,
): User {
  const id = generateId();
  return userSchema.parse({ ...fields, id, active: true, updatedAt: now, updatedBy: id });
}

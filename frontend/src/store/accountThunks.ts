import {
  createInvitationResponseSchema,
  invitationListResponseSchema,
  sessionResponseSchema,
  type AcceptInvitationRequest,
  type ChangePasswordRequest,
  type ConfirmPasswordResetRequest,
  type CreateInvitationRequest,
  type LoginRequest,
  type PasswordResetRequest,
} from '@tankside/domain/api';
import { z } from 'zod';

import { parseResponse, type RequestErrorCode } from '@/services/api/requestErrors';
import { normalizeServerAddress, type ServerAddressErrorCode } from '@/services/api/serverAddress';
import type { AppServices } from '@/services/AppServices';
import type { Result } from '@/services/result';
import { openServerSession } from '@/services/session/serverSession';

import type { AppThunk } from './createAppStore';
import { sendApiRequest } from './requestThunks';
import { getRequestResult } from './thunkResults';

export type SignInErrorCode = RequestErrorCode | ServerAddressErrorCode;

/** `serverAddress` is the text that the user typed. */
type WithAddress<Request> = Request & { serverAddress: string };
type SignInThunk = AppThunk<Result<SignInErrorCode, void>>;

/** A page of a captive portal must not pass for a 204. */
const emptyBodySchema = z.literal('').nullish();

/** Resolves once the session is stored. The status is then `firstSync` or `ready`. */
export function signIn(input: WithAddress<LoginRequest>): SignInThunk {
  return postWithoutToken('/auth/login', input, startSession);
}

/** Creates the account and signs in. */
export function acceptInvitation(input: WithAddress<AcceptInvitationRequest>): SignInThunk {
  return postWithoutToken('/auth/accept-invitation', input, startSession);
}

export function requestPasswordReset(input: WithAddress<PasswordResetRequest>): SignInThunk {
  return postWithoutToken('/auth/request-password-reset', input, async (body) => {
    parseResponse(emptyBodySchema, body);
  });
}

/** Sets the password and signs in. */
export function confirmPasswordReset(input: WithAddress<ConfirmPasswordResetRequest>): SignInThunk {
  return postWithoutToken('/auth/confirm-password-reset', input, startSession);
}

export function changePassword(data: ChangePasswordRequest) {
  return sendApiRequest({ method: 'POST', url: '/auth/change-password', data }, emptyBodySchema);
}

export function listInvitations() {
  return sendApiRequest({ url: '/invitations' }, invitationListResponseSchema);
}

export function createInvitation(data: CreateInvitationRequest) {
  return sendApiRequest(
    { method: 'POST', url: '/invitations', data },
    createInvitationResponseSchema,
  );
}

export function revokeInvitation(invitationId: string) {
  return sendApiRequest({ method: 'DELETE', url: `/invitations/${invitationId}` }, emptyBodySchema);
}

function postWithoutToken(
  url: string,
  { serverAddress, ...data }: WithAddress<object>,
  handleResponse: (body: unknown, services: AppServices, serverUrl: string) => Promise<void>,
): SignInThunk {
  return async (_dispatch, _getState, services) => {
    const address = normalizeServerAddress(serverAddress);
    if (!address.ok) return address;
    return getRequestResult(async () => {
      const body = await services.api.sendRequest(address.value, { method: 'POST', url, data });
      await handleResponse(body, services, address.value);
    });
  };
}

function startSession(body: unknown, services: AppServices, serverUrl: string): Promise<void> {
  return openServerSession(services, serverUrl, parseResponse(sessionResponseSchema, body));
}

import { z } from 'zod';

import { nameSchema, userSchema } from '../model';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './limits';

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
const currentPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
const tokenSchema = z.string().min(1).max(200);

/** An invitation or reset code, such as `K7M2-9XQD-4HTW-B3NP`. Case, spaces and dashes are ignored. */
const oneTimeCodeSchema = z.string().trim().min(1).max(100);

/** The response of a sign-in, a refresh, an accepted invitation and a confirmed password reset. */
export const sessionResponseSchema = z.object({
  accessToken: tokenSchema,
  refreshToken: tokenSchema,
  user: userSchema,
});
export type SessionResponse = z.infer<typeof sessionResponseSchema>;

/** `POST /auth/login`. Errors: `invalidCredentials`, `accountDeactivated`, `rateLimited`. */
export const loginRequestSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type LoginRequest = z.infer<typeof loginRequestSchema>;

/**
 * `POST /auth/refresh` returns a session. The presented token stays valid until a token issued for
 * it is itself refreshed, so a lost response can be retried. Error: `invalidRefreshToken`.
 *
 * `POST /auth/logout` revokes the token's session and answers 204, also for an unknown token.
 * Neither request needs an access token.
 */
export const refreshRequestSchema = z.object({ refreshToken: tokenSchema });

/** `POST /auth/accept-invitation` returns a session. Errors: `invalidCode`, `emailTaken`, `rateLimited`. */
export const acceptInvitationRequestSchema = z.object({
  code: oneTimeCodeSchema,
  displayName: nameSchema,
  password: newPasswordSchema,
});
export type AcceptInvitationRequest = z.infer<typeof acceptInvitationRequestSchema>;

/** `POST /auth/request-password-reset` answers 204 whether or not the account exists. Error: `rateLimited`. */
export const passwordResetRequestSchema = z.object({ email: emailSchema });
export type PasswordResetRequest = z.infer<typeof passwordResetRequestSchema>;

/**
 * `POST /auth/confirm-password-reset` revokes the user's sessions and returns a new one.
 * Errors: `invalidCode`, `rateLimited`.
 */
export const confirmPasswordResetRequestSchema = z.object({
  code: oneTimeCodeSchema,
  password: newPasswordSchema,
});
export type ConfirmPasswordResetRequest = z.infer<typeof confirmPasswordResetRequestSchema>;

/**
 * `POST /auth/change-password` revokes the user's other sessions and answers 204.
 * Errors: `wrongPassword`, `rateLimited`.
 */
export const changePasswordRequestSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

import {
  changePasswordRequestSchema,
  confirmPasswordResetRequestSchema,
  loginRequestSchema,
  passwordResetRequestSchema,
  refreshRequestSchema,
  sessionResponseSchema,
} from '@tankside/domain/api';

import { NO_CONTENT_RESPONSE, type App } from '../../http/App';
import { PUBLIC_ACCESS } from '../../http/authentication';
import type { ServerContext } from '../../ServerContext';
import {
  changePassword,
  confirmPasswordReset,
  requestPasswordReset,
  signIn,
} from './passwordService';
import { deleteSession } from './sessionRepository';
import { refreshSession } from './sessionService';

export function registerAuthRoutes(app: App, context: ServerContext): void {
  app.post('/auth/login', {
    schema: {
      summary: 'Sign in',
      security: PUBLIC_ACCESS,
      body: loginRequestSchema,
      response: { 200: sessionResponseSchema },
    },
    handler: ({ body, ip }) => signIn(context, body, ip),
  });

  app.post('/auth/refresh', {
    schema: {
      summary: 'Exchange a refresh token for new tokens',
      security: PUBLIC_ACCESS,
      body: refreshRequestSchema,
      response: { 200: sessionResponseSchema },
    },
    handler: ({ body }) => refreshSession(context.database, body.refreshToken),
  });

  app.post('/auth/logout', {
    schema: {
      summary: "Revoke a refresh token's session",
      security: PUBLIC_ACCESS,
      body: refreshRequestSchema,
      response: NO_CONTENT_RESPONSE,
    },
    handler: async ({ body }, reply) => {
      await deleteSession(context.database.executor, body.refreshToken);
      return reply.code(204).send(null);
    },
  });

  app.post('/auth/request-password-reset', {
    schema: {
      summary: 'Mail a password-reset code, if the account exists',
      security: PUBLIC_ACCESS,
      body: passwordResetRequestSchema,
      response: NO_CONTENT_RESPONSE,
    },
    handler: async ({ body, ip }, reply) => {
      await requestPasswordReset(context, body.email, ip);
      return reply.code(204).send(null);
    },
  });

  app.post('/auth/confirm-password-reset', {
    schema: {
      summary: 'Set a password with a reset code, and sign in',
      security: PUBLIC_ACCESS,
      body: confirmPasswordResetRequestSchema,
      response: { 200: sessionResponseSchema },
    },
    handler: ({ body, ip }) => confirmPasswordReset(context, body, ip),
  });

  app.post('/auth/change-password', {
    schema: {
      summary: "Change the caller's password",
      body: changePasswordRequestSchema,
      response: NO_CONTENT_RESPONSE,
    },
    handler: async ({ caller, body, ip }, reply) => {
      await changePassword(context, caller, body, ip);
      return reply.code(204).send(null);
    },
  });
}

import {
  acceptInvitationRequestSchema,
  createInvitationRequestSchema,
  createInvitationResponseSchema,
  invitationListResponseSchema,
  invitationParamsSchema,
  sessionResponseSchema,
} from '@tankside/domain/api';
import { assertAdmin } from '@tankside/domain/server';

import { NO_CONTENT_RESPONSE, type App } from '../../http/App';
import { PUBLIC_ACCESS } from '../../http/authentication';
import type { ServerContext } from '../../ServerContext';
import { deleteInvitation, selectInvitations } from './invitationRepository';
import { acceptInvitation, inviteMember } from './invitationService';

export function registerInvitationRoutes(app: App, context: ServerContext): void {
  const { executor } = context.database;

  app.get('/invitations', {
    schema: {
      summary: 'List the open invitations (admins)',
      response: { 200: invitationListResponseSchema },
    },
    handler: async ({ caller }) => {
      assertAdmin(caller.user);
      return { invitations: await selectInvitations(executor, caller.user.labId) };
    },
  });

  app.post('/invitations', {
    schema: {
      summary: 'Invite a member (admins)',
      body: createInvitationRequestSchema,
      response: { 201: createInvitationResponseSchema },
    },
    handler: async ({ caller, body }, reply) => {
      assertAdmin(caller.user);
      const response = await inviteMember(context, caller.user, body);
      return reply.code(201).send(response);
    },
  });

  app.delete('/invitations/:id', {
    schema: {
      summary: 'Revoke an invitation (admins)',
      params: invitationParamsSchema,
      response: NO_CONTENT_RESPONSE,
    },
    handler: async ({ caller, params }, reply) => {
      assertAdmin(caller.user);
      await deleteInvitation(executor, caller.user.labId, params.id);
      return reply.code(204).send(null);
    },
  });

  app.post('/auth/accept-invitation', {
    schema: {
      summary: 'Create an account with an invitation code, and sign in',
      security: PUBLIC_ACCESS,
      body: acceptInvitationRequestSchema,
      response: { 200: sessionResponseSchema },
    },
    handler: ({ body, ip }) => acceptInvitation(context, body, ip),
  });
}

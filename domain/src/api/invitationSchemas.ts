import { z } from 'zod';

import { idSchema, ROLES, timestampSchema } from '../model';
import { emailSchema } from './authSchemas';

export const invitationSchema = z.object({
  id: idSchema,
  email: emailSchema,
  role: z.enum(ROLES),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

/** `GET /invitations`, for admins: those not yet accepted, expired ones included, newest first. */
export const invitationListResponseSchema = z.object({ invitations: z.array(invitationSchema) });
export type InvitationListResponse = z.infer<typeof invitationListResponseSchema>;

/**
 * `POST /invitations`, for admins, answers 201. It replaces an earlier invitation to the address.
 * Errors: `emailTaken`, `rateLimited`.
 */
export const createInvitationRequestSchema = invitationSchema.pick({ email: true, role: true });
export type CreateInvitationRequest = z.infer<typeof createInvitationRequestSchema>;

export const createInvitationResponseSchema = z.object({
  invitation: invitationSchema,
  isMailSent: z.boolean(),
  /** Set only if the mail was not sent, so that the admin can pass the code on. */
  code: z.string().nullable(),
});
export type CreateInvitationResponse = z.infer<typeof createInvitationResponseSchema>;

/** `DELETE /invitations/:id`, for admins, answers 204, also for an unknown invitation. */
export const invitationParamsSchema = z.object({ id: idSchema });

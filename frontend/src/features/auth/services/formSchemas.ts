import {
  acceptInvitationRequestSchema,
  confirmPasswordResetRequestSchema,
  loginRequestSchema,
  passwordResetRequestSchema,
} from '@tankside/domain/api';
import { z } from 'zod';

const addressField = { serverAddress: z.string().trim().min(1) };

export const signInSchema = loginRequestSchema.extend(addressField);
export const acceptInvitationSchema = acceptInvitationRequestSchema.extend(addressField);
export const forgotPasswordSchema = passwordResetRequestSchema.extend(addressField);
export const resetPasswordSchema = confirmPasswordResetRequestSchema.extend(addressField);

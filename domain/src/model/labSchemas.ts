import { z } from 'zod';

import { isTimeZoneValid } from '../dates';
import {
  assignedIdSchema,
  nameSchema,
  optionalIdSchema,
  recordFields,
  timestampSchema,
} from './fields';

export const ROLES = ['member', 'manager', 'admin'] as const;
export type Role = (typeof ROLES)[number];

const dayCountSchema = z.int().min(1).max(3_650);

/** The thresholds of the warnings in "Needs attention". */
export const labThresholdsSchema = z.object({
  strainRenewalAgeDays: dayCountSchema.default(365),
  stockRetirementAgeDays: dayCountSchema.default(540),
  crossRestDays: dayCountSchema.default(7),
  parentReturnDays: dayCountSchema.default(1),
  protocolExpiryWarningDays: dayCountSchema.default(60),
  maxAdultsPerLitre: z.number().min(1).max(100).default(10),
  /** On how many of the last 7 days a tank must have fish found dead. */
  repeatedDeathDays: z.int().min(1).max(7).default(3),
});

export const labSchema = z.object({
  ...recordFields,
  name: nameSchema,
  mode: z.enum(['solo', 'server']),
  createdAt: timestampSchema,
  timeZone: nameSchema.refine(isTimeZoneValid, { error: 'Unknown time zone' }).default('UTC'),
  /** The solo lab whose history was uploaded to this lab. */
  sourceLabId: optionalIdSchema,
  ...labThresholdsSchema.shape,
});
export type Lab = z.infer<typeof labSchema>;

export const userSchema = z.object({
  ...recordFields,
  labId: assignedIdSchema,
  displayName: nameSchema,
  /** Empty for the solo user. */
  email: z.union([z.email().max(254), z.literal('')]),
  role: z.enum(ROLES),
  active: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

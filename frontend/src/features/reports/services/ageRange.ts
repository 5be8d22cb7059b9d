import type { ReportFilter } from '@tankside/domain/reports';
import { z } from 'zod';

import { createOptionalNumberTextSchema, describeIssue } from '@/components/form';

const ageTextSchema = createOptionalNumberTextSchema(z.int().min(0));

const ageRangeSchema = z
  .object({ minAgeDays: ageTextSchema, maxAgeDays: ageTextSchema })
  .refine(({ minAgeDays, maxAgeDays }) => (minAgeDays ?? 0) <= (maxAgeDays ?? Infinity), {
    path: ['maxAgeDays'],
    error: 'Less than Age from',
  });

export type AgeRangeText = z.input<typeof ageRangeSchema>;

interface ParsedAgeRange {
  /** Undefined if there are errors. */
  ageRange: Omit<ReportFilter, 'ownerId'> | undefined;
  errors: Partial<Record<keyof AgeRangeText, string[]>>;
}

export function parseAgeRange(text: AgeRangeText): ParsedAgeRange {
  const { data, error } = ageRangeSchema.safeParse(text, { error: describeIssue });
  return { ageRange: data, errors: error ? z.flattenError(error).fieldErrors : {} };
}

import { z } from 'zod';

import { formatNumber } from '@/utils';

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/** `1,700` and `1.000` could be thousands or decimals. */
const GROUPED_DIGITS_PATTERN = /^[1-9]\d{0,2}(,\d{3}|\.000)+$/;

/** Reads a number typed with a decimal point or comma. Returns null if `text` is not one number. */
export function parseNumberText(text: string): number | null {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText) || GROUPED_DIGITS_PATTERN.test(trimmedText)) return null;
  return Number(trimmedText.replace(',', '.'));
}

const numberTextSchema = z
  .string()
  .trim()
  .transform((text, context) => {
    const value = parseNumberText(text);
    if (value === null && text !== '') {
      context.addIssue(
        GROUPED_DIGITS_PATTERN.test(text) ? 'Leave out the thousands separator' : 'Enter a number',
      );
    }
    return value;
  });

/** Reads the text of a `NumberEntry` or a `CountStepper`, and checks it with the model's `schema`. */
export function createNumberTextSchema(schema: z.ZodType<number, number>) {
  return numberTextSchema.pipe(createRequiredSchema(schema));
}

/** Like `createNumberTextSchema`, but empty text is null. */
export function createOptionalNumberTextSchema(schema: z.ZodType<number, number>) {
  return numberTextSchema.pipe(schema.nullable());
}

/** For a picker that is null until the user chooses. */
export function createRequiredSchema<Value>(schema: z.ZodType<Value, Value>) {
  return schema.nullable().transform((value, context) => {
    if (value !== null) return value;
    context.addIssue('Required');
    return z.NEVER;
  });
}

/** Puts the model's schema rules in the user's words. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'invalid_type':
      return issue.expected === 'int' ? 'Enter a whole number' : 'Required';
    case 'too_small': {
      const minimum = formatNumber(Number(issue.minimum));
      if (issue.origin === 'string')
        return issue.input === '' ? 'Required' : `Use at least ${minimum} characters`;
      return issue.origin === 'array' ? `Choose at least ${minimum}` : `Enter ${minimum} or more`;
    }
    case 'too_big': {
      const maximum = formatNumber(Number(issue.maximum));
      if (issue.origin === 'string') return `Use at most ${maximum} characters`;
      return issue.origin === 'array' ? `Choose at most ${maximum}` : `Enter ${maximum} or less`;
    }
    case 'invalid_format':
      return issue.format === 'email' ? 'Enter an email address' : 'Check this value';
    default:
      return 'Check this value';
  }
}

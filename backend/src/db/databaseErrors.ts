import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

/**
 * SQLSTATE classes: connection exception, invalid authorization, missing database, insufficient
 * resources, object not in prerequisite state, operator intervention.
 */
const UNAVAILABLE_CODE_PATTERN = /^(08|28|3D|53|55|57)/;
/** SQLSTATE classes: data exception, integrity constraint violation, program limit exceeded. */
const DATA_ERROR_CODE_PATTERN = /^(22|23|54)/;

export class ConnectionError extends Error {
  constructor(cause: unknown) {
    // A refusal on several addresses is an AggregateError that has a code but no message.
    const { message, code } = cause as NodeJS.ErrnoException;
    super(`Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}`, { cause });
  }
}

export function isDatabaseFailure(error: unknown): boolean {
  return error instanceof DrizzleQueryError || error instanceof ConnectionError;
}

/** Removes Drizzle's wrapper, whose message lists the statement's parameters, secrets included. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function findServerError(error: unknown): DatabaseError | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof DatabaseError ? cause : undefined;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const code = findServerError(error)?.code;
  return isDatabaseFailure(error) && (code === undefined || UNAVAILABLE_CODE_PATTERN.test(code));
}

export function isDataError(error: unknown): boolean {
  return DATA_ERROR_CODE_PATTERN.test(findServerError(error)?.code ?? '');
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return findServerError(error)?.constraint === constraintName;
}

import { unwrapQueryError } from './db/databaseErrors';

/** Ends a command-line program with the message of `error`. */
export function exitWithError(error: unknown): never {
  const cause = unwrapQueryError(error);
  console.error(cause instanceof Error ? cause.message : cause);
  process.exit(1);
}

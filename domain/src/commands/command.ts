import type { LabState } from '../state';
import type { ChangeSet } from '../sync';

export interface CommandContext {
  userId: string;
  /** The device's current timestamp. */
  now: string;
  generateId: () => string;
}

export interface CommandSuccess<Value> {
  ok: true;
  /** Saved together and applied in order; the server accepts or rejects each on its own. */
  changeSets: ChangeSet[];
  /** What the caller needs next, such as the ID of a new record. */
  value: Value;
}

export interface CommandFailure<ErrorCode extends string> {
  ok: false;
  errorCode: ErrorCode;
}

export type CommandResult<ErrorCode extends string, Value = undefined> =
  CommandSuccess<Value> | CommandFailure<ErrorCode>;

/**
 * Checks one user action against what the device can see. Schemas, permissions and references are
 * checked afterwards, by `applyChangeSet`.
 */
export type Command<Input, ErrorCode extends string, Value = undefined> = (
  state: LabState,
  input: Input,
  context: CommandContext,
) => CommandResult<ErrorCode, Value>;

/** Drops the change sets that have no entries. */
export function createSuccess(changeSets: ChangeSet[]): CommandSuccess<undefined>;
export function createSuccess<Value>(changeSets: ChangeSet[], value: Value): CommandSuccess<Value>;
export function createSuccess(changeSets: ChangeSet[], value?: unknown): CommandSuccess<unknown> {
  return {
    ok: true,
    changeSets: changeSets.filter(({ records, events }) => records.length + events.length > 0),
    value,
  };
}

export function createFailure<ErrorCode extends string>(
  errorCode: ErrorCode,
): CommandFailure<ErrorCode> {
  return { ok: false, errorCode };
}

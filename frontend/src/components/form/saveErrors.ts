import type { SaveErrorCode } from '@/store';

/** What the user reads for an error code: beside `field` if the form has it, else above Save. */
export interface ErrorMessage {
  message: string;
  field?: string;
}

/** The messages for a command's own error codes. */
export type ErrorMessages<ErrorCode extends string> = Record<
  Exclude<ErrorCode, SaveErrorCode>,
  ErrorMessage
>;

export const SAVE_ERROR_MESSAGES: Record<SaveErrorCode, string> = {
  storageFailed: 'Could not save on this device. Free up some storage space, then try again.',
  forbidden: 'Your role does not allow this change.',
  staleVersion: 'Someone else changed this first.',
  duplicateEvent: 'This was already recorded.',
  alreadyVoided: 'This entry was already voided.',
  transferClosed: 'This transfer was already completed or cancelled.',
  recordInUse: 'It is still in use, so it cannot be removed.',
  tanksOutsideRack: 'Some tanks would be outside the rack.',
  labNotEmpty: 'This lab already has records.',
  lastAdmin: 'The lab needs at least one active admin.',
  changeTooLarge: 'This involves too many tanks to save at once. Split it into smaller parts.',
  invalidEntry: 'One of the values is not valid.',
  missingReference: 'It refers to something that is not in this lab.',
  ancestryCycle: 'A stock cannot be its own ancestor.',
};

export function getErrorMessage(
  errorCode: string,
  errorMessages: Partial<Record<string, ErrorMessage>>,
): ErrorMessage {
  return errorMessages[errorCode] ?? { message: SAVE_ERROR_MESSAGES[errorCode as SaveErrorCode] };
}

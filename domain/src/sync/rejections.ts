export const REJECTION_STATUSES = {
  forbidden: 403,
  staleVersion: 409,
  duplicateEvent: 409,
  alreadyVoided: 409,
  transferClosed: 409,
  recordInUse: 409,
  tanksOutsideRack: 409,
  labNotEmpty: 409,
  lastAdmin: 422,
  invalidEntry: 422,
  missingReference: 422,
  ancestryCycle: 422,
} as const;

export type RejectionCode = keyof typeof REJECTION_STATUSES;

export interface Rejection {
  status: (typeof REJECTION_STATUSES)[RejectionCode];
  code: RejectionCode;
  message: string;
}

/** Thrown by a step of `applyChangeSet`, which returns its `rejection`. */
export class RejectionError extends Error {
  readonly rejection: Rejection;

  constructor(code: RejectionCode, message: string) {
    super(message);
    this.rejection = { status: REJECTION_STATUSES[code], code, message };
  }
}

export function assertEntryValid(condition: boolean, message: string): asserts condition {
  if (!condition) throw new RejectionError('invalidEntry', message);
}

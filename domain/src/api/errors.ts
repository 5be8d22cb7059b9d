import { z } from 'zod';

export const API_ERROR_STATUSES = {
  invalidRequest: 400,
  /** The access token is missing, expired or revoked, or its user is deactivated. */
  unauthorized: 401,
  invalidCredentials: 401,
  invalidRefreshToken: 401,
  /** A sign-in with the correct password of a deactivated user. */
  accountDeactivated: 403,
  forbidden: 403,
  notFound: 404,
  /** An account on this server already has the email address. */
  emailTaken: 409,
  /** A file with this ID exists and has other content. */
  fileConflict: 409,
  /** The server does not have the history that the cursor names, as after a restore. */
  unknownCursor: 410,
  payloadTooLarge: 413,
  unsupportedMediaType: 415,
  notPdf: 415,
  /** The invitation or password-reset code is unknown, used, revoked or expired. */
  invalidCode: 422,
  /** `currentPassword` of a password change is wrong. */
  wrongPassword: 422,
  /** The response has a `Retry-After` header in seconds. */
  rateLimited: 429,
  internalError: 500,
  /** The database does not answer, or the server is shutting down. */
  unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

/** The body of every 4xx and 5xx response. */
export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(API_ERROR_STATUSES) as ApiErrorCode[]),
  message: z.string(),
});

/** Thrown by a server to answer with `code` and its status. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
    this.status = API_ERROR_STATUSES[code];
  }
}

import type { RequestErrorCode } from '@/store';

import { SAVE_ERROR_MESSAGES, type ErrorMessage } from './saveErrors';

const SESSION_ENDED = { message: 'Your session has ended. Sign in again.' };
const REQUEST_NOT_UNDERSTOOD = {
  message: 'The lab server did not understand the request. Check that the app is up to date.',
};

/** What the user reads when a request to the lab server fails. */
export const REQUEST_ERROR_MESSAGES: Record<RequestErrorCode, ErrorMessage> = {
  serverUnreachable: { message: 'Cannot reach lab server' },
  unexpectedResponse: {
    message: 'The answer did not come from a lab server. Check the address and your Wi-Fi sign-in.',
  },
  unavailable: { message: 'The lab server is unavailable. Try again in a moment.' },
  internalError: { message: 'Something went wrong on the lab server. Try again.' },
  rateLimited: { message: 'Too many attempts. Wait a few minutes, then try again.' },
  invalidCredentials: { message: 'Wrong email or password' },
  accountDeactivated: { message: 'This account is deactivated. Ask a lab admin to reactivate it.' },
  unauthorized: SESSION_ENDED,
  invalidRefreshToken: SESSION_ENDED,
  forbidden: { message: SAVE_ERROR_MESSAGES.forbidden },
  emailTaken: { field: 'email', message: 'This email already has an account' },
  invalidCode: { field: 'code', message: 'This code is wrong, used or expired' },
  wrongPassword: { field: 'currentPassword', message: 'Wrong password' },
  notFound: { message: 'The lab server does not have this item.' },
  fileConflict: { message: 'The lab server already has a different copy of this file.' },
  payloadTooLarge: { message: 'This is too large for the lab server.' },
  notPdf: { message: 'This file is not a PDF.' },
  unknownCursor: { message: 'The lab server was restored from a backup. Sync again.' },
  invalidRequest: REQUEST_NOT_UNDERSTOOD,
  unsupportedMediaType: REQUEST_NOT_UNDERSTOOD,
  storageFailed: { message: SAVE_ERROR_MESSAGES.storageFailed },
  newerFormat: { message: 'Update Tankside to open the records on this device.' },
};

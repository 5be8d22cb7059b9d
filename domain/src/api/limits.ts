const MEBIBYTE = 1024 * 1024;

export const MAX_PUSH_CHANGE_SET_COUNT = 1_000;
/** The UTF-8 length of a push's JSON body. */
export const MAX_PUSH_BODY_BYTES = 8 * MEBIBYTE;
/** The UTF-8 length of any other JSON body. The largest is a full lookup. */
export const MAX_JSON_BODY_BYTES = 64 * 1024;
export const MAX_FILE_BYTES = 25 * MEBIBYTE;

export const MAX_PULL_PAGE_SIZE = 5_000;
export const MAX_PULL_TIMEOUT_SECONDS = 10;
export const HISTORY_PAGE_SIZE = 50;

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;

export const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
/** Counted from the last refresh. */
export const REFRESH_TOKEN_LIFETIME_DAYS = 90;
export const INVITATION_LIFETIME_DAYS = 7;
export const PASSWORD_RESET_LIFETIME_MINUTES = 60;

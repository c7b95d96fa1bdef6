/** Text lengths are counted in UTF-16 code units. */
export const MAX_TITLE_LENGTH = 200;
export const MAX_BULLET_TEXT_LENGTH = 10_000;

export const MAX_BULLET_DEPTH = 8;
export const MAX_SORT_KEY_LENGTH = 200;

export const MAX_PHOTOS_PER_BULLET = 10;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

export const MAX_PAGE_RECORD_COUNT = 1000;
/** A page ends once it reaches this size, so that it fits the request timeout on a slow connection. */
export const TARGET_PAGE_BYTES = 300 * 1024;

export const TOMBSTONE_RETENTION_DAYS = 30;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_SIGN_IN_ATTEMPTS = 5;
export const MAX_HOURLY_CODES_PER_EMAIL = 5;
export const MAX_HOURLY_CODES_PER_IP = 60;

export const ACCESS_TOKEN_LIFETIME_MINUTES = 60;
/** Counted from the refresh token's last use. */
export const REFRESH_TOKEN_LIFETIME_DAYS = 180;

export const MAX_JSON_BODY_BYTES = 2 * 1024 * 1024;

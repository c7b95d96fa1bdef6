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

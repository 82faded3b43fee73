export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Their product, in kilograms × baht, stays far below 2^53.
export const MAX_PRICE_THB = 10_000_000;
export const MAX_VOLUME_T = 100_000;

export const DELIVERY_DAYS = 3;

// The privacy notice states these, so changing one needs a new TERMS_VERSION.
export const BID_ATTEMPT_RETENTION_DAYS = 30;
export const NOTICE_RETENTION_DAYS = 180;
export const BACKUP_RETENTION_DAYS = 28;

export const MAX_PHOTO_EDGE_PX = 1600;
export const MAX_PHOTO_BYTES = 1_000_000;
export const MAX_PHOTOS = 5;

export const DEFAULT_PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 100;
export const MAX_ID_LENGTH = 64;

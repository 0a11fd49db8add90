export const MAX_MEMBERS_PER_TRIP = 50;
export const MAX_BILLS_PER_TRIP = 2000;
export const MAX_LINES_PER_BILL = 300;
export const MAX_ADJUSTMENTS_PER_BILL = 10;
export const MAX_QUANTITY = 999;
export const MAX_LINE_TEXT_LENGTH = 200;
export const MAX_MERCHANT_LENGTH = 200;
export const MAX_TRIP_NAME_LENGTH = 60;
export const MAX_MEMBER_NAME_LENGTH = 40;

/** In minor units. A trip's sum of such amounts stays below Number.MAX_SAFE_INTEGER. */
export const MAX_AMOUNT = 999_999_999_999;

export const MAX_PAGES_PER_SCAN = 10;
export const MAX_FILE_BYTES = 10 * 1024 * 1024;
/** For pages that travel with the request. As base64 they fit Cloud Functions' limit of 32 MB. */
export const MAX_INLINE_SCAN_BYTES = 22 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 50_000_000;
export const MAX_FAILED_SCANS_PER_HOUR = 30;

export const FREE_SCAN_COUNT = 3;
export const PACK_SCAN_COUNT = 10;

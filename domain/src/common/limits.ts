export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_QUANTITY = 999;
export const MAX_OWNED_QUANTITY = 99_999;
export const MAX_UNIT_PRICE = '1000000.00';
/** Exceeds the largest possible quote: 2,000 lines × 999 × 1,000,000. */
export const MAX_AMOUNT = '9999999999999.99';
export const MAX_LINES_PER_SALE = 2000;
export const MAX_SALES_PER_INVOICE_WRITE = 500;
export const MAX_JSON_BYTES = 1024 * 1024;
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;
/** Far above what one phone adds to a line, because a conflict joins the photos of several people. */
export const MAX_RETURN_PHOTO_COUNT = 50;
export const MAX_SUGGESTION_COUNT = 3;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;
export const PHOTO_LONG_EDGE_PIXELS = 1600;
export const PHOTO_QUALITY_PERCENT = 70;

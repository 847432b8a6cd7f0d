import type { ReturnLine } from '../returns/returns';
import type { FieldErrors } from './fieldErrors';
import type { RecordValues } from './recordChanges';

/** The HTTP status of every error code that the API returns. */
export const ERROR_STATUSES = {
  malformed_request: 400,
  invalid_credentials: 401,
  unauthenticated: 401,
  disabled: 403,
  password_change_required: 403,
  temporary_password_expired: 403,
  manager_required: 403,
  not_found: 404,
  sale_not_found: 404,
  duplicate_id: 409,
  duplicate_name: 409,
  firm_already_merged: 409,
  item_already_merged: 409,
  duplicate_invoice_number: 409,
  firm_mismatch: 409,
  sale_has_invoice: 409,
  invoice_has_payments: 409,
  invoice_not_deletable: 409,
  no_invoices: 409,
  no_due_date: 409,
  payment_exceeds_unpaid: 409,
  invalid_status: 409,
  lines_locked: 409,
  no_lines: 409,
  quote_changed: 409,
  record_changed: 409,
  approved_amount_changed: 409,
  not_dispatched: 409,
  no_goods: 409,
  no_return_check: 409,
  return_conflict: 409,
  charge_exceeds_loss: 409,
  loading_list_conflict: 409,
  line_has_return_result: 409,
  nothing_dispatched: 409,
  dispatch_proven: 409,
  sale_has_extension: 409,
  request_too_large: 413,
  file_too_large: 413,
  photo_too_large: 413,
  unsupported_file: 415,
  not_a_pdf: 415,
  empty_file: 422,
  validation_failed: 422,
  archive_too_large: 409,
  too_many_lines: 422,
  idempotency_key_reused: 422,
  app_outdated: 426,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  media_unavailable: 503,
  server_busy: 503,
  suggestions_unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  fieldErrors?: FieldErrors;
  /** With return_conflict: the stored value of each stale line. */
  conflictingLines?: ReturnLine[];
  /** With invalid_status and firm_mismatch, for an invoice of several sales: those that it cannot cover or release. */
  conflictingSaleIds?: string[];
  /** With record_changed, quote_changed and approved_amount_changed: the stored value of each field that differs from the expected one. With loading_list_conflict: the stored counts by line id. */
  currentValues?: RecordValues;
  /** With duplicate_name, for a creation and for the rename of an item: the record that has the name. */
  existingId?: string;
}

/** Every API response has this header, which tells it from the answer of a proxy or a Wi-Fi sign-in page. */
export const API_MARKER_HEADER = 'kulis-api';

/** The app's version, such as 1.1.0, in every request. Release 1.0.0 does not send it. */
export const APP_VERSION_HEADER = 'Kulis-App-Version';

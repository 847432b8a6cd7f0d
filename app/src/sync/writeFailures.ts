import {
  ApiError,
  isRejection,
  isSessionError,
  LocalError,
  NetworkError,
} from '../api/errors';
import type { WriteFailure } from './pendingWrite';
import type { RetryReason } from './writeQueueSlice';

/** Attempts start only while the API answers, so this many network errors are specific to the write. */
const MIN_REPORTED_ATTEMPT_COUNT = 3;

/** Returns null for an error that a later attempt may not meet. */
export function getPermanentFailure(error: unknown): WriteFailure | null {
  if (isRejection(error)) {
    return { ...error.body, rejectedAtMs: Date.now() };
  }
  if (error instanceof LocalError && error.code !== 'phone_storage_failed') {
    return { code: error.code, message: error.message };
  }
  return null;
}

/** Returns null for an error that the Offline banner or Sign in already explains. */
export function getRetryReason(
  error: unknown,
  attemptCount: number,
): RetryReason | null {
  if (error instanceof LocalError) {
    return error.code;
  }
  if (error instanceof ApiError) {
    const { code } = error.body;
    return isSessionError(error) ? null : code;
  }
  if (error instanceof NetworkError) {
    return attemptCount >= MIN_REPORTED_ATTEMPT_COUNT ? 'no_response' : null;
  }
  return 'unexpected';
}

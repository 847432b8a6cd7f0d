import type { ErrorBody, ErrorCode } from './apiErrors';
import { FIELD_ERROR_DESCRIPTIONS, type FieldErrors } from './fieldErrors';

/** The server answers a request with body. When a rule throws it on the phone, the pending write has no effect. */
export class RequestError extends Error {
  readonly body: ErrorBody;

  constructor(
    code: ErrorCode,
    message: string,
    details: Omit<ErrorBody, 'code' | 'message'> = {},
  ) {
    super(message);
    this.body = { code, message, ...details };
  }
}

export function createValidationError(fieldErrors: FieldErrors): RequestError {
  const message = Object.entries(fieldErrors)
    .map(([field, code]) => `${field} ${FIELD_ERROR_DESCRIPTIONS[code]}`)
    .join('; ');
  return new RequestError('validation_failed', message, { fieldErrors });
}

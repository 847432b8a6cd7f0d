import {
  ERROR_STATUSES,
  type ErrorBody,
  type ErrorCode,
  FIELD_ERROR_DESCRIPTIONS,
  type FieldErrors,
} from '@kulis/domain';

export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(
    code: ErrorCode,
    message: string,
    details: Omit<ErrorBody, 'code' | 'message'> = {},
  ) {
    super(message);
    this.status = ERROR_STATUSES[code];
    this.body = { code, message, ...details };
  }
}

export function createValidationError(fieldErrors: FieldErrors): ApiError {
  const message = Object.entries(fieldErrors)
    .map(([field, code]) => `${field} ${FIELD_ERROR_DESCRIPTIONS[code]}`)
    .join('; ');
  return new ApiError('validation_failed', message, { fieldErrors });
}

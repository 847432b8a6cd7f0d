import type { ErrorBody } from '@kulis/domain';

/** The API answered with an error status. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.body = body;
  }
}

/** No answer from the API: no connection, a timeout, or a response from something in between. */
export class NetworkError extends Error {}

export type LocalErrorCode =
  | 'phone_storage_failed'
  | 'photo_unreadable'
  | 'file_missing'
  | 'empty_file'
  | 'file_too_large'
  | 'not_a_pdf'
  | 'request_too_large'
  | 'incomplete_document'
  | 'unsent_changes';

/** A failure on the phone that has its own message for the user. */
export class LocalError extends Error {
  readonly code: LocalErrorCode;

  constructor(code: LocalErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function throwStorageError(cause: unknown): never {
  throw new LocalError(
    'phone_storage_failed',
    `Writing to the phone's storage failed: ${String(cause)}`,
    { cause },
  );
}

export function isSessionError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    ['unauthenticated', 'disabled', 'password_change_required'].includes(
      error.body.code,
    )
  );
}

/** A rejection is an answer that sending the same request again would not change. */
export function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    ![408, 426, 429].includes(error.status) &&
    !isSessionError(error)
  );
}

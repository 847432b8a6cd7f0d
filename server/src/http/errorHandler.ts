import type { ErrorRequestHandler } from 'express';
import { DatabaseError } from 'pg';
import type { Logger } from 'pino';

import { ERROR_STATUSES, MAX_JSON_BYTES, RequestError } from '@kulis/domain';

import { convertConstraintError } from './constraintErrors';
import { isDatabaseUnavailableError, isDiskFullError } from './outageErrors';

/** Express and body-parser set status; Node and pg set code. */
type ThrownError = Error & { status?: number; code?: string };

function convertError(error: ThrownError): RequestError {
  if (error instanceof RequestError) {
    return error;
  }
  if (isDiskFullError(error)) {
    return new RequestError(
      'storage_full',
      'The server has no free disk space',
    );
  }
  if (isDatabaseUnavailableError(error)) {
    return new RequestError(
      'database_unavailable',
      'The database is unavailable',
    );
  }
  if (error.status === 413) {
    return new RequestError(
      'request_too_large',
      `The JSON body exceeds ${MAX_JSON_BYTES} bytes (1 MB)`,
    );
  }
  if (error.status !== undefined && error.status >= 400 && error.status < 500) {
    return new RequestError(
      'malformed_request',
      `Malformed request: ${error.message}`,
    );
  }
  const constraintError =
    error instanceof DatabaseError ? convertConstraintError(error) : undefined;
  return (
    constraintError ??
    new RequestError('internal_error', 'Internal server error')
  );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: ThrownError, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    // Work that a disconnect signal stopped has not failed, and no client reads the response.
    if (error.name === 'AbortError' && response.closed) {
      return;
    }
    const { body } = convertError(error);
    const status = ERROR_STATUSES[body.code];
    if (status >= 500 && !(error instanceof RequestError)) {
      // The detail property of a pg error holds row values, so the error object is not logged.
      logger.error(
        {
          method: request.method,
          path: request.path,
          code: error.code,
          stack: error.stack,
        },
        'Request failed',
      );
    }
    response.status(status).json(body);
  };
}

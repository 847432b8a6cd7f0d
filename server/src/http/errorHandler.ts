import type { ErrorRequestHandler } from 'express';
import { DatabaseError } from 'pg';
import type { Logger } from 'pino';

import { MAX_JSON_BYTES } from '@kulis/domain';

import { ApiError } from './apiError';
import { convertConstraintError } from './constraintErrors';
import { isDatabaseUnavailableError, isDiskFullError } from './outageErrors';

/** Express and body-parser set status; Node and pg set code. */
type ThrownError = Error & { status?: number; code?: string };

function convertError(error: ThrownError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isDiskFullError(error)) {
    return new ApiError('storage_full', 'The server has no free disk space');
  }
  if (isDatabaseUnavailableError(error)) {
    return new ApiError('database_unavailable', 'The database is unavailable');
  }
  if (error.status === 413) {
    return new ApiError(
      'request_too_large',
      `The JSON body exceeds ${MAX_JSON_BYTES} bytes (1 MB)`,
    );
  }
  if (error.status !== undefined && error.status >= 400 && error.status < 500) {
    return new ApiError(
      'malformed_request',
      `Malformed request: ${error.message}`,
    );
  }
  const constraintError =
    error instanceof DatabaseError ? convertConstraintError(error) : undefined;
  return (
    constraintError ?? new ApiError('internal_error', 'Internal server error')
  );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: ThrownError, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { status, body } = convertError(error);
    if (status >= 500 && !(error instanceof ApiError)) {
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

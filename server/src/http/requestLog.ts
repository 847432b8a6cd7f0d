import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

import { APP_VERSION_HEADER } from '@kulis/domain';

/** Logs one line per request, with the app's version. Other headers, bodies and query strings can hold secrets and are left out. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('close', () => {
      logger.info(
        {
          method: request.method,
          path: request.path,
          status: response.headersSent ? response.statusCode : undefined,
          durationMs: Math.round(performance.now() - startTime),
          userId: request.user?.id,
          appVersion: request.get(APP_VERSION_HEADER),
        },
        response.writableFinished ? 'Request completed' : 'Request aborted',
      );
    });
    next();
  };
}

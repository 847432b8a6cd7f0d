import express, { type Express } from 'express';
import helmet from 'helmet';

import { API_MARKER_HEADER, RequestError } from '@kulis/domain';

import type { ServerContext } from './context';
import { rejectOutdatedApps } from './http/appVersion';
import { createErrorHandler } from './http/errorHandler';
import { parseJsonBody } from './http/jsonBody';
import { limitPoolBacklog } from './http/poolBacklog';
import { createRequestLog } from './http/requestLog';
import { registerRoutes } from './routes';

export function createApp(context: ServerContext): Express {
  const app = express();
  app.set('trust proxy', context.trustedProxyCount);
  app.disable('etag');
  app.disable('x-powered-by');

  app.use(createRequestLog(context.logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    // Phones are shared, and the HTTP cache of the operating system is not separated by user.
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader(API_MARKER_HEADER, '1');
    next();
  });
  app.use(rejectOutdatedApps(context));
  app.use(limitPoolBacklog(context.pool));
  app.use(parseJsonBody);

  registerRoutes(app.router, context);

  app.use(request => {
    throw new RequestError(
      'not_found',
      `No route matches ${request.method} ${request.path}`,
    );
  });
  app.use(createErrorHandler(context.logger));
  return app;
}

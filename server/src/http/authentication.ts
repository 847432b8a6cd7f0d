import type { NextFunction, Request, RequestHandler, Response } from 'express';

import {
  assertManager,
  RequestError,
  ROLE_HEADER,
  type User,
} from '@kulis/domain';

import type { ServerContext } from '../context';
import { authenticateAccessToken } from '../features/accounts/sessionService';

declare module 'express-serve-static-core' {
  // eslint-disable-next-line @typescript-eslint/no-shadow -- declaration merging needs the same name
  interface Request {
    /** Set by requireAccessToken. */
    user: User;
  }
}

export function requireAccessToken(context: ServerContext): RequestHandler {
  return async (request, response, next) => {
    const accessToken = /^Bearer (\S+)$/i.exec(
      request.headers.authorization ?? '',
    )?.[1];
    if (!accessToken) {
      throw new RequestError(
        'unauthenticated',
        'The Authorization header must hold a Bearer access token',
      );
    }
    request.user = await authenticateAccessToken(context, accessToken);
    response.setHeader(
      ROLE_HEADER,
      request.user.isManager ? 'manager' : 'staff',
    );
    next();
  };
}

export function requirePermanentPassword(
  request: Request,
  _response: Response,
  next: NextFunction,
): void {
  if (request.user.mustChangePassword) {
    throw new RequestError(
      'password_change_required',
      'Replace the temporary password with POST /auth/change-password',
    );
  }
  next();
}

export function requireManager(
  request: Request,
  _response: Response,
  next: NextFunction,
): void {
  assertManager(request.user);
  next();
}

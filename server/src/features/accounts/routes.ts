import type { Router } from 'express';

import {
  loginInputSchema,
  passwordChangeInputSchema,
  refreshTokenInputSchema,
} from '@kulis/domain';

import type { ServerContext } from '../../context';
import { requireAccessToken } from '../../http/authentication';
import { parseInput } from '../../http/input';
import { changePassword, logIn } from './loginService';
import { PasswordRateLimiter } from './passwordRateLimiter';
import { deleteSessionByRefreshToken } from './sessionRepository';
import { refreshSession } from './sessionService';

export function registerAccountRoutes(
  router: Router,
  context: ServerContext,
): void {
  const rateLimiter = new PasswordRateLimiter(context.pool);

  router.post('/auth/login', async (request, response) => {
    const input = parseInput(loginInputSchema, request.body);
    response.json(
      await rateLimiter.runAttempt(request, input.username, () =>
        logIn(context, input),
      ),
    );
  });

  router.post('/auth/refresh', async (request, response) => {
    const { refreshToken } = parseInput(refreshTokenInputSchema, request.body);
    response.json(await refreshSession(context, refreshToken));
  });

  router.post(
    '/auth/change-password',
    requireAccessToken(context),
    async (request, response) => {
      const { user } = request;
      const input = parseInput(passwordChangeInputSchema, request.body);
      response.json(
        await rateLimiter.runAttempt(request, user.username, () =>
          changePassword(context, user, input),
        ),
      );
    },
  );

  router.post(
    '/auth/logout',
    requireAccessToken(context),
    async (request, response) => {
      const { refreshToken } = parseInput(
        refreshTokenInputSchema,
        request.body,
      );
      await deleteSessionByRefreshToken(context.pool, refreshToken);
      response.status(204).end();
    },
  );
}

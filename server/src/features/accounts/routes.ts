import type { Response, Router } from 'express';

import {
  loginInputSchema,
  passwordChangeInputSchema,
  refreshTokenInputSchema,
  type Session,
} from '@kulis/domain';

import type { ServerContext } from '../../context';
import { requireAccessToken } from '../../http/authentication';
import { createDisconnectSignal } from '../../http/disconnectSignal';
import { parseInput } from '../../http/input';
import { assertUncommonPassword } from './commonPasswords';
import { changePassword, logIn } from './loginService';
import { PasswordRateLimiter } from './passwordRateLimiter';
import { deleteSessionByRefreshToken } from './sessionRepository';
import { refreshSession } from './sessionService';

export function registerAccountRoutes(
  router: Router,
  context: ServerContext,
): void {
  const rateLimiter = new PasswordRateLimiter(context);

  /** Queues first, so that server_busy does not count as a failed attempt. */
  async function runPasswordAttempt(
    response: Response,
    username: string,
    attempt: () => Promise<Session>,
  ): Promise<Session> {
    return context.queues.passwordChecks.runTask(
      createDisconnectSignal(response),
      () => rateLimiter.runAttempt(response.req, username, attempt),
    );
  }

  router.post('/auth/login', async (request, response) => {
    const input = parseInput(loginInputSchema, request.body);
    response.json(
      await runPasswordAttempt(response, input.username, () =>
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
      assertUncommonPassword(input.newPassword, user);
      response.json(
        await runPasswordAttempt(response, user.username, () =>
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

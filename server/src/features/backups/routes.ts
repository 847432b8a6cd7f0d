import type { RequestHandler, Router } from 'express';

import { formatRestoreHeader, RESTORE_HEADER } from '@kulis/domain';

import type { ServerContext } from '../../context';
import { requireManager } from '../../http/authentication';
import { selectBackupStatus } from './repository';

export function registerBackupRoutes(
  router: Router,
  context: ServerContext,
): void {
  router.get('/backup-status', requireManager, async (_request, response) => {
    response.json(
      await selectBackupStatus(context.pool, context.clock.getNow()),
    );
  });
}

export function setRestoreHeader({
  lastRestore,
}: ServerContext): RequestHandler {
  return (_request, response, next) => {
    if (lastRestore) {
      response.setHeader(RESTORE_HEADER, formatRestoreHeader(lastRestore));
    }
    next();
  };
}

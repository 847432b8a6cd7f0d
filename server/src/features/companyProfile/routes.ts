import type { Router } from 'express';

import { companyProfileChangesSchema } from '@kulis/domain';

import type { ServerContext } from '../../context';
import { requireManager } from '../../http/authentication';
import { parseInput } from '../../http/input';
import { runWrite } from '../../http/write';
import { assertMediaKind } from '../media/service';
import { getCompanyProfile, updateCompanyProfile } from './repository';

export function registerCompanyProfileRoutes(
  router: Router,
  context: ServerContext,
): void {
  router.get('/company-profile', requireManager, async (_request, response) => {
    response.json(await getCompanyProfile(context.pool));
  });

  router.patch(
    '/company-profile',
    requireManager,
    async (request, response) => {
      const changes = parseInput(companyProfileChangesSchema, request.body);
      const profile = await runWrite(
        context,
        request,
        async ({ client, now }) => {
          await assertMediaKind(client, 'photo', { logoKey: changes.logoKey });
          return updateCompanyProfile(client, changes, now);
        },
      );
      response.json(profile);
    },
  );
}

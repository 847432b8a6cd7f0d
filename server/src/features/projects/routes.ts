import type { Router } from 'express';
import { z } from 'zod';

import { projectChangesSchema, projectListQuerySchema } from '@kulis/domain';

import type { ServerContext } from '../../context';
import { getIdParameter, parseInput } from '../../http/input';
import { buildPage, decodeCursor } from '../../http/pagination';
import { runWrite } from '../../http/write';
import { selectProjects } from './repository';
import { renameProject } from './service';

const sortKeySchema = z.object({ saleNumber: z.int32() });

export function registerProjectRoutes(
  router: Router,
  context: ServerContext,
): void {
  router.get('/projects', async (request, response) => {
    const query = parseInput(projectListQuerySchema, request.query);
    const after = decodeCursor(sortKeySchema, query.cursor);
    const projects = await selectProjects(
      context.pool,
      query,
      after?.saleNumber,
    );
    response.json(
      buildPage(projects, query.limit, ({ saleNumber }) => ({ saleNumber })),
    );
  });

  router.patch('/sales/:saleId/project', async (request, response) => {
    const saleId = getIdParameter(request, 'saleId');
    const changes = parseInput(projectChangesSchema, request.body);
    response.json(
      await runWrite(context, request, write =>
        renameProject(write, saleId, changes),
      ),
    );
  });
}

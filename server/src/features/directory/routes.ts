import type { Router } from 'express';

import { warehouseInputSchema } from '@kulis/domain';

import type { ServerContext } from '../../context';
import { requireManager } from '../../http/authentication';
import { parseInput } from '../../http/input';
import { runWrite } from '../../http/write';
import { selectReferenceData } from './referenceDataRepository';
import { insertWarehouse } from './warehouseRepository';

export function registerDirectoryRoutes(
  router: Router,
  context: ServerContext,
): void {
  router.get('/reference-data', async (_request, response) => {
    const referenceData = await selectReferenceData(context.pool);
    response.json({
      ...referenceData,
      businessTimeZone: context.businessTimeZone,
    });
  });

  router.post('/warehouses', requireManager, async (request, response) => {
    const input = parseInput(warehouseInputSchema, request.body);
    response
      .status(201)
      .json(
        await runWrite(context, request, ({ client }) =>
          insertWarehouse(client, input),
        ),
      );
  });
}

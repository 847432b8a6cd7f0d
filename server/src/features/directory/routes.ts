import type { Router } from 'express';
import { z } from 'zod';

import {
  firmChangesSchema,
  firmInputSchema,
  firmListQuerySchema,
  firmMergeInputSchema,
  idSchema,
  type NamedReference,
  pageQuerySchema,
  warehouseChangesSchema,
  warehouseInputSchema,
} from '@kulis/domain';

import type { ServerContext } from '../../context';
import { requireManager } from '../../http/authentication';
import { getIdParameter, parseInput } from '../../http/input';
import {
  buildPage,
  decodeCursor,
  sortKeyTextSchema,
} from '../../http/pagination';
import { runWrite } from '../../http/write';
import { mergeFirm } from './firmMerge';
import {
  createFirm,
  deleteOrArchiveFirm,
  selectFirms,
  updateFirm,
} from './firmRepository';
import { selectReferenceData } from './referenceDataRepository';
import {
  createWarehouse,
  deleteOrArchiveWarehouse,
  selectWarehouses,
  updateWarehouse,
} from './warehouseRepository';

const sortKeySchema = z.object({ name: sortKeyTextSchema, id: idSchema });

/** Includes the id, because records whose keys collided in a migration can share a name. */
function getSortKey({ name, id }: NamedReference): NamedReference {
  return { name, id };
}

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
  registerWarehouseRoutes(router, context);
  registerFirmRoutes(router, context);
}

function registerWarehouseRoutes(router: Router, context: ServerContext): void {
  router.get('/warehouses', requireManager, async (request, response) => {
    const { cursor, limit } = parseInput(pageQuerySchema, request.query);
    const after = decodeCursor(sortKeySchema, cursor);
    const warehouses = await selectWarehouses(context.pool, after, limit + 1);
    response.json(buildPage(warehouses, limit, getSortKey));
  });

  router.post('/warehouses', requireManager, async (request, response) => {
    const input = parseInput(warehouseInputSchema, request.body);
    const warehouse = await runWrite(context, request, ({ client }) =>
      createWarehouse(client, input),
    );
    response.status(201).json(warehouse);
  });

  router.patch(
    '/warehouses/:warehouseId',
    requireManager,
    async (request, response) => {
      const warehouseId = getIdParameter(request, 'warehouseId');
      const changes = parseInput(warehouseChangesSchema, request.body);
      response.json(
        await runWrite(context, request, ({ client }) =>
          updateWarehouse(client, warehouseId, changes),
        ),
      );
    },
  );

  router.delete(
    '/warehouses/:warehouseId',
    requireManager,
    async (request, response) => {
      const warehouseId = getIdParameter(request, 'warehouseId');
      await runWrite(context, request, ({ client }) =>
        deleteOrArchiveWarehouse(client, warehouseId),
      );
      response.status(204).end();
    },
  );
}

function registerFirmRoutes(router: Router, context: ServerContext): void {
  router.get('/firms', requireManager, async (request, response) => {
    const query = parseInput(firmListQuerySchema, request.query);
    const after = decodeCursor(sortKeySchema, query.cursor);
    const firms = await selectFirms(context.pool, query, after);
    response.json(buildPage(firms, query.limit, getSortKey));
  });

  router.post('/firms', requireManager, async (request, response) => {
    const input = parseInput(firmInputSchema, request.body);
    const firm = await runWrite(context, request, ({ client }) =>
      createFirm(client, input),
    );
    response.status(201).json(firm);
  });

  router.patch('/firms/:firmId', requireManager, async (request, response) => {
    const firmId = getIdParameter(request, 'firmId');
    const changes = parseInput(firmChangesSchema, request.body);
    response.json(
      await runWrite(context, request, ({ client }) =>
        updateFirm(client, firmId, changes),
      ),
    );
  });

  router.post(
    '/firms/:firmId/merge',
    requireManager,
    async (request, response) => {
      const firmId = getIdParameter(request, 'firmId');
      const { targetFirmId } = parseInput(firmMergeInputSchema, request.body);
      response.json(
        await runWrite(context, request, write =>
          mergeFirm(write, firmId, targetFirmId),
        ),
      );
    },
  );

  router.delete('/firms/:firmId', requireManager, async (request, response) => {
    const firmId = getIdParameter(request, 'firmId');
    await runWrite(context, request, ({ client }) =>
      deleteOrArchiveFirm(client, firmId),
    );
    response.status(204).end();
  });
}

import type { Request, Router } from 'express';
import type { PoolClient } from 'pg';

import {
  assertManager,
  availabilityRequestSchema,
  type Item,
  itemChangesSchema,
  itemListQuerySchema,
  itemMergeInputSchema,
  MANAGER_ITEM_SORTS,
  type User,
} from '@kulis/domain';

import type { ServerContext } from '../../context';
import { readSnapshot } from '../../db/transaction';
import { requireManager } from '../../http/authentication';
import { getIdParameter, parseInput } from '../../http/input';
import { buildPageFromKeyedRows, decodeCursor } from '../../http/pagination';
import { runWrite } from '../../http/write';
import { selectItemStocks } from './bookingRepository';
import { mergeItem, removeItemPhoto, updateItem } from './editService';
import { getItemDetail } from './itemDetail';
import { itemSortKeySchema, selectItems } from './listRepository';
import { refreshItems } from './refresh';
import { selectItemIds } from './repository';

export function registerItemRoutes(
  router: Router,
  context: ServerContext,
): void {
  registerReadRoutes(router, context);
  registerEditRoutes(router, context);
}

function redactEarnings<Entry extends Item>(item: Entry, user: User): Entry {
  return user.isManager ? item : { ...item, earnedAmount: undefined };
}

function registerReadRoutes(router: Router, { pool }: ServerContext): void {
  router.get('/items', async (request, response) => {
    const query = parseInput(itemListQuerySchema, request.query);
    if (MANAGER_ITEM_SORTS.includes(query.sort)) {
      assertManager(request.user);
    }
    const after = decodeCursor(itemSortKeySchema, query.cursor);
    await refreshItems(pool);
    const items = await selectItems(pool, query, after);
    response.json(
      buildPageFromKeyedRows(
        items.map(item => redactEarnings(item, request.user)),
        query.limit,
      ),
    );
  });

  router.get('/items/:itemId', async (request, response) => {
    const itemId = getIdParameter(request, 'itemId');
    await refreshItems(pool);
    const item = await readSnapshot(pool, client =>
      getItemDetail(client, itemId),
    );
    response.json(redactEarnings(item, request.user));
  });

  // A read, sent as POST because the names of a sale do not fit in a URL.
  router.post('/items/availability', async (request, response) => {
    const { itemNames } = parseInput(availabilityRequestSchema, request.body);
    await refreshItems(pool);
    const items = await readSnapshot(pool, async client =>
      selectItemStocks(client, await selectItemIds(client, itemNames)),
    );
    response.json({ items });
  });
}

function registerEditRoutes(router: Router, context: ServerContext): void {
  async function runItemWrite(
    request: Request,
    applyWrite: (client: PoolClient, itemId: string) => Promise<Item>,
  ): Promise<Item> {
    const itemId = getIdParameter(request, 'itemId');
    await refreshItems(context.pool);
    return runWrite(context, request, ({ client }) =>
      applyWrite(client, itemId),
    );
  }

  router.patch('/items/:itemId', requireManager, async (request, response) => {
    const changes = parseInput(itemChangesSchema, request.body);
    response.json(
      await runItemWrite(request, (client, itemId) =>
        updateItem(client, itemId, changes),
      ),
    );
  });

  router.post(
    '/items/:itemId/merge',
    requireManager,
    async (request, response) => {
      const input = parseInput(itemMergeInputSchema, request.body);
      response.json(
        await runItemWrite(request, (client, itemId) =>
          mergeItem(client, itemId, input),
        ),
      );
    },
  );

  router.delete(
    '/items/:itemId/photos/:key',
    requireManager,
    async (request, response) => {
      const photoKey = getIdParameter(request, 'key');
      response.json(
        await runItemWrite(request, (client, itemId) =>
          removeItemPhoto(client, itemId, photoKey),
        ),
      );
    },
  );
}

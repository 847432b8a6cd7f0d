import type { Response, Router } from 'express';

import {
  itemNameRequestSchema,
  knownItemsQuerySchema,
  photoSearchRequestSchema,
  returnMatchRequestSchema,
} from '@kulis/domain';

import type { ServerContext } from '../../context';
import { createDisconnectSignal } from '../../http/disconnectSignal';
import { parseInput } from '../../http/input';
import { resolveFirmId } from '../directory/mergedFirmRepository';
import { assertMediaKind } from '../media/service';
import { getSaleHeader } from '../sales/repository';
import { listKnownItems } from './knownItems';

export function registerSuggestionRoutes(
  router: Router,
  { pool, queues, suggestionService }: ServerContext,
): void {
  function runLookup<Result>(
    response: Response,
    lookup: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const signal = createDisconnectSignal(response);
    return queues.suggestions.runTask(signal, () => lookup(signal));
  }

  router.get('/known-items', async (request, response) => {
    const { firmId } = parseInput(knownItemsQuerySchema, request.query);
    const currentFirmId = firmId && (await resolveFirmId(pool, firmId));
    response.json({ items: await listKnownItems(pool, currentFirmId) });
  });

  router.post('/suggest/item-name', async (request, response) => {
    const input = parseInput(itemNameRequestSchema, request.body);
    await assertMediaKind(pool, 'photo', { photoKey: input.photoKey });
    const firmId = input.firmId && (await resolveFirmId(pool, input.firmId));
    const suggestions = await runLookup(response, () =>
      suggestionService.suggestItems({ ...input, firmId }),
    );
    response.json({
      suggestedNames: suggestions.map(suggestion => suggestion.itemName),
      suggestions,
    });
  });

  router.post('/suggest/return-match', async (request, response) => {
    const input = parseInput(returnMatchRequestSchema, request.body);
    await assertMediaKind(pool, 'photo', { photoKey: input.photoKey });
    await getSaleHeader(pool, input.saleId);
    response.json(
      await runLookup(response, signal =>
        suggestionService.matchReturnPhoto(input, signal),
      ),
    );
  });

  router.post('/suggest/sales-by-photo', async (request, response) => {
    const { photoKey } = parseInput(photoSearchRequestSchema, request.body);
    await assertMediaKind(pool, 'photo', { photoKey });
    response.json(
      await runLookup(response, () =>
        suggestionService.findSalesByPhoto(photoKey),
      ),
    );
  });
}

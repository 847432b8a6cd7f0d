import type { Request, RequestHandler, Router } from 'express';
import { z } from 'zod';

import { idSchema, pageQuerySchema, quoteQuerySchema } from '@kulis/domain';

import type { ServerContext } from '../../context';
import {
  findRecordedResponse,
  getIdempotentRequest,
} from '../../http/idempotency';
import { getIdParameter, parseInput } from '../../http/input';
import { buildPage, decodeCursor } from '../../http/pagination';
import { runWrite } from '../../http/write';
import { getSaleHeader } from '../sales/repository';
import { selectQuoteFiles } from './quoteFileRepository';
import { renderQuote, saveQuote } from './quoteService';

const sortKeySchema = z.object({ id: idSchema });

function getSaleId(request: Request): string {
  return getIdParameter(request, 'saleId');
}

/** Rendering precedes runWrite, so a repeat is answered here, before it could render again or be refused. */
function replayRecordedExport(context: ServerContext): RequestHandler {
  return async (request, response, next) => {
    const idempotentRequest = getIdempotentRequest(request);
    const recordedResponse =
      idempotentRequest &&
      (await findRecordedResponse(context.pool, idempotentRequest));
    if (recordedResponse) {
      response.status(201).json(recordedResponse.body);
      return;
    }
    next();
  };
}

export function registerDocumentRoutes(
  router: Router,
  context: ServerContext,
): void {
  const replayExport = replayRecordedExport(context);

  router.post(
    '/sales/:saleId/quote',
    replayExport,
    async (request, response) => {
      const query = parseInput(quoteQuerySchema, request.query);
      const quote = await renderQuote(context, getSaleId(request), query);
      const exportedFile = await runWrite(context, request, write =>
        saveQuote(context, write, quote),
      );
      response.status(201).json(exportedFile);
    },
  );

  router.get('/sales/:saleId/quote-files', async (request, response) => {
    const { cursor, limit } = parseInput(pageQuerySchema, request.query);
    const sale = await getSaleHeader(context.pool, getSaleId(request));
    const files = await selectQuoteFiles(
      context.pool,
      sale.id,
      decodeCursor(sortKeySchema, cursor)?.id,
      limit + 1,
    );
    response.json(buildPage(files, limit, ({ id }) => ({ id })));
  });
}

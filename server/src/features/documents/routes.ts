import type { Request, RequestHandler, Router } from 'express';
import { z } from 'zod';

import {
  documentQuerySchema,
  idSchema,
  pageQuerySchema,
  quoteQuerySchema,
} from '@kulis/domain';

import type { ServerContext } from '../../context';
import { requireManager } from '../../http/authentication';
import { createDisconnectSignal } from '../../http/disconnectSignal';
import {
  findRecordedResponse,
  getIdempotentRequest,
} from '../../http/idempotency';
import { getIdParameter, parseInput } from '../../http/input';
import { buildPage, decodeCursor } from '../../http/pagination';
import { runWrite } from '../../http/write';
import { getSaleHeader } from '../sales/repository';
import { renderReturnReport } from './goodsDocumentService';
import { renderHandoverNote } from './handoverNoteService';
import { registerMonthEndRoutes } from './monthEndRoutes';
import { renderOutstandingReport } from './outstandingReportService';
import { selectQuoteFiles } from './quoteFileRepository';
import { renderQuote, saveQuote } from './quoteService';
import { storeRenderedFile } from './saleDocuments';
import { renderStatement } from './statementService';

const sortKeySchema = z.object({ id: idSchema });

function getSaleId(request: Request): string {
  return getIdParameter(request, 'saleId');
}

/** Rendering precedes runWrite, so a repeat is answered here, before it could render again or be rejected. */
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

/** For a document whose export leaves the sale unchanged. */
function createExportHandler(
  context: ServerContext,
  renderFile: typeof renderHandoverNote,
): RequestHandler {
  return async (request, response) => {
    const { language } = parseInput(documentQuerySchema, request.query);
    const signal = createDisconnectSignal(response);
    const exportedFile = await context.queues.exports.runTask(
      signal,
      async () => {
        const file = await renderFile(context, getSaleId(request), language);
        return runWrite(context, request, write =>
          storeRenderedFile(context, write, file),
        );
      },
    );
    response.status(201).json(exportedFile);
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
      const signal = createDisconnectSignal(response);
      const exportedFile = await context.queues.exports.runTask(
        signal,
        async () => {
          const quote = await renderQuote(context, getSaleId(request), query);
          return runWrite(context, request, write =>
            saveQuote(context, write, quote, signal),
          );
        },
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

  router.post(
    '/sales/:saleId/handover-note',
    replayExport,
    createExportHandler(context, renderHandoverNote),
  );

  router.post(
    '/sales/:saleId/return-report',
    replayExport,
    createExportHandler(context, renderReturnReport),
  );

  router.post(
    '/sales/:saleId/outstanding-report',
    replayExport,
    createExportHandler(context, renderOutstandingReport),
  );

  registerMonthEndRoutes(router, context);

  // Like the workbook, it shows payments and must not be stored as media.
  router.get(
    '/firms/:firmId/statement',
    requireManager,
    async (request, response) => {
      const firmId = getIdParameter(request, 'firmId');
      const { language } = parseInput(documentQuerySchema, request.query);
      const { fileName, content } = await context.queues.exports.runTask(
        createDisconnectSignal(response),
        () => renderStatement(context, firmId, language),
      );
      response.attachment(fileName).send(content);
    },
  );
}

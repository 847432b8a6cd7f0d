import { pipeline } from 'node:stream/promises';

import type { Router } from 'express';

import {
  DOCUMENT_CONTENT_TYPES,
  getInvoiceArchiveFileName,
  getWorkbookFileName,
  workbookQuerySchema,
} from '@kulis/domain';

import type { ServerContext } from '../../context';
import { requireManager } from '../../http/authentication';
import { createDisconnectSignal } from '../../http/disconnectSignal';
import { parseInput } from '../../http/input';
import { acquireTransferSlot } from '../../http/transferSlot';
import {
  assertArchiveSize,
  selectMonthPdfs,
  streamArchive,
} from './invoiceArchive';
import { renderWorkbook } from './workbookService';

/** Every user can read media, so these files go straight into the response. */
export function registerMonthEndRoutes(
  router: Router,
  context: ServerContext,
): void {
  const { pool, queues, mediaStore, logger } = context;

  router.get('/summary/workbook', requireManager, async (request, response) => {
    const query = parseInput(workbookQuerySchema, request.query);
    const content = await queues.exports.runTask(
      createDisconnectSignal(response),
      () => renderWorkbook(context, query),
    );
    response
      .attachment(getWorkbookFileName(query.month, query.language))
      .type(DOCUMENT_CONTENT_TYPES.xlsx)
      .send(content);
  });

  router.get(
    '/summary/invoice-pdfs',
    requireManager,
    async (request, response) => {
      const { month, language } = parseInput(
        workbookQuerySchema,
        request.query,
      );
      const pdfs = await selectMonthPdfs(pool, month);
      assertArchiveSize(pdfs);
      await mediaStore.assertAvailable();
      await acquireTransferSlot(queues.downloads, response);
      response.attachment(getInvoiceArchiveFileName(month, language));
      // After a failure pipeline closes the socket, so the client cannot take a part for the whole.
      await pipeline(streamArchive(mediaStore, pdfs, language), response).catch(
        (error: Error) =>
          logger.warn(
            { month, reason: error.message },
            'Invoice archive interrupted',
          ),
      );
    },
  );
}

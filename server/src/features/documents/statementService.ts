import {
  addMonths,
  getMonth,
  getStatementFileName,
  type Language,
} from '@kulis/domain';

import { getToday, type ServerContext } from '../../context';
import { readSnapshot } from '../../db/transaction';
import { getFirm } from '../directory/firmRepository';
import { resolveFirmId } from '../directory/mergedFirmRepository';
import { readDocumentData, type RenderedFile } from './saleDocuments';
import {
  selectStatementInvoices,
  selectUninvoicedSales,
} from './statementRepository';

/** Includes the current month. */
const STATEMENT_MONTH_COUNT = 12;

export async function renderStatement(
  context: ServerContext,
  firmId: string,
  language: Language,
): Promise<RenderedFile> {
  const today = getToday(context);
  const startDate = `${addMonths(getMonth(today), 1 - STATEMENT_MONTH_COUNT)}-01`;
  const data = await readSnapshot(context.pool, async client => {
    const firm = await getFirm(client, await resolveFirmId(client, firmId));
    return {
      ...(await readDocumentData(context, client, language)),
      firm,
      startDate,
      invoices: await selectStatementInvoices(client, firm.id, startDate),
      uninvoicedSales: await selectUninvoicedSales(client, firm.id),
    };
  });
  return {
    format: 'pdf',
    fileName: getStatementFileName(data.firm.name, today, language),
    content: await context.documentRenderer.render({ type: 'statement', data }),
  };
}

import type { WorkbookQuery } from '@kulis/domain';

import type { ServerContext } from '../../context';
import { readSnapshot } from '../../db/transaction';
import { getSummary } from '../summary/repository';
import { readDocumentData } from './saleDocuments';
import {
  selectMonthExpenses,
  selectMonthInvoices,
  selectMonthSales,
} from './workbookRepository';

export async function renderWorkbook(
  context: ServerContext,
  { month, language }: WorkbookQuery,
): Promise<Buffer> {
  const data = await readSnapshot(context.pool, async client => ({
    ...(await readDocumentData(context, client, language)),
    summary: await getSummary(client, month),
    sales: await selectMonthSales(client, month),
    invoices: await selectMonthInvoices(client, month),
    expenses: await selectMonthExpenses(client, month),
  }));
  return context.documentRenderer.render({ type: 'workbook', data });
}

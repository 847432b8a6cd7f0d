import { move } from 'piscina';

import type { RenderTask } from './documentData';
import { renderHandoverNotePdf } from './pdf/handoverNotePdf';
import { renderOutstandingReportPdf } from './pdf/outstandingReportPdf';
import { renderQuotePdf } from './pdf/quotePdf';
import { renderReturnReportPdf } from './pdf/returnReportPdf';
import { renderStatementPdf } from './pdf/statementPdf';
import { renderQuoteXlsx } from './xlsx/quoteXlsx';
import { renderWorkbookXlsx } from './xlsx/workbookXlsx';

/** Transfers the file: copying 25 MB would block the main thread. */
export default async function runRenderTask(
  task: RenderTask,
): Promise<unknown> {
  return move(await renderDocument(task));
}

function renderDocument(task: RenderTask): Promise<Uint8Array> {
  switch (task.type) {
    case 'quote':
      return task.format === 'pdf'
        ? renderQuotePdf(task.data)
        : renderQuoteXlsx(task.data);
    case 'handoverNote':
      return renderHandoverNotePdf(task.data);
    case 'returnReport':
      return renderReturnReportPdf(task.data);
    case 'outstandingReport':
      return renderOutstandingReportPdf(task.data);
    case 'statement':
      return renderStatementPdf(task.data);
    case 'workbook':
      return renderWorkbookXlsx(task.data);
  }
}

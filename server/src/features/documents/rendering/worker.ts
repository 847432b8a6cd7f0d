import type { RenderTask } from './documentData';
import { renderHandoverNotePdf } from './pdf/handoverNotePdf';
import { renderQuotePdf } from './pdf/quotePdf';
import { renderReturnReportPdf } from './pdf/returnReportPdf';
import { renderQuoteXlsx } from './xlsx/quoteXlsx';
import { renderWorkbookXlsx } from './xlsx/workbookXlsx';

export default function renderDocument(task: RenderTask): Promise<Uint8Array> {
  switch (task.type) {
    case 'quote':
      return task.format === 'pdf'
        ? renderQuotePdf(task.data)
        : renderQuoteXlsx(task.data);
    case 'handoverNote':
      return renderHandoverNotePdf(task.data);
    case 'returnReport':
      return renderReturnReportPdf(task.data);
    case 'workbook':
      return renderWorkbookXlsx(task.data);
  }
}

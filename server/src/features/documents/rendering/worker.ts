import type { RenderTask } from './documentData';
import { renderQuotePdf } from './pdf/quotePdf';
import { renderQuoteXlsx } from './xlsx/quoteXlsx';

export default function renderDocument(task: RenderTask): Promise<Buffer> {
  return task.format === 'pdf'
    ? renderQuotePdf(task.data)
    : renderQuoteXlsx(task.data);
}

import { Zip, ZipPassThrough } from 'fflate';

import {
  buildFileName,
  type IsoMonth,
  type Language,
  RequestError,
} from '@kulis/domain';

import { buildMonthCondition } from '../../db/monthCondition';
import type { Database } from '../../db/pool';
import { INVOICE_ITEM_SOURCE } from '../invoices/listRepository';
import { readIntactFile } from '../media/integrity';
import type { MediaStore } from '../media/mediaStore';
import { LABELS } from './rendering/labels';

/** fflate writes no ZIP64, so an archive must stay below 4 GB. */
const MAX_ARCHIVE_BYTES = 2 * 1024 ** 3;

interface InvoicePdf {
  invoiceNo: string;
  firmName: string;
  key: string;
  contentHash: Buffer;
  byteCount: number;
}

/** In the order of the workbook's Invoices sheet. */
export async function selectMonthPdfs(
  database: Database,
  month: IsoMonth,
): Promise<InvoicePdf[]> {
  const { rows } = await database.query<InvoicePdf>(
    `SELECT invoice_no AS "invoiceNo", firms.name AS "firmName", media.key, content_hash AS "contentHash",
       byte_count AS "byteCount"
     FROM ${INVOICE_ITEM_SOURCE}
     JOIN firms ON firms.id = sales.firm_id
     JOIN media ON media.key = invoices.pdf_key
     WHERE ${buildMonthCondition('invoice_date', '$1')}
     ORDER BY invoice_date, invoice_no`,
    [`${month}-01`],
  );
  return rows;
}

export function assertArchiveSize(pdfs: InvoicePdf[]): void {
  if (pdfs.length === 0) {
    throw new RequestError(
      'no_invoices',
      'No invoice has an invoiceDate in month',
    );
  }
  const byteCount = pdfs.reduce((sum, pdf) => sum + pdf.byteCount, 0);
  if (byteCount > MAX_ARCHIVE_BYTES) {
    throw new RequestError(
      'archive_too_large',
      `The month's PDFs have ${byteCount} bytes; the limit is ${MAX_ARCHIVE_BYTES} (2 GB)`,
    );
  }
}

/** Yields the chunks of a ZIP, holding one PDF in memory at a time. A text file stands for a PDF that is lost. */
export async function* streamArchive(
  mediaStore: MediaStore,
  pdfs: InvoicePdf[],
  language: Language,
): AsyncGenerator<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });
  for (const [index, pdf] of pdfs.entries()) {
    // The position keeps names apart that differ only in punctuation.
    const position = String(index + 1).padStart(3, '0');
    const fileName = buildFileName(
      [position, pdf.invoiceNo, pdf.firmName],
      'pdf',
    );
    const content = await readIntactFile(mediaStore, pdf, 'original');
    const entry = new ZipPassThrough(content ? fileName : `${fileName}.txt`);
    zip.add(entry);
    entry.push(content ?? Buffer.from(LABELS[language].missingPdf), true);
    yield* chunks.splice(0);
  }
  zip.end();
  yield* chunks;
}

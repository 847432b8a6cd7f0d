import { z } from 'zod';

import type { IsoDate, IsoMonth } from '../common/dates';
import { languageSchema, monthSchema } from '../common/fields';
import type { Language } from '../common/language';

export const DOCUMENT_FORMATS = ['pdf', 'xlsx'] as const;
export type DocumentFormat = (typeof DOCUMENT_FORMATS)[number];

export type FileFormat = DocumentFormat | 'zip';

export const DOCUMENT_CONTENT_TYPES: Record<FileFormat, string> = {
  zip: 'application/zip',
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const documentQuerySchema = z.object({
  language: languageSchema.default('en'),
});

export const quoteQuerySchema = documentQuerySchema.extend({
  format: z.enum(DOCUMENT_FORMATS),
  /** Rejects the export, instead of printing the full price, while getStaleOffer finds an offer. */
  rejectStaleOffer: z.stringbool().optional(),
});
export type QuoteQuery = z.output<typeof quoteQuerySchema>;

export const workbookQuerySchema = documentQuerySchema.extend({
  month: monthSchema,
});
export type WorkbookQuery = z.output<typeof workbookQuerySchema>;

export const exportedFileSchema = z.object({
  key: z.uuid(),
  fileName: z.string(),
});
export type ExportedFile = z.output<typeof exportedFileSchema>;

export const quoteFileSchema = z.object({
  id: z.uuid(),
  saleId: z.uuid(),
  format: z.enum(DOCUMENT_FORMATS),
  language: languageSchema,
  revision: z.int(),
  quoteTotal: z.string(),
  /** A file that release 1.0.0 exported has none; it prints quoteTotal. */
  agreedAmount: z.string().nullish(),
  fileKey: z.uuid(),
  fileName: z.string(),
  createdAt: z.iso.datetime(),
});
export type QuoteFile = z.output<typeof quoteFileSchema>;

const MAX_FILE_NAME_PART_LENGTH = 40;

const WORKBOOK_TITLES: Record<Language, string> = {
  en: 'Monthly summary',
  tr: 'Aylık Özet',
};

const STATEMENT_TITLES: Record<Language, string> = {
  en: 'Statement',
  tr: 'Hesap Ekstresi',
};

const INVOICE_ARCHIVE_TITLES: Record<Language, string> = {
  en: 'Invoices',
  tr: 'Faturalar',
};

/** Share sheets pass a file as a URL and mail gateways re-encode names, so only ASCII letters and digits remain. */
function formatFileNamePart(text: string): string {
  return text
    .replace(/ı/g, 'i')
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_FILE_NAME_PART_LENGTH)
    .replace(/^-|-$/g, '');
}

export function buildFileName(parts: string[], format: FileFormat): string {
  const baseName = parts
    .map(formatFileNamePart)
    .filter(part => part !== '')
    .join('_');
  return `${baseName}.${format}`;
}

export function getWorkbookTitle(language: Language): string {
  return WORKBOOK_TITLES[language];
}

export function getWorkbookFileName(
  month: IsoMonth,
  language: Language,
): string {
  return buildFileName([getWorkbookTitle(language), month], 'xlsx');
}

export function getStatementTitle(language: Language): string {
  return STATEMENT_TITLES[language];
}

export function getStatementFileName(
  firmName: string,
  date: IsoDate,
  language: Language,
): string {
  return buildFileName([getStatementTitle(language), firmName, date], 'pdf');
}

export function getInvoiceArchiveFileName(
  month: IsoMonth,
  language: Language,
): string {
  return buildFileName([INVOICE_ARCHIVE_TITLES[language], month], 'zip');
}

import { z } from 'zod';

import { languageSchema, monthSchema } from './fields';

export const DOCUMENT_FORMATS = ['pdf', 'xlsx'] as const;
export type DocumentFormat = (typeof DOCUMENT_FORMATS)[number];

export const DOCUMENT_CONTENT_TYPES: Record<DocumentFormat, string> = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const documentQuerySchema = z.object({
  language: languageSchema.default('en'),
});

export const quoteQuerySchema = documentQuerySchema.extend({
  format: z.enum(DOCUMENT_FORMATS),
});
export type QuoteQuery = z.output<typeof quoteQuerySchema>;

export const workbookQuerySchema = documentQuerySchema.extend({
  month: monthSchema,
});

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
  fileKey: z.uuid(),
  fileName: z.string(),
  createdAt: z.iso.datetime(),
});
export type QuoteFile = z.output<typeof quoteFileSchema>;

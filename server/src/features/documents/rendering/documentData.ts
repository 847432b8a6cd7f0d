import type {
  CompanyProfile,
  DocumentFormat,
  Firm,
  IsoDate,
  Language,
  SaleHeader,
  SaleLine,
} from '@kulis/domain';

/** What every document receives. The worker has no database connection. */
export interface DocumentData {
  language: Language;
  issueDate: IsoDate;
  company: CompanyProfile;
  logoPath: string | null;
}

export interface DocumentLine extends SaleLine {
  photoPath: string | null;
}

export interface SaleDocumentData extends DocumentData {
  sale: SaleHeader;
  firm: Firm;
  lines: DocumentLine[];
}

export interface QuoteData extends SaleDocumentData {
  revision: number;
}

export type RenderTask = {
  type: 'quote';
  format: DocumentFormat;
  data: QuoteData;
};

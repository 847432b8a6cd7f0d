import type {
  CompanyProfile,
  DocumentFormat,
  Expense,
  Firm,
  Handover,
  InvoiceListItem,
  IsoDate,
  Language,
  Money,
  ReturnCheck,
  SaleHeader,
  SaleLine,
  SignedHandover,
  Summary,
} from '@kulis/domain';

/** What every document receives. The worker has no database connection. */
export interface DocumentData {
  language: Language;
  issueDate: IsoDate;
  company: CompanyProfile;
  logoPath: string | null;
}

export interface DocumentLine extends SaleLine {
  /** Starts at 1 and is the same on every document of the sale. */
  lineNumber: number;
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

export interface HandoverNoteData extends SaleDocumentData {
  handover: Handover<SignedHandover>;
  timeZone: string;
  /** Keyed by photo key. */
  photoPaths: Record<string, string | null>;
}

export interface PhotoPaths {
  thumbnailPath: string;
  originalPath: string;
}

export interface ReturnReportData extends SaleDocumentData {
  returnCheck: ReturnCheck;
  checkDate: IsoDate;
  /** The Added items sales, which the handover note lists and this report does not. */
  addedSaleNumbers: number[];
  /** Keyed by sale line id. */
  returnPhotos: Record<string, PhotoPaths[] | undefined>;
}

export interface OutstandingDelivery {
  sale: SaleHeader;
  /** Each with the units that are still out as its quantity. */
  lines: DocumentLine[];
}

/** `sale` is the latest of the deliveries, and `lines` are those of all. */
export interface OutstandingReportData extends SaleDocumentData {
  deliveries: OutstandingDelivery[];
}

export type WorkbookSale = SaleHeader & {
  approvedAmount: Money;
  invoiceNo: string | null;
};

export type WorkbookInvoice = Required<InvoiceListItem> &
  Pick<Firm, 'taxOffice' | 'taxNo'>;

export interface WorkbookData extends DocumentData {
  summary: Summary;
  sales: WorkbookSale[];
  invoices: WorkbookInvoice[];
  expenses: Expense[];
}

export type StatementSale = Pick<
  SaleHeader,
  'saleNumber' | 'projectName' | 'followUpKind' | 'deliveryDate'
> & { approvedAmount: Money };

export interface StatementData extends DocumentData {
  firm: Firm;
  /** Earlier transactions are printed as one balance. */
  startDate: IsoDate;
  invoices: InvoiceListItem[];
  uninvoicedSales: StatementSale[];
}

export type RenderTask =
  | { type: 'quote'; format: DocumentFormat; data: QuoteData }
  | { type: 'handoverNote'; data: HandoverNoteData }
  | { type: 'returnReport'; data: ReturnReportData }
  | { type: 'outstandingReport'; data: OutstandingReportData }
  | { type: 'statement'; data: StatementData }
  | { type: 'workbook'; data: WorkbookData };

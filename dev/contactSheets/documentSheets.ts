import { type Language, LANGUAGES, type SaleDetail } from '@kulis/domain';

import type { TestClient, TestClients } from '../testing/accounts/testUsers';
import { renderPages } from './documentPages';
import {
  createExpenses,
  createLedger,
  createSignedSale,
  returnSale,
} from './documentRecords';
import type { Tile } from './sheet';

interface DocumentExample {
  format: 'pdf' | 'xlsx';
  getPath(sale: SaleDetail): string;
  prepareSale?(clients: TestClients, sale: SaleDetail): Promise<void>;
}

const LINE_COUNTS = [1, 60, 400];

/** In the order of a sale's life, because the documents share their sales. */
const EXAMPLES: Record<string, DocumentExample> = {
  QuotePdf: { format: 'pdf', getPath: ({ id }) => `/sales/${id}/quote` },
  QuoteXlsx: { format: 'xlsx', getPath: ({ id }) => `/sales/${id}/quote` },
  HandoverNote: {
    format: 'pdf',
    getPath: ({ id }) => `/sales/${id}/handover-note`,
  },
  OutstandingReport: {
    format: 'pdf',
    getPath: ({ id }) => `/sales/${id}/outstanding-report`,
  },
  ReturnReport: {
    format: 'pdf',
    getPath: ({ id }) => `/sales/${id}/return-report`,
    prepareSale: returnSale,
  },
  Statement: {
    format: 'pdf',
    getPath: ({ firmId }) => `/firms/${firmId}/statement`,
    prepareSale: createLedger,
  },
  Workbook: {
    format: 'xlsx',
    getPath: ({ deliveryDate }) =>
      `/summary/workbook?month=${deliveryDate.slice(0, 7)}`,
    prepareSale: createExpenses,
  },
};

export const DOCUMENT_SHEET_NAMES = Object.keys(EXAMPLES);

/** A sale's documents are stored as media. The others are the response itself. */
async function downloadDocument(
  client: TestClient,
  path: string,
  query: { format: string; language: Language },
): Promise<Buffer> {
  let request = client.get(path).query(query);
  if (path.startsWith('/sales/')) {
    const { body } = await client.post(path).query(query).expect(201);
    request = client.get(`/media/${body.key}`);
  }
  return (await request.responseType('blob').expect(200)).body;
}

/** Creates a sale for each line count, and returns the function that renders a sheet's rows from them. */
export async function createDocumentCapturer(
  clients: TestClients,
  template: SaleDetail,
  workDirectory: string,
): Promise<(sheetName: string) => Promise<Tile[][]>> {
  const sales: SaleDetail[] = [];
  for (const lineCount of LINE_COUNTS) {
    sales.push(await createSignedSale(clients, template, lineCount));
  }

  return async name => {
    const { format, getPath, prepareSale } = EXAMPLES[name];
    const rows: Tile[][] = [];
    for (const sale of sales) {
      await prepareSale?.(clients, sale);
      for (const language of LANGUAGES) {
        const content = await downloadDocument(
          clients.managerClient,
          getPath(sale),
          { format, language },
        );
        const label = `lines: ${sale.lineCount} · ${language}`;
        rows.push(await renderPages({ label, format, content }, workDirectory));
      }
    }
    return rows;
  };
}

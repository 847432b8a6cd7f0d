import type { Test } from 'supertest';

import {
  buildHandover,
  buildHandoverContent,
  type SaleDetail,
  type SignatureInput,
} from '@kulis/domain';

import type { TestClients } from '../accounts/testUsers';

interface SignatureOptions {
  addedSales?: SaleDetail[];
  terms?: string | null;
}

/** Returns what a phone with this copy of the sale would send. */
export function buildSignatureInput(
  sale: SaleDetail,
  { addedSales = [], terms = null }: SignatureOptions = {},
): SignatureInput {
  const { unsignedLines } = buildHandover({
    sale,
    addedSales,
    signatures: sale.signatures ?? [],
    parentSignatures: [],
  });
  return {
    signerName: 'Truck driver',
    path: 'M120 400L260 120L340 400L480 220L560 380L780 260',
    content: buildHandoverContent(sale, unsignedLines, terms),
  };
}

export function sendSignature(
  server: TestClients,
  sale: SaleDetail,
  input = buildSignatureInput(sale),
): Test {
  return server.staffClient.post(`/sales/${sale.id}/signatures`).send(input);
}

import {
  exportSaleDocument,
  readPdfPages,
} from '@kulis/dev/testing/documents/documentReaders';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

const QUOTE_ROUTE = 'quote?format=pdf';

/** The last line is named Cane. */
function createSale(lineCount, lastNote = null) {
  const line = { itemName: 'Hat', quantity: 1, unitPrice: '5' };
  return createTestSale(server, {
    lines: [
      ...Array(lineCount - 1).fill(line),
      { ...line, itemName: 'Cane', note: lastNote },
    ],
  });
}

function saveTerms(lineCount) {
  return server.managerClient
    .patch('/company-profile')
    .send({ terms: 'Clause\n'.repeat(lineCount) })
    .expect(200);
}

async function readLastPage(sale, route) {
  const pdf = await exportSaleDocument(server, sale.id, route);
  return (await readPdfPages(pdf)).at(-1);
}

// The first page holds about 25 lines of the sale, and a whole page 64 lines of terms.
describe.each([QUOTE_ROUTE, 'handover-note'])('%s', route => {
  test.each([6, 30, 50, 70])(
    'with %i lines of terms the last page has the last line',
    async termsLineCount => {
      await saveTerms(termsLineCount);

      for (const lineCount of [1, 12, 18, 21, 24, 27]) {
        const sale = await createSale(lineCount);

        expect(await readLastPage(sale, route)).toContain('Cane');
      }
    },
  );
});

test('a last line that is split across pages ends on the page of the total', async () => {
  for (let noteLineCount = 104; noteLineCount <= 116; noteLineCount += 2) {
    const sale = await createSale(1, 'Torn\n'.repeat(noteLineCount));

    expect(await readLastPage(sale, QUOTE_ROUTE)).toContain('Torn Torn Total');
  }
});

test('terms that do not fit on the last page precede the table', async () => {
  await saveTerms(70);

  const lastPage = await readLastPage(await createSale(1), QUOTE_ROUTE);

  expect(lastPage).toContain('Clause # Item Qty');
});

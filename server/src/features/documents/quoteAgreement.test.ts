import fc from 'fast-check';

import {
  calculateGroupSubtotal,
  calculateLineTotal,
  calculateQuoteAmounts,
  groupSaleLines,
  hasNamedGroup,
} from '@kulis/domain';
import {
  exportSaleDocument,
  readPdfText,
  readWorkbook,
} from '@kulis/dev/testing/documents/documentReaders';
import { recalculateSheet } from '@kulis/dev/testing/documents/formulaEvaluation';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

const PROPERTY_TIMEOUT_MS = 240_000;

function createAmountArbitrary(minKurus, maxKurus) {
  return fc
    .integer({ min: minKurus, max: maxKurus })
    .map(kurus => (kurus / 100).toFixed(2));
}

const lineArbitrary = fc.record({
  itemName: fc.constant('Kaftan'),
  quantity: fc.integer({ min: 1, max: 999 }),
  unitPrice: fc.oneof(
    createAmountArbitrary(0, 50_000),
    createAmountArbitrary(0, 100_000_000),
  ),
  groupName: fc.constantFrom(null, 'Işık', 'IŞIK', 'Sultan'),
  isService: fc.boolean(),
  note: fc.constantFrom(null, 'Size 38'),
});

const saleArbitrary = fc.record({
  status: fc.constantFrom('Draft', 'Approved'),
  lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 40, size: 'max' }),
  offeredAmount: fc.option(createAmountArbitrary(1, 2_000_000_000)),
  approvedAmount: createAmountArbitrary(1, 2_000_000_000),
});

/** Returns the line totals, subtotals and totals that the sale's screen gets from the domain, from top to bottom. */
function listScreenAmounts(sale, vatRate) {
  const groups = groupSaleLines(sale.lines);
  const { quoteTotal, adjustment, agreedAmount, vat } = calculateQuoteAmounts(
    sale,
    vatRate,
  );
  return [
    ...groups.flatMap(group => [
      ...group.lines.map(({ line }) => calculateLineTotal(line)),
      ...(hasNamedGroup(groups) ? [calculateGroupSubtotal(group)] : []),
    ]),
    quoteTotal,
    ...(adjustment ? [adjustment.amount, agreedAmount] : []),
    ...(vat ? [vat.vatAmount, vat.grandTotal] : []),
  ];
}

/** A unit price is directly followed by its line's total, and is left out. */
function listPdfAmounts(text) {
  return text
    .match(/−?₺[\d,]+\.\d\d(?! ₺)/g)
    .map(amount => amount.replace('−', '-').replace(/[₺,]/g, ''));
}

function listSheetAmounts(sheet) {
  const amounts = [];
  sheet.getColumn('F').eachCell(cell => {
    const value = cell.formula ? cell.result : cell.value;
    if (typeof value === 'number') {
      amounts.push(value.toFixed(2));
    }
  });
  return amounts;
}

test(
  'the screen, the PDF and the cached and recalculated xlsx agree on every amount',
  async () => {
    const vatRateArbitrary = fc.constantFrom(null, '0', '1', '7.5', '10', '20');

    await fc.assert(
      fc.asyncProperty(
        saleArbitrary,
        vatRateArbitrary,
        async (saleOptions, vatRate) => {
          await server.managerClient
            .patch('/company-profile')
            .send({ vatRate })
            .expect(200);
          const sale = await createTestSale(server, saleOptions);
          const expectedAmounts = listScreenAmounts(sale, vatRate);

          const pdf = await exportSaleDocument(
            server,
            sale.id,
            'quote?format=pdf',
          );
          const xlsx = await exportSaleDocument(
            server,
            sale.id,
            'quote?format=xlsx',
          );

          const [sheet] = (await readWorkbook(xlsx)).worksheets;
          expect(listPdfAmounts(await readPdfText(pdf))).toEqual(
            expectedAmounts,
          );
          expect(listSheetAmounts(sheet)).toEqual(expectedAmounts);
          recalculateSheet(sheet);
          expect(listSheetAmounts(sheet)).toEqual(expectedAmounts);
        },
      ),
      { seed: 1, numRuns: 30 },
    );
  },
  PROPERTY_TIMEOUT_MS,
);

import {
  exportSaleDocument,
  listImageRowNumbers,
  listRowValues,
  readPdfText,
  readWorkbook,
} from '@kulis/dev/testing/documents/documentReaders';
import { recalculateSheet } from '@kulis/dev/testing/documents/formulaEvaluation';
import { uploadTestPhoto } from '@kulis/dev/testing/media/mediaFactories';
import {
  advanceSale,
  createTestSale,
} from '@kulis/dev/testing/sales/saleFactories';
import {
  setServerTime,
  setUpTestServer,
} from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

/** The total is 39,950. */
const LINES = [
  { itemName: 'Transport', quantity: 1, unitPrice: '1950', isService: true },
  {
    itemName: 'Kaftan',
    quantity: 2,
    unitPrice: '10000',
    groupName: 'Sultan',
    note: 'Size 38',
  },
  { itemName: 'Sword', quantity: 3, unitPrice: '4000', groupName: 'Guard' },
  { itemName: 'Turban', quantity: 1, unitPrice: '6000', groupName: 'Sultan' },
];

beforeEach(() =>
  server.managerClient.patch('/company-profile').send({ vatRate: '20' }),
);

function createSale(options) {
  return createTestSale(server, {
    lines: LINES,
    offeredAmount: '34000',
    ...options,
  });
}

async function readQuoteText(sale, language = 'en') {
  return readPdfText(
    await exportSaleDocument(
      server,
      sale.id,
      `quote?format=pdf&language=${language}`,
    ),
  );
}

async function readQuoteSheet(sale) {
  const content = await exportSaleDocument(
    server,
    sale.id,
    'quote?format=xlsx',
  );
  return (await readWorkbook(content)).worksheets[0];
}

function exportQuote(sale, query = {}) {
  return server.staffClient
    .post(`/sales/${sale.id}/quote`)
    .query({ format: 'pdf', ...query });
}

function patchSale(sale, changes) {
  return server.staffClient
    .patch(`/sales/${sale.id}`)
    .send(changes)
    .expect(200);
}

function patchLine(sale, changes) {
  return server.staffClient
    .patch(`/sales/${sale.id}/lines/${sale.lines[2].id}`)
    .send(changes)
    .expect(200);
}

test.each([
  [
    'en',
    'Total ₺39,950.00 Discount −₺5,950.00 Agreed amount (excl. VAT) ₺34,000.00 VAT (20%) ₺6,800.00 Grand total ₺40,800.00 Deposit ₺5,000.00',
  ],
  [
    'tr',
    'Toplam ₺39.950,00 İndirim −₺5.950,00 Anlaşılan tutar (KDV hariç) ₺34.000,00 KDV (%20) ₺6.800,00 Genel toplam ₺40.800,00 Depozito ₺5.000,00',
  ],
])(
  'the PDF in %s adds VAT to the offer and prints the deposit apart',
  async (language, expectedText) => {
    const sale = await createSale({ depositAmount: '5000' });

    expect(await readQuoteText(sale, language)).toContain(expectedText);
  },
);

test.each([
  ['33000', 'Discount −₺6,950.00 Agreed amount (excl. VAT) ₺33,000.00'],
  ['40000', 'Surcharge ₺50.00 Agreed amount (excl. VAT) ₺40,000.00'],
  ['39950', 'Total (excl. VAT) ₺39,950.00 VAT (20%) ₺7,990.00'],
])(
  'an approved amount of %s replaces the offer',
  async (approvedAmount, expectedText) => {
    const sale = await createSale({ status: 'Approved', approvedAmount });

    expect(await readQuoteText(sale)).toContain(expectedText);
  },
);

test('the PDF numbers the lines by group, with notes and subtotals', async () => {
  const text = await readQuoteText(await createSale());

  expect(text).toContain(
    [
      'Sultan 1 Kaftan Size 38 2 ₺10,000.00 ₺20,000.00 2 Turban 1 ₺6,000.00 ₺6,000.00 Sultan · Subtotal ₺26,000.00',
      'Guard 3 Sword 3 ₺4,000.00 ₺12,000.00 Guard · Subtotal ₺12,000.00',
      'Other 4 Transport Service 1 ₺1,950.00 ₺1,950.00 Other · Subtotal ₺1,950.00',
    ].join(' '),
  );
});

test("a quote prints the rental's length", async () => {
  const sale = await createSale({ returnDueDate: '2027-02-08' });

  expect(await readQuoteText(sale)).toContain('Rental period: 7 days');
});

test('the xlsx has the groups, the discount and the deposit', async () => {
  const sheet = await readQuoteSheet(
    await createSale({ depositAmount: '5000' }),
  );

  expect(listRowValues(sheet).slice(-19, -1)).toEqual([
    ['Sultan'],
    [1, 'Kaftan\nSize 38', 2, 10000, 20000],
    [2, 'Turban', 1, 6000, 6000],
    ['Subtotal', 26000],
    ['Guard'],
    [3, 'Sword', 3, 4000, 12000],
    ['Subtotal', 12000],
    ['Other'],
    [4, 'Transport\nService', 1, 1950, 1950],
    ['Subtotal', 1950],
    ['Total', 39950],
    ['Discount', -5950],
    ['Agreed amount (excl. VAT)', 34000],
    ['VAT (20%)', 6800],
    ['Grand total', 40800],
    [],
    ['Deposit'],
    ['₺5,000.00'],
  ]);
});

test('a quantity edited in the xlsx changes the grand total', async () => {
  const sheet = await readQuoteSheet(await createSale());
  sheet.getCell(`D${sheet.getColumn('C').values.indexOf('Sword')}`).value = 4;

  recalculateSheet(sheet);

  expect(listRowValues(sheet).at(-1)).toEqual(['Grand total', 45600]);
});

test("a photo is anchored in its line's row below group headings", async () => {
  const photoKey = await uploadTestPhoto(server);
  const sale = await createSale({
    lines: LINES.with(2, { ...LINES[2], photoKey }),
  });

  const content = await exportSaleDocument(
    server,
    sale.id,
    'quote?format=xlsx',
  );

  const [sheet] = (await readWorkbook(content)).worksheets;
  expect(listImageRowNumbers(content)).toEqual([
    sheet.getColumn('C').values.indexOf('Sword'),
  ]);
});

test.each([
  ['offer', sale => patchSale(sale, { offeredAmount: '33000' })],
  ['deposit', sale => patchSale(sale, { depositAmount: '5000' })],
  ['approved amount', sale => advanceSale(server, sale, 'Approved', '33000')],
  ['group', sale => patchLine(sale, { groupName: 'Janissary' })],
  ['note', sale => patchLine(sale, { note: 'Blunt' })],
  ['service', sale => patchLine(sale, { isService: true })],
])('a new %s gives the next revision', async (_, changeSale) => {
  const sale = await createSale();
  await exportQuote(sale).expect(201);
  await changeSale(sale);

  const response = await exportQuote(sale);

  expect(response.body.fileName).toMatch(/^Quote-1-R2_/);
});

test('approving the offered amount keeps the revision and its file', async () => {
  await setServerTime(server, '2027-01-30T09:00:00Z');
  const sale = await createSale();
  const firstResponse = await exportQuote(sale).expect(201);
  await advanceSale(server, sale, 'Approved', '34000');

  const response = await exportQuote(sale);

  expect(response.body).toEqual(firstResponse.body);
});

test('a quote file records its agreed amount', async () => {
  const sale = await createSale();
  await exportQuote(sale).expect(201);

  const response = await server.staffClient.get(
    `/sales/${sale.id}/quote-files`,
  );

  expect(response.body.items).toMatchObject([
    { quoteTotal: '39950.00', agreedAmount: '34000.00' },
  ]);
});

test('rejectStaleOffer rejects an export after a change of lines has cleared the offer', async () => {
  const sale = await createSale();
  await patchLine(sale, { quantity: 1 });

  const response = await exportQuote(sale, { rejectStaleOffer: true });

  expect(response.body.code).toBe('quote_changed');
});

test('a charge that was made in English prints its conditions in the language of the export', async () => {
  const rental = await createTestSale(server, { status: 'OnRent' });
  await server.staffClient
    .patch(`/sales/${rental.id}/return-check`)
    .send({
      lines: [
        {
          saleLineId: rental.lines[1].id,
          returnedQty: 0,
          condition: 'missing',
        },
      ],
    })
    .expect(200);
  const charge = await createTestSale(server, {
    followUp: { parentSaleId: rental.id, kind: 'DamageCharge' },
    lines: [{ itemName: 'Oil lamp (missing)', quantity: 1, unitPrice: '900' }],
  });

  expect(await readQuoteText(charge, 'tr')).toContain('Oil lamp (kayıp)');
});

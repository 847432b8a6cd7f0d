import {
  exportSaleDocument,
  readPdfImages,
  readPdfText,
} from '@kulis/dev/testing/documents/documentReaders';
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

function buildLine(itemName, quantity = 1, fields = {}) {
  return { itemName, quantity, unitPrice: '10', ...fields };
}

function createDelivery(lines, fields = {}) {
  return createTestSale(server, { status: 'OnRent', lines, ...fields });
}

async function exportText(sale) {
  return readPdfText(
    await exportSaleDocument(server, sale.id, 'outstanding-report'),
  );
}

test('the report lists the units that each delivery still has out, the first delivery first', async () => {
  const laterSale = await createDelivery([buildLine('Chair', 3)], {
    deliveryDate: '2027-02-08',
  });
  const { id, lines } = await createDelivery([
    buildLine('Tray'),
    buildLine('Glass', 10),
  ]);
  await server.staffClient
    .patch(`/sales/${id}/return-check`)
    .send({
      lines: [
        { saleLineId: lines[0].id, returnedQty: 1, condition: 'ok' },
        { saleLineId: lines[1].id, returnedQty: 6, condition: null },
      ],
    })
    .expect(200);

  const text = await exportText(laterSale);

  expect(text).toContain(
    '#2 · Delivery: 1 Feb 2027 2 Glass 4 #1 · Delivery: 8 Feb 2027 1 Chair 3',
  );
  expect(text).toContain('Lines 2 Total quantity 7');
});

test.each([
  ['another project', { projectName: 'Spring' }],
  ["another firm's project of the same name", { newFirmName: 'Mavi Yapım' }],
  ['a delivery that has not left', { status: 'Approved' }],
  ['a returned delivery', { status: 'Returned' }],
])('the report leaves out %s', async (_description, fields) => {
  const sale = await createDelivery([buildLine('Chair')]);
  await createDelivery([buildLine('Lantern')], fields);

  expect(await exportText(sale)).not.toContain('Lantern');
});

test('the report leaves out services', async () => {
  const sale = await createDelivery([
    buildLine('Chair'),
    buildLine('Transport', 1, { isService: true }),
  ]);

  expect(await exportText(sale)).not.toContain('Transport');
});

test('the report lists a cancelled delivery whose goods left', async () => {
  const sale = await createDelivery([buildLine('Chair')]);
  await advanceSale(server, sale, 'Cancelled');

  expect(await exportText(sale)).toContain('1 Chair 1');
});

test('an overdue delivery says how late it is', async () => {
  const sale = await createDelivery([buildLine('Chair')], {
    returnDueDate: '2027-02-05',
  });
  await setServerTime(server, '2027-02-16T09:00:00Z');

  expect(await exportText(sale)).toContain(
    'Return due: 5 Feb 2027 · 11 days late',
  );
});

test("the report shows a line's photo", async () => {
  const sale = await createDelivery([
    buildLine('Chair', 1, { photoKey: await uploadTestPhoto(server) }),
  ]);

  const content = await exportSaleDocument(
    server,
    sale.id,
    'outstanding-report',
  );

  expect(await readPdfImages(content)).toHaveLength(1);
});

test('the report of a project with nothing out says so', async () => {
  const sale = await createTestSale(server, { status: 'Returned' });

  expect(await exportText(sale)).toContain('Nothing is still with you.');
});

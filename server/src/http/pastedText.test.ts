import { createTestFirm } from '@kulis/dev/testing/directory/firmFactories';
import { uploadTestPdf } from '@kulis/dev/testing/media/mediaFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

describe.each([
  ['U+FE0D', '\ufe0d'],
  ['U+200C', '\u200c'],
  ['U+061C', '\u061c'],
])('with %s', (_codePoint, character) => {
  test('a firm name selects the existing firm', async () => {
    const firm = await createTestFirm(server, { name: 'Mavi Yapım' });

    const sale = await createTestSale(server, {
      newFirmName: `Mavi Yapım${character}`,
    });

    expect(sale.firmId).toBe(firm.id);
  });

  test('a used invoice number is a duplicate', async () => {
    const { invoice } = await createTestSale(server, { status: 'Invoiced' });
    const sale = await createTestSale(server, { status: 'Approved' });

    const response = await server.managerClient
      .post(`/sales/${sale.id}/invoice`)
      .send({
        invoiceNo: invoice.invoiceNo + character,
        invoiceDate: invoice.invoiceDate,
        amount: '100',
        pdfKey: await uploadTestPdf(server),
      });

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('duplicate_invoice_number');
  });

  test('an otherwise empty name is required', async () => {
    const response = await server.managerClient
      .post('/firms')
      .send({ name: character });

    expect(response.body.fieldErrors).toEqual({ name: 'required' });
  });
});

test('a stored name keeps the joiners of Persian and emoji', async () => {
  await createTestFirm(server, { name: 'فیلم\u200cسازی 👩\u200d🎨' });

  const response = await server.managerClient.get('/firms');

  expect(response.body.items).toMatchObject([
    { name: 'فیلم\u200cسازی 👩\u200d🎨' },
  ]);
});

test('control characters from Word become line breaks or are dropped', async () => {
  const sale = await createTestSale(server, {
    deliveryAddress: 'Deneme Sok. 5\u000bBeykoz',
    lines: [{ itemName: 'Vazo\u001f', quantity: 1, unitPrice: '10' }],
  });

  expect(sale).toMatchObject({
    deliveryAddress: 'Deneme Sok. 5\nBeykoz',
    lines: [{ itemName: 'Vazo' }],
  });
});

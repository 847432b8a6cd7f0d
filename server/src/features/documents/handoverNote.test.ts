import {
  addItems,
  buildLine,
  createRental,
  exportHandoverText,
  setDispatchedQuantity,
  setTerms,
} from '@kulis/dev/testing/documents/handoverRequests';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

describe('an unsigned note', () => {
  test('lists only what left, under the numbers of the quote', async () => {
    const rental = await createRental(server, {
      lines: [
        buildLine('Transport', 1, { isService: true }),
        buildLine('Lamp', 1),
        buildLine('Chair', 5),
      ],
    });
    await setDispatchedQuantity(server, rental, 1, 0);
    await setDispatchedQuantity(server, rental, 2, 4);

    expect(await exportHandoverText(server, rental)).toContain(
      'Checked 3 Chair 4 Lines: 1 · Total quantity: 4',
    );
  });

  test('prints groups, notes and replacement values', async () => {
    const details = {
      groupName: 'Queen',
      note: 'Size 38',
      replacementValue: '4500',
    };
    const rental = await createRental(server, {
      lines: [buildLine('Lamp', 1), buildLine('Gown', 2, details)],
    });

    expect(await exportHandoverText(server, rental)).toContain(
      'Queen 1 Gown Size 38 2 ₺4,500.00 Other 2 Lamp 1 –',
    );
  });

  test('prints the deposit and the terms', async () => {
    await setTerms(server, 'Return clean.');
    const rental = await createRental(server, { depositAmount: '2000' });

    expect(await exportHandoverText(server, rental)).toContain(
      'Deposit ₺2,000.00 Lines: 2 · Total quantity: 6 Terms Return clean.',
    );
  });

  test.each(['Draft', 'OnRent'])(
    'lists added items in status %s',
    async status => {
      const rental = await createRental(server);
      await addItems(server, rental, status);

      expect(await exportHandoverText(server, rental)).toContain(
        '2 Lamp 1 Added items #2 1 Cane 3 Lines: 3 · Total quantity: 9',
      );
    },
  );

  test.each([
    [false, 'Total quantity: 6'],
    [true, 'Total quantity: 9'],
  ])(
    'counts cancelled added items only if they left: %s',
    async (wasDispatched, expectedText) => {
      const rental = await createRental(server);
      const addedSale = await addItems(server, rental, 'OnRent');
      await server.managerClient
        .post(`/sales/${addedSale.id}/cancel`)
        .send({ wasDispatched })
        .expect(200);

      expect(await exportHandoverText(server, rental)).toContain(expectedText);
    },
  );

  test('is rejected for a sale of services alone', async () => {
    const sale = await createTestSale(server, {
      lines: [buildLine('Transport', 1, { isService: true })],
    });

    const response = await server.staffClient.post(
      `/sales/${sale.id}/handover-note`,
    );

    expect(response.body.code).toBe('no_goods');
  });
});

import {
  exportSaleDocument,
  readPdfPages,
  readPdfText,
} from '@kulis/dev/testing/documents/documentReaders';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import {
  buildSignatureInput,
  sendSignature,
} from '@kulis/dev/testing/signatures/signatureFactories';

const server = setUpTestServer();

function buildLine(itemName, quantity, fields = {}) {
  return { itemName, quantity, unitPrice: '10.00', ...fields };
}

function createRental(fields = {}) {
  return createTestSale(server, {
    status: 'OnRent',
    lines: [buildLine('Chair', 5), buildLine('Lamp', 1)],
    ...fields,
  });
}

function addItems(rental, status = 'Draft') {
  return createTestSale(server, {
    status,
    followUp: { parentSaleId: rental.id, kind: 'AddItems' },
    lines: [buildLine('Cane', 3)],
  });
}

async function setDispatchedQuantity(sale, lineIndex, dispatchedQuantity) {
  const saleLineId = sale.lines[lineIndex].id;
  await server.managerClient
    .put(`/sales/${sale.id}/dispatched-quantities`)
    .send({ lines: [{ saleLineId, dispatchedQuantity }] })
    .expect(200);
  return fetchSale(server, sale.id);
}

function setTerms(terms) {
  return server.managerClient.patch('/company-profile').send({ terms });
}

async function exportText(sale) {
  return readPdfText(
    await exportSaleDocument(server, sale.id, 'handover-note'),
  );
}

describe('an unsigned note', () => {
  test('lists only what left, under the numbers of the quote', async () => {
    const rental = await createRental({
      lines: [
        buildLine('Transport', 1, { isService: true }),
        buildLine('Lamp', 1),
        buildLine('Chair', 5),
      ],
    });
    await setDispatchedQuantity(rental, 1, 0);
    await setDispatchedQuantity(rental, 2, 4);

    expect(await exportText(rental)).toContain(
      'Checked 3 Chair 4 Lines: 1 · Total quantity: 4',
    );
  });

  test('prints groups, notes and replacement values', async () => {
    const details = {
      groupName: 'Queen',
      note: 'Size 38',
      replacementValue: '4500',
    };
    const rental = await createRental({
      lines: [buildLine('Lamp', 1), buildLine('Gown', 2, details)],
    });

    expect(await exportText(rental)).toContain(
      'Queen 1 Gown Size 38 2 ₺4,500.00 Other 2 Lamp 1 –',
    );
  });

  test('prints the deposit and the terms', async () => {
    await setTerms('Return clean.');
    const rental = await createRental({ depositAmount: '2000' });

    expect(await exportText(rental)).toContain(
      'Deposit ₺2,000.00 Lines: 2 · Total quantity: 6 Terms Return clean.',
    );
  });

  test.each(['Draft', 'OnRent'])(
    'lists added items in status %s',
    async status => {
      const rental = await createRental();
      await addItems(rental, status);

      expect(await exportText(rental)).toContain(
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
      const rental = await createRental();
      const addedSale = await addItems(rental, 'OnRent');
      await server.managerClient
        .post(`/sales/${addedSale.id}/cancel`)
        .send({ wasDispatched })
        .expect(200);

      expect(await exportText(rental)).toContain(expectedText);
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

describe('a signed note', () => {
  test('has the time of signing in the business time zone, also a day later', async () => {
    server.clock.setNow('2027-01-06T09:00:00Z');
    const rental = await createRental();
    await sendSignature(server, rental, {
      ...buildSignatureInput(rental),
      occurredAt: '2027-01-05T06:30:00Z',
    });

    expect(await exportText(rental)).toContain(
      'Full name: Truck driver Date: 5 Jan 2027, 09:30',
    );
  });

  test('keeps the terms, dates and deposit that the phone showed', async () => {
    const rental = await createRental({
      returnDueDate: '2027-02-03',
      depositAmount: '2000',
    });
    const input = buildSignatureInput(rental, { terms: 'Old terms.' });
    await setTerms('New terms.');
    await server.managerClient
      .patch(`/sales/${rental.id}`)
      .send({ returnDueDate: '2027-02-20', depositAmount: '9000' })
      .expect(200);

    await sendSignature(server, rental, input);

    expect(await exportText(rental)).toMatch(
      /Return due: 3 Feb 2027 .* Deposit ₺2,000.00 .* Terms Old terms\. The items/,
    );
  });

  test('does not move the signature to the new firm of its sale', async () => {
    const rental = await createRental();
    await sendSignature(server, rental);

    await server.managerClient
      .patch(`/sales/${rental.id}`)
      .send({ newFirmName: 'Gölge Yapım' })
      .expect(200);

    expect(await exportText(rental)).toContain('Received by Işık Film');
  });

  test('keeps a signed quantity that the loading list has lowered, and reports the correction', async () => {
    const rental = await createRental();
    await setDispatchedQuantity(rental, 0, 4);

    await sendSignature(server, rental);

    expect(await exportText(rental)).toMatch(
      /Corrected after signing .* Signed for Went out 1 Chair 5 4 Signed for by .* Qty 1 Chair 5 2 Lamp 1/,
    );
  });

  test('lists an item that was added later as not signed for', async () => {
    const rental = await createRental();
    await sendSignature(server, rental);

    await addItems(rental);

    expect(await exportText(rental)).toMatch(
      /Total quantity: 6 .* Not signed for .* Checked Added items #2 1 Cane 3 Lines: 1/,
    );
  });

  test('gives a second truck its own signature for the rest', async () => {
    const rental = await createRental();
    await sendSignature(server, await setDispatchedQuantity(rental, 0, 2));

    await sendSignature(server, await setDispatchedQuantity(rental, 0, 5));

    const text = await exportText(rental);
    expect(text.match(/Chair \d|Not signed|Corrected|repeats/g)).toEqual([
      'Chair 2',
      'Chair 3',
    ]);
  });

  test('does not add up the same units signed for on two phones', async () => {
    const rental = await createRental();
    const firstTruck = await setDispatchedQuantity(rental, 0, 2);
    await sendSignature(server, firstTruck);
    await sendSignature(server, firstTruck);

    await setDispatchedQuantity(rental, 0, 5);

    expect(await exportText(rental)).toMatch(
      /Chair 2 .* This signature repeats .* Chair 2 .* Not signed for .* Chair 3 Lines: 1/,
    );
  });

  test('keeps the signed lines of added items that were deleted', async () => {
    const rental = await createRental();
    const addedSale = await addItems(rental);
    const input = buildSignatureInput(rental, { addedSales: [addedSale] });
    await server.staffClient.delete(`/sales/${addedSale.id}`).expect(204);

    await sendSignature(server, rental, input);

    expect(await exportText(rental)).toMatch(
      /Went out Added items #2 1 Cane 3 0 Signed for by .* Added items #2 1 Cane 3/,
    );
  });

  test("of added items prints the parent's signature that covers them", async () => {
    const rental = await createRental();
    const addedSale = await addItems(rental);
    const input = buildSignatureInput(rental, { addedSales: [addedSale] });
    await sendSignature(server, rental, input);

    const text = await exportText(addedSale);

    expect(text.match(/Signed for by|Not signed|Corrected/g)).toEqual([
      'Signed for by',
    ]);
  });

  test('covers the added items of added items, on both notes', async () => {
    const rental = await createRental();
    const addedSale = await addItems(rental, 'OnRent');
    const addedSales = [addedSale, await addItems(addedSale)];
    await sendSignature(
      server,
      rental,
      buildSignatureInput(rental, { addedSales }),
    );

    const text = `${await exportText(rental)} ${await exportText(addedSale)}`;

    expect(text.match(/Signed for by|Not signed|Corrected/g)).toEqual([
      'Signed for by',
      'Signed for by',
    ]);
  });

  test('of a cancelled sale says so and keeps the signature', async () => {
    const rental = await createRental();
    await server.managerClient
      .post(`/sales/${rental.id}/cancel`)
      .send({ wasDispatched: false });

    await sendSignature(server, rental);

    expect(await exportText(rental)).toMatch(
      /^Handover Note \(CANCELLED\) .* Signed for by Truck driver/,
    );
  });

  test('has the signature on the page of its last line', async () => {
    for (const lineCount of [18, 22, 26, 30]) {
      const rental = await createRental({
        lines: Array.from({ length: lineCount }, () => buildLine('Chair', 1)),
      });
      await sendSignature(server, rental);
      await addItems(rental);

      const pages = await readPdfPages(
        await exportSaleDocument(server, rental.id, 'handover-note'),
      );

      expect(
        pages.find(page => page.includes('Full name: Truck driver')),
      ).toContain(`${lineCount} Chair 1`);
    }
  });
});

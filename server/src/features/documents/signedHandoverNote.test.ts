import {
  exportSaleDocument,
  readPdfPages,
} from '@kulis/dev/testing/documents/documentReaders';
import {
  addItems,
  buildLine,
  createRental,
  exportHandoverText,
  setDispatchedQuantity,
  setTerms,
} from '@kulis/dev/testing/documents/handoverRequests';
import {
  setServerTime,
  setUpTestServer,
} from '@kulis/dev/testing/server/testServer';
import {
  buildSignatureInput,
  sendSignature,
} from '@kulis/dev/testing/signatures/signatureFactories';

const server = setUpTestServer();

describe('a signed note', () => {
  test('has the time of signing in the business time zone, also a day later', async () => {
    await setServerTime(server, '2027-01-06T09:00:00Z');
    const rental = await createRental(server);
    await sendSignature(server, rental, {
      ...buildSignatureInput(rental),
      occurredAt: '2027-01-05T06:30:00Z',
    });

    expect(await exportHandoverText(server, rental)).toContain(
      'Full name: Truck driver Date: 5 Jan 2027, 09:30',
    );
  });

  test('keeps the terms, dates and deposit that the phone showed', async () => {
    const rental = await createRental(server, {
      returnDueDate: '2027-02-03',
      depositAmount: '2000',
    });
    const input = buildSignatureInput(rental, { terms: 'Old terms.' });
    await setTerms(server, 'New terms.');
    await server.managerClient
      .patch(`/sales/${rental.id}`)
      .send({ returnDueDate: '2027-02-20', depositAmount: '9000' })
      .expect(200);

    await sendSignature(server, rental, input);

    expect(await exportHandoverText(server, rental)).toMatch(
      /Return due: 3 Feb 2027 .* Deposit ₺2,000.00 .* Terms Old terms\. The items/,
    );
  });

  test('does not move the signature to the new firm of its sale', async () => {
    const rental = await createRental(server);
    await sendSignature(server, rental);

    await server.managerClient
      .patch(`/sales/${rental.id}`)
      .send({ newFirmName: 'Gölge Yapım' })
      .expect(200);

    expect(await exportHandoverText(server, rental)).toContain(
      'Received by Işık Film',
    );
  });

  test('keeps a signed quantity that the loading list has lowered, and reports the correction', async () => {
    const rental = await createRental(server);
    await setDispatchedQuantity(server, rental, 0, 4);

    await sendSignature(server, rental);

    expect(await exportHandoverText(server, rental)).toMatch(
      /Corrected after signing .* Signed for Went out 1 Chair 5 4 Signed for by .* Qty 1 Chair 5 2 Lamp 1/,
    );
  });

  test('lists an item that was added later as not signed for', async () => {
    const rental = await createRental(server);
    await sendSignature(server, rental);

    await addItems(server, rental);

    expect(await exportHandoverText(server, rental)).toMatch(
      /Total quantity: 6 .* Not signed for .* Checked Added items #2 1 Cane 3 Lines: 1/,
    );
  });

  test('gives a second truck its own signature for the rest', async () => {
    const rental = await createRental(server);
    await sendSignature(
      server,
      await setDispatchedQuantity(server, rental, 0, 2),
    );

    await sendSignature(
      server,
      await setDispatchedQuantity(server, rental, 0, 5),
    );

    const text = await exportHandoverText(server, rental);
    expect(text.match(/Chair \d|Not signed|Corrected|repeats/g)).toEqual([
      'Chair 2',
      'Chair 3',
    ]);
  });

  test('does not add up the same units signed for on two phones', async () => {
    const rental = await createRental(server);
    const firstTruck = await setDispatchedQuantity(server, rental, 0, 2);
    await sendSignature(server, firstTruck);
    await sendSignature(server, firstTruck);

    await setDispatchedQuantity(server, rental, 0, 5);

    expect(await exportHandoverText(server, rental)).toMatch(
      /Chair 2 .* This signature repeats .* Chair 2 .* Not signed for .* Chair 3 Lines: 1/,
    );
  });

  test('keeps the signed lines of added items that were deleted', async () => {
    const rental = await createRental(server);
    const addedSale = await addItems(server, rental);
    const input = buildSignatureInput(rental, { addedSales: [addedSale] });
    await server.staffClient.delete(`/sales/${addedSale.id}`).expect(204);

    await sendSignature(server, rental, input);

    expect(await exportHandoverText(server, rental)).toMatch(
      /Went out Added items #2 1 Cane 3 0 Signed for by .* Added items #2 1 Cane 3/,
    );
  });

  test("of added items prints the parent's signature that covers them", async () => {
    const rental = await createRental(server);
    const addedSale = await addItems(server, rental);
    const input = buildSignatureInput(rental, { addedSales: [addedSale] });
    await sendSignature(server, rental, input);

    const text = await exportHandoverText(server, addedSale);

    expect(text.match(/Signed for by|Not signed|Corrected/g)).toEqual([
      'Signed for by',
    ]);
  });

  test('covers the added items of added items, on both notes', async () => {
    const rental = await createRental(server);
    const addedSale = await addItems(server, rental, 'OnRent');
    const addedSales = [addedSale, await addItems(server, addedSale)];
    await sendSignature(
      server,
      rental,
      buildSignatureInput(rental, { addedSales }),
    );

    const text = `${await exportHandoverText(server, rental)} ${await exportHandoverText(server, addedSale)}`;

    expect(text.match(/Signed for by|Not signed|Corrected/g)).toEqual([
      'Signed for by',
      'Signed for by',
    ]);
  });

  test('of a cancelled sale says so and keeps the signature', async () => {
    const rental = await createRental(server);
    await server.managerClient
      .post(`/sales/${rental.id}/cancel`)
      .send({ wasDispatched: false });

    await sendSignature(server, rental);

    expect(await exportHandoverText(server, rental)).toMatch(
      /^Handover Note \(CANCELLED\) .* Signed for by Truck driver/,
    );
  });

  test('has the signature on the page of its last line', async () => {
    for (const lineCount of [18, 22, 26, 30]) {
      const rental = await createRental(server, {
        lines: Array.from({ length: lineCount }, () => buildLine('Chair', 1)),
      });
      await sendSignature(server, rental);
      await addItems(server, rental);

      const pages = await readPdfPages(
        await exportSaleDocument(server, rental.id, 'handover-note'),
      );

      expect(
        pages.find(page => page.includes('Full name: Truck driver')),
      ).toContain(`${lineCount} Chair 1`);
    }
  });
});

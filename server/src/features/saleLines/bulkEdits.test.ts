import { randomUUID } from 'node:crypto';

import { uploadTestPhoto } from '@kulis/dev/testing/media/mediaFactories';
import {
  advanceSale,
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

let sale;
let kaftan;
let helmet;
let transport;
beforeEach(async () => {
  sale = await createTestSale(server, {
    status: 'QuoteSent',
    lines: [
      {
        itemName: 'Kaftan',
        quantity: 2,
        unitPrice: '150.50',
        photoKey: await uploadTestPhoto(server),
        suggestedNames: ['Robe'],
        groupName: 'Sultan',
        note: 'Size 38',
        replacementValue: '4000.00',
      },
      { itemName: 'Helmet', quantity: 1, unitPrice: '99.99' },
      {
        itemName: 'Transport',
        quantity: 1,
        unitPrice: '500.00',
        isService: true,
      },
    ],
  });
  [kaftan, helmet, transport] = sale.lines;
});

function patchLines(edit) {
  return server.staffClient.patch(`/sales/${sale.id}/lines`).send(edit);
}

function deleteLines(lines) {
  return patchLines({
    deletedLines: lines.map(line => ({ saleLineId: line.id })),
  });
}

function restoreLines(lines) {
  return patchLines({
    restoredLines: lines.map(line => ({
      saleLineId: line.id,
      index: line.position,
      line,
    })),
  });
}

test('deleting two lines is one change that reopens a sent quote', async () => {
  const response = await deleteLines([kaftan, transport]);

  expect(response.body).toMatchObject({
    status: 'Draft',
    version: sale.version + 1,
    lineCount: 1,
    serviceLineCount: 0,
    quoteTotal: '99.99',
    coverPhotoKey: null,
  });
});

test('one history event names every deleted line', async () => {
  await deleteLines([kaftan, transport]);

  const response = await server.staffClient.get(`/sales/${sale.id}/history`);

  const [{ type, changes }] = response.body.items;
  expect(type).toBe('LineDeleted');
  expect(changes.filter(change => change.field === 'itemName')).toMatchObject([
    { oldValue: 'Kaftan' },
    { oldValue: 'Transport' },
  ]);
});

test('restored lines have their positions and every field again', async () => {
  await deleteLines([kaftan, transport]);

  await restoreLines([transport, kaftan]).expect(200);

  expect(await fetchSale(server, sale.id)).toMatchObject({
    lines: sale.lines,
    quoteTotal: '900.99',
    serviceLineCount: 1,
    coverPhotoKey: kaftan.photoKey,
  });
});

test('an update sets only the group or the price that it lists', async () => {
  await patchLines({
    updatedLines: [
      { saleLineId: kaftan.id, unitPrice: '127.93' },
      { saleLineId: helmet.id, groupName: ' Guard ' },
    ],
  });

  expect(await fetchSale(server, sale.id)).toMatchObject({
    quoteTotal: '855.85',
    lines: [
      { ...kaftan, unitPrice: '127.93' },
      { ...helmet, groupName: 'Guard' },
      transport,
    ],
  });
});

test('one stale line rejects the whole edit and is named', async () => {
  const response = await patchLines({
    deletedLines: [{ saleLineId: kaftan.id }],
    updatedLines: [
      {
        saleLineId: helmet.id,
        unitPrice: '68.00',
        expectedValues: { unitPrice: '80.00' },
      },
    ],
  });

  expect(response.body).toMatchObject({
    code: 'record_changed',
    currentValues: {
      saleLineId: helmet.id,
      itemName: 'Helmet',
      unitPrice: '99.99',
    },
  });
  expect(await fetchSale(server, sale.id)).toEqual(sale);
});

test('an edit that changes nothing leaves a sent quote sent', async () => {
  await patchLines({
    deletedLines: [{ saleLineId: randomUUID() }],
    updatedLines: [{ saleLineId: kaftan.id, groupName: 'Sultan' }],
  }).expect(200);

  expect(await fetchSale(server, sale.id)).toEqual(sale);
});

test('the lines of another sale are not deleted', async () => {
  const otherSale = await createTestSale(server);

  await deleteLines([helmet, ...otherSale.lines]).expect(200);

  expect(await fetchSale(server, otherSale.id)).toEqual(otherSale);
});

test('the id of a line of another sale cannot be restored', async () => {
  const otherSale = await createTestSale(server);

  expect((await restoreLines(otherSale.lines)).body.code).toBe('duplicate_id');
});

test('an approved sale rejects an edit', async () => {
  await advanceSale(server, sale, 'Approved');

  expect((await deleteLines([helmet])).body.code).toBe('lines_locked');
});

test('a line that is listed twice is rejected', async () => {
  const response = await deleteLines([helmet, helmet]);

  expect(response.body.fieldErrors).toEqual({ body: 'duplicate' });
});

test('an unknown photo of a restored line is reported by its path', async () => {
  const response = await restoreLines([
    { ...helmet, id: randomUUID(), photoKey: randomUUID() },
  ]);

  expect(response.body.fieldErrors).toEqual({
    'restoredLines.0.line.photoKey': 'unknown_reference',
  });
});

test('a restored charge line cannot exceed the loss', async () => {
  const rental = await createTestSale(server, { status: 'Returned' });
  sale = await createTestSale(server, {
    lines: [],
    followUp: { parentSaleId: rental.id, kind: 'DamageCharge' },
  });

  const response = await restoreLines([
    {
      ...helmet,
      id: randomUUID(),
      chargedSaleLineId: rental.lines[0].id,
      chargedCondition: 'missing',
    },
  ]);

  expect(response.body.code).toBe('charge_exceeds_loss');
});

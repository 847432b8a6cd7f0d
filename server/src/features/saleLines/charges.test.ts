import { randomUUID } from 'node:crypto';

import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

let rental;
let chargeLine;
beforeEach(async () => {
  rental = await createTestSale(server, {
    status: 'OnRent',
    lines: [{ itemName: 'Clock', quantity: 3, unitPrice: '100.00' }],
  });
  await saveReturnLine({ returnedQty: 1 });
  chargeLine = {
    itemName: 'Replacement',
    quantity: 2,
    unitPrice: '4000.00',
    chargedSaleLineId: rental.lines[0].id,
    chargedCondition: 'missing',
  };
});

function saveReturnLine(fields) {
  return server.staffClient
    .patch(`/sales/${rental.id}/return-check`)
    .send({
      lines: [{ saleLineId: rental.lines[0].id, condition: 'ok', ...fields }],
    })
    .expect(200);
}

function postFollowUp(lines, kind = 'DamageCharge') {
  const { firmId, warehouseId, projectName, deliveryDate } = rental;
  return server.staffClient.post('/sales').send({
    firmId,
    warehouseId,
    projectName,
    deliveryDate,
    followUp: { parentSaleId: rental.id, kind },
    lines,
  });
}

async function createCharge(lines = [chargeLine]) {
  const response = await postFollowUp(lines).expect(201);
  return fetchSale(server, response.body.id);
}

function patchFirstLine(charge, changes) {
  return server.staffClient
    .patch(`/sales/${charge.id}/lines/${charge.lines[0].id}`)
    .send(changes);
}

test('a renamed charge line keeps its link', async () => {
  const charge = await createCharge();

  await patchFirstLine(charge, { itemName: 'New clock' }).expect(200);

  expect((await fetchSale(server, charge.id)).lines).toMatchObject([
    { chargedSaleLineId: rental.lines[0].id, chargedCondition: 'missing' },
  ]);
});

test.each([
  ['more units than were lost', { quantity: 3 }],
  ['a condition that no unit has', { chargedCondition: 'damaged' }],
  ['a line that the rental does not have', { chargedSaleLineId: randomUUID() }],
])('a charge for %s is rejected', async (_title, fields) => {
  const response = await postFollowUp([{ ...chargeLine, ...fields }]);

  expect([response.status, response.body.code]).toEqual([
    409,
    'charge_exceeds_loss',
  ]);
});

test('of two concurrent charges for the same units, one is rejected', async () => {
  const responses = await Promise.all([
    postFollowUp([chargeLine]),
    postFollowUp([chargeLine]),
  ]);

  expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
});

test('of two concurrent lines for the same units in different charges, one is rejected', async () => {
  const charges = [await createCharge([]), await createCharge([])];

  const responses = await Promise.all(
    charges.map(({ id }) =>
      server.staffClient.post(`/sales/${id}/lines`).send(chargeLine),
    ),
  );

  expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
});

test('the units of a cancelled charge can be charged again', async () => {
  const charge = await createCharge();
  await server.staffClient.post(`/sales/${charge.id}/cancel`).expect(200);

  expect((await postFollowUp([chargeLine])).status).toBe(201);
});

test('a quantity can be raised up to the loss', async () => {
  const charge = await createCharge([{ ...chargeLine, quantity: 1 }]);

  expect((await patchFirstLine(charge, { quantity: 2 })).status).toBe(200);
});

test('a quantity cannot be raised above the loss', async () => {
  const response = await patchFirstLine(await createCharge(), { quantity: 3 });

  expect(response.body.code).toBe('charge_exceeds_loss');
});

test('an overcharged line can be reduced', async () => {
  const charge = await createCharge();
  await saveReturnLine({ returnedQty: 3, expectedVersion: 1 });

  expect((await patchFirstLine(charge, { quantity: 1 })).status).toBe(200);
});

test('a line without the link fields is linked by its name', async () => {
  const charge = await createCharge([
    { itemName: 'Clock (kayıp)', quantity: 2, unitPrice: '0.00' },
  ]);

  expect(charge.lines).toMatchObject([
    { chargedSaleLineId: rental.lines[0].id, chargedCondition: 'missing' },
  ]);
});

test.each(['chargedSaleLineId', 'chargedCondition'])(
  'a link without %s is rejected',
  async field => {
    const response = await postFollowUp([
      { ...chargeLine, [field]: undefined },
    ]);

    expect(response.body.fieldErrors).toEqual({
      [`lines.0.${field}`]: 'required',
    });
  },
);

test('a line of a sale that is not a charge cannot have a link', async () => {
  const response = await postFollowUp([chargeLine], 'AddItems');

  expect(response.body.fieldErrors).toEqual({ chargedSaleLineId: 'invalid' });
});

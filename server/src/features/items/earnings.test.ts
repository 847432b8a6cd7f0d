import {
  createItemSale,
  fetchItems,
  returnFirstLine,
} from '@kulis/dev/testing/items/itemRequests';
import { advanceSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

/** The total is 1,000.00. */
const LINES = [
  { itemName: 'Lamp', quantity: 2, unitPrice: '100.00' },
  { itemName: 'Sofa', quantity: 1, unitPrice: '800.00' },
];

function approveLines(lines, approvedAmount, options = {}) {
  return createItemSale(server, lines, {
    status: 'Approved',
    approvedAmount,
    ...options,
  });
}

async function fetchEarnings() {
  const items = await fetchItems(server);
  return Object.fromEntries(
    items.map(item => [item.itemName, item.earnedAmount]),
  );
}

test('a quote earns nothing', async () => {
  await createItemSale(server, LINES, { status: 'QuoteSent' });

  expect(await fetchEarnings()).toEqual({ Lamp: '0.00', Sofa: '0.00' });
});

test('a discount lowers every share in proportion', async () => {
  await approveLines(LINES, '900.00', { status: 'Invoiced' });

  expect(await fetchEarnings()).toEqual({ Lamp: '180.00', Sofa: '720.00' });
});

test('a service keeps its share', async () => {
  const service = { itemName: 'Sofa', unitPrice: '1000.00', isService: true };

  await approveLines([...LINES, service], '1000.00');

  expect(await fetchEarnings()).toEqual({ Lamp: '100.00', Sofa: '400.00' });
});

test('the units of a sale without prices share equally', async () => {
  await approveLines(
    LINES.map(line => ({ ...line, unitPrice: '0' })),
    '900.00',
  );

  expect(await fetchEarnings()).toEqual({ Lamp: '600.00', Sofa: '300.00' });
});

test('rounded shares add up to the approved amount', async () => {
  await approveLines(['Lamp', 'Sofa', 'Vase'], '100.00');

  expect(await fetchEarnings()).toEqual({
    Lamp: '33.33',
    Sofa: '33.34',
    Vase: '33.33',
  });
});

describe('after a rental of 1,000.00 for 10 days', () => {
  let rental;
  beforeEach(async () => {
    rental = await approveLines(LINES, '1000.00', {
      status: 'OnRent',
      returnDueDate: '2027-02-11',
    });
    await fetchItems(server);
  });

  async function extendRental() {
    const response = await server.managerClient
      .post(`/sales/${rental.id}/extension`)
      .send({ returnDueDate: '2027-02-16', amount: '500.00', isApproved: true })
      .expect(200);
    return response.body.sales.find(sale => sale.followUpKind === 'Extension');
  }

  test('a correction replaces the shares', async () => {
    await server.managerClient
      .put(`/sales/${rental.id}/approval`)
      .send({ approvedAmount: '500.00', expectedApprovedAmount: '1000.00' });

    expect(await fetchEarnings()).toEqual({ Lamp: '100.00', Sofa: '400.00' });
  });

  test('a cancellation removes the shares', async () => {
    await advanceSale(server, rental, 'Cancelled');

    expect(await fetchEarnings()).toEqual({ Lamp: '0.00', Sofa: '0.00' });
  });

  test('a postponement counts the amount once', async () => {
    await server.managerClient
      .post(`/sales/${rental.id}/postponement`)
      .send({ deliveryDate: '2027-03-01' })
      .expect(200);

    expect(await fetchEarnings()).toEqual({ Lamp: '200.00', Sofa: '800.00' });
  });

  test('a damage charge is not an earning', async () => {
    await approveLines(['Sofa'], '5000.00', {
      followUp: { parentSaleId: rental.id, kind: 'DamageCharge' },
    });

    expect(await fetchEarnings()).toEqual({ Lamp: '200.00', Sofa: '800.00' });
  });

  test('an extension is shared by the goods', async () => {
    await extendRental();

    expect(await fetchEarnings()).toEqual({ Lamp: '300.00', Sofa: '1200.00' });
  });

  test('an extension leaves out the goods that are back', async () => {
    await returnFirstLine(server, rental, { returnedQty: 2, condition: 'ok' });

    await extendRental();

    expect(await fetchEarnings()).toEqual({ Lamp: '200.00', Sofa: '1300.00' });
  });

  test('an extension that arrives after the return is shared by all goods', async () => {
    await advanceSale(server, rental, 'Returned');

    await extendRental();

    expect(await fetchEarnings()).toEqual({ Lamp: '300.00', Sofa: '1200.00' });
  });

  test('an added item shares an extension by its price per day', async () => {
    await approveLines(['Vase'], '200.00', {
      status: 'OnRent',
      deliveryDate: '2027-02-09',
      returnDueDate: '2027-02-11',
      followUp: { parentSaleId: rental.id, kind: 'AddItems' },
    });

    await extendRental();

    expect(await fetchEarnings()).toEqual({
      Lamp: '250.00',
      Sofa: '1000.00',
      Vase: '450.00',
    });
  });

  test('cancelling an extension after a later return removes what it added', async () => {
    const extension = await extendRental();
    await returnFirstLine(server, rental, { returnedQty: 2, condition: 'ok' });

    await advanceSale(server, extension, 'Cancelled');

    expect(await fetchEarnings()).toEqual({ Lamp: '200.00', Sofa: '800.00' });
  });
});

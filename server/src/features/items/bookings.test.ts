import { indexBookings, SALE_STATUSES } from '@kulis/domain';
import {
  createItemSale,
  fetchItem,
  patchItem,
  returnFirstLine,
} from '@kulis/dev/testing/items/itemRequests';
import { advanceSale, fetchSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

function rentSofas(options = {}) {
  return createItemSale(server, [{ quantity: 5 }, 'Lamp'], {
    status: 'OnRent',
    ...options,
  });
}

function saveLoadingCount(sale, dispatchedQuantity) {
  return server.staffClient
    .put(`/sales/${sale.id}/dispatched-quantities`)
    .send({ lines: [{ saleLineId: sale.lines[0].id, dispatchedQuantity }] })
    .expect(200);
}

function cancelSale(sale, wasDispatched) {
  return server.managerClient
    .post(`/sales/${sale.id}/cancel`)
    .send({ wasDispatched })
    .expect(200);
}

async function fetchStocks(itemNames) {
  const response = await server.staffClient
    .post('/items/availability')
    .send({ itemNames })
    .expect(200);
  return response.body.items;
}

async function listLocalBookings(sale) {
  return indexBookings([await fetchSale(server, sale.id)]).get('sofa') ?? [];
}

test('the detail says who has the item, and then who has booked it', async () => {
  await rentSofas({ status: 'Approved', newFirmName: 'Perde Yapım' });
  const rental = await rentSofas({ returnDueDate: '2027-02-05' });

  expect((await fetchItem(server, 'Sofa')).bookings).toEqual([
    {
      saleId: rental.id,
      saleNumber: 2,
      firmName: 'Işık Film',
      projectName: 'Winter Tale',
      deliveryDate: '2027-02-01',
      returnDueDate: '2027-02-05',
      isOutstanding: true,
      quantity: 5,
    },
    expect.objectContaining({ firmName: 'Perde Yapım', isOutstanding: false }),
  ]);
});

test.each(SALE_STATUSES)(
  'the server and the phone agree on the bookings of a sale in %s',
  async status => {
    const sale = await rentSofas({ status });

    expect((await fetchItem(server, 'Sofa')).bookings).toEqual(
      await listLocalBookings(sale),
    );
  },
);

describe.each([
  ['a loading count of 3', 3, sale => saveLoadingCount(sale, 3)],
  [
    'the return of 1',
    4,
    sale => returnFirstLine(server, sale, { returnedQty: 1, condition: null }),
  ],
  [
    'the loss of the rest',
    0,
    sale => returnFirstLine(server, sale, { returnedQty: 1, condition: 'ok' }),
  ],
  ['a cancellation after the goods left', 5, sale => cancelSale(sale, true)],
  ['a cancellation before they left', 0, sale => cancelSale(sale, false)],
])(
  'of 5 dispatched units, %s',
  (_description, expectedQuantity, changeSale) => {
    let sale;
    beforeEach(async () => {
      sale = await rentSofas();
      await fetchItem(server, 'Sofa');
      await changeSale(sale);
    });

    test(`leaves ${expectedQuantity} outstanding, as the phone calculates`, async () => {
      expect(await fetchItem(server, 'Sofa')).toMatchObject({
        outstandingQuantity: expectedQuantity,
        bookings: await listLocalBookings(sale),
      });
    });
  },
);

test('an approval books an unpriced line too', async () => {
  const sale = await createItemSale(server, [{ unitPrice: '0' }, 'Lamp'], {
    status: 'QuoteSent',
  });
  await fetchItem(server, 'Sofa');

  await advanceSale(server, sale, 'Approved');

  expect((await fetchItem(server, 'Sofa')).bookings).toMatchObject([
    { quantity: 1 },
  ]);
});

test('a prepaid sale is a booking', async () => {
  await advanceSale(
    server,
    await rentSofas({ status: 'Approved' }),
    'Invoiced',
  );

  expect(await fetchItem(server, 'Sofa')).toMatchObject({
    outstandingQuantity: 0,
    bookings: [{ quantity: 5, isOutstanding: false }],
  });
});

test("a sale's lines under an old and a new name are one booking", async () => {
  await createItemSale(server, ['Couch']);
  await patchItem(server, await fetchItem(server, 'Couch'), {
    itemName: 'Sofa',
    ownedQuantity: 4,
  });
  await createItemSale(server, ['Couch', { quantity: 2 }], {
    status: 'OnRent',
  });

  expect(await fetchStocks(['COUCH', 'sofa', 'Unknown'])).toMatchObject([
    {
      itemName: 'Sofa',
      aliases: ['couch'],
      ownedQuantity: 4,
      bookings: [{ quantity: 3 }],
    },
  ]);
});

describe('lastUsedAt', () => {
  async function fetchLastUse() {
    return (await fetchItem(server, 'Sofa')).lastUsedAt;
  }

  test('is null while units are out', async () => {
    await rentSofas({ status: 'Returned' });
    await rentSofas();

    expect(await fetchLastUse()).toBeNull();
  });

  test('is the time of an early return', async () => {
    const sale = await rentSofas();

    const { body } = await returnFirstLine(server, sale, {
      returnedQty: 5,
      condition: 'ok',
    });

    expect(await fetchLastUse()).toBe(body.returnCheck.checkedAt);
  });

  test.each([
    ['stayed behind', sale => saveLoadingCount(sale, 0)],
    ['was cancelled before it left', sale => cancelSale(sale, false)],
  ])(
    'returns to the earlier rental when the item %s',
    async (_description, changeSale) => {
      const { returnedAt } = await rentSofas({ status: 'Returned' });
      const sale = await rentSofas();
      await fetchLastUse();

      await changeSale(sale);

      expect(await fetchLastUse()).toBe(returnedAt);
    },
  );
});

import {
  advanceSale,
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

function postAction(sale, action, body = {}, client = server.staffClient) {
  return client.post(`/sales/${sale.id}/${action}`).send(body);
}

function putApproval(sale, body, client = server.managerClient) {
  return client.put(`/sales/${sale.id}/approval`).send(body);
}

test.each([
  ['mark-sent', 'QuoteSent'],
  ['mark-sent', 'Approved'],
  ['dispatch', 'OnRent'],
  ['cancel', 'Cancelled'],
])(
  '%s succeeds without a change when the sale is already %s',
  async (action, status) => {
    const sale = await createTestSale(server, { status });

    await postAction(sale, action).expect(200);

    expect(await fetchSale(server, sale.id)).toEqual(sale);
  },
);

describe('mark sent', () => {
  test('a sale without lines is rejected', async () => {
    const sale = await createTestSale(server, { lines: [] });

    const response = await postAction(sale, 'mark-sent');

    expect(response.body.code).toBe('no_lines');
  });

  test('the current total is accepted however it is padded', async () => {
    const sale = await createTestSale(server);

    const response = await postAction(sale, 'mark-sent', {
      expectedQuoteTotal: '400.990',
    });

    expect(response.body.status).toBe('QuoteSent');
  });

  test('a stale total is rejected', async () => {
    const sale = await createTestSale(server);

    const response = await postAction(sale, 'mark-sent', {
      expectedQuoteTotal: '301.00',
    });

    expect(response.body.code).toBe('quote_changed');
  });
});

describe('approval', () => {
  let sale;
  beforeEach(async () => {
    sale = await createTestSale(server, { status: 'QuoteSent' });
  });

  test('the approved amount may differ from the quote', async () => {
    const response = await putApproval(sale, {
      approvedAmount: '350',
      expectedQuoteTotal: '400.99',
    });

    expect(response.body).toMatchObject({
      status: 'Approved',
      approvedAmount: '350.00',
      quoteTotal: '400.99',
    });
  });

  test('the largest amount is stored exactly', async () => {
    const response = await putApproval(sale, {
      approvedAmount: '9999999999999.99',
    });

    expect(response.body.approvedAmount).toBe('9999999999999.99');
  });

  test.each([
    ['', 'required'],
    ['0', 'amount_not_positive'],
    ['-350', 'negative_amount'],
    ['NaN', 'invalid_amount'],
    ['10000000000000', 'amount_too_large'],
  ])(
    'the amount %j is rejected with %s',
    async (approvedAmount, expectedCode) => {
      const response = await putApproval(sale, { approvedAmount });

      expect(response.body.fieldErrors).toEqual({
        approvedAmount: expectedCode,
      });
    },
  );

  test('an approval of a stale total is rejected', async () => {
    const response = await putApproval(sale, {
      approvedAmount: '301',
      expectedQuoteTotal: '301.00',
    });

    expect(response.body.code).toBe('quote_changed');
  });

  test('of two concurrent approvals one is rejected', async () => {
    const responses = await Promise.all(
      ['300', '350'].map(approvedAmount =>
        putApproval(sale, { approvedAmount }),
      ),
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 409,
    ]);
  });
});

describe('correction', () => {
  test('a correction changes the amount and keeps the approval time', async () => {
    const sale = await createTestSale(server, { status: 'OnRent' });

    const response = await putApproval(sale, {
      approvedAmount: '375.5',
      expectedApprovedAmount: '350',
    });

    expect(response.body).toMatchObject({
      approvedAmount: '375.50',
      approvedAt: sale.approvedAt,
    });
  });

  test.each([undefined, '349.99'])(
    'expectedApprovedAmount %s is rejected when 350.00 is stored',
    async expectedApprovedAmount => {
      const sale = await createTestSale(server, { status: 'Approved' });

      const response = await putApproval(sale, {
        approvedAmount: '300',
        expectedApprovedAmount,
      });

      expect(response.body.code).toBe('approved_amount_changed');
    },
  );
});

test('dispatching a prepaid sale keeps it Invoiced', async () => {
  const sale = await createTestSale(server, { status: 'Approved' });
  await advanceSale(server, sale, 'Invoiced');

  const response = await postAction(sale, 'dispatch');

  expect(response.body).toMatchObject({
    status: 'Invoiced',
    dispatchedAt: expect.any(String),
  });
});

describe('cancel', () => {
  test.each([
    ['QuoteSent', 200],
    ['Approved', 403],
    ['Returned', 403],
  ])(
    'staff cancelling a sale in %s get %i',
    async (status, expectedHttpStatus) => {
      const sale = await createTestSale(server, { status });

      await postAction(sale, 'cancel').expect(expectedHttpStatus);
    },
  );

  test.each([
    ['OnRent', true],
    ['OnRent', undefined],
    ['Returned', false],
  ])(
    'a sale in %s stays dispatched with wasDispatched %s',
    async (status, wasDispatched) => {
      const sale = await createTestSale(server, { status });

      const response = await postAction(
        sale,
        'cancel',
        { wasDispatched },
        server.managerClient,
      );

      expect(response.body.dispatchedAt).toBe(sale.dispatchedAt);
    },
  );

  test('a rental whose goods never left is no longer dispatched', async () => {
    const sale = await createTestSale(server, { status: 'OnRent' });

    const response = await postAction(
      sale,
      'cancel',
      { wasDispatched: false },
      server.managerClient,
    );

    expect(response.body.dispatchedAt).toBeNull();
  });
});

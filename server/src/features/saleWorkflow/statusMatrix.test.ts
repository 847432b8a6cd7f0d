import { ERROR_STATUSES, SALE_STATUSES } from '@kulis/domain';
import { uploadTestPdf } from '@kulis/dev/testing/media/mediaFactories';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

function sendRequest(method, sale, subpath, body) {
  return server.managerClient[method](`/sales/${sale.id}${subpath}`).send(body);
}

function keepStatuses(...statuses) {
  return Object.fromEntries(statuses.map(status => [status, status]));
}

const LINE_EDITING = {
  results: { Draft: 'Draft', QuoteSent: 'Draft' },
  errorCode: 'lines_locked',
};

/** results maps each status that accepts the action to the status after it. The others get errorCode. */
const ACTIONS = [
  {
    name: 'editing the header',
    sendAction: sale =>
      sendRequest('patch', sale, '', { contactName: 'Producer' }),
    results: keepStatuses(...SALE_STATUSES),
  },
  {
    name: 'adding a line',
    sendAction: sale =>
      sendRequest('post', sale, '/lines', {
        itemName: 'Fez',
        quantity: 1,
        unitPrice: '10',
      }),
    ...LINE_EDITING,
  },
  {
    name: 'editing a line',
    sendAction: sale =>
      sendRequest('patch', sale, `/lines/${sale.lines[0].id}`, { quantity: 5 }),
    ...LINE_EDITING,
  },
  {
    name: 'deleting a line',
    sendAction: sale =>
      sendRequest('delete', sale, `/lines/${sale.lines[0].id}`),
    ...LINE_EDITING,
  },
  {
    name: 'reordering the lines',
    sendAction: sale =>
      sendRequest('put', sale, '/line-order', {
        saleLineIds: [sale.lines[1].id],
      }),
    ...LINE_EDITING,
  },
  {
    name: 'marking as sent',
    sendAction: sale => sendRequest('post', sale, '/mark-sent'),
    results: {
      Draft: 'QuoteSent',
      ...keepStatuses(
        'QuoteSent',
        'Approved',
        'OnRent',
        'Returned',
        'Invoiced',
      ),
    },
    errorCode: 'invalid_status',
  },
  {
    name: 'exporting the quote',
    sendAction: sale => sendRequest('post', sale, '/quote?format=xlsx'),
    results: { ...keepStatuses(...SALE_STATUSES), Draft: 'QuoteSent' },
  },
  {
    name: 'recording or correcting the approval',
    sendAction: sale =>
      sendRequest('put', sale, '/approval', {
        approvedAmount: '300',
        expectedApprovedAmount: sale.approvedAmount ?? undefined,
      }),
    results: {
      QuoteSent: 'Approved',
      ...keepStatuses('Approved', 'OnRent', 'Returned', 'Invoiced'),
    },
    errorCode: 'invalid_status',
  },
  {
    name: 'dispatching',
    sendAction: sale => sendRequest('post', sale, '/dispatch'),
    results: {
      Approved: 'OnRent',
      ...keepStatuses('OnRent', 'Returned', 'Invoiced'),
    },
    errorCode: 'invalid_status',
  },
  {
    name: 'saving a complete return check',
    sendAction: sale =>
      sendRequest('patch', sale, '/return-check', {
        lines: sale.lines.map(({ id, quantity }) => ({
          saleLineId: id,
          returnedQty: quantity,
          condition: 'ok',
        })),
      }),
    results: { OnRent: 'Returned', ...keepStatuses('Returned', 'Invoiced') },
    errorCode: 'not_dispatched',
  },
  {
    name: 'invoicing',
    sendAction: async sale =>
      sendRequest('post', sale, '/invoice', {
        invoiceNo: '15',
        invoiceDate: '2027-02-15',
        amount: '350',
        pdfKey: await uploadTestPdf(server),
      }),
    results: { Approved: 'Invoiced', Returned: 'Invoiced' },
    errorCode: 'invalid_status',
  },
  {
    name: 'correcting the invoice',
    sendAction: sale =>
      sendRequest('patch', sale, '/invoice', { amount: '300' }),
    results: keepStatuses('Invoiced'),
    errorCode: 'not_found',
  },
  {
    name: 'cancelling',
    sendAction: sale => sendRequest('post', sale, '/cancel'),
    results: {
      Draft: 'Cancelled',
      QuoteSent: 'Cancelled',
      Approved: 'Cancelled',
      OnRent: 'Cancelled',
      Returned: 'Cancelled',
      Cancelled: 'Cancelled',
    },
    errorCode: 'invalid_status',
  },
  {
    name: 'deleting',
    sendAction: sale => sendRequest('delete', sale, ''),
    results: { Draft: 'sale_not_found' },
    errorCode: 'invalid_status',
  },
];

describe.each(ACTIONS)('$name', ({ sendAction, results }) => {
  test.each(Object.entries(results))(
    'in %s results in %s',
    async (status, expectedResult) => {
      const sale = await createTestSale(server, { status });

      const response = await sendAction(sale);

      const { body } = await sendRequest('get', sale, '');
      expect(response.ok).toBe(true);
      expect(body.status ?? body.code).toBe(expectedResult);
    },
  );
});

describe.each(ACTIONS.filter(action => action.errorCode))(
  '$name',
  ({ sendAction, results, errorCode }) => {
    test.each(SALE_STATUSES.filter(status => !results[status]))(
      `in %s is rejected with ${errorCode}`,
      async status => {
        const sale = await createTestSale(server, { status });

        const response = await sendAction(sale);

        expect(response).toMatchObject({
          status: ERROR_STATUSES[errorCode],
          body: { code: errorCode },
        });
        expect(await fetchSale(server, sale.id)).toEqual(sale);
      },
    );
  },
);

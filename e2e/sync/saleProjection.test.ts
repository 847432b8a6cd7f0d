import { randomUUID } from 'node:crypto';

import {
  getDeletionValues,
  planDirectApproval,
  SALE_STATUSES,
} from '@kulis/domain';
import { applySaleWrites } from '@kulis/app/src/features/sales/pendingSale';
import { storeSaleResponse } from '@kulis/app/src/features/sales/saleCache';
import { WRITE_HANDLERS } from '@kulis/app/src/services/writeHandlers';
import { getWriteHandler } from '@kulis/app/src/sync/writeHandler';
import {
  uploadTestPdf,
  uploadTestPhoto,
} from '@kulis/dev/testing/media/mediaFactories';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { buildSignatureInput } from '@kulis/dev/testing/signatures/signatureFactories';
import {
  buildLineAddition,
  buildPendingWrite,
  buildSaleCreation,
} from '@kulis/dev/testing/sync/writeFactories';

const server = setUpTestServer();

const INVOICE = { invoiceDate: '2027-02-05', amount: '350.00' };

function buildReturnSave(sale, results) {
  const lines = results.map((result, index) => ({
    saleLineId: sale.lines[index].id,
    returnedQty: sale.lines[index].quantity,
    condition: 'ok',
    expectedVersion: sale.returnCheck?.lines[index]?.version ?? 0,
    ...result,
  }));
  return { type: 'saveReturnCheck', body: { lines } };
}

async function buildInvoiceCreation(fields) {
  return {
    type: 'createInvoice',
    invoiceId: randomUUID(),
    body: {
      ...INVOICE,
      ...fields,
      invoiceNo: randomUUID(),
      pdfKey: await uploadTestPdf(server),
    },
  };
}

const OPERATION_BUILDERS = {
  'a new address': () => ({
    type: 'updateSale',
    body: { deliveryAddress: 'Stage 2' },
  }),
  'a new delivery date': () => ({
    type: 'updateSale',
    body: { deliveryDate: '2027-03-01' },
  }),
  'a due date before delivery': () => ({
    type: 'updateSale',
    body: { returnDueDate: '2027-01-01' },
  }),
  'a stale rename': () => ({
    type: 'updateSale',
    body: { projectName: 'Pilot', expectedValues: { projectName: 'Old' } },
  }),
  'an offer and a deposit': () => ({
    type: 'savePricing',
    body: { offeredAmount: '340.00', depositAmount: '500.00' },
  }),
  'an offer for another total': () => ({
    type: 'savePricing',
    body: { offeredAmount: '340.00', expectedValues: { quoteTotal: '1.00' } },
  }),
  'the return of no deposit': () => ({
    type: 'saveDepositReturn',
    body: { depositReturnedDate: '2027-02-05' },
  }),
  'a deletion': sale => ({
    type: 'deleteSale',
    expectedValues: getDeletionValues(sale),
  }),
  'a stale deletion': () => ({
    type: 'deleteSale',
    expectedValues: { lineCount: 1 },
  }),
  'a new line': sale => buildLineAddition(sale.id),
  'a new quantity': ({ lines }) => ({
    type: 'updateSaleLine',
    saleLineId: lines[0].id,
    body: { quantity: 5 },
  }),
  'an unchanged quantity': ({ lines }) => ({
    type: 'updateSaleLine',
    saleLineId: lines[0].id,
    body: { quantity: 2 },
  }),
  'a stale quantity': ({ lines }) => ({
    type: 'updateSaleLine',
    saleLineId: lines[0].id,
    body: { quantity: 5, expectedValues: { quantity: 4 } },
  }),
  'a deleted line': ({ lines }) => ({
    type: 'deleteSaleLine',
    saleLineId: lines[1].id,
  }),
  'a stale line deletion': ({ lines }) => ({
    type: 'deleteSaleLine',
    saleLineId: lines[1].id,
    expectedValues: { quantity: 4 },
  }),
  'deleted lines': ({ lines }) => ({
    type: 'deleteSaleLines',
    bulkEditId: randomUUID(),
    body: { deletedLines: lines.map(line => ({ saleLineId: line.id })) },
  }),
  'a restored service': ({ lines }) => ({
    type: 'restoreSaleLines',
    bulkEditId: randomUUID(),
    body: {
      restoredLines: [
        {
          saleLineId: randomUUID(),
          index: 1,
          line: { ...lines[0], isService: true },
        },
      ],
    },
  }),
  'a new group': ({ lines }) => ({
    type: 'regroupSaleLines',
    bulkEditId: randomUUID(),
    body: { updatedLines: [{ saleLineId: lines[1].id, groupName: 'Sultan' }] },
  }),
  'new prices, one of them stale': ({ lines }) => ({
    type: 'repriceSaleLines',
    bulkEditId: randomUUID(),
    body: {
      updatedLines: lines.map(line => ({
        saleLineId: line.id,
        unitPrice: '90.00',
        expectedValues: { unitPrice: '150.50' },
      })),
    },
  }),
  'a new order': ({ lines }) => ({
    type: 'reorderSaleLines',
    body: { saleLineIds: [lines[1].id] },
  }),
  'Mark sent': () => ({
    type: 'markSent',
    body: { expectedQuoteTotal: '400.99' },
  }),
  'a stale Mark sent': () => ({
    type: 'markSent',
    body: { expectedQuoteTotal: '1.00' },
  }),
  'an approval': () => ({
    type: 'saveApproval',
    body: { approvedAmount: '300.00' },
  }),
  'an approval correction': () => ({
    type: 'saveApproval',
    body: { approvedAmount: '300.00', expectedApprovedAmount: '350.00' },
  }),
  'a note': () => ({
    type: 'addSaleNote',
    noteId: randomUUID(),
    body: { text: 'Worn hem' },
  }),
  'the deletion of a deleted note': () => ({
    type: 'deleteSaleNote',
    noteId: randomUUID(),
  }),
  'a signature': sale => ({
    type: 'addSignature',
    signatureId: randomUUID(),
    body: buildSignatureInput(sale),
  }),
  'a dispatch': () => ({ type: 'dispatchSale' }),
  'a cancellation': ({ status }) => ({
    type: 'cancelSale',
    body: { expectedStatus: status },
  }),
  'a cancellation of a quote': () => ({
    type: 'cancelSale',
    body: { expectedStatus: 'QuoteSent' },
  }),
  'a cancellation without dispatch': () => ({
    type: 'cancelSale',
    body: { wasDispatched: false },
  }),
  'a loading count': ({ lines }) => ({
    type: 'saveLoadingList',
    body: { lines: [{ saleLineId: lines[0].id, dispatchedQuantity: 1 }] },
  }),
  'a direct approval': sale => {
    const body = { approvedAmount: '350.00', isDispatched: true };
    return {
      type: 'approveDirectly',
      body,
      plan: planDirectApproval(sale, body),
    };
  },
  'a partial return': sale =>
    buildReturnSave(sale, [{ returnedQty: 1, condition: null }]),
  'a complete return': sale =>
    buildReturnSave(sale, [{}, { condition: 'missing' }]),
  'damage without a note': sale =>
    buildReturnSave(sale, [{ condition: 'damaged' }]),
  'a stale missing line': sale =>
    buildReturnSave(sale, [{ condition: 'missing', expectedVersion: 0 }]),
  'an invoice': () => buildInvoiceCreation({}),
  'an interim invoice': () =>
    buildInvoiceCreation({ isInterim: true, dueDate: '2027-03-05' }),
  'an invoice correction': ({ invoice }) => ({
    type: 'updateInvoice',
    invoiceId: invoice?.id ?? randomUUID(),
    body: { amount: '340.00' },
  }),
};

const SERVER_ASSIGNED_FIELDS = [
  'position',
  'saleNumber',
  'vatRate',
  'chargedSaleLineId',
  'chargedCondition',
];

/** Leaves out what only the server assigns, and reduces each timestamp to whether it is set. */
function normalizeSale(sale) {
  return JSON.parse(
    JSON.stringify(sale && { ...sale, version: undefined }, (field, value) => {
      if (SERVER_ASSIGNED_FIELDS.includes(field)) {
        return undefined;
      }
      return field.endsWith('At') ? value !== null : value;
    }),
  );
}

/** Returns the phone's projection of the operation, and the server's sale after it. */
async function runOnBothSides(sale, operation, username) {
  const projectedSale = applySaleWrites(
    sale,
    [buildPendingWrite(operation)],
    server[username],
  );
  const { method, path, query, body } = getWriteHandler(
    WRITE_HANDLERS,
    operation,
  ).buildRequest(operation);
  await server[`${username}Client`]
    [method.toLowerCase()](path)
    .query(query ?? {})
    .send(body);
  const response = await server.staffClient.get(`/sales/${operation.saleId}`);
  return {
    projectedSale: normalizeSale(projectedSale),
    serverSale: normalizeSale(response.ok ? response.body : null),
  };
}

describe.each(SALE_STATUSES)('for status %s', status => {
  test.each(['staff', 'manager'])(
    'the phone projects every operation of %s as the server applies it',
    async username => {
      const projectedSales = {};
      const serverSales = {};

      for (const [name, buildOperation] of Object.entries(OPERATION_BUILDERS)) {
        const sale = await createTestSale(server, { status });
        const operation = { saleId: sale.id, ...(await buildOperation(sale)) };
        const results = await runOnBothSides(sale, operation, username);
        projectedSales[name] = results.projectedSale;
        serverSales[name] = results.serverSale;
      }

      expect(projectedSales).toEqual(serverSales);
    },
  );
});

test('the table has every type of operation on an existing sale', async () => {
  const sale = await createTestSale(server);
  const operations = await Promise.all(
    Object.values(OPERATION_BUILDERS).map(buildOperation =>
      buildOperation(sale),
    ),
  );

  const untestedTypes = Object.entries(WRITE_HANDLERS)
    .filter(
      ([type, handler]) =>
        handler.storeResponse === storeSaleResponse &&
        !operations.some(operation => operation.type === type),
    )
    .map(([type]) => type);

  expect(untestedTypes).toEqual(['createSale']);
});

test('a new sale is projected as the server creates it', async () => {
  const { firmId, warehouseId } = await createTestSale(server);
  const creation = buildSaleCreation(warehouseId);
  const line = {
    id: randomUUID(),
    itemName: 'Cane',
    quantity: 3,
    unitPrice: '0.35',
    photoKey: await uploadTestPhoto(server),
  };

  const { projectedSale, serverSale } = await runOnBothSides(
    null,
    { ...creation, body: { ...creation.body, firmId, lines: [line] } },
    'staff',
  );

  expect(projectedSale).toEqual(serverSale);
});

test('a stale ok return keeps the stored note on both sides', async () => {
  const rental = await createTestSale(server, { status: 'OnRent' });
  const saleId = rental.id;
  await runOnBothSides(
    rental,
    { saleId, ...buildReturnSave(rental, [{ note: 'In crate 2' }]) },
    'manager',
  );
  const staleSave = { saleId, ...buildReturnSave(rental, [{ note: null }]) };

  const { projectedSale, serverSale } = await runOnBothSides(
    await fetchSale(server, saleId),
    staleSave,
    'staff',
  );

  expect(projectedSale.returnCheck.lines).toMatchObject([
    { note: 'In crate 2', version: 2 },
  ]);
  expect(projectedSale).toEqual(serverSale);
});

test.each([
  ['a deletion', saleLineId => ({ type: 'deleteSaleLine', saleLineId })],
  [
    'a change of group',
    saleLineId => ({
      type: 'updateSaleLine',
      saleLineId,
      body: { groupName: 'Guard' },
    }),
  ],
  [
    'a bulk deletion',
    saleLineId => ({
      type: 'deleteSaleLines',
      bulkEditId: randomUUID(),
      body: { deletedLines: [{ saleLineId }] },
    }),
  ],
])(
  "%s of a group's first line keeps the group first on both sides",
  async (_name, buildOperation) => {
    const sale = await createTestSale(server, {
      lines: ['Sultan', 'Guard', 'Sultan'].map(groupName => ({
        itemName: 'Kaftan',
        quantity: 1,
        unitPrice: '10.00',
        groupName,
      })),
    });
    const operation = { saleId: sale.id, ...buildOperation(sale.lines[0].id) };

    const { projectedSale, serverSale } = await runOnBothSides(
      sale,
      operation,
      'staff',
    );

    expect(serverSale.lines[0].id).toBe(sale.lines[2].id);
    expect(projectedSale).toEqual(serverSale);
  },
);

import type { SaleDetail } from '@kulis/domain';
import {
  buildReturnCheck,
  buildSale,
  STAFF_USER,
  TIMESTAMP,
} from '@kulis/dev/testing/sales/saleFixtures';
import {
  buildPendingWrite,
  buildSaleCreation,
} from '@kulis/dev/testing/sync/writeFactories';

import type { SaleOperation } from './operations';
import { applySaleWrites } from './pendingSale';

const saleId = 'sale-1';
const NEW_LINE = { itemName: 'Top hat', quantity: 3, unitPrice: '19.99' };
const INVOICE = {
  invoiceNo: 'A-1',
  invoiceDate: '2027-02-05',
  amount: '350.00',
  pdfKey: 'pdf-1',
};
const ON_RENT = { status: 'OnRent', dispatchedAt: TIMESTAMP } as const;
const LINE_ADDITION: SaleOperation = {
  type: 'addSaleLine',
  saleId,
  saleLineId: 'line-3',
  body: { ...NEW_LINE, photoKey: 'photo-1' },
};

function buildReturnOperation(
  saleLineId: string,
  returnedQty: number,
): SaleOperation {
  return {
    type: 'saveReturnCheck',
    saleId,
    body: {
      lines: [{ saleLineId, returnedQty, condition: 'ok', expectedVersion: 0 }],
    },
  };
}

function applyOperations(
  sale: SaleDetail | null,
  ...operations: SaleOperation[]
) {
  return applySaleWrites(
    sale,
    operations.map(operation => buildPendingWrite(operation)),
    { ...STAFF_USER, isManager: true },
  );
}

test('a pending creation is a Draft without a number', () => {
  const creation = { ...buildSaleCreation('warehouse-1'), saleId };
  creation.body.lines = [{ ...NEW_LINE, id: 'line-1' }];

  expect(applyOperations(null, creation)).toMatchObject({
    status: 'Draft',
    saleNumber: null,
    firmName: 'Işık Film',
    quoteTotal: '59.97',
  });
});

test('an added line updates the count, the total and the cover photo', () => {
  expect(applyOperations(buildSale(), LINE_ADDITION)).toMatchObject({
    lineCount: 3,
    quoteTotal: '460.96',
    coverPhotoKey: 'photo-1',
  });
});

test('a line change moves a QuoteSent sale back to Draft', () => {
  const sale = buildSale({ status: 'QuoteSent' });

  expect(applyOperations(sale, LINE_ADDITION)?.status).toBe('Draft');
});

test('a line change has no effect on a sale that was approved meanwhile', () => {
  const sale = buildSale({ status: 'Approved' });

  expect(applyOperations(sale, LINE_ADDITION)).toEqual(sale);
});

test('pending writes take a Draft all the way to Invoiced', () => {
  const sale = applyOperations(
    buildSale(),
    { type: 'markSent', saleId, body: {} },
    { type: 'saveApproval', saleId, body: { approvedAmount: '350.00' } },
    { type: 'dispatchSale', saleId },
    buildReturnOperation('line-1', 2),
    buildReturnOperation('line-2', 1),
    { type: 'createInvoice', saleId, invoiceId: 'invoice-1', body: INVOICE },
  );

  expect(sale).toMatchObject({
    status: 'Invoiced',
    approvedAmount: '350.00',
    dispatchedAt: expect.any(String),
    returnedAt: expect.any(String),
    invoice: { invoiceNo: 'A-1' },
  });
});

test('a partial return check leaves the sale on rent', () => {
  const sale = applyOperations(
    buildSale(ON_RENT),
    buildReturnOperation('line-1', 2),
  );

  expect(sale).toMatchObject({
    status: 'OnRent',
    returnCheck: { complete: false },
  });
});

test.each([
  ['clears the dispatch', null, null],
  [
    'keeps a dispatch that a return check proves',
    buildReturnCheck(),
    TIMESTAMP,
  ],
])(
  'cancelling with wasDispatched false %s',
  (_title, returnCheck, dispatchedAt) => {
    const sale = applyOperations(buildSale({ ...ON_RENT, returnCheck }), {
      type: 'cancelSale',
      saleId,
      body: { wasDispatched: false },
    });

    expect(sale).toMatchObject({ status: 'Cancelled', dispatchedAt });
  },
);

test('a pending deletion removes the sale', () => {
  expect(
    applyOperations(buildSale(), { type: 'deleteSale', saleId }),
  ).toBeNull();
});

test('a failed write has no effect', () => {
  const writes = [buildPendingWrite(LINE_ADDITION, 'invalid_status')];

  expect(applySaleWrites(buildSale(), writes, STAFF_USER)).toEqual(buildSale());
});

test('a sale whose creation failed stays visible', () => {
  const writes = [
    buildPendingWrite(
      { ...buildSaleCreation('warehouse-1'), saleId },
      'invalid_status',
    ),
  ];

  expect(applySaleWrites(null, writes, STAFF_USER)?.id).toBe('sale-1');
});

const QUOTE_SENT = { status: 'QuoteSent' } as const;
const INVOICED = {
  status: 'Invoiced',
  invoice: { ...INVOICE, id: 'invoice-1', saleId },
} as const;
const SAVED_OPERATIONS: [SaleOperation, Partial<SaleDetail>][] = [
  [{ ...buildSaleCreation('warehouse-1'), saleId }, QUOTE_SENT],
  [
    {
      type: 'updateSale',
      saleId,
      body: { projectName: 'Winter Tale', newFirmName: 'Işık Film' },
      firmName: 'Işık Film',
      warehouseName: 'Main warehouse',
    },
    QUOTE_SENT,
  ],
  [{ ...LINE_ADDITION, saleLineId: 'line-2' }, QUOTE_SENT],
  [
    {
      type: 'updateSaleLine',
      saleId,
      saleLineId: 'line-1',
      body: { quantity: 2 },
    },
    QUOTE_SENT,
  ],
  [{ type: 'deleteSaleLine', saleId, saleLineId: 'line-3' }, QUOTE_SENT],
  [
    {
      type: 'reorderSaleLines',
      saleId,
      body: { saleLineIds: ['line-1', 'line-2'] },
    },
    QUOTE_SENT,
  ],
  [{ type: 'markSent', saleId, body: {} }, { status: 'Approved' }],
  [
    { type: 'saveApproval', saleId, body: { approvedAmount: '350.00' } },
    { ...ON_RENT, approvedAmount: '350.00', approvedAt: TIMESTAMP },
  ],
  [{ type: 'dispatchSale', saleId }, ON_RENT],
  [
    buildReturnOperation('line-1', 2),
    { ...ON_RENT, returnCheck: buildReturnCheck() },
  ],
  [
    { type: 'createInvoice', saleId, invoiceId: 'invoice-1', body: INVOICE },
    INVOICED,
  ],
  [
    { type: 'updateInvoice', saleId, invoiceId: 'invoice-1', body: INVOICE },
    INVOICED,
  ],
  [{ type: 'cancelSale', saleId, body: {} }, { status: 'Cancelled' }],
];

test.each(
  SAVED_OPERATIONS.map(([operation, fields]) => ({ operation, fields })),
)(
  '$operation.type changes nothing when the server data already contains it',
  ({ operation, fields }) => {
    const serverSale = buildSale(fields);

    expect(applyOperations(serverSale, operation)).toEqual(serverSale);
  },
);

test('an edit keeps a firm and a warehouse that someone else changed', () => {
  const sale = applyOperations(buildSale(), {
    type: 'updateSale',
    saleId,
    body: { contactName: 'Art director' },
    firmName: 'Old firm',
    warehouseName: 'Old warehouse',
  });

  expect(sale).toMatchObject({
    contactName: 'Art director',
    firmName: 'Işık Film',
    warehouseName: 'Main warehouse',
  });
});

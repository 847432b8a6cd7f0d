import {
  buildReturnCheck,
  buildSale,
  TIMESTAMP,
} from '@kulis/dev/testing/sales/saleFixtures';

import {
  getCameraShortcut,
  getNextAction,
  listDocumentActions,
  listMenuActions,
} from './saleActions';

const APPROVED = { status: 'Approved', approvedAmount: '350.00' } as const;
const ON_RENT = {
  ...APPROVED,
  status: 'OnRent',
  dispatchedAt: TIMESTAMP,
  returnDueDate: '2027-02-05',
} as const;
const RETURNED = {
  ...ON_RENT,
  status: 'Returned',
  returnedAt: TIMESTAMP,
  returnCheck: buildReturnCheck(),
} as const;
const CHARGE = { followUpKind: 'DamageCharge' } as const;
const NO_LINES = { lines: [], lineCount: 0, quoteTotal: '0.00' };

const SALES = {
  emptyDraft: buildSale(NO_LINES),
  emptyCharge: buildSale({ ...NO_LINES, ...CHARGE }),
  unpricedDraft: buildSale({ quoteTotal: '0.00' }),
  draft: buildSale(),
  quoteSent: buildSale({ status: 'QuoteSent' }),
  addedDraft: buildSale({ followUpKind: 'AddItems' }),
  addedOnRent: buildSale({ ...ON_RENT, followUpKind: 'AddItems' }),
  unpricedAddedDraft: buildSale({
    followUpKind: 'AddItems',
    quoteTotal: '0.00',
  }),
  extensionRequest: buildSale({
    followUpKind: 'Extension',
    status: 'QuoteSent',
    parentSaleId: 'sale-0',
    isQuoteOutdated: true,
  }),
  editedExtensionRequest: buildSale({
    followUpKind: 'Extension',
    parentSaleId: 'sale-0',
  }),
  reopened: buildSale({
    ...RETURNED,
    returnedAt: null,
    returnCheck: buildReturnCheck({ damagedQty: 1 }),
  }),
  approved: buildSale(APPROVED),
  approvedCharge: buildSale({ ...APPROVED, ...CHARGE }),
  onRent: buildSale(ON_RENT),
  partlyReturned: buildSale({
    ...ON_RENT,
    returnCheck: buildReturnCheck({ damagedQty: 1 }),
  }),
  returned: buildSale(RETURNED),
  returnedWithLoss: buildSale({
    ...RETURNED,
    returnCheck: buildReturnCheck({ missingQty: 1 }),
  }),
  prepaid: buildSale({ ...APPROVED, status: 'Invoiced' }),
  prepaidDispatched: buildSale({ ...ON_RENT, status: 'Invoiced' }),
  invoiced: buildSale({ ...RETURNED, status: 'Invoiced' }),
  invoicedCharge: buildSale({ ...APPROVED, ...CHARGE, status: 'Invoiced' }),
  cancelled: buildSale({ status: 'Cancelled' }),
  cancelledEmpty: buildSale({ ...NO_LINES, status: 'Cancelled' }),
  cancelledDispatched: buildSale({ ...ON_RENT, status: 'Cancelled' }),
};
type SaleName = keyof typeof SALES;
const SALE_NAMES = Object.keys(SALES) as SaleName[];

function createContext(saleName: SaleName, role: 'staff' | 'manager') {
  return {
    sale: SALES[saleName],
    isManager: role === 'manager',
    photoDraftCount: 0,
    isDeliveryDue: true,
  };
}

test.each([
  ['emptyDraft', 'photoSale', 'photoSale'],
  ['emptyCharge', 'editLines', 'editLines'],
  ['unpricedDraft', 'editLines', 'editLines'],
  ['draft', 'exportQuote', 'exportQuote'],
  ['quoteSent', 'exportQuote', 'recordApproval'],
  ['addedDraft', 'exportQuote', 'approveAndDispatch'],
  ['unpricedAddedDraft', 'editLines', 'editLines'],
  ['extensionRequest', 'exportQuote', 'reviewExtension'],
  ['editedExtensionRequest', 'exportQuote', 'reviewExtension'],
  ['approved', 'markOnRent', 'markOnRent'],
  ['approvedCharge', null, 'markInvoiced'],
  ['onRent', 'startReturn', 'startReturn'],
  ['partlyReturned', 'continueReturn', 'continueReturn'],
  ['returned', 'returnList', 'markInvoiced'],
  ['prepaid', 'markOnRent', 'markOnRent'],
  ['prepaidDispatched', 'startReturn', 'startReturn'],
  ['invoiced', 'rentAgain', 'rentAgain'],
  ['invoicedCharge', null, null],
  ['cancelled', 'rentAgain', 'rentAgain'],
  ['cancelledEmpty', null, null],
  ['cancelledDispatched', 'startReturn', 'startReturn'],
] as const)(
  'the next action of %s is %s for staff and %s for a manager',
  (saleName, staffAction, managerAction) => {
    expect(getNextAction(createContext(saleName, 'staff'))).toBe(staffAction);
    expect(getNextAction(createContext(saleName, 'manager'))).toBe(
      managerAction,
    );
  },
);

test('items added to a later delivery are approved without going out', () => {
  const context = {
    ...createContext('addedDraft', 'manager'),
    isDeliveryDue: false,
  };

  expect(getNextAction(context)).toBe('approveAddedItems');
});

test('photo drafts are named before a Draft is exported', () => {
  const context = { ...createContext('draft', 'staff'), photoDraftCount: 3 };

  expect(getNextAction(context)).toBe('photoSale');
});

test.each([
  ['emptyDraft', null],
  ['draft', 'photoSale'],
  ['quoteSent', 'photoSale'],
  ['extensionRequest', null],
  ['approved', 'addItems'],
  ['onRent', 'addItems'],
  ['addedOnRent', null],
  ['returned', null],
] as const)(
  'the camera beside the next action of %s is %s',
  (saleName, expectedResult) => {
    expect(getCameraShortcut(createContext(saleName, 'staff'))).toBe(
      expectedResult,
    );
  },
);

test.each([
  ['emptyDraft', 'staff', 'editLines history deleteSale cancelSale'],
  [
    'draft',
    'staff',
    'editLines markSent documents history deleteSale cancelSale',
  ],
  ['quoteSent', 'staff', 'editLines documents history cancelSale'],
  ['approved', 'staff', 'startReturn rentAgain documents history'],
  [
    'approved',
    'manager',
    'startReturn markInvoiced rentAgain documents history correctApproval cancelSale',
  ],
  ['onRent', 'staff', 'extend rentAgain documents history'],
  [
    'onRent',
    'manager',
    'extend postpone rentAgain documents history correctApproval cancelSale',
  ],
  ['approvedCharge', 'staff', 'documents history'],
  ['returned', 'staff', 'rentAgain documents history'],
  ['returnedWithLoss', 'staff', 'chargeDamage rentAgain documents history'],
  ['invoiced', 'manager', 'returnList documents history correctApproval'],
  ['cancelled', 'manager', 'documents history'],
] as const)(
  'the menu of %s for %s is: %s',
  (saleName, role, expectedActions) => {
    const actions = listMenuActions(createContext(saleName, role));

    expect(actions.join(' ')).toBe(expectedActions);
  },
);

test('no menu has more than 7 actions', () => {
  const actionCounts = SALE_NAMES.map(
    saleName => listMenuActions(createContext(saleName, 'manager')).length,
  );

  expect(Math.max(...actionCounts)).toBe(7);
});

test.each(['recordApproval', 'correctApproval', 'markInvoiced'])(
  'no menu offers %s to staff',
  action => {
    const actions = SALE_NAMES.flatMap(saleName =>
      listMenuActions(createContext(saleName, 'staff')),
    );

    expect(actions).not.toContain(action);
  },
);

test.each([
  ['approvedCharge', 'quotePdf quoteXlsx quoteFiles'],
  ['approved', 'quotePdf quoteXlsx quoteFiles handoverNote'],
  ['returned', 'quotePdf quoteXlsx quoteFiles handoverNote returnReport'],
] as const)('the documents of %s are: %s', (saleName, expectedActions) => {
  const actions = listDocumentActions(createContext(saleName, 'staff'));

  expect(actions.join(' ')).toBe(expectedActions);
});

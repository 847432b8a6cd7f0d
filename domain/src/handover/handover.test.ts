import fc from 'fast-check';

import { buildHandover, canRequestSignature } from './handover';
import { groupHandoverLines } from './handoverGroups';

function buildSale(fields = {}) {
  return {
    id: 'sale',
    status: 'Approved',
    followUpKind: null,
    dispatchedAt: null,
    returnedAt: null,
    lineCount: 1,
    ...fields,
  };
}

function buildChairHandover(dispatchedQuantity, signatures) {
  const lines = [{ id: 'chair', quantity: 9, dispatchedQuantity }];
  return buildHandover({
    sale: buildSale({ lines }),
    addedSales: [],
    signatures,
    parentSignatures: [],
  });
}

test('signing after every change of the loading list covers each unit once', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(9), { minLength: 1 }), quantities => {
      const signatures = [];

      for (const quantity of quantities) {
        const { unsignedLines } = buildChairHandover(quantity, signatures);
        signatures.push({ lines: unsignedLines });
      }

      const signedQuantity = signatures
        .flatMap(({ lines }) => lines)
        .reduce((sum, line) => sum + line.quantity, 0);
      expect(signedQuantity).toBe(Math.max(...quantities));
    }),
    { seed: 20270108 },
  );
});

test.each([
  [{ status: 'QuoteSent' }, false],
  [{ status: 'Approved' }, true],
  [{ status: 'Approved', serviceLineCount: 1 }, false],
  [{ status: 'Draft', followUpKind: 'AddItems' }, true],
  [{ status: 'Cancelled' }, false],
  [{ status: 'Cancelled', dispatchedAt: '2027-02-01T08:00:00.000Z' }, true],
])('a signature can be requested for %j: %s', (fields, expected) => {
  expect(canRequestSignature(buildSale(fields))).toBe(expected);
});

test('added items get a heading of their own, with or without a number', () => {
  const lines = [
    {},
    { addedSale: { id: 'sent', saleNumber: 7 }, groupName: 'Queen' },
    { addedSale: { id: 'unsent', saleNumber: null } },
  ];

  const groups = groupHandoverLines(lines, {
    addedItems: 'Added items',
    otherGroup: 'Other',
  });

  expect(groups.map(group => group.heading)).toEqual([
    undefined,
    'Added items #7 · Queen',
    'Added items',
  ]);
});

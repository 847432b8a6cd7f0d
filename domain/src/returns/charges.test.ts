import { listOvercharges } from './charges';

function buildRental(damagedQty, missingQty) {
  return {
    returnCheck: { lines: [{ saleLineId: 'clocks', damagedQty, missingQty }] },
  };
}

function buildCharge(status, quantity) {
  return {
    status,
    lines: [
      {
        id: status,
        quantity,
        chargedSaleLineId: 'clocks',
        chargedCondition: 'missing',
      },
    ],
  };
}

test('a charge for the missing units is no overcharge', () => {
  expect(listOvercharges(buildRental(0, 3), [buildCharge('Draft', 3)])).toEqual(
    [],
  );
});

test('units that were found after the charge are an overcharge', () => {
  expect(
    listOvercharges(buildRental(0, 1), [buildCharge('Draft', 3)]),
  ).toMatchObject([{ excessQty: 2 }]);
});

test('a unit charged as missing that turns up damaged is an overcharge', () => {
  expect(
    listOvercharges(buildRental(1, 0), [buildCharge('Draft', 1)]),
  ).toMatchObject([{ excessQty: 1 }]);
});

test('the excess falls on an editable charge before a newer approved one', () => {
  const charges = [buildCharge('Draft', 1), buildCharge('Approved', 1)];

  expect(listOvercharges(buildRental(0, 1), charges)).toMatchObject([
    { line: { id: 'Draft' }, excessQty: 1 },
  ]);
});

test('a line without a link is no overcharge', () => {
  const charge = {
    status: 'Draft',
    lines: [{ itemName: 'Cleaning', quantity: 1 }],
  };

  expect(listOvercharges(buildRental(0, 0), [charge])).toEqual([]);
});

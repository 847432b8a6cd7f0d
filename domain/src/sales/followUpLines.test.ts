import { buildFollowUpLines, linkChargeLines } from './followUpLines';

/** Ten glasses: seven ok, two damaged and one missing. */
function buildSale(itemName = 'Glass') {
  return {
    lines: [
      {
        id: 'glasses',
        itemName,
        quantity: 10,
        unitPrice: '25.00',
        photoKey: 'outgoing',
      },
    ],
    returnCheck: {
      lines: [
        {
          saleLineId: 'glasses',
          returnedQty: 9,
          damagedQty: 2,
          missingQty: 1,
          photoKey: 'returned',
        },
      ],
    },
  };
}

test('RentAgain copies the lines without their ids', () => {
  expect(buildFollowUpLines(buildSale(), 'RentAgain', 'en')).toEqual([
    {
      itemName: 'Glass',
      quantity: 10,
      unitPrice: '25.00',
      photoKey: 'outgoing',
    },
  ]);
});

test('AddItems starts without lines', () => {
  expect(buildFollowUpLines(buildSale(), 'AddItems', 'en')).toEqual([]);
});

test('DamageCharge lists the damaged and the missing units without a price', () => {
  expect(buildFollowUpLines(buildSale(), 'DamageCharge', 'en')).toEqual([
    {
      itemName: 'Glass (damaged)',
      quantity: 2,
      unitPrice: '0.00',
      photoKey: 'returned',
      chargedSaleLineId: 'glasses',
      chargedCondition: 'damaged',
    },
    {
      itemName: 'Glass (missing)',
      quantity: 1,
      unitPrice: '0.00',
      photoKey: 'outgoing',
      chargedSaleLineId: 'glasses',
      chargedCondition: 'missing',
    },
  ]);
});

test('DamageCharge names its lines in the given language', () => {
  const lines = buildFollowUpLines(buildSale('Kadeh'), 'DamageCharge', 'tr');

  expect(lines.map(line => line.itemName)).toEqual([
    'Kadeh (hasarlı)',
    'Kadeh (kayıp)',
  ]);
});

test('DamageCharge leaves out units that are still out', () => {
  const sale = { ...buildSale(), returnCheck: null };

  expect(buildFollowUpLines(sale, 'DamageCharge', 'en')).toEqual([]);
});

test('DamageCharge truncates a name to 120 characters without splitting one', () => {
  const [line] = buildFollowUpLines(
    buildSale('🎭'.repeat(120)),
    'DamageCharge',
    'en',
  );

  expect(line.itemName).toBe(`${'🎭'.repeat(109)}… (damaged)`);
});

test('DamageCharge leaves out a unit that a renamed line bills', () => {
  const lines = buildFollowUpLines(buildSale(), 'DamageCharge', 'en', [
    {
      itemName: 'Repair',
      quantity: 1,
      chargedSaleLineId: 'glasses',
      chargedCondition: 'damaged',
    },
  ]);

  expect(lines).toMatchObject([
    { itemName: 'Glass (damaged)', quantity: 1 },
    { itemName: 'Glass (missing)', quantity: 1 },
  ]);
});

test('DamageCharge does not count surplus damaged units as missing ones', () => {
  const lines = buildFollowUpLines(buildSale(), 'DamageCharge', 'en', [
    { quantity: 5, chargedSaleLineId: 'glasses', chargedCondition: 'damaged' },
  ]);

  expect(lines).toMatchObject([{ itemName: 'Glass (missing)', quantity: 1 }]);
});

test('DamageCharge ignores a charged line of another item', () => {
  const lines = buildFollowUpLines(buildSale(), 'DamageCharge', 'en', [
    { itemName: 'Transport', quantity: 3, photoKey: null },
  ]);

  expect(lines).toMatchObject([{ quantity: 2 }, { quantity: 1 }]);
});

test.each(['Glass (missing)', 'Glass (kayıp)', 'GLASS (KAYIP)'])(
  'a line named %s without a link gets one',
  itemName => {
    const [line] = linkChargeLines(
      buildSale(),
      [],
      [{ itemName, quantity: 1 }],
    );

    expect(line).toMatchObject({
      chargedSaleLineId: 'glasses',
      chargedCondition: 'missing',
    });
  },
);

test.each([
  { itemName: 'Cleaning', quantity: 1, photoKey: 'outgoing' },
  { itemName: 'Glass (missing)', quantity: 1, chargedSaleLineId: null },
])('the line %j gets no link', line => {
  expect(linkChargeLines(buildSale(), [], [line])).toEqual([line]);
});

test('lines of two items with one name are linked by their quantities', () => {
  const rental = {
    lines: ['oak', 'pine'].map(id => ({
      id,
      itemName: 'Chair',
      photoKey: null,
    })),
    returnCheck: {
      lines: [
        { saleLineId: 'oak', missingQty: 3 },
        { saleLineId: 'pine', missingQty: 1 },
      ],
    },
  };
  const newLines = [1, 3].map(quantity => ({
    itemName: 'Chair (missing)',
    quantity,
    photoKey: null,
  }));

  const lines = linkChargeLines(rental, [], newLines);

  expect(lines.map(line => line.chargedSaleLineId)).toEqual(['pine', 'oak']);
});

test('a replacement value prices the missing units but not the damaged ones', () => {
  const rental = {
    lines: [
      {
        id: 'glass',
        itemName: 'Glass',
        quantity: 10,
        replacementValue: '80.00',
      },
    ],
    returnCheck: {
      lines: [{ saleLineId: 'glass', damagedQty: 2, missingQty: 1 }],
    },
  };

  expect(buildFollowUpLines(rental, 'DamageCharge', 'en')).toMatchObject([
    { itemName: 'Glass (damaged)', unitPrice: '0.00' },
    { itemName: 'Glass (missing)', unitPrice: '80.00' },
  ]);
});

test('RentAgain keeps a service, group, note and replacement value', () => {
  const details = {
    isService: true,
    groupName: 'Sultan',
    note: 'Size 38',
    replacementValue: '80.00',
  };

  expect(buildFollowUpLines({ lines: [details] }, 'RentAgain', 'en')).toEqual([
    details,
  ]);
});

import {
  applyOpenSalePrice,
  createKnownItem,
  findCompletions,
  findItemDetails,
  listSaleItems,
  mergeKnownItems,
} from './knownItems';

function createItem(itemName, price = null) {
  const lastPrice = price && {
    firmName: 'Işık Film',
    saleNumber: 5,
    deliveryDate: '2027-02-01',
    ...price,
  };
  return createKnownItem({ itemName, examplePhotoKey: null, lastPrice });
}

function completeName(itemNames, typedName) {
  const items = itemNames.map(itemName => createItem(itemName));
  return findCompletions(items, typedName).map(item => item.itemName);
}

test.each(['ışık', 'isik', 'IŞIK', 'kutu  ışı '])(
  '"%s" completes to Işık kutusu',
  typedName => {
    expect(completeName(['Şamdan', 'Işık kutusu'], typedName)).toEqual([
      'Işık kutusu',
    ]);
  },
);

test('a match at the start of a word precedes one inside a word', () => {
  expect(completeName(['Landscape', 'Velvet cape'], 'cape')).toEqual([
    'Velvet cape',
    'Landscape',
  ]);
});

test('at most five names are completed', () => {
  const itemNames = Array.from({ length: 6 }, (_, index) => `Chair ${index}`);

  expect(completeName(itemNames, 'chair')).toHaveLength(5);
});

test.each([
  ['any price over none', null, {}],
  ['the newer sale', {}, { saleNumber: 6 }],
  ['an unsent sale over a numbered one', {}, { saleNumber: null }],
  [
    'this firm over a newer sale',
    { firmName: 'Perde Yapım', saleNumber: 9 },
    {},
  ],
  [
    'the open sale over a newer one',
    { saleNumber: 9 },
    { isFromOpenSale: true },
  ],
])('merging prefers %s', (_description, otherPrice, preferredPrice) => {
  const items = [
    createItem('Oil lamp', otherPrice && { ...otherPrice, unitPrice: '1.00' }),
    createItem('OIL LAMP', { ...preferredPrice, unitPrice: '2.00' }),
  ];

  expect(mergeKnownItems(items, 'Işık Film')).toMatchObject([
    { itemName: 'Oil lamp', lastPrice: { unitPrice: '2.00' } },
  ]);
});

test('an unpriced line has no last price', () => {
  const sale = { lines: [{ itemName: 'Oil lamp', unitPrice: '0.00' }] };

  expect(listSaleItems(sale)).toMatchObject([{ lastPrice: null }]);
});

test('the lines of a damage charge are not offered', () => {
  const sale = {
    followUpKind: 'DamageCharge',
    lines: [{ itemName: 'Oil lamp', unitPrice: '900.00' }],
  };

  expect(listSaleItems(sale)).toEqual([]);
});

test('a suggestion takes the price that its name has on the open sale', () => {
  const suggestion = createItem('Oil lamp', { unitPrice: '1.00' });
  const knownItems = [
    createItem('oil lamp', { unitPrice: '2.00', isFromOpenSale: true }),
  ];

  expect(applyOpenSalePrice(suggestion, knownItems).lastPrice.unitPrice).toBe(
    '2.00',
  );
});

test('merging takes isService from the newer sale, and keeps an older replacement value', () => {
  const items = [
    {
      ...createItem('Transport'),
      lastSaleNumber: 5,
      isService: false,
      replacementValue: '9.00',
    },
    {
      ...createItem('Transport'),
      lastSaleNumber: 6,
      isService: true,
      replacementValue: null,
    },
  ];

  expect(mergeKnownItems(items, 'Işık Film')).toMatchObject([
    { isService: true, replacementValue: '9.00' },
  ]);
});

test.each([
  [true, '1.00'],
  [false, '2.00'],
])(
  'with isFromOpenSale %s, a known replacement value of 1.00 and a suggested one of 2.00 give %s',
  (isFromOpenSale, expectedValue) => {
    const sale = {
      saleNumber: 5,
      lines: [{ itemName: 'Kaftan', replacementValue: '1.00' }],
    };
    const suggestion = { itemName: 'Kaftan', replacementValue: '2.00' };

    const details = findItemDetails(
      'KAFTAN',
      [suggestion],
      listSaleItems(sale, { isFromOpenSale }),
    );

    expect(details.replacementValue).toBe(expectedValue);
  },
);

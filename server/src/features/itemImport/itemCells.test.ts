import { convertItemCells } from './itemCells';

test.each([
  [1250, '1250.00'],
  [0.1 + 0.2, '0.30'],
  ['1.250,00 TL', '1250.00'],
  ['₺1,250.50', '1250.50'],
  ['1.250,-', '1250.00'],
  ['12,5', '12.50'],
  [0, null],
  [undefined, null],
])('the price %j is read as %j', (listPrice, expectedPrice) => {
  expect(convertItemCells({ listPrice }).listPrice).toBe(expectedPrice);
});

test.each([
  ['1,250', 'can be read as thousands or as decimals'],
  ['$40', 'is not an amount in lira'],
  ['100-150', 'is not an amount in lira'],
])('the price %j is rejected', (listPrice, expectedMessage) => {
  expect(() => convertItemCells({ listPrice })).toThrow(expectedMessage);
});

test.each([
  [0, 0],
  ['12 ADET', 12],
  ['1.200', 1200],
  ['4,00', 4],
  ['40 TL', NaN],
  [undefined, null],
])('the quantity %j is read as %p', (ownedQuantity, expectedQuantity) => {
  expect(convertItemCells({ ownedQuantity }).ownedQuantity).toBe(
    expectedQuantity,
  );
});

test('a number is not a name', () => {
  expect(() => convertItemCells({ itemName: 17 })).toThrow('is a number');
});

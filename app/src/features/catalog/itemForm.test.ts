import { createItemFormSchema } from './itemForm';

const schema = createItemFormSchema(itemName => itemName === 'Oil lamp');

function parseQuantity(ownedQuantity) {
  return schema.safeParse({ itemName: 'Chair', ownedQuantity });
}

test.each([
  [' 40 ', 40],
  ['0', 0],
  ['1.250', 1250],
  ['1,250', 1250],
  ['', null],
])('the owned quantity "%s" is read as %s', (text, expectedQuantity) => {
  expect(parseQuantity(text).data.ownedQuantity).toBe(expectedQuantity);
});

test.each(['2,5', '0.500', '-1', 'many', '100000'])(
  'the owned quantity "%s" is rejected',
  text => {
    expect(parseQuantity(text).error.issues).toMatchObject([
      { path: ['ownedQuantity'], message: 'invalid_owned_quantity' },
    ]);
  },
);

test("another item's name is rejected", () => {
  const { error } = schema.safeParse({
    itemName: ' Oil lamp',
    ownedQuantity: '',
  });

  expect(error.issues).toMatchObject([
    { path: ['itemName'], message: 'duplicate' },
  ]);
});

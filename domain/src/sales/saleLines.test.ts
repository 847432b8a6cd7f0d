import { applyLineOrder } from './saleLines';

test.each([
  [
    ['c', 'a', 'b'],
    ['c', 'a', 'b'],
  ],
  [['b'], ['b', 'a', 'c']],
  [
    ['deleted', 'c'],
    ['c', 'a', 'b'],
  ],
])(
  'the order %j sorts the lines a, b and c as %j',
  (saleLineIds, expectedIds) => {
    const lines = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

    expect(applyLineOrder(lines, saleLineIds).map(line => line.id)).toEqual(
      expectedIds,
    );
  },
);

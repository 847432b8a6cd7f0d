import {
  buildReturnCheck,
  buildSaleLine,
} from '@kulis/dev/testing/sales/saleFixtures';

import { sumReturnLines } from './returnLines';

const GLASSES = buildSaleLine({ quantity: 10 });

function sumCounts(...counts) {
  const [first, second, baseLine] = counts.map(
    fields => buildReturnCheck({ condition: null, ...fields }).lines[0],
  );
  return sumReturnLines(GLASSES, [first, second], baseLine);
}

test('a sum that completes the line drops a note about the loss', () => {
  expect(
    sumCounts(
      { returnedQty: 4, missingQty: 6, condition: 'ok', note: 'Lost on set' },
      { returnedQty: 6 },
    ),
  ).toMatchObject({ condition: 'ok', returnedQty: 10, note: null });
});

test('a sum keeps the damage and the notes of both counts', () => {
  expect(
    sumCounts(
      { returnedQty: 4, damagedQty: 1, note: 'Chipped' },
      { returnedQty: 3, damagedQty: 2, note: 'Cracked' },
    ),
  ).toMatchObject({ damagedQty: 3, note: 'Chipped\nCracked' });
});

test('the remainder of a sum is missing only when both counts say so', () => {
  expect(
    sumCounts(
      { returnedQty: 4, missingQty: 6, condition: 'ok' },
      { returnedQty: 3 },
    ),
  ).toMatchObject({ condition: null, missingQty: 0 });
});

test.each([
  ['exceed the units sent', [7, 4]],
  ['include one without units', [0, 4]],
  ['include a lowered one', [2, 5, 3]],
])('counts that %s have no sum', (_title, quantities) => {
  expect(
    sumCounts(...quantities.map(returnedQty => ({ returnedQty }))),
  ).toBeNull();
});

import { indexReturnLines } from '@kulis/domain';
import {
  buildReturnCheck,
  buildSaleLine,
} from '@kulis/dev/testing/sales/saleFixtures';

import { hasNoResult } from './lineStates';

const saleLine = buildSaleLine();
const RESET = { condition: null, returnedQty: 0 };

test('a line that was reset to Still out has no result', () => {
  expect(
    hasNoResult(saleLine, indexReturnLines(buildReturnCheck(RESET)), {}),
  ).toBe(true);
});

test.each([
  ['a loss', { condition: 'missing', missingQty: 2 }],
  ['a short count', { returnedQty: 1 }],
  ['a note', { note: 'Kept for reshoots' }],
  ['a photo', { photoKey: 'photo-1' }],
])('a line that is saved with %s has a result', (_title, fields) => {
  const savedLines = indexReturnLines(
    buildReturnCheck({ ...RESET, ...fields }),
  );

  expect(hasNoResult(saleLine, savedLines, {})).toBe(false);
});

test('a line whose form was open when the app was killed has a result', () => {
  const drafts = {
    'returnLineForm/sale-1/line-1': { value: { note: 'Torn' }, mediaKeys: [] },
  };

  expect(hasNoResult(saleLine, new Map(), drafts)).toBe(false);
});

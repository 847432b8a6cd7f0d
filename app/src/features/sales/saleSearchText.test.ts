import { getCombinedSearchText } from '@kulis/app/src/utils/foldCache';
import { buildSale } from '@kulis/dev/testing/sales/saleFixtures';

import { buildSaleSearchText, precomputeSearchTexts } from './saleSearchText';

jest.mock('@kulis/app/src/utils/foldCache');
jest.useFakeTimers();

afterEach(() => {
  jest.clearAllTimers();
  jest.clearAllMocks();
});

function buildSales(saleCount) {
  return Array.from({ length: saleCount }, () => buildSale({ lines: [] }));
}

test('a precomputed search text is not folded again', () => {
  const sales = buildSales(50);
  precomputeSearchTexts(sales);
  jest.runAllTimers();
  getCombinedSearchText.mockClear();

  sales.forEach(sale => buildSaleSearchText({ ...sale }));

  expect(getCombinedSearchText).not.toHaveBeenCalled();
});

test('one batch folds 20 sales', () => {
  precomputeSearchTexts(buildSales(50));

  jest.advanceTimersToNextTimer();

  expect(getCombinedSearchText).toHaveBeenCalledTimes(20);
});

test('a stopped precomputation folds nothing', () => {
  const stopPrecomputation = precomputeSearchTexts(buildSales(50));

  stopPrecomputation();
  jest.runAllTimers();

  expect(getCombinedSearchText).not.toHaveBeenCalled();
});

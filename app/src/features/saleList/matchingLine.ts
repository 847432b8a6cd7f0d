import { parseSaleSearch, type SaleLine, type SaleState } from '@kulis/domain';
import { buildSaleSearchText } from '@kulis/app/src/features/sales/saleSearchText';
import { getSearchText } from '@kulis/app/src/utils/foldCache';

/** Returns the substrings of search that only the sale's item names can have matched. */
export function listItemSubstrings(sale: SaleState, search: string): string[] {
  const { substrings = [] } = parseSaleSearch(search);
  const headerText = buildSaleSearchText({ ...sale, lines: undefined });
  return substrings.filter(substring => !headerText.includes(substring));
}

/** Returns the first of the lines whose name contains the most substrings. */
export function findMatchingLine(
  lines: SaleLine[],
  substrings: string[],
): SaleLine | undefined {
  let bestLine: SaleLine | undefined;
  let bestMatchCount = 0;
  for (const line of lines) {
    if (bestMatchCount === substrings.length) {
      break;
    }
    const lineText = ` ${getSearchText(line.itemName)}`;
    const matchCount = substrings.filter(substring =>
      lineText.includes(substring),
    ).length;
    if (matchCount > bestMatchCount) {
      bestLine = line;
      bestMatchCount = matchCount;
    }
  }
  return bestLine;
}

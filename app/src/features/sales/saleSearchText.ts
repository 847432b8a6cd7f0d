import { weakMapMemoize } from '@reduxjs/toolkit';

import type { SaleLine, SaleState } from '@kulis/domain';
import { getCombinedSearchText } from '@kulis/app/src/utils/foldCache';

import type { LocalSale } from './localSale';

const SALES_PER_BATCH = 20;
const BATCH_INTERVAL_MS = 50;

type SearchableSale = SaleState & Partial<LocalSale>;

/** The result lives as long as `lines`, which the query cache replaces only when a line changes. */
const getMemoizedSearchText = weakMapMemoize(
  (lines: SaleLine[] = [], ...headerTexts: string[]): string => {
    const itemNames = lines.map(line => line.itemName);
    return ` ${getCombinedSearchText([...headerTexts, ...itemNames])}`;
  },
);

/** Returns the text that a SaleSearch is matched against. Every word follows a space. */
export function buildSaleSearchText(sale: SearchableSale): string {
  return getMemoizedSearchText(
    sale.lines,
    sale.firmName,
    sale.projectName,
    sale.contactName ?? '',
    String(sale.saleNumber ?? ''),
  );
}

/** Memoizes the search texts in small batches, ahead of the first search. Returns the function that stops it. */
export function precomputeSearchTexts(sales: SearchableSale[]): () => void {
  const remainingSales = [...sales];
  const timer = setInterval(() => {
    remainingSales.splice(0, SALES_PER_BATCH).forEach(buildSaleSearchText);
    if (remainingSales.length === 0) {
      clearInterval(timer);
    }
  }, BATCH_INTERVAL_MS);
  return () => clearInterval(timer);
}

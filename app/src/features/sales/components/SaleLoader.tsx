import type { ReactElement } from 'react';

import { QueryFallback, ScreenLayout } from '@kulis/app/src/components';

import { type SaleQueryState, useSale } from '../hooks/useSale';
import type { LocalSale } from '../localSale';

export type LoadedSaleState = SaleQueryState & { sale: LocalSale };

interface SaleLoaderProps {
  saleId: string;
  /** The screen's title while the sale cannot be shown. */
  title: string;
  children(saleState: LoadedSaleState): ReactElement;
}

/** Renders a screen of the sale once it is loaded, and until then says why it is not. */
export function SaleLoader({
  saleId,
  title,
  children,
}: SaleLoaderProps): ReactElement {
  const { sale, writes, query } = useSale(saleId);
  if (!sale) {
    const isDeleted = writes.some(
      write => write.operation.type === 'deleteSale',
    );
    return (
      <ScreenLayout title={title}>
        <QueryFallback query={isDeleted ? { ...query, data: null } : query} />
      </ScreenLayout>
    );
  }
  return children({ sale, writes, query });
}

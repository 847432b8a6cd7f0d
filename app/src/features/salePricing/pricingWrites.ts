import type { SaleState } from '@kulis/domain';
import type {
  PricingChanges,
  PricingOperation,
} from '@kulis/app/src/features/sales/operations';
import type { NewWrite } from '@kulis/app/src/sync/pendingWrite';

/** The server compares quoteTotal only when changes has a new offeredAmount. */
export function buildPricingWrite(
  sale: SaleState,
  changes: PricingChanges,
): NewWrite<PricingOperation> {
  const expectedValues = {
    ...changes.expectedValues,
    quoteTotal: sale.quoteTotal,
  };
  return {
    subject: sale.projectName,
    operation: {
      type: 'savePricing',
      saleId: sale.id,
      body: { ...changes, expectedValues },
    },
  };
}

import type {
  FieldChange,
  SaleEventType,
  SaleHeader,
  User,
} from '@kulis/domain';

import type { WriteContext } from '../../http/write';
import { listFieldChanges } from '../saleHistory/fieldChanges';
import { insertSaleEvent } from '../saleHistory/repository';
import { incrementSaleVersion } from './repository';

/** user is null for the scheduled dispatch job. */
export type SaleChangeContext = Omit<WriteContext, 'user'> & {
  user: User | null;
};

/**
 * Ends every write that changed a sale: increments its version, appends the history event and returns the
 * new header. The event holds partChanges and each header field that differs from lockedSale.
 */
export async function recordSaleChange(
  { client, user, now }: SaleChangeContext,
  lockedSale: SaleHeader,
  type: SaleEventType,
  partChanges: FieldChange[] = [],
): Promise<SaleHeader> {
  const sale = await incrementSaleVersion(client, lockedSale.id, now);
  await insertSaleEvent(client, {
    saleId: sale.id,
    type,
    actorId: user?.id ?? null,
    occurredAt: now,
    changes: [...partChanges, ...listFieldChanges(lockedSale, sale)],
  });
  // The parent's detail lists both fields, and phones refetch a sale only when its version changes.
  if (
    sale.parentSaleId &&
    (sale.status !== lockedSale.status ||
      sale.quoteTotal !== lockedSale.quoteTotal)
  ) {
    await incrementSaleVersion(client, sale.parentSaleId, now);
  }
  return sale;
}

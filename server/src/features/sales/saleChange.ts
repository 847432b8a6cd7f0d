import type {
  FieldChange,
  IsoTimestamp,
  SaleEventType,
  SaleHeader,
  User,
} from '@kulis/domain';

import type { WriteContext } from '../../http/write';
import { insertSaleEvent } from './eventRepository';
import { listFieldChanges } from './fieldChanges';
import { incrementSaleVersion, updateSaleRow } from './repository';

/** user is null for the scheduled dispatch job. */
export type SaleChangeContext = Omit<WriteContext, 'user'> & {
  user: User | null;
};

interface SaleChangeEvent {
  type: SaleEventType;
  /** Defaults to now. */
  occurredAt?: IsoTimestamp | null;
  /** The changes to lines, the return check or the invoice. */
  partChanges?: FieldChange[];
}

/**
 * Ends every write that changed a sale: stores changedSale, increments its version, appends the history event
 * and returns the new header. The event holds partChanges and each header field that differs from lockedSale.
 */
export async function saveSaleChange(
  { client, user, now }: SaleChangeContext,
  lockedSale: SaleHeader,
  changedSale: SaleHeader,
  { type, occurredAt, partChanges = [] }: SaleChangeEvent,
): Promise<SaleHeader> {
  const sale = await updateSaleRow(client, changedSale, now);
  await insertSaleEvent(client, {
    saleId: sale.id,
    type,
    actorId: user?.id ?? null,
    occurredAt: occurredAt ?? now.toISOString(),
    changes: [...partChanges, ...listHeaderChanges(lockedSale, sale)],
  });
  // The parent's detail lists these fields, and phones refetch a sale only when its version changes.
  if (
    sale.parentSaleId &&
    (sale.status !== lockedSale.status ||
      sale.quoteTotal !== lockedSale.quoteTotal ||
      sale.offeredAmount !== lockedSale.offeredAmount ||
      sale.approvedAmount !== lockedSale.approvedAmount)
  ) {
    await incrementSaleVersion(client, sale.parentSaleId, now);
  }
  return sale;
}

/** An OnRent sale with an interim invoice reaches Invoiced through Returned, and the history shows both steps. */
function listHeaderChanges(
  oldSale: SaleHeader,
  newSale: SaleHeader,
): FieldChange[] {
  if (oldSale.status !== 'OnRent' || newSale.status !== 'Invoiced') {
    return listFieldChanges(oldSale, newSale);
  }
  const returnedSale = { ...newSale, status: 'Returned' };
  return [
    ...listFieldChanges(oldSale, returnedSale),
    ...listFieldChanges(returnedSale, newSale),
  ];
}

import { z } from 'zod';

import type { IsoDate } from '../common/dates';
import { idSchema } from '../common/fields';
import type { SaleState } from './sales';
import {
  canDispatch,
  isActiveSale,
  isAddedSale,
  isExtension,
  isOutstanding,
  isOverdue,
} from './saleStatus';

/** The filters that select today's work. */
export const COUNTED_SALE_FILTERS = [
  'deliveryDue',
  'returnDue',
  'overdue',
  'awaitingApproval',
] as const;

export const SALE_FILTERS = [
  ...COUNTED_SALE_FILTERS,
  'outstanding',
  'active',
] as const;
export type SaleFilter = (typeof SALE_FILTERS)[number];

export const saleCountsQuerySchema = z.object({
  warehouseId: idSchema.optional(),
});

export const saleCountsSchema = z.record(z.enum(COUNTED_SALE_FILTERS), z.int());
export type SaleCounts = z.output<typeof saleCountsSchema>;

export function matchesSaleFilter(
  sale: SaleState,
  filter: SaleFilter,
  today: IsoDate,
): boolean {
  switch (filter) {
    case 'deliveryDue':
      return isDeliveryDue(sale, today);
    case 'returnDue':
      return isOutstanding(sale) && sale.returnDueDate === today;
    case 'overdue':
      return isOverdue(sale, today);
    case 'awaitingApproval':
      return isAwaitingApproval(sale);
    case 'outstanding':
      return isOutstanding(sale);
    case 'active':
      return isActiveSale(sale);
  }
}

/** The job dispatches a sale at the start of its delivery date, hours before the truck leaves. */
function isDeliveryDue(sale: SaleState, today: IsoDate): boolean {
  return canDispatch(sale)
    ? sale.deliveryDate <= today
    : isOutstanding(sale) &&
        sale.status !== 'Cancelled' &&
        sale.deliveryDate === today;
}

/** Added items and extensions are approved without a quote being sent. */
function isAwaitingApproval(sale: SaleState): boolean {
  const { status, lineCount } = sale;
  const isRequest = isAddedSale(sale) || isExtension(sale);
  return (
    status === 'QuoteSent' || (status === 'Draft' && isRequest && lineCount > 0)
  );
}

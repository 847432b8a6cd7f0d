import { z } from 'zod';

import { foldName } from '../common/text';
import { summarizeReturnCheck } from '../returns/returnSummary';
import type { SaleWithParts } from '../sales/sales';
import { canDispatch, isOutstanding } from '../sales/saleStatus';

/** The units of one item that a sale has out, or will take because it is approved. A quote books nothing. */
export const bookingSchema = z.object({
  saleId: z.uuid(),
  /** Null while the sale is only on a phone. */
  saleNumber: z.int().nullable(),
  firmName: z.string(),
  projectName: z.string(),
  deliveryDate: z.iso.date(),
  returnDueDate: z.iso.date().nullable(),
  isOutstanding: z.boolean(),
  quantity: z.int(),
});
export type Booking = z.output<typeof bookingSchema>;

/** Returns the same key for all names of one item. */
type ItemKeyProvider = (itemName: string) => string;

/** Sums the units that the sale needs of each item: without services, and without units that stayed behind, came back or are missing. */
export function countUnitsByItem(
  sale: Pick<SaleWithParts, 'lines' | 'returnCheck'>,
  getItemKey: ItemKeyProvider = foldName,
): Map<string, number> {
  const { outstanding } = summarizeReturnCheck(
    sale.lines,
    sale.returnCheck?.lines ?? [],
  );
  const unitCounts = new Map<string, number>();
  for (const { saleLine, outstandingQty } of outstanding.lines) {
    const key = getItemKey(saleLine.itemName);
    unitCounts.set(key, (unitCounts.get(key) ?? 0) + outstandingQty);
  }
  return unitCounts;
}

/** Returns the bookings that the server has for these sales, by item. */
export function indexBookings(
  sales: SaleWithParts[],
  getItemKey: ItemKeyProvider = foldName,
): Map<string, Booking[]> {
  const bookingsByItem = new Map<string, Booking[]>();
  for (const sale of sales.filter(hasBookings)) {
    for (const [key, quantity] of countUnitsByItem(sale, getItemKey)) {
      const bookings = bookingsByItem.get(key) ?? [];
      bookings.push(createBooking(sale, quantity));
      bookingsByItem.set(key, bookings);
    }
  }
  return bookingsByItem;
}

function createBooking(sale: SaleWithParts, quantity: number): Booking {
  return {
    saleId: sale.id,
    saleNumber: sale.saleNumber,
    firmName: sale.firmName,
    projectName: sale.projectName,
    deliveryDate: sale.deliveryDate,
    returnDueDate: sale.returnDueDate,
    isOutstanding: isOutstanding(sale),
    quantity,
  };
}

function hasBookings(sale: SaleWithParts): boolean {
  return isOutstanding(sale) || canDispatch(sale);
}

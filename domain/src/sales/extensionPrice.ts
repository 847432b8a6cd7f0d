import {
  countDaysBetween,
  countRentalDays,
  type IsoDate,
} from '../common/dates';
import {
  type Money,
  type PricedLine,
  sumMoney,
  ZERO_MONEY,
} from '../common/money';
import { summarizeReturnCheck } from '../returns/returnSummary';
import { calculateAgreedShare } from './agreedShare';
import type { SaleWithParts } from './sales';
import { isApprovedStatus, isOutstanding } from './saleStatus';

/** Returns the units that an extension bills: the goods of an uncancelled sale that are still out. */
export function listExtendedUnits(sale: SaleWithParts): PricedLine[] {
  if (!isApprovedStatus(sale.status) || !isOutstanding(sale)) {
    return [];
  }
  const { outstanding } = summarizeReturnCheck(
    sale.lines,
    sale.returnCheck?.lines ?? [],
  );
  return outstanding.lines.map(({ saleLine, outstandingQty }) => ({
    quantity: outstandingQty,
    unitPrice: saleLine.unitPrice,
  }));
}

/** Prices the extra days of a rental and its added items, each at its own agreed price per day. */
export function proposeExtensionAmount(
  sales: SaleWithParts[],
  newDueDate: IsoDate,
): Money {
  return sumMoney(sales.map(sale => priceExtraDays(sale, newDueDate)));
}

function priceExtraDays(sale: SaleWithParts, newDueDate: IsoDate): Money {
  const { deliveryDate, returnDueDate, originalDueDate } = sale;
  const agreedDayCount = countRentalDays({
    deliveryDate,
    returnDueDate: originalDueDate ?? returnDueDate,
  });
  if (!returnDueDate || !agreedDayCount || newDueDate <= returnDueDate) {
    return ZERO_MONEY;
  }
  return calculateAgreedShare(sale, listExtendedUnits(sale), {
    dayCount: countDaysBetween(returnDueDate, newDueDate),
    agreedDayCount,
  });
}

import type { IsoDate } from '../common/dates';
import type { SaleHeader } from './sales';

/** In the order of the sales list. */
export const SALE_STATUSES = [
  'Draft',
  'QuoteSent',
  'Approved',
  'OnRent',
  'Returned',
  'Invoiced',
  'Cancelled',
] as const;
export type SaleStatus = (typeof SALE_STATUSES)[number];

const NEXT_STATUSES: Record<SaleStatus, SaleStatus[]> = {
  Draft: ['QuoteSent', 'Cancelled'],
  QuoteSent: ['Draft', 'Approved', 'Cancelled'],
  Approved: ['OnRent', 'Invoiced', 'Cancelled'],
  OnRent: ['Returned', 'Cancelled'],
  Returned: ['Invoiced', 'Cancelled'],
  Invoiced: [],
  Cancelled: [],
};

/** The statuses whose approved amount counts in the summary. */
export const APPROVED_STATUSES: SaleStatus[] = [
  'Approved',
  'OnRent',
  'Returned',
  'Invoiced',
];

export function canTransition(
  currentStatus: SaleStatus,
  nextStatus: SaleStatus,
): boolean {
  return NEXT_STATUSES[currentStatus].includes(nextStatus);
}

export function canEditLines(status: SaleStatus): boolean {
  return status === 'Draft' || status === 'QuoteSent';
}

export function needsQuoteResending(
  sale: Pick<SaleHeader, 'status' | 'isQuoteOutdated'>,
): boolean {
  return sale.isQuoteOutdated && canEditLines(sale.status);
}

export function canDeleteSale(status: SaleStatus): boolean {
  return status === 'Draft';
}

export function isApprovedStatus(status: SaleStatus): boolean {
  return APPROVED_STATUSES.includes(status);
}

type InvoiceState = Pick<SaleHeader, 'status' | 'invoiceId'>;

export function hasInvoice(sale: InvoiceState): boolean {
  return sale.status === 'Invoiced' || Boolean(sale.invoiceId);
}

/** Whether the approved amount is still to be billed. Unlike the Awaiting list, this includes OnRent sales. */
export function isUninvoiced(sale: InvoiceState): boolean {
  return isApprovedStatus(sale.status) && !hasInvoice(sale);
}

export function canCancelSale(sale: InvoiceState): boolean {
  return canTransition(sale.status, 'Cancelled') && !hasInvoice(sale);
}

/** The status once the return check is complete. A sale with an interim invoice passes through Returned. */
export function getStatusAfterReturn(sale: InvoiceState): SaleStatus {
  if (!canTransition(sale.status, 'Returned')) {
    return sale.status;
  }
  return hasInvoice(sale) ? 'Invoiced' : 'Returned';
}

export function isDamageCharge(
  sale: Pick<SaleHeader, 'followUpKind'>,
): boolean {
  return sale.followUpKind === 'DamageCharge';
}

export function isExtension(sale: Pick<SaleHeader, 'followUpKind'>): boolean {
  return sale.followUpKind === 'Extension';
}

export function isAddedSale(sale: Pick<SaleHeader, 'followUpKind'>): boolean {
  return sale.followUpKind === 'AddItems';
}

/** A damage charge and an extension only bill the goods of another sale. */
export function isRental(sale: Pick<SaleHeader, 'followUpKind'>): boolean {
  return !isDamageCharge(sale) && !isExtension(sale);
}

type GoodsField = 'followUpKind' | 'lineCount' | 'serviceLineCount';

/** Whether anything leaves the warehouse. A rental without lines can still get goods. */
export function hasGoods(sale: Pick<SaleHeader, GoodsField>): boolean {
  const hasOnlyServices =
    sale.lineCount > 0 && sale.serviceLineCount === sale.lineCount;
  return isRental(sale) && !hasOnlyServices;
}

/** A sale invoiced straight from Approved is dispatched without a change of status. */
export function canDispatch(
  sale: Pick<SaleHeader, 'status' | 'dispatchedAt' | GoodsField>,
): boolean {
  return (
    hasGoods(sale) &&
    sale.dispatchedAt === null &&
    (sale.status === 'Approved' || sale.status === 'Invoiced')
  );
}

export function isOutstanding(
  sale: Pick<SaleHeader, 'dispatchedAt' | 'returnedAt'>,
): boolean {
  return sale.dispatchedAt !== null && sale.returnedAt === null;
}

/** Whether staff still have work to do on the sale. Phones prefetch these. */
export function isActiveSale(
  sale: Pick<SaleHeader, 'status' | 'dispatchedAt' | 'returnedAt' | GoodsField>,
): boolean {
  return (
    canEditLines(sale.status) ||
    sale.status === 'Approved' ||
    canDispatch(sale) ||
    isOutstanding(sale)
  );
}

export function isOverdue(
  sale: Pick<SaleHeader, 'dispatchedAt' | 'returnedAt' | 'returnDueDate'>,
  today: IsoDate,
): boolean {
  return (
    isOutstanding(sale) &&
    sale.returnDueDate !== null &&
    sale.returnDueDate < today
  );
}

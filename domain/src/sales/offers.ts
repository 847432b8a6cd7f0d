import type { Money } from '../common/money';
import { assertExpectedValues } from '../common/recordChanges';
import { RequestError } from '../common/requestError';
import type { SaleChanges } from './saleInputs';
import type { SaleState } from './sales';
import { canEditLines } from './saleStatus';

type Offer = Required<Pick<SaleState, 'offeredAmount' | 'lastOffer'>>;

export function createOffer(
  offeredAmount: Money | null,
  quoteTotal: Money,
): Offer {
  return {
    offeredAmount,
    lastOffer: offeredAmount ? { offeredAmount, quoteTotal } : null,
  };
}

/** An offer applies only to the total that it was made for. Undoing a change of lines therefore restores it. */
export function getOfferedAmount(
  lastOffer: SaleState['lastOffer'],
  quoteTotal: Money,
): Money | null {
  return lastOffer?.quoteTotal === quoteTotal ? lastOffer.offeredAmount : null;
}

/** Returns the offer that a change of lines cleared, until it is entered again or removed. */
export function getStaleOffer(
  sale: Pick<SaleState, 'status' | 'offeredAmount' | 'lastOffer'>,
): Offer['lastOffer'] {
  return canEditLines(sale.status) && !sale.offeredAmount
    ? (sale.lastOffer ?? null)
    : null;
}

/** Applies changes.offeredAmount; null also dismisses a stale offer. Returns sale itself when nothing changes. */
export function applyOffer<Sale extends SaleState>(
  sale: Sale,
  changes: Pick<SaleChanges, 'offeredAmount' | 'expectedValues'>,
): Sale {
  const { offeredAmount, expectedValues = {} } = changes;
  const isUnchanged =
    offeredAmount === (sale.offeredAmount ?? null) && !getStaleOffer(sale);
  if (offeredAmount === undefined || isUnchanged) {
    return sale;
  }
  if (!canEditLines(sale.status)) {
    throw new RequestError(
      'invalid_status',
      `offeredAmount can be changed only in Draft and QuoteSent; status is ${sale.status}`,
    );
  }
  assertExpectedValues(sale, {
    quoteTotal: expectedValues.quoteTotal,
    offeredAmount: expectedValues.offeredAmount,
  });
  return { ...sale, ...createOffer(offeredAmount, sale.quoteTotal) };
}

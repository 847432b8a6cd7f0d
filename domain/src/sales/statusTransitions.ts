import type { Money } from '../common/money';
import { assertExpectedValues } from '../common/recordChanges';
import { RequestError } from '../common/requestError';
import type {
  ApprovalInput,
  CancelInput,
  DispatchInput,
  MarkSentInput,
} from './saleInputs';
import { assertManager, canAffectSummary } from './salePermissions';
import type { SaleDetail, SaleState } from './sales';
import {
  canDispatch,
  canEditLines,
  canTransition,
  hasGoods,
  hasInvoice,
  isApprovedStatus,
  type SaleStatus,
} from './saleStatus';
import type { WriteOrigin } from './saleTransitions';
import { getStepTime } from './stepTime';

export function applyMarkSent<Sale extends SaleState>(
  sale: Sale,
  input: MarkSentInput,
  { now }: WriteOrigin,
): Sale {
  assertQuoteTotal(sale, input.expectedQuoteTotal);
  if (sale.status === 'Cancelled') {
    throw createTransitionError(sale.status, 'QuoteSent');
  }
  const isAlreadySent = sale.status === 'QuoteSent' && !sale.isQuoteOutdated;
  return isAlreadySent
    ? sale
    : applyQuoteSending(sale, getStepTime(sale, input.occurredAt, now));
}

/** The effect of an export or of Mark sent. A locked sale's quote can be exported, but that changes nothing. */
export function applyQuoteSending<Sale extends SaleState>(
  sale: Sale,
  quoteSentAt: string,
): Sale {
  assertHasLines(sale);
  return canEditLines(sale.status)
    ? { ...sale, status: 'QuoteSent', quoteSentAt, isQuoteOutdated: false }
    : sale;
}

/** Approves a QuoteSent sale, or corrects the amount of an approved one. The server adds the company's vatRate to input. */
export function applyApproval<Sale extends SaleState>(
  sale: Sale,
  input: ApprovalInput & Pick<SaleState, 'vatRate'>,
  { user, now }: WriteOrigin,
): Sale {
  const { approvedAmount, expectedApprovedAmount } = input;
  assertManager(user);
  assertQuoteTotal(sale, input.expectedQuoteTotal);
  if (!isApprovedStatus(sale.status)) {
    assertOfferedAmount(sale, input.expectedOfferedAmount);
    return {
      ...applyStatus(sale, 'Approved'),
      approvedAmount,
      vatRate: input.vatRate,
      approvedAt: getStepTime(sale, input.occurredAt, now),
    };
  }
  if (expectedApprovedAmount !== sale.approvedAmount) {
    throw new RequestError(
      'approved_amount_changed',
      `expectedApprovedAmount is ${expectedApprovedAmount ?? 'absent'}, but approvedAmount is ${sale.approvedAmount}`,
      { currentValues: { approvedAmount: sale.approvedAmount } },
    );
  }
  return approvedAmount === sale.approvedAmount
    ? sale
    : { ...sale, approvedAmount };
}

/** A sale that was invoiced straight from Approved keeps its status. */
export function applyDispatch<Sale extends SaleState>(
  sale: Sale,
  input: DispatchInput,
  { now }: Pick<WriteOrigin, 'now'>,
): Sale {
  if (sale.dispatchedAt) {
    return sale;
  }
  if (!hasGoods(sale)) {
    throw new RequestError(
      'no_goods',
      `Sale ${sale.id} has no goods and cannot be dispatched`,
    );
  }
  if (!canDispatch(sale)) {
    throw new RequestError(
      'invalid_status',
      `A sale with status ${sale.status} cannot be dispatched`,
    );
  }
  return {
    ...sale,
    status: canTransition(sale.status, 'OnRent') ? 'OnRent' : sale.status,
    dispatchedAt: getStepTime(sale, input.occurredAt, now),
  };
}

export function applyCancellation<
  Sale extends SaleState & Pick<SaleDetail, 'returnCheck'>,
>(sale: Sale, input: CancelInput, { user }: WriteOrigin): Sale {
  if (sale.status === 'Cancelled') {
    return sale;
  }
  const cancelledSale = applyStatus(sale, 'Cancelled');
  if (hasInvoice(sale)) {
    throw new RequestError(
      'sale_has_invoice',
      `Sale ${sale.id} cannot be cancelled while invoice ${sale.invoiceId} covers it`,
    );
  }
  assertExpectedValues(sale, { status: input.expectedStatus });
  if (!canAffectSummary(user, sale)) {
    throw new RequestError(
      'manager_required',
      'Only a manager can cancel a sale that has been approved',
    );
  }
  // A return check proves that the goods left, whatever wasDispatched says.
  const isDispatchReverted = input.wasDispatched === false && !sale.returnCheck;
  return isDispatchReverted
    ? { ...cancelledSale, dispatchedAt: null }
    : cancelledSale;
}

function applyStatus<Sale extends SaleState>(
  sale: Sale,
  status: SaleStatus,
): Sale {
  if (!canTransition(sale.status, status)) {
    throw createTransitionError(sale.status, status);
  }
  return { ...sale, status };
}

export function assertHasLines(sale: SaleState): void {
  if (sale.lineCount === 0) {
    throw new RequestError('no_lines', `Sale ${sale.id} has no lines`);
  }
}

function createTransitionError(
  status: SaleStatus,
  nextStatus: SaleStatus,
): RequestError {
  return new RequestError(
    'invalid_status',
    `status cannot move from ${status} to ${nextStatus}`,
  );
}

function assertQuoteTotal(
  sale: SaleState,
  expectedQuoteTotal: Money | undefined,
): void {
  if (
    expectedQuoteTotal !== undefined &&
    expectedQuoteTotal !== sale.quoteTotal
  ) {
    throw new RequestError(
      'quote_changed',
      `expectedQuoteTotal is ${expectedQuoteTotal}, but quoteTotal is ${sale.quoteTotal}`,
      { currentValues: { quoteTotal: sale.quoteTotal } },
    );
  }
}

function assertOfferedAmount(
  { offeredAmount = null }: SaleState,
  expectedOfferedAmount: Money | null | undefined,
): void {
  if (
    expectedOfferedAmount !== undefined &&
    expectedOfferedAmount !== offeredAmount
  ) {
    throw new RequestError(
      'quote_changed',
      `expectedOfferedAmount is ${expectedOfferedAmount}, but offeredAmount is ${offeredAmount}`,
      { currentValues: { offeredAmount } },
    );
  }
}

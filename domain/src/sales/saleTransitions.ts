import type { User } from '../accounts/accounts';
import { calculateQuoteTotal, type Money, ZERO_MONEY } from '../common/money';
import {
  applyRecordChanges,
  assertExpectedValues,
} from '../common/recordChanges';
import { createValidationError, RequestError } from '../common/requestError';
import { applyDeposit } from './deposits';
import { applyOffer, createOffer } from './offers';
import {
  type ApprovalInput,
  type CancelInput,
  type DispatchInput,
  hasValidRentalPeriod,
  type MarkSentInput,
  type SaleChanges,
  type SaleInput,
} from './saleInputs';
import {
  assertManager,
  canAffectSummary,
  SUMMARY_FIELDS,
} from './salePermissions';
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
import { getStepTime } from './stepTime';

// The server stores the result of a transition, and the phone shows it while the write is pending.
// A transition returns its argument when the write changes nothing, and throws a RequestError when it is rejected.

/** The editable fields that a quote prints. */
const QUOTED_FIELDS = [
  'firmId',
  'firmName',
  'projectName',
  'contactName',
  'deliveryAddress',
  'deliveryDate',
  'returnDueDate',
  'offeredAmount',
  'depositAmount',
] as const;

export interface WriteOrigin {
  user: User;
  now: Date;
}

/** What the server looks up and the phone takes from its pickers. */
type SaleReferences = Pick<SaleState, 'firmId' | 'firmName' | 'warehouseName'>;

/** The result has no lines yet; applyLineChange adds input.lines. */
export function createDraftSale(
  id: string,
  input: SaleInput,
  references: SaleReferences,
  { user, now }: WriteOrigin,
): SaleState {
  const createdAt = getStepTime({}, input.occurredAt, now);
  return {
    ...references,
    id,
    saleNumber: null,
    version: 0,
    status: 'Draft',
    warehouseId: input.warehouseId,
    projectName: input.projectName,
    contactName: input.contactName ?? null,
    deliveryAddress: input.deliveryAddress ?? null,
    deliveryDate: input.deliveryDate,
    returnDueDate: input.returnDueDate ?? null,
    originalDueDate: null,
    lineCount: 0,
    serviceLineCount: 0,
    undispatchedUnitCount: 0,
    coverPhotoKey: null,
    quoteTotal: ZERO_MONEY,
    approvedAmount: null,
    vatRate: null,
    ...createOffer(
      input.offeredAmount ?? null,
      calculateQuoteTotal(input.lines ?? []),
    ),
    depositAmount: input.depositAmount ?? null,
    depositReturnedDate: null,
    currency: 'TRY',
    parentSaleId: input.followUp?.parentSaleId ?? null,
    followUpKind: input.followUp?.kind ?? null,
    quoteSentAt: null,
    isQuoteOutdated: false,
    approvedAt: null,
    dispatchedAt: null,
    returnedAt: null,
    invoiceId: null,
    createdBy: user.id,
    createdAt,
    updatedAt: createdAt,
  };
}

/** The caller resolves newFirmName to changes.firmId. */
export function applySaleChanges<Sale extends SaleState>(
  sale: Sale,
  changes: Omit<SaleChanges, 'firmId' | 'newFirmName'> &
    Partial<SaleReferences>,
  { user }: WriteOrigin,
): Sale {
  const changedSale = applyRecordChanges(
    applyDeposit(applyOffer(sale, changes), changes),
    changes,
  );
  if (changedSale === sale) {
    return sale;
  }
  const affectsSummary = SUMMARY_FIELDS.some(
    field => changedSale[field] !== sale[field],
  );
  if (affectsSummary && !canAffectSummary(user, sale)) {
    throw new RequestError(
      'manager_required',
      `After approval only a manager can change ${SUMMARY_FIELDS.join(', ')}`,
    );
  }
  if (!hasValidRentalPeriod(changedSale)) {
    throw createValidationError({ returnDueDate: 'return_before_delivery' });
  }
  const affectsQuote = QUOTED_FIELDS.some(
    field => changedSale[field] !== sale[field],
  );
  return affectsQuote ? markQuoteOutdated(changedSale) : changedSale;
}

/** Has no effect before the quote is sent or after it is approved. */
export function markQuoteOutdated<Sale extends SaleState>(sale: Sale): Sale {
  return sale.quoteSentAt && canEditLines(sale.status)
    ? { ...sale, isQuoteOutdated: true }
    : sale;
}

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

export function applyStatus<Sale extends SaleState>(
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

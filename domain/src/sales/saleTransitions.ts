import type { User } from '../accounts/accounts';
import { calculateQuoteTotal, ZERO_MONEY } from '../common/money';
import { applyRecordChanges } from '../common/recordChanges';
import { createValidationError, RequestError } from '../common/requestError';
import { applyDeposit } from './deposits';
import { applyOffer, createOffer } from './offers';
import {
  hasValidRentalPeriod,
  type SaleChanges,
  type SaleInput,
} from './saleInputs';
import { canAffectSummary, SUMMARY_FIELDS } from './salePermissions';
import type { SaleState } from './sales';
import { canEditLines } from './saleStatus';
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

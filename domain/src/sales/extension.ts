import { z } from 'zod';

import type { User } from '../accounts/accounts';
import {
  addDays,
  countDaysBetween,
  formatDate,
  getMonth,
  type IsoDate,
} from '../common/dates';
import {
  dateSchema,
  idSchema,
  languageSchema,
  occurredAtSchema,
  unitPriceSchema,
} from '../common/fields';
import type { Language } from '../common/language';
import { ZERO_MONEY } from '../common/money';
import {
  assertExpectedValues,
  expectedValuesSchema,
} from '../common/recordChanges';
import { createValidationError, RequestError } from '../common/requestError';
import { assertManager } from './salePermissions';
import {
  planApproval,
  planCreation,
  type PlannedCreation,
  type PlannedOperation,
  type PlannedUpdate,
  planUpdate,
} from './salePlans';
import type { SaleState } from './sales';
import {
  canEditLines,
  isApprovedStatus,
  isExtension,
  isOutstanding,
  isRental,
} from './saleStatus';

export const extensionInputSchema = z.object({
  occurredAt: occurredAtSchema,
  /** The ids of the Extension sale and of its line. */
  id: idSchema.optional(),
  saleLineId: idSchema.optional(),
  returnDueDate: dateSchema,
  amount: unitPriceSchema,
  /** Without it, the extension is a request that moves no date yet. */
  isApproved: z.boolean('invalid').optional(),
  /** The open request that this extension approves or replaces. */
  requestId: idSchema.optional(),
  /** The language of the line's name. */
  language: languageSchema.default('tr'),
  expectedValues: expectedValuesSchema,
});
export type ExtensionInput = z.output<typeof extensionInputSchema>;

export interface ExtensionContext {
  rental: SaleState;
  addedSales: SaleState[];
  /** The sale that input.requestId names. */
  request: SaleState | undefined;
  user: User;
  today: IsoDate;
}

export function canExtend(sale: SaleState): boolean {
  return (
    isOutstanding(sale) &&
    isApprovedStatus(sale.status) &&
    sale.returnDueDate !== null
  );
}

export function isExtensionRequest(
  sale: Pick<SaleState, 'followUpKind' | 'status'>,
): boolean {
  return isExtension(sale) && canEditLines(sale.status);
}

/** An approval needs an amount above 0, so a free extension only moves the dates. */
export function planExtension(
  context: ExtensionContext,
  input: ExtensionInput & { id: string; saleLineId: string },
): PlannedOperation[] {
  const { rental, addedSales, request } = context;
  const { occurredAt, returnDueDate, amount } = input;
  assertExtendable(context, input);
  const creation = planExtensionSale(context, input);
  const cancellations: PlannedOperation[] =
    request && isExtensionRequest(request)
      ? [{ type: 'cancelSale', saleId: request.id, body: { occurredAt } }]
      : [];
  if (!input.isApproved) {
    return [
      ...cancellations,
      creation,
      { type: 'markSent', saleId: input.id, body: { occurredAt } },
    ];
  }
  const moves = planDueDateMoves(rental, addedSales, returnDueDate);
  if (amount === ZERO_MONEY) {
    return [...cancellations, ...moves];
  }
  const approval = { occurredAt, approvedAmount: amount };
  return request && hasSamePeriod(request, creation, rental)
    ? [...planApproval(request.id, approval), ...moves]
    : [
        ...cancellations,
        creation,
        ...planApproval(input.id, approval),
        ...moves,
      ];
}

/** No due date moves back, and added items that are back already keep theirs. */
export function planDueDateMoves(
  rental: SaleState,
  addedSales: SaleState[],
  returnDueDate: IsoDate,
): PlannedUpdate[] {
  return [rental, ...addedSales.filter(sale => !sale.returnedAt)]
    .filter(sale => sale.status !== 'Cancelled')
    .filter(sale =>
      sale.returnDueDate
        ? sale.returnDueDate < returnDueDate
        : sale.deliveryDate <= returnDueDate,
    )
    .map(sale =>
      planUpdate(sale, {
        returnDueDate,
        originalDueDate:
          sale.approvedAt && (sale.originalDueDate ?? sale.returnDueDate),
      }),
    );
}

function assertExtendable(
  { rental, request, user }: ExtensionContext,
  input: ExtensionInput,
): void {
  if (input.isApproved) {
    assertManager(user);
  }
  // The goods need not be out: a queued extension can arrive after their return, and its days are still billed.
  if (!isRental(rental) || !isApprovedStatus(rental.status)) {
    throw new RequestError(
      'invalid_status',
      `Only an approved rental can be extended; status is ${rental.status}`,
    );
  }
  assertExpectedValues(rental, input.expectedValues);
  if (input.isApproved && request?.status === 'Cancelled') {
    throw new RequestError(
      'invalid_status',
      `The request ${request.id} has been cancelled`,
    );
  }
}

function planExtensionSale(
  { rental, today }: ExtensionContext,
  input: ExtensionInput & { id: string; saleLineId: string },
): PlannedCreation {
  const { occurredAt, returnDueDate } = input;
  const oldDueDate = rental.returnDueDate;
  if (!oldDueDate || returnDueDate <= oldDueDate) {
    throw createValidationError({ returnDueDate: 'due_date_not_later' });
  }
  const line = {
    id: input.saleLineId,
    itemName: formatExtensionName(oldDueDate, returnDueDate, input.language),
    quantity: 1,
    unitPrice: input.amount,
    isService: true,
  };
  return planCreation(input.id, rental, {
    occurredAt,
    followUp: { parentSaleId: rental.id, kind: 'Extension' },
    deliveryAddress: null,
    deliveryDate: getExtensionBookingDate(oldDueDate, returnDueDate, today),
    returnDueDate,
    lines: [line],
  });
}

/** Returns the first extra day. An overdue rental is booked today instead, or on newDueDate if that has passed. */
export function getExtensionBookingDate(
  oldDueDate: IsoDate,
  newDueDate: IsoDate,
  today: IsoDate,
): IsoDate {
  if (today <= oldDueDate) {
    return addDays(oldDueDate, 1);
  }
  return today < newDueDate ? today : newDueDate;
}

/** False when the request's month has ended, or another extension has covered its first days. */
function hasSamePeriod(
  request: SaleState,
  { body }: PlannedCreation,
  rental: SaleState,
): boolean {
  return (
    request.returnDueDate === body.returnDueDate &&
    getMonth(request.deliveryDate) === getMonth(body.deliveryDate) &&
    request.deliveryDate > (rental.returnDueDate ?? '')
  );
}

function formatExtensionName(
  oldDueDate: IsoDate,
  newDueDate: IsoDate,
  language: Language,
): string {
  const period = `${formatDate(oldDueDate, language)} – ${formatDate(newDueDate, language)}`;
  const dayCount = countDaysBetween(oldDueDate, newDueDate);
  return language === 'tr'
    ? `${dayCount} gün süre uzatma (${period})`
    : `${dayCount}-day extension (${period})`;
}

import { z } from 'zod';

import { dateSchema, idSchema, occurredAtSchema } from '../common/fields';
import {
  assertExpectedValues,
  expectedValuesSchema,
} from '../common/recordChanges';
import { RequestError } from '../common/requestError';
import { hasValidRentalPeriod, type SaleInput } from './saleInputs';
import { getEnteredLineFields } from './saleLines';
import {
  planApproval,
  planCreation,
  type PlannedOperation,
  planUpdate,
} from './salePlans';
import type { SaleWithParts } from './sales';
import { hasInvoice } from './saleStatus';

export const postponementInputSchema = z
  .object({
    occurredAt: occurredAtSchema,
    deliveryDate: dateSchema,
    returnDueDate: dateSchema.nullish(),
    /** By the id of a sale or a line: the id of its copy. */
    copyIds: z.record(idSchema, idSchema).optional(),
    expectedValues: expectedValuesSchema,
  })
  .refine(hasValidRentalPeriod, {
    path: ['returnDueDate'],
    error: 'return_before_delivery',
  });
export type PostponementInput = z.output<typeof postponementInputSchema>;

type CopyIdProvider = (originalId: string) => string;

/** The scheduled job dispatches by date, so dispatchedAt alone does not prove that the goods left. */
function isDispatchProven(sale: SaleWithParts): boolean {
  return Boolean(sale.returnCheck ?? sale.signatures?.length);
}

function hasExtension({ followUpSales }: SaleWithParts): boolean {
  return followUpSales.some(
    sale => sale.followUpKind === 'Extension' && sale.status !== 'Cancelled',
  );
}

function hasInterimInvoice(sale: SaleWithParts): boolean {
  return hasInvoice(sale) && sale.status !== 'Invoiced';
}

/** Whether the sale counts as out although nothing proves that its goods left. */
export function canPostpone(sale: SaleWithParts): boolean {
  return (
    sale.dispatchedAt !== null &&
    sale.status !== 'Cancelled' &&
    !isDispatchProven(sale)
  );
}

export function planPostponement(
  rental: SaleWithParts,
  addedSales: SaleWithParts[],
  input: PostponementInput,
  getCopyId: CopyIdProvider,
): PlannedOperation[] {
  assertPostponable(rental);
  assertExpectedValues(rental, input.expectedValues);
  const parentSaleId =
    rental.status === 'Invoiced' ? rental.id : getCopyId(rental.id);
  return [
    ...planMove(
      rental,
      { parentSaleId: rental.id, kind: 'Postponement' },
      input,
      getCopyId,
    ),
    ...selectMovableSales(addedSales).flatMap(sale =>
      planMove(sale, { parentSaleId, kind: 'AddItems' }, input, getCopyId),
    ),
  ];
}

/** Returns the added items that are postponed with their rental. */
export function selectMovableSales(
  addedSales: SaleWithParts[],
): SaleWithParts[] {
  return addedSales.filter(
    sale =>
      sale.status !== 'Cancelled' &&
      !isDispatchProven(sale) &&
      !hasInterimInvoice(sale),
  );
}

function assertPostponable(rental: SaleWithParts): void {
  if (isDispatchProven(rental)) {
    throw new RequestError(
      'dispatch_proven',
      `Sale ${rental.id} has a return check or a signature, so its goods have left`,
    );
  }
  if (hasInterimInvoice(rental)) {
    throw new RequestError(
      'sale_has_invoice',
      `Sale ${rental.id} cannot be cancelled for a postponement while it has an interim invoice`,
    );
  }
  if (hasExtension(rental)) {
    throw new RequestError(
      'sale_has_extension',
      `Sale ${rental.id} has an uncancelled Extension, which bills days of the old period`,
    );
  }
  if (!canPostpone(rental)) {
    throw new RequestError(
      'invalid_status',
      `Only a dispatched, uncancelled sale can be postponed; status is ${rental.status}`,
    );
  }
}

function planMove(
  sale: SaleWithParts,
  followUp: SaleInput['followUp'],
  { occurredAt, deliveryDate, returnDueDate = null }: PostponementInput,
  getCopyId: CopyIdProvider,
): PlannedOperation[] {
  const period = { deliveryDate, returnDueDate };
  // A prepaid sale cannot be cancelled, and its dispatch did not change its status.
  if (sale.status === 'Invoiced') {
    return [
      planUpdate(sale, {
        ...period,
        dispatchedAt: null,
        originalDueDate: null,
      }),
    ];
  }
  const { approvedAmount, offeredAmount, vatRate } = sale;
  const copyId = getCopyId(sale.id);
  const depositAmount = sale.depositReturnedDate ? null : sale.depositAmount;
  const lines = sale.lines.map(line => ({
    ...getEnteredLineFields(line),
    id: getCopyId(line.id),
  }));
  return [
    {
      type: 'cancelSale',
      saleId: sale.id,
      body: { occurredAt, wasDispatched: false },
    },
    // The deposit moves to the copy, so that it is not given back twice.
    ...(depositAmount ? [planUpdate(sale, { depositAmount: null })] : []),
    planCreation(copyId, sale, {
      ...period,
      occurredAt,
      followUp,
      lines,
      offeredAmount,
      depositAmount,
    }),
    ...(approvedAmount
      ? planApproval(copyId, { occurredAt, approvedAmount, vatRate })
      : []),
  ];
}

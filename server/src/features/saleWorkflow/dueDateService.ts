import {
  hasValidRentalPeriod,
  planDueDateMoves,
  type SaleHeader,
} from '@kulis/domain';

import type { WriteContext } from '../../http/write';
import { deleteDueDateMoves, insertDueDateMove } from './dueDateRepository';
import { insertExtendedLines } from './extendedLineRepository';
import { lockRentalWithFollowUps } from './followUpLocks';
import { updateSale } from './service';

// The callers of both functions hold lockSaleWithExtendedRental.

/** The effect of an Extension's approval on its rental and that rental's added items. */
export async function moveDueDates(
  write: WriteContext,
  { id, parentSaleId, returnDueDate }: SaleHeader,
): Promise<void> {
  if (!parentSaleId || !returnDueDate) {
    return;
  }
  const { rental, addedSales } = await lockRentalWithFollowUps(
    write.client,
    parentSaleId,
  );
  for (const move of planDueDateMoves(rental, addedSales, returnDueDate)) {
    await insertDueDateMove(write.client, id, move.saleId, returnDueDate);
    await updateSale(write, move.saleId, move.body);
  }
  await insertExtendedLines(
    write.client,
    id,
    [rental, ...addedSales].map(sale => sale.id),
  );
}

/** Undoes moveDueDates for each sale whose due date has not changed since. */
export async function restoreDueDates(
  write: WriteContext,
  { id, parentSaleId }: SaleHeader,
): Promise<void> {
  if (!parentSaleId) {
    return;
  }
  const { rental, addedSales } = await lockRentalWithFollowUps(
    write.client,
    parentSaleId,
  );
  for (const move of await deleteDueDateMoves(write.client, id)) {
    const sale = [rental, ...addedSales].find(
      other => other.id === move.saleId,
    );
    const changes = { returnDueDate: move.oldDueDate };
    if (
      sale?.returnDueDate === move.newDueDate &&
      hasValidRentalPeriod({ ...sale, ...changes })
    ) {
      await updateSale(write, sale.id, changes);
    }
  }
}

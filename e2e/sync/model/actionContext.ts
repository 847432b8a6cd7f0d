import { pickChangedFields, type SaleDetail } from '@kulis/domain';
import { applySaleWrites } from '@kulis/app/src/features/sales/pendingSale';
import { getSaleDetailKey } from '@kulis/app/src/features/sales/queries';
import type { Operation } from '@kulis/app/src/sync/pendingWrite';

import type { TestPhone } from '../support/TestPhone';
import type { SaveModel } from './SaveModel';

/** The sales that both phones write to, which causes rejections. */
export type SharedSales = Record<
  'draft' | 'approved' | 'onRent' | 'returned',
  SaleDetail
>;

export interface ActionContext {
  phone: TestPhone;
  model: SaveModel;
  sales: SharedSales;
  /** Chooses among the records that the action can apply to. */
  targetIndex: number;
  /** A text that no other save uses. */
  marker: string;
}

export function saveOperation(
  { phone, model, marker }: ActionContext,
  operation: Operation,
  drafts = {},
) {
  return model.recordSave(
    { phone, operation, marker, seenRows: [getSeenRow(operation)] },
    phone.services.writeQueue.enqueueWrite(
      { operation, subject: marker },
      { drafts },
    ),
  );
}

/** Returns the operation's expectations under the names of their columns. */
export function getSeenRow(operation) {
  const { itemName, lineCount } =
    operation.expectedValues ?? operation.body?.expectedValues ?? {};
  return pickChangedFields(
    {},
    {
      item_name: itemName,
      line_count: lineCount,
      status: operation.body?.expectedStatus,
      dispatched_quantity:
        operation.body?.lines?.[0]?.expectedDispatchedQuantity,
    },
  );
}

export function chooseSaleId({
  phone,
  model,
  sales,
  targetIndex,
}: ActionContext) {
  const ownSales = model.findOperations(phone, 'createSale');
  return chooseItem(
    [sales.draft.id, ...ownSales.map(sale => sale.saleId)],
    targetIndex,
  );
}

/** Returns the sale as the phone's screens show it; null when they show none. */
export function getShownSale({ phone, sales }: ActionContext, saleId: string) {
  const cachedSale = phone.services.queryClient.getQueryData(
    getSaleDetailKey(saleId),
  );
  const initialSale =
    Object.values(sales).find(({ id }) => id === saleId) ?? null;
  return applySaleWrites(
    cachedSale === undefined ? initialSale : cachedSale,
    phone.getWrites().filter(write => write.partitionKey === saleId),
    phone.getState().session.user,
  );
}

export function chooseItem<Item>(
  items: Item[],
  index: number,
): Item | undefined {
  return items[index % items.length];
}

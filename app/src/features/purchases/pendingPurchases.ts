import type { Purchase } from '@kulis/domain';
import {
  getSyncState,
  groupWrites,
  type PendingWrite,
  type SyncState,
} from '@kulis/app/src/sync/pendingWrite';

/** A purchase with its pending writes applied. */
export type LocalPurchase = Purchase & { syncState: SyncState };

/**
 * Returns the purchases as they will be once `writes` are sent. A write that serverPurchases already contains has
 * no second effect. A failed write has no effect, except that a purchase whose creation failed stays visible.
 */
export function applyPurchaseWrites(
  serverPurchases: Purchase[],
  writes: PendingWrite[],
): LocalPurchase[] {
  const purchasesById = new Map(
    serverPurchases.map(purchase => [purchase.id, purchase]),
  );
  const writesByPurchaseId = groupWrites(
    writes.filter(write => 'purchaseId' in write.operation),
    'entityId',
  );
  const projectNamesBySaleId = getRenamedProjects(writes);
  const purchaseIds = new Set([
    ...purchasesById.keys(),
    ...writesByPurchaseId.keys(),
  ]);

  return [...purchaseIds].flatMap(purchaseId => {
    const purchaseWrites = writesByPurchaseId.get(purchaseId) ?? [];
    const purchase = purchaseWrites.reduce(
      applyWrite,
      purchasesById.get(purchaseId),
    );
    if (!purchase) {
      return [];
    }
    return {
      ...purchase,
      projectName:
        projectNamesBySaleId.get(purchase.saleId) ?? purchase.projectName,
      syncState: getSyncState(purchaseWrites),
    };
  });
}

function applyWrite(
  purchase: Purchase | undefined,
  { operation, failure, createdAt }: PendingWrite,
): Purchase | undefined {
  if (operation.type === 'createPurchase') {
    const { purchaseId: id, body, warehouseName } = operation;
    return (
      purchase ?? {
        saleId: null,
        note: null,
        ...body,
        id,
        warehouseName,
        createdAt,
      }
    );
  }
  if (!purchase || failure) {
    return purchase;
  }
  return operation.type === 'updatePurchase'
    ? { ...purchase, ...operation.body, warehouseName: operation.warehouseName }
    : undefined;
}

/** A purchase that is linked to a sale follows that sale's project name. */
function getRenamedProjects(
  writes: PendingWrite[],
): Map<string | null, string> {
  const projectNamesBySaleId = new Map<string | null, string>();
  for (const { operation, failure } of writes) {
    if (
      operation.type === 'updateSale' &&
      operation.body.projectName &&
      !failure
    ) {
      projectNamesBySaleId.set(operation.saleId, operation.body.projectName);
    }
  }
  return projectNamesBySaleId;
}

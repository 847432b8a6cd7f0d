import type { ProjectReference, Purchase } from '@kulis/domain';
import {
  applyRecordWrites,
  type LocalRecord,
} from '@kulis/app/src/sync/pendingRecords';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';
import { getFoldedName } from '@kulis/app/src/utils/foldCache';

export type LocalPurchase = LocalRecord<Purchase>;

/** A purchase without a sale has no firm, so it belongs to every project of its name. */
export function isProjectPurchase(
  { firmName, projectName }: Purchase,
  project: ProjectReference,
): boolean {
  return (
    getFoldedName(projectName) === getFoldedName(project.projectName) &&
    (!firmName || getFoldedName(firmName) === getFoldedName(project.firmName))
  );
}

export function applyPurchaseWrites(
  serverPurchases: Purchase[],
  writes: PendingWrite[],
): LocalPurchase[] {
  const purchaseWrites = writes.filter(
    write => write.partitionType === 'purchase',
  );
  const projectNamesBySaleId = getRenamedProjects(writes);
  const firmNamesBySaleId = new Map(
    serverPurchases.map(({ saleId, firmName }) => [saleId, firmName]),
  );
  const purchases = applyRecordWrites(
    serverPurchases,
    purchaseWrites,
    applyWrite,
  ).map(purchase => ({
    ...purchase,
    firmName: firmNamesBySaleId.get(purchase.saleId) ?? null,
    projectName:
      projectNamesBySaleId.get(purchase.saleId) ?? purchase.projectName,
  }));
  return writes.reduce(applyProjectRename, purchases);
}

function applyProjectRename(
  purchases: LocalPurchase[],
  { operation, failure }: PendingWrite,
): LocalPurchase[] {
  if (operation.type !== 'renameProject' || failure) {
    return purchases;
  }
  const { projectName } = operation.body;
  return purchases.map(purchase =>
    isProjectPurchase(purchase, operation.project)
      ? { ...purchase, projectName }
      : purchase,
  );
}

function applyWrite(
  purchase: Purchase | undefined,
  { operation, createdAt }: PendingWrite,
): Purchase | undefined {
  if (operation.type === 'createPurchase') {
    const { purchaseId: id, body, warehouseName } = operation;
    return {
      saleId: null,
      firmName: null,
      note: null,
      ...body,
      id,
      warehouseName,
      createdAt,
    };
  }
  return purchase && operation.type === 'updatePurchase'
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

import {
  compareNames,
  type NamedReference,
  type ReferenceData,
  type WarehouseChanges,
} from '@kulis/domain';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';
import { removeById, upsertById } from '@kulis/app/src/utils/collections';

export function applyReferenceWrites(
  referenceData: ReferenceData,
  writes: PendingWrite[],
): ReferenceData {
  let { firms, warehouses, vatRate } = referenceData;
  for (const { operation } of writes.filter(write => !write.failure)) {
    if ('firmId' in operation) {
      firms = applyChange(
        firms,
        operation.firmId,
        'body' in operation ? operation.body : null,
      );
    } else if ('warehouseId' in operation) {
      warehouses = applyChange(
        warehouses,
        operation.warehouseId,
        'body' in operation ? operation.body : null,
      );
    } else if (
      operation.type === 'updateCompanyProfile' &&
      operation.body.vatRate !== undefined
    ) {
      vatRate = operation.body.vatRate;
    }
  }
  return {
    ...referenceData,
    firms: sortByName(firms),
    warehouses: sortByName(warehouses),
    vatRate,
  };
}

export function isReferenceWrite({ operation }: PendingWrite): boolean {
  return (
    'firmId' in operation ||
    'warehouseId' in operation ||
    operation.type === 'updateCompanyProfile'
  );
}

/** changes is null for a deletion. */
function applyChange(
  references: NamedReference[],
  id: string,
  changes: WarehouseChanges | null,
): NamedReference[] {
  if (!changes || changes.isArchived) {
    return removeById(references, id);
  }
  return changes.name
    ? upsertById(references, { id, name: changes.name })
    : references;
}

export function sortByName<Item extends { name: string }>(
  items: Item[],
): Item[] {
  return [...items].sort((left, right) => compareNames(left.name, right.name));
}

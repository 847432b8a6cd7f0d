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
    switch (operation.type) {
      case 'createFirm':
      case 'updateFirm':
        firms = applyChange(firms, operation.firmId, operation.body);
        break;
      case 'deleteFirm':
        firms = removeById(firms, operation.firmId);
        break;
      case 'createWarehouse':
      case 'updateWarehouse':
        warehouses = applyChange(
          warehouses,
          operation.warehouseId,
          operation.body,
        );
        break;
      case 'deleteWarehouse':
        warehouses = removeById(warehouses, operation.warehouseId);
        break;
      case 'updateCompanyProfile':
        vatRate = { vatRate, ...operation.body }.vatRate;
    }
  }
  return {
    ...referenceData,
    firms: sortByName(firms),
    warehouses: sortByName(warehouses),
    vatRate,
  };
}

export function isReferenceWrite({ partitionType }: PendingWrite): boolean {
  return ['firm', 'warehouse', 'companyProfile'].includes(partitionType);
}

function applyChange(
  references: NamedReference[],
  id: string,
  changes: WarehouseChanges,
): NamedReference[] {
  if (changes.isArchived) {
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

import {
  compareNames,
  type FirmChanges,
  type ReferenceData,
} from '@kulis/domain';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';
import { removeById, upsertById } from '@kulis/app/src/utils/collections';

import { applyReferenceMerge } from './mergedFirms';

const ARCHIVED_LIST_NAMES = {
  firms: 'archivedFirms',
  warehouses: 'archivedWarehouses',
} as const;

export function applyReferenceWrites(
  referenceData: ReferenceData,
  writes: PendingWrite[],
): ReferenceData {
  const changedData = writes
    .filter(write => !write.failure)
    .reduce(applyReferenceWrite, addArchivedLists(referenceData));
  return {
    ...changedData,
    firms: sortByName(changedData.firms),
    warehouses: sortByName(changedData.warehouses),
  };
}

export function isReferenceWrite({ partitionType }: PendingWrite): boolean {
  return ['firm', 'warehouse', 'companyProfile'].includes(partitionType);
}

/** A deleted record counts as archived until the next fetch, because only the server knows whether it is in use. */
export function applyReferenceWrite(
  referenceData: ReferenceData,
  { operation, entityId }: PendingWrite,
): ReferenceData {
  switch (operation.type) {
    case 'createFirm':
    case 'updateFirm':
      return applyReferenceChanges(
        referenceData,
        'firms',
        entityId,
        operation.body,
      );
    case 'deleteFirm':
      return applyReferenceChanges(referenceData, 'firms', entityId, {
        isArchived: true,
      });
    case 'mergeFirm':
      return applyReferenceMerge(referenceData, operation.sourceFirm, entityId);
    case 'createWarehouse':
    case 'updateWarehouse':
      return applyReferenceChanges(
        referenceData,
        'warehouses',
        entityId,
        operation.body,
      );
    case 'deleteWarehouse':
      return applyReferenceChanges(referenceData, 'warehouses', entityId, {
        isArchived: true,
      });
    case 'updateCompanyProfile': {
      const { vatRate = referenceData.vatRate, terms = referenceData.terms } =
        operation.body;
      return { ...referenceData, vatRate, terms };
    }
    default:
      return referenceData;
  }
}

export function applyReferenceChanges(
  referenceData: ReferenceData,
  listName: 'firms' | 'warehouses',
  id: string,
  changes: Pick<FirmChanges, 'name' | 'phone' | 'isArchived'>,
): ReferenceData {
  const archivedListName = ARCHIVED_LIST_NAMES[listName];
  const activeRecords = referenceData[listName];
  const archivedRecords = addArchivedLists(referenceData)[archivedListName];
  const {
    name = activeRecords.find(record => record.id === id)?.name,
    isArchived = archivedRecords.some(record => record.id === id),
    phone = findFirmPhone(referenceData, id),
  } = changes;
  if (!name) {
    return referenceData;
  }
  const changedRecord = { id, name, phone };
  return {
    ...referenceData,
    [listName]: isArchived
      ? removeById(activeRecords, id)
      : upsertById(activeRecords, changedRecord),
    [archivedListName]: isArchived
      ? upsertById(archivedRecords, changedRecord)
      : removeById(archivedRecords, id),
  };
}

export function findFirmPhone(
  referenceData: ReferenceData,
  firmId: string | null,
): string | null | undefined {
  const { firms, archivedFirms } = addArchivedLists(referenceData);
  return [...firms, ...archivedFirms].find(({ id }) => id === firmId)?.phone;
}

/** The reference data that release 1.0.0 cached lacks them. */
function addArchivedLists({
  archivedFirms = [],
  archivedWarehouses = [],
  ...referenceData
}: ReferenceData): ReferenceData {
  return { ...referenceData, archivedFirms, archivedWarehouses };
}

export function sortByName<Item extends { name: string }>(
  items: Item[],
): Item[] {
  return [...items].sort((left, right) => compareNames(left.name, right.name));
}

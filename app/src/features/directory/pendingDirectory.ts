import {
  applyFirmMerge,
  BLANK_FIRM_DETAILS,
  type Firm,
  type Warehouse,
} from '@kulis/domain';
import {
  applyRecordWrites,
  type LocalRecord,
} from '@kulis/app/src/sync/pendingRecords';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';

import { sortByName } from './pendingReferenceData';

export function applyWarehouseWrites(
  warehouses: Warehouse[],
  writes: PendingWrite[],
): LocalRecord<Warehouse>[] {
  const warehouseWrites = writes.filter(
    write => write.partitionType === 'warehouse',
  );
  return sortByName(
    applyRecordWrites(warehouses, warehouseWrites, applyWarehouseWrite),
  );
}

export function applyFirmWrites(
  firms: Firm[],
  writes: PendingWrite[],
): LocalRecord<Firm>[] {
  const firmWrites = writes.filter(write => write.partitionType === 'firm');
  const mergedIds = firmWrites.flatMap(({ operation, failure }) =>
    operation.type === 'mergeFirm' && !failure ? operation.sourceFirm.id : [],
  );
  return sortByName(
    applyRecordWrites(firms, firmWrites, applyFirmWrite).filter(
      firm => !mergedIds.includes(firm.id),
    ),
  );
}

/** Returns the names of the firms that unsent sales will create. */
export function listPendingFirmNames(writes: PendingWrite[]): string[] {
  return writes.flatMap(
    ({ operation }) =>
      ((operation.type === 'createSale' || operation.type === 'updateSale') &&
        operation.body.newFirmName) ||
      [],
  );
}

function applyWarehouseWrite(
  warehouse: Warehouse | undefined,
  { operation }: PendingWrite,
): Warehouse | undefined {
  if (operation.type === 'createWarehouse') {
    return { ...operation.body, id: operation.warehouseId, isArchived: false };
  }
  return warehouse && operation.type === 'updateWarehouse'
    ? { ...warehouse, ...operation.body }
    : undefined;
}

function applyFirmWrite(
  firm: Firm | undefined,
  { operation }: PendingWrite,
): Firm | undefined {
  if (operation.type === 'createFirm') {
    return {
      ...BLANK_FIRM_DETAILS,
      ...operation.body,
      id: operation.firmId,
      isArchived: false,
    };
  }
  if (operation.type === 'mergeFirm') {
    return firm && applyFirmMerge(firm, operation.sourceFirm);
  }
  return firm && operation.type === 'updateFirm'
    ? { ...firm, ...operation.body }
    : undefined;
}

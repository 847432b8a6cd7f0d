import type { z } from 'zod';

import {
  hasFields,
  type NamedReference,
  nameSchema,
  type Purchase,
  purchaseFieldsSchema,
} from '@kulis/domain';
import { getDefaultWarehouseId } from '@kulis/app/src/features/directory/warehouseOptions';
import type { PickChanges } from '@kulis/app/src/forms';
import type { EditedRecord } from '@kulis/app/src/forms/useEditedRecord';

import type { PurchaseOperation } from './writeHandlers';

export const purchaseFormSchema = purchaseFieldsSchema.extend({
  projectName: nameSchema,
});
export type PurchaseFormValues = z.output<typeof purchaseFormSchema>;

/** saleId is null for a typed project name. */
export interface ProjectChoice {
  saleId: string | null;
  projectName: string;
  /** The warehouse of the sale, or of the project's latest purchase. */
  warehouseId?: string;
}

/** Prefers the project's warehouse, unless it is archived. */
export function getProjectWarehouseId(
  project: ProjectChoice | null,
  warehouses: NamedReference[],
): string {
  return (
    warehouses.find(({ id }) => id === project?.warehouseId)?.id ??
    getDefaultWarehouseId(warehouses)
  );
}

export function createEmptyPurchaseValues(
  project: ProjectChoice | null,
  warehouses: NamedReference[],
): PurchaseFormValues {
  return {
    saleId: project?.saleId ?? null,
    projectName: project?.projectName ?? '',
    itemName: '',
    quantity: 1,
    warehouseId: getProjectWarehouseId(project, warehouses),
    photoKey: '',
    note: null,
  };
}

export function getPurchaseValues({
  saleId,
  projectName,
  itemName,
  quantity,
  warehouseId,
  photoKey,
  note,
}: Purchase): PurchaseFormValues {
  return {
    saleId,
    projectName,
    itemName,
    quantity,
    warehouseId,
    photoKey,
    note,
  };
}

/** Returns null when an edit changes nothing. */
export function buildPurchaseOperation(
  values: PurchaseFormValues,
  { id: purchaseId, baseRecord }: EditedRecord<Purchase>,
  warehouseName: string,
  pickChanges: PickChanges,
): PurchaseOperation | null {
  if (!baseRecord) {
    return { type: 'createPurchase', purchaseId, body: values, warehouseName };
  }
  const body = pickChanges(values);
  return hasFields(body)
    ? { type: 'updatePurchase', purchaseId, body, warehouseName }
    : null;
}

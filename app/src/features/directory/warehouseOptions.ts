import type { z } from 'zod';

import type { NamedReference, ReferenceData } from '@kulis/domain';

/** Returns the active warehouses, and the edited record's own warehouse even if it is archived. */
export function listWarehouseOptions(
  { warehouses }: ReferenceData,
  record?: { warehouseId: string; warehouseName: string } | null,
): NamedReference[] {
  if (
    !record ||
    warehouses.some(warehouse => warehouse.id === record.warehouseId)
  ) {
    return warehouses;
  }
  return [
    ...warehouses,
    { id: record.warehouseId, name: record.warehouseName },
  ];
}

/** A draft can hold a warehouse that has since been archived or deleted. Its field shows none, so none is saved. */
export function requireListedWarehouse<
  Output extends { warehouseId: string },
  Values,
>(
  schema: z.ZodType<Output, Values>,
  options: NamedReference[],
): z.ZodType<Output, Values> {
  return schema.refine(
    ({ warehouseId }) => options.some(option => option.id === warehouseId),
    { path: ['warehouseId'], error: 'unknown_reference' },
  );
}

/** With several warehouses there is no default, because a wrong one would move the summary unnoticed. */
export function getDefaultWarehouseId(options: NamedReference[]): string {
  return options.length === 1 ? options[0].id : '';
}

export function getWarehouseName(
  options: NamedReference[],
  warehouseId: string,
): string {
  return options.find(option => option.id === warehouseId)?.name ?? '';
}

import { z } from 'zod';

import {
  type FollowUpKind,
  getFollowUpDelivery,
  hasValidRentalPeriod,
  type IsoDate,
  type NamedReference,
  nameSchema,
  type SaleFields,
  saleFieldsSchema,
  type SaleState,
} from '@kulis/domain';
import { getDefaultWarehouseId } from '@kulis/app/src/features/directory/warehouseOptions';
import type { LocalProject } from '@kulis/app/src/features/sales/localProjects';
import type { OperationOfType } from '@kulis/app/src/sync/pendingWrite';

/** id is null for a firm that the sale creates by name. */
export interface FirmChoice {
  id: string | null;
  name: string;
}

export const saleFormSchema = saleFieldsSchema
  .omit({
    firmId: true,
    newFirmName: true,
    offeredAmount: true,
    depositAmount: true,
  })
  .extend({
    firm: z
      .custom<FirmChoice>()
      .refine(
        firm => firm.id !== null || nameSchema.safeParse(firm.name).success,
        'required',
      ),
  })
  .refine(hasValidRentalPeriod, {
    path: ['returnDueDate'],
    error: 'return_before_delivery',
  });

export type SaleFormValues = z.output<typeof saleFormSchema>;

export type SaleFormOperation = OperationOfType<'createSale' | 'updateSale'>;

export function createEmptySaleValues(
  today: IsoDate,
  warehouseId: string,
): SaleFormValues {
  return {
    firm: { id: null, name: '' },
    projectName: '',
    contactName: '',
    deliveryAddress: '',
    deliveryDate: today,
    returnDueDate: null,
    warehouseId,
  };
}

/** Returns what the project's next sale repeats. Its warehouse may have been archived since. */
export function getProjectDetails(
  { contactName, deliveryAddress, warehouseId }: LocalProject,
  warehouses: NamedReference[],
): Record<'contactName' | 'deliveryAddress' | 'warehouseId', string> {
  return {
    contactName: contactName ?? '',
    deliveryAddress: deliveryAddress ?? '',
    warehouseId: warehouses.some(({ id }) => id === warehouseId)
      ? warehouseId
      : getDefaultWarehouseId(warehouses),
  };
}

export function getSaleValues(sale: SaleState): SaleFormValues {
  const {
    projectName,
    contactName,
    deliveryAddress,
    deliveryDate,
    returnDueDate,
    warehouseId,
  } = sale;
  return {
    firm: { id: sale.firmId, name: sale.firmName },
    projectName,
    contactName,
    deliveryAddress,
    deliveryDate,
    returnDueDate,
    warehouseId,
  };
}

export function createFollowUpValues(
  parentSale: SaleState,
  kind: FollowUpKind,
  today: IsoDate,
): SaleFormValues {
  return {
    ...getSaleValues(parentSale),
    ...getFollowUpDelivery(parentSale, kind, today),
  };
}

/** Returns values with the fields that the operation sends. */
export function applyOperationValues(
  values: SaleFormValues,
  { body, firmName }: SaleFormOperation,
): SaleFormValues {
  const { firmId, newFirmName } = body;
  // A rejected body may be invalid, so it is filtered and not parsed.
  const fields = Object.fromEntries(
    Object.entries(body).filter(([field]) => field in values),
  );
  const firm =
    firmId || newFirmName
      ? { id: firmId ?? null, name: firmName }
      : values.firm;
  return { ...values, ...fields, firm };
}

/** Returns values with the sale's own SUMMARY_FIELDS. */
export function restoreSummaryValues(
  values: SaleFormValues,
  sale: SaleState,
): SaleFormValues {
  const { firm, warehouseId, deliveryDate } = getSaleValues(sale);
  return { ...values, firm, warehouseId, deliveryDate };
}

export function toSaleFields({ firm, ...fields }: SaleFormValues): SaleFields {
  return firm.id
    ? { ...fields, firmId: firm.id }
    : { ...fields, newFirmName: firm.name };
}

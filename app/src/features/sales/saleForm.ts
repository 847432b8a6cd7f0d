import { z } from 'zod';

import {
  hasValidRentalPeriod,
  type IsoDate,
  nameSchema,
  type SaleChanges,
  saleFieldsSchema,
} from '@kulis/domain';
import { pickChangedFields } from '@kulis/app/src/forms/changedFields';

import type { LocalSaleHeader } from './localSale';

/** id is null for a firm that the sale creates by name. */
export interface FirmChoice {
  id: string | null;
  name: string;
}

export const saleFormSchema = saleFieldsSchema
  .omit({ firmId: true, newFirmName: true })
  .extend({
    firm: z
      .custom<FirmChoice>()
      .refine(firm => nameSchema.safeParse(firm.name).success, 'required'),
  })
  .refine(hasValidRentalPeriod, {
    path: ['returnDueDate'],
    error: 'return_before_delivery',
  });

export type SaleFormValues = z.output<typeof saleFormSchema>;
export type SaleFields = z.output<typeof saleFieldsSchema>;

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

export function getSaleValues(sale: LocalSaleHeader): SaleFormValues {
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

export function toSaleFields({ firm, ...fields }: SaleFormValues): SaleFields {
  return firm.id
    ? { ...fields, firmId: firm.id }
    : { ...fields, newFirmName: firm.name };
}

export function getSaleChanges(
  sale: LocalSaleHeader,
  values: SaleFormValues,
): SaleChanges {
  return pickChangedFields(
    toSaleFields(getSaleValues(sale)),
    toSaleFields(values),
  );
}

import type { DatabaseError } from 'pg';

import { createValidationError, RequestError } from '@kulis/domain';

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';

/** The request field behind each foreign key that a client can violate. */
const FOREIGN_KEY_FIELDS: Record<string, string> = {
  sales_firm_id_fkey: 'firmId',
  sales_warehouse_id_fkey: 'warehouseId',
  project_purchases_sale_id_fkey: 'saleId',
  project_purchases_warehouse_id_fkey: 'warehouseId',
  expenses_warehouse_id_fkey: 'warehouseId',
};

/** Returns undefined for a violation that no request should be able to cause. */
export function convertConstraintError({
  code,
  constraint = '',
  table,
}: DatabaseError): RequestError | undefined {
  if (code === FOREIGN_KEY_VIOLATION && constraint in FOREIGN_KEY_FIELDS) {
    return createValidationError({
      [FOREIGN_KEY_FIELDS[constraint]]: 'unknown_reference',
    });
  }
  if (code !== UNIQUE_VIOLATION) {
    return undefined;
  }
  if (constraint === `${table}_pkey`) {
    return new RequestError('duplicate_id', `id already exists in ${table}`, {
      fieldErrors: { id: 'duplicate' },
    });
  }
  if (constraint === `${table}_folded_name_key`) {
    return new RequestError(
      'duplicate_name',
      `name already exists in ${table}`,
      {
        fieldErrors: { name: 'duplicate' },
      },
    );
  }
  if (constraint === 'invoices_number_per_year') {
    return new RequestError(
      'duplicate_invoice_number',
      'invoiceNo already exists in the year of invoiceDate',
      { fieldErrors: { invoiceNo: 'duplicate' } },
    );
  }
  return undefined;
}

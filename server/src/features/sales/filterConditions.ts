import type { IsoDate, SaleFilter } from '@kulis/domain';

import type { ValueBinder } from '../../db/queryValues';

// PostgreSQL uses the indexes sales_active and sales_awaiting_dispatch only for expressions that match their definitions.
export const IS_OUTSTANDING =
  'dispatched_at IS NOT NULL AND returned_at IS NULL';
export const CAN_DISPATCH =
  "status IN ('Approved', 'Invoiced') AND dispatched_at IS NULL AND has_goods";
export const IS_ACTIVE = `
  status IN ('Draft', 'QuoteSent', 'Approved')
  OR (${IS_OUTSTANDING})
  OR (status = 'Invoiced' AND dispatched_at IS NULL AND has_goods)`;

/** The SQL form of matchesSaleFilter. */
export function buildFilterCondition(
  filter: SaleFilter,
  today: IsoDate,
  bindValue: ValueBinder,
): string {
  switch (filter) {
    case 'deliveryDue':
      // Both alternatives imply IS_ACTIVE, which is stated so that PostgreSQL uses sales_active.
      return `(${IS_ACTIVE}) AND (
        (${CAN_DISPATCH} AND delivery_date <= ${bindValue(today)})
        OR (${IS_OUTSTANDING} AND status <> 'Cancelled' AND delivery_date = ${bindValue(today)})
      )`;
    case 'returnDue':
      return `${IS_OUTSTANDING} AND return_due_date = ${bindValue(today)}`;
    case 'overdue':
      return `${IS_OUTSTANDING} AND return_due_date < ${bindValue(today)}`;
    case 'awaitingApproval':
      return `status = 'QuoteSent'
        OR (status = 'Draft' AND follow_up_kind IN ('AddItems', 'Extension') AND line_count > 0)`;
    case 'outstanding':
      return IS_OUTSTANDING;
    case 'active':
      return IS_ACTIVE;
  }
}

import type { User } from '../accounts/accounts';
import { RequestError } from '../common/requestError';
import type { SaleHeader } from './sales';

/** Changing one of these fields of an approved sale moves its amount in the summary. */
export const SUMMARY_FIELDS = [
  'firmId',
  'warehouseId',
  'deliveryDate',
] as const;

/** Whether the user may cancel the sale or change its SUMMARY_FIELDS. */
export function canAffectSummary(
  user: Pick<User, 'isManager'>,
  sale: Pick<SaleHeader, 'approvedAmount'>,
): boolean {
  return user.isManager || sale.approvedAmount === null;
}

/** On a phone it applies to a write queued before its author lost the role. */
export function assertManager(user: Pick<User, 'isManager'>): void {
  if (!user.isManager) {
    throw new RequestError(
      'manager_required',
      'This route requires a manager account',
    );
  }
}

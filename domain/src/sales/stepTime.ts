import type { IsoTimestamp } from '../common/dates';
import type { SaleDetail } from './sales';

/** An older occurredAt comes from a wrong clock rather than from a long time offline. */
const MAX_STEP_AGE_MS = 90 * 24 * 60 * 60 * 1000;

type SaleSteps = Partial<
  Pick<
    SaleDetail,
    'createdAt' | 'quoteSentAt' | 'approvedAt' | 'dispatchedAt' | 'returnCheck'
  >
>;

/** Returns the time to record for a step: occurredAt, kept between the sale's previous step and now. */
export function getStepTime(
  sale: SaleSteps,
  occurredAt: string | undefined,
  now: Date,
): IsoTimestamp {
  const lowerBoundsMs = [
    occurredAt ?? now.toISOString(),
    sale.createdAt,
    sale.quoteSentAt,
    sale.approvedAt,
    sale.dispatchedAt,
    sale.returnCheck?.checkedAt,
  ].map(timestamp => (timestamp ? Date.parse(timestamp) : 0));
  const timeMs = Math.max(...lowerBoundsMs, now.getTime() - MAX_STEP_AGE_MS);
  return new Date(Math.min(timeMs, now.getTime())).toISOString();
}

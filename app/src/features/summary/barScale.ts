import type { Money } from '@kulis/domain';

/** Percentages of the track's width. */
export interface BarExtent {
  start: number;
  length: number;
  /** The position of zero, which is 0 unless an amount in the chart is negative. */
  axis: number;
}

/** Scales amount against chartAmounts, which include it. A negative amount extends left of the axis. */
export function calculateBarExtent(
  amount: Money,
  chartAmounts: Money[],
): BarExtent {
  const values = chartAmounts.map(Number);
  const negativeRange = Math.abs(Math.min(0, ...values));
  const range = negativeRange + Math.max(0, ...values);
  if (range === 0) {
    return { start: 0, length: 0, axis: 0 };
  }
  const axis = (100 * negativeRange) / range;
  const length = (100 * Math.abs(Number(amount))) / range;
  return { start: Number(amount) < 0 ? axis - length : axis, length, axis };
}

import { z } from 'zod';

import {
  applyDiscount,
  compareMoney,
  MAX_UNIT_PRICE,
  type Money,
  parseTypedPercentage,
  type PricedLine,
} from '@kulis/domain';

export const PRICE_DIRECTIONS = ['lower', 'raise'] as const;

export interface RepricingValues {
  direction: (typeof PRICE_DIRECTIONS)[number];
  /** The typed text. */
  percentage: string;
}

const typedPercentageSchema = z
  .string()
  .transform(parseTypedPercentage)
  .pipe(
    z
      .string('invalid_percentage')
      .refine(
        percentage => compareMoney(percentage, '100') <= 0,
        'invalid_percentage',
      ),
  );

/** The output is the new unit price of each of `lines`. */
export function createRepricingSchema(
  lines: PricedLine[],
): z.ZodType<Money[], RepricingValues> {
  return z
    .object({
      direction: z.enum(PRICE_DIRECTIONS),
      percentage: typedPercentageSchema,
    })
    .transform(({ direction, percentage }) =>
      lines.map(line =>
        applyDiscount(
          line.unitPrice,
          direction === 'lower' ? percentage : `-${percentage}`,
        ),
      ),
    )
    .refine(
      unitPrices =>
        unitPrices.every(price => compareMoney(price, MAX_UNIT_PRICE) <= 0),
      {
        path: ['percentage'],
        error: 'unit_price_too_large',
      },
    );
}

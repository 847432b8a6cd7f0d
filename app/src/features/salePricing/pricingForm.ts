import { z } from 'zod';

import {
  applyDiscount,
  calculateDiscountPercentage,
  compareMoney,
  createTypedAmountSchema,
  dateSchema,
  formatAmount,
  formatVatRate,
  type IsoDate,
  type Language,
  type Money,
  normalizeName,
  parseTypedPercentage,
  positiveAmountSchema,
  type SaleState,
  ZERO_MONEY,
} from '@kulis/domain';

export interface PricingFormValues {
  /**
   * Overrides offeredAmount. It starts as null, so that a draft records the '' that a typed amount gives it, and a
   * percentage proposed later cannot override that amount.
   */
  discountPercentage: string | null;
  offeredAmount: string;
  depositAmount: string;
  depositReturnedDate: IsoDate | null;
}

export interface Pricing {
  offeredAmount: Money | null;
  depositAmount: Money | null;
  depositReturnedDate: IsoDate | null;
}

const typedDiscountSchema = z
  .string()
  // "-15" is 15% off too.
  .transform(text => parseTypedPercentage(text.replace(/^(%? ?)[-−]/, '$1')))
  .pipe(z.string('invalid_discount'));

/** Blank text becomes null. */
function allowBlank(
  schema: z.ZodType<string | null, string>,
): z.ZodType<string | null, string> {
  return z
    .string()
    .transform(text => normalizeName(text) || null)
    .pipe(schema.nullable());
}

export function createPricingSchema(
  quoteTotal: Money,
  language: Language,
): z.ZodType<Pricing, PricingFormValues> {
  const typedAmountSchema = createTypedAmountSchema(language);
  const leavesAmountToPay = (percentage: string): boolean =>
    compareMoney(applyDiscount(quoteTotal, percentage), ZERO_MONEY) > 0;
  return z
    .object({
      discountPercentage: allowBlank(
        typedDiscountSchema.refine(leavesAmountToPay, 'invalid_discount'),
      ).nullable(),
      offeredAmount: allowBlank(typedAmountSchema.pipe(positiveAmountSchema)),
      depositAmount: allowBlank(
        typedAmountSchema
          .transform(amount => (amount === ZERO_MONEY ? null : amount))
          .pipe(positiveAmountSchema.nullable()),
      ),
      depositReturnedDate: dateSchema.nullable(),
    })
    .transform(values => {
      const { discountPercentage, depositAmount } = values;
      const offeredAmount = discountPercentage
        ? applyDiscount(quoteTotal, discountPercentage)
        : values.offeredAmount;
      return {
        offeredAmount: offeredAmount === quoteTotal ? null : offeredAmount,
        depositAmount,
        depositReturnedDate: depositAmount && values.depositReturnedDate,
      };
    });
}

/** A discount that was given on another total is proposed again as a percentage. */
export function getPricingValues(
  sale: Pick<
    SaleState,
    'quoteTotal' | 'lastOffer' | 'depositAmount' | 'depositReturnedDate'
  >,
  language: Language,
): PricingFormValues {
  const { quoteTotal, lastOffer, depositAmount } = sale;
  const isOfferCurrent = lastOffer?.quoteTotal === quoteTotal;
  const stalePercentage =
    lastOffer &&
    !isOfferCurrent &&
    calculateDiscountPercentage(lastOffer.quoteTotal, lastOffer.offeredAmount);
  return {
    discountPercentage: stalePercentage
      ? formatVatRate(stalePercentage, language)
      : null,
    offeredAmount: isOfferCurrent
      ? formatAmount(lastOffer.offeredAmount, language)
      : '',
    depositAmount: depositAmount ? formatAmount(depositAmount, language) : '',
    depositReturnedDate: sale.depositReturnedDate ?? null,
  };
}

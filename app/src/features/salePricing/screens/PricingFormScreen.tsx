import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  calculateAdjustment,
  canEditLines,
  canHaveDeposit,
  createOffer,
  getStaleOffer,
  hasFields,
  type Money,
  type SaleState,
} from '@kulis/domain';
import { ListSection } from '@kulis/app/src/components';
import { SaleLoader } from '@kulis/app/src/features/sales/components/SaleLoader';
import { useRefetchAfterRejection } from '@kulis/app/src/features/sales/hooks/useRefetchAfterRejection';
import type { PricingChanges } from '@kulis/app/src/features/sales/operations';
import { getPricingFormDraftKey } from '@kulis/app/src/features/sales/saleDrafts';
import {
  DateField,
  FormLayout,
  MoneyField,
  type PickChanges,
  useWriteForm,
} from '@kulis/app/src/forms';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useFormatters, useLanguage } from '@kulis/app/src/i18n/useFormatters';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { useFailedWrite } from '@kulis/app/src/sync/useFailedWrite';

import { OfferFields } from '../components/OfferFields';
import {
  createPricingSchema,
  getPricingValues,
  type Pricing,
} from '../pricingForm';
import { buildPricingWrite } from '../pricingWrites';

export function PricingFormScreen({
  route,
}: ScreenProps<'PricingForm'>): ReactElement {
  const { t } = useTranslation('salePricing');
  return (
    <SaleLoader saleId={route.params.saleId} title={t('title')}>
      {({ sale }) => <PricingForm sale={sale} />}
    </SaleLoader>
  );
}

function PricingForm({ sale }: { sale: SaleState }): ReactElement {
  const { t } = useTranslation(['salePricing', 'common']);
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const { confirmAction } = useAlerts();
  const failedWrite = useFailedWrite(sale.id, ['savePricing']);
  const hasOfferFields = canEditLines(sale.status);
  const hasDepositFields =
    canHaveDeposit(sale) || Boolean(sale.depositAmount) || !hasOfferFields;
  const { form, layoutState } = useWriteForm({
    draftKey: getPricingFormDraftKey(sale.id),
    failedWrite,
    schema: createPricingSchema(sale.quoteTotal, language),
    initialValues: getPricingValues(
      failedWrite
        ? mergeRejectedChanges(sale, failedWrite.operation.body)
        : sale,
      language,
    ),
    baseRecord: {
      offeredAmount: sale.offeredAmount ?? null,
      depositAmount: sale.depositAmount ?? null,
      depositReturnedDate: sale.depositReturnedDate ?? null,
    },
    recordFieldNames: { discountPercentage: 'offeredAmount' },
    confirmSave: confirmNewSurcharge,
    buildWrite(pricing, pickChanges) {
      const changes = pickPricingChanges(sale, pricing, pickChanges);
      return hasFields(changes) ? buildPricingWrite(sale, changes) : null;
    },
  });

  useRefetchAfterRejection(sale.id, layoutState.saveError);

  /** An amount above the total is more often a typing error than a surcharge. */
  async function confirmNewSurcharge({
    offeredAmount,
  }: Pricing): Promise<boolean> {
    if (
      !hasOfferFields ||
      !offeredAmount ||
      offeredAmount === sale.offeredAmount
    ) {
      return true;
    }
    const adjustment = calculateAdjustment(sale.quoteTotal, offeredAmount);
    return (
      adjustment?.kind !== 'surcharge' ||
      confirmAction({
        title: t('surchargeWarning.title'),
        message: t('surchargeWarning.message', {
          amount: formatMoney(adjustment.amount),
        }),
        confirmLabel: t('common:save'),
      })
    );
  }

  const offerTitle = t(hasDepositFields ? 'title' : 'discount');
  return (
    <FormLayout
      title={hasOfferFields ? offerTitle : t('deposit')}
      {...layoutState}
    >
      {hasOfferFields && <OfferFields sale={sale} form={form} />}
      {hasDepositFields && (
        <ListSection footer={t('depositHint')}>
          <MoneyField
            isLastField
            autoFocus={!hasOfferFields && !sale.depositAmount}
            control={form.control}
            name="depositAmount"
            label={t('deposit')}
          />
          {!hasOfferFields && Boolean(sale.depositAmount) && (
            <DateField
              isOptional
              control={form.control}
              name="depositReturnedDate"
              label={t('depositReturned')}
            />
          )}
        </ListSection>
      )}
    </FormLayout>
  );
}

function mergeRejectedChanges(
  sale: SaleState,
  { offeredAmount, expectedValues, ...deposit }: PricingChanges,
): SaleState {
  return {
    ...sale,
    ...deposit,
    ...(offeredAmount !== undefined &&
      createOffer(offeredAmount, expectedValues?.quoteTotal as Money)),
  };
}

function pickPricingChanges(
  sale: SaleState,
  { offeredAmount, ...deposit }: Pricing,
  pickChanges: PickChanges,
): Partial<Pricing> {
  if (!canEditLines(sale.status)) {
    return pickChanges(deposit);
  }
  // A stale offer needs an answer even when that is null, which offeredAmount already is.
  const offer = getStaleOffer(sale)
    ? { offeredAmount }
    : pickChanges({ offeredAmount });
  return { ...offer, ...pickChanges(deposit) };
}

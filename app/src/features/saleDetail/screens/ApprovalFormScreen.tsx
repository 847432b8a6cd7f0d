import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  createTypedAmountSchema,
  formatAmount,
  type Money,
  needsQuoteResending,
  positiveAmountSchema,
} from '@kulis/domain';
import { ListRow, ListSection, Notice } from '@kulis/app/src/components';
import { useVatLabel } from '@kulis/app/src/features/directory/hooks/useVatLabel';
import { OverbookingNotice } from '@kulis/app/src/features/items/components/OverbookingNotice';
import { SaleOverchargeNotice } from '@kulis/app/src/features/returns/components/OverchargeNotices';
import { StaleOfferNotice } from '@kulis/app/src/features/salePricing/components/StaleOfferNotice';
import { SaleLoader } from '@kulis/app/src/features/sales/components/SaleLoader';
import { useRefetchAfterRejection } from '@kulis/app/src/features/sales/hooks/useRefetchAfterRejection';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import type { SaleOperation } from '@kulis/app/src/features/sales/operations';
import { FormLayout, MoneyField, useWriteForm } from '@kulis/app/src/forms';
import { useFormatters, useLanguage } from '@kulis/app/src/i18n/useFormatters';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import type { NewWrite } from '@kulis/app/src/sync/pendingWrite';
import { useFailedWrite } from '@kulis/app/src/sync/useFailedWrite';

import { useQuoteDifference } from '../hooks/useQuoteDifference';

export function ApprovalFormScreen({
  route,
}: ScreenProps<'ApprovalForm'>): ReactElement {
  const { t } = useTranslation('sales');
  const { saleId } = route.params;
  return (
    <SaleLoader saleId={saleId} title={t('approval.title')}>
      {({ sale }) => <ApprovalForm sale={sale} />}
    </SaleLoader>
  );
}

function ApprovalForm({ sale }: { sale: LocalSale }): ReactElement {
  const { t } = useTranslation(['sales', 'saleDetail', 'salePricing']);
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const addVatLabel = useVatLabel(sale);
  const failedWrite = useFailedWrite(sale.id, ['saveApproval']);
  const initialAmount =
    failedWrite?.operation.body.approvedAmount ??
    sale.approvedAmount ??
    sale.offeredAmount;
  const amountSchema =
    createTypedAmountSchema(language).pipe(positiveAmountSchema);
  const { form, layoutState } = useWriteForm({
    draftKey: `approvalForm/${sale.id}`,
    failedWrite,
    schema: z.object({ approvedAmount: amountSchema }),
    initialValues: {
      approvedAmount: initialAmount
        ? formatAmount(initialAmount, language)
        : '',
    },
    buildWrite: ({ approvedAmount }) =>
      buildApprovalWrite(sale, approvedAmount),
  });
  const typedText = useWatch({ control: form.control, name: 'approvedAmount' });
  const typedAmount = amountSchema.safeParse(typedText).data ?? null;
  // The offer is what the customer was quoted, so it needs no warning.
  const quoteDifference = useQuoteDifference(
    typedAmount === sale.offeredAmount ? null : typedAmount,
    sale.quoteTotal,
  );

  useRefetchAfterRejection(sale.id, layoutState.saveError);

  function fillQuoteTotal(): void {
    form.setValue('approvedAmount', formatAmount(sale.quoteTotal, language), {
      shouldValidate: true,
    });
  }

  return (
    <FormLayout title={t('approval.title')} {...layoutState}>
      <SaleOverchargeNotice sale={sale} />
      <OverbookingNotice sale={sale} />
      <StaleOfferNotice sale={sale} />
      {needsQuoteResending(sale) && (
        <Notice
          tone="amber"
          icon="email-alert-outline"
          message={t('saleDetail:quoteOutdated')}
        />
      )}
      <ListSection title={`${sale.projectName} · ${sale.firmName}`}>
        <ListRow title={t('quoteTotal')} value={formatMoney(sale.quoteTotal)} />
        {sale.offeredAmount && !sale.approvedAmount ? (
          <ListRow
            title={t('salePricing:agreedAmount')}
            value={formatMoney(sale.offeredAmount)}
          />
        ) : null}
        {sale.approvedAmount !== null && (
          <ListRow
            title={t('approval.currentAmount')}
            value={formatMoney(sale.approvedAmount)}
          />
        )}
      </ListSection>
      <ListSection>
        <MoneyField
          autoFocus
          isLastField
          control={form.control}
          name="approvedAmount"
          label={addVatLabel(t('approvedAmount'))}
        />
        <ListRow
          titleColor="accent"
          title={t('approval.useQuoteTotal')}
          onPress={fillQuoteTotal}
        />
      </ListSection>
      {quoteDifference !== null && (
        <Notice
          tone="amber"
          icon="scale-unbalanced"
          message={quoteDifference}
        />
      )}
    </FormLayout>
  );
}

/** The expected amounts are the ones that the form shows, so the server rejects an approval of anything else. */
function buildApprovalWrite(
  sale: LocalSale,
  approvedAmount: Money,
): NewWrite<SaleOperation> {
  const body = {
    approvedAmount,
    occurredAt: new Date().toISOString(),
    expectedQuoteTotal: sale.quoteTotal,
    expectedOfferedAmount: sale.offeredAmount ?? null,
    expectedApprovedAmount: sale.approvedAmount ?? undefined,
  };
  return {
    subject: sale.projectName,
    operation: { type: 'saveApproval', saleId: sale.id, body },
  };
}

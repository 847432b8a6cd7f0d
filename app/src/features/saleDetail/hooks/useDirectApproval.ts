import { useTranslation } from 'react-i18next';

import { getAgreedAmount, planDirectApproval } from '@kulis/domain';
import { formatLineList } from '@kulis/app/src/features/returns/rentalCharges';
import { listLinesToPrice } from '@kulis/app/src/features/saleLines/lineRules';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { formatSaleName } from '@kulis/app/src/features/sales/saleCaption';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';

import type { DirectApprovalAction } from '../saleActions';
import { useSaleStep } from './useSaleStep';

/** Returns a function that approves added items without a quote, after a confirmation. */
export function useDirectApproval(
  sale: LocalSale,
): (action: DirectApprovalAction) => Promise<void> {
  const { t } = useTranslation(['saleDetail', 'saleLines']);
  const { confirmAction } = useAlerts();
  const { formatMoney } = useFormatters();
  const submitStep = useSaleStep(sale.projectName);

  return async action => {
    const approvedAmount = getAgreedAmount(sale);
    const isDispatched = action === 'approveAndDispatch';
    const unpricedCount = listLinesToPrice(sale).length;
    const isConfirmed = await confirmAction({
      title: t('addedItems.confirmation', {
        amount: formatMoney(approvedAmount),
      }),
      message: [
        formatSaleName(sale),
        formatLineList(sale.lines),
        unpricedCount > 0 &&
          t('saleLines:unpricedCount', { count: unpricedCount }),
        isDispatched && t('dispatch.markOnRent'),
      ]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: t(`actions.${action}`),
    });
    if (!isConfirmed) {
      return;
    }
    const body = {
      approvedAmount,
      isDispatched,
      occurredAt: new Date().toISOString(),
      expectedQuoteTotal: sale.quoteTotal,
      expectedOfferedAmount: sale.offeredAmount ?? null,
    };
    const plan = planDirectApproval(sale, body);
    await submitStep({ type: 'approveDirectly', saleId: sale.id, body, plan });
  };
}

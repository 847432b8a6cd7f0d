import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '@kulis/domain';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { formatSaleName } from '@kulis/app/src/features/sales/saleCaption';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

import { useSaleStep } from './useSaleStep';

interface SaleCommands {
  markSent(): Promise<boolean>;
  markOnRent(): Promise<boolean>;
  startReturn(): Promise<void>;
}

/** The steps of a rental that need no form. */
export function useSaleCommands(sale: LocalSale): SaleCommands {
  const { t } = useTranslation('saleDetail');
  const navigation = useAppNavigation();
  const { confirmAction } = useAlerts();
  const submitStep = useSaleStep(sale.projectName);
  const today = useToday();
  const { formatDate } = useFormatters();
  const saleId = sale.id;

  function dispatchSale(): Promise<boolean> {
    return submitStep({
      type: 'dispatchSale',
      saleId,
      body: { occurredAt: new Date().toISOString() },
    });
  }

  async function confirmAndDispatch(
    action: 'markOnRent' | 'startReturn',
  ): Promise<boolean> {
    const paragraphs = [formatSaleName(sale), t(`dispatch.${action}`)];
    const daysUntilDelivery = countDaysBetween(today, sale.deliveryDate);
    if (daysUntilDelivery > 0) {
      paragraphs.push(
        t('dispatch.early', {
          count: daysUntilDelivery,
          date: formatDate(sale.deliveryDate),
        }),
      );
    }
    const isConfirmed = await confirmAction({
      title: t('dispatch.title'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t(`actions.${action}`),
    });
    return isConfirmed && dispatchSale();
  }

  return {
    markOnRent: () => confirmAndDispatch('markOnRent'),
    markSent: () =>
      submitStep({
        type: 'markSent',
        saleId,
        body: {
          expectedQuoteTotal: sale.quoteTotal,
          occurredAt: new Date().toISOString(),
        },
      }),
    async startReturn() {
      if (sale.dispatchedAt || (await confirmAndDispatch('startReturn'))) {
        navigation.navigate('ReturnCheck', { saleId });
      }
    },
  };
}

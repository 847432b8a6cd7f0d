import { useTranslation } from 'react-i18next';

import { type CancelInput, countDaysBetween } from '@kulis/domain';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import type { SaleOperation } from '@kulis/app/src/features/sales/operations';
import { invalidateSale } from '@kulis/app/src/features/sales/saleCache';
import { formatSaleName } from '@kulis/app/src/features/sales/saleCaption';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useDevice, useUserServices } from '@kulis/app/src/services/contexts';
import { useWriteAction } from '@kulis/app/src/sync/useWriteAction';

export interface SaleCommands {
  markSent(): Promise<boolean>;
  markOnRent(): Promise<boolean>;
  startReturn(): Promise<void>;
  cancelSale(): Promise<void>;
}

/** The status changes that need no form. */
export function useSaleCommands(sale: LocalSale): SaleCommands {
  const { t } = useTranslation('saleDetail');
  const navigation = useAppNavigation();
  const { alerts, haptics } = useDevice();
  const { queryClient } = useUserServices();
  const { confirmAction } = useAlerts();
  const submitWrite = useWriteAction();
  const today = useToday();
  const { formatDate } = useFormatters();
  const saleId = sale.id;

  async function submitOperation(operation: SaleOperation): Promise<boolean> {
    const isAccepted = await submitWrite({
      operation,
      subject: sale.projectName,
    });
    if (isAccepted) {
      haptics.triggerFeedback('success');
    } else {
      // A rejection usually means that someone else has changed the sale.
      invalidateSale(queryClient, saleId);
    }
    return isAccepted;
  }

  function dispatchSale(): Promise<boolean> {
    return submitOperation({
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

  /** Resolves to null when the user keeps the sale. */
  async function confirmCancellation(): Promise<CancelInput | null> {
    // The scheduled job dispatches by date, so only a return check proves that the goods left.
    if (sale.dispatchedAt && !sale.returnCheck) {
      return askWhetherDispatched();
    }
    const isConfirmed = await confirmAction({
      title: t('cancellation.title'),
      message: t('cancellation.message'),
      confirmLabel: t('actions.cancelSale'),
      cancelLabel: t('keepSale'),
      isDestructive: true,
    });
    return isConfirmed ? {} : null;
  }

  async function askWhetherDispatched(): Promise<CancelInput | null> {
    const choice = await alerts.showAlert({
      title: t('cancellation.dispatchedTitle'),
      message: t('cancellation.dispatchedMessage'),
      buttons: [
        { choice: 'keep', label: t('keepSale'), style: 'cancel' },
        {
          choice: 'notDispatched',
          label: t('cancellation.notDispatched'),
          style: 'destructive',
        },
        {
          choice: 'dispatched',
          label: t('cancellation.dispatched'),
          style: 'destructive',
        },
      ],
    });
    return choice === null || choice === 'keep'
      ? null
      : { wasDispatched: choice === 'dispatched' };
  }

  return {
    markOnRent: () => confirmAndDispatch('markOnRent'),
    markSent: () =>
      submitOperation({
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
    async cancelSale() {
      const answer = await confirmCancellation();
      if (answer) {
        const body = {
          ...answer,
          expectedStatus: sale.status,
          occurredAt: new Date().toISOString(),
        };
        await submitOperation({ type: 'cancelSale', saleId, body });
      }
    },
  };
}

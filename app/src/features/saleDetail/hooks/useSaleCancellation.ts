import type { QueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  type CancelInput,
  canTransition,
  type SaleDetail,
} from '@kulis/domain';
import { useLinkedSales } from '@kulis/app/src/features/sales/hooks/useLinkedSales';
import type { LocalLinkedSale } from '@kulis/app/src/features/sales/linkedSales';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { getSaleDetailKey } from '@kulis/app/src/features/sales/queries';
import { formatSaleName } from '@kulis/app/src/features/sales/saleCaption';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useDevice, useUserServices } from '@kulis/app/src/services/contexts';

import { useSaleStep } from './useSaleStep';

interface SaleCancellation {
  /** Asks first, and then offers to cancel each of the sale's Added items sales. */
  cancelSale(): Promise<void>;
  /** For a caller that has asked already. */
  cancelConfirmedSale(): Promise<boolean>;
}

export function useSaleCancellation(sale: LocalSale): SaleCancellation {
  const { t } = useTranslation(['saleDetail', 'sales']);
  const { alerts } = useDevice();
  const { queryClient } = useUserServices();
  const { confirmAction } = useAlerts();
  const { followUpSales } = useLinkedSales(sale);
  const submitStep = useSaleStep(sale.projectName);

  function submitCancellation(
    { id, status }: LocalLinkedSale,
    answer: CancelInput,
  ): Promise<boolean> {
    return submitStep({
      type: 'cancelSale',
      saleId: id,
      body: {
        ...answer,
        expectedStatus: status,
        occurredAt: new Date().toISOString(),
      },
    });
  }

  function describeAddedSale({ saleNumber, status }: LocalLinkedSale): string {
    return [saleNumber && `#${saleNumber}`, t(`sales:status.${status}`)]
      .filter(Boolean)
      .join(' · ');
  }

  /** Resolves to null when the user keeps the sale. */
  async function confirmCancellation(
    title: string,
    paragraphs: string[],
    isDispatchUncertain: boolean,
  ): Promise<CancelInput | null> {
    if (isDispatchUncertain) {
      return askWhetherDispatched(title, paragraphs);
    }
    const isConfirmed = await confirmAction({
      title,
      message: [...paragraphs, t('cancellation.message')].join('\n\n'),
      confirmLabel: t('actions.cancelSale'),
      cancelLabel: t('keepSale'),
      isDestructive: true,
    });
    return isConfirmed ? {} : null;
  }

  async function askWhetherDispatched(
    title: string,
    paragraphs: string[],
  ): Promise<CancelInput | null> {
    const choice = await alerts.showAlert({
      title,
      message: [...paragraphs, t('cancellation.dispatchedMessage')].join(
        '\n\n',
      ),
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

  async function offerAddedSaleCancellation(
    addedSale: LocalLinkedSale,
  ): Promise<void> {
    const answer = await confirmCancellation(
      t('cancellation.addedSaleTitle'),
      [`${t('sales:followUpKind.AddItems')} (${describeAddedSale(addedSale)})`],
      addedSale.status === 'OnRent',
    );
    if (answer) {
      await submitCancellation(addedSale, answer);
    }
  }

  async function cancelSale(): Promise<void> {
    const addedSales = listAddedSales(queryClient, followUpSales).filter(
      ({ status }) => canTransition(status, 'Cancelled'),
    );
    const paragraphs = [formatSaleName(sale)];
    if (sale.followUpKind === 'Extension' && sale.approvedAt) {
      paragraphs.push(t('cancellation.extension'));
    }
    if (addedSales.length > 0) {
      paragraphs.push(
        [
          t('cancellation.addedSales'),
          ...addedSales.map(describeAddedSale),
        ].join('\n'),
      );
    }
    const answer = await confirmCancellation(
      t('cancellation.title'),
      paragraphs,
      // The scheduled job dispatches by date, so only a return check proves that the goods left.
      sale.dispatchedAt !== null && !sale.returnCheck,
    );
    if (answer && (await submitCancellation(sale, answer))) {
      for (const addedSale of addedSales) {
        await offerAddedSaleCancellation(addedSale);
      }
    }
  }

  return {
    cancelSale,
    cancelConfirmedSale: () => submitCancellation(sale, {}),
  };
}

/** Items can be added to an Added items sale too, so this descends into the cached details. */
function listAddedSales(
  queryClient: QueryClient,
  followUpSales: LocalLinkedSale[],
): LocalLinkedSale[] {
  return followUpSales
    .filter(({ followUpKind }) => followUpKind === 'AddItems')
    .flatMap(addedSale => {
      const detail = queryClient.getQueryData<SaleDetail>(
        getSaleDetailKey(addedSale.id),
      );
      return [
        addedSale,
        ...listAddedSales(queryClient, detail?.followUpSales ?? []),
      ];
    });
}

import { useTranslation } from 'react-i18next';

import { useOverchargeWarning } from '@kulis/app/src/features/returns/hooks/useOverchargeWarning';
import { listLinesToPrice } from '@kulis/app/src/features/saleLines/lineRules';
import { useStaleOfferWarning } from '@kulis/app/src/features/salePricing/hooks/useStaleOfferWarning';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useDevice } from '@kulis/app/src/services/contexts';

import type { SaleActionContext } from '../saleActions';

type WarnedAction = 'exportQuote' | 'markSent' | 'handoverNote';

/** Returns a function that warns about an overcharge, unnamed photos, unpriced lines and a stale offer, and resolves to whether action may run. */
export function useIncompleteSaleWarning({
  sale,
  photoDraftCount,
}: SaleActionContext): (action: WarnedAction) => Promise<boolean> {
  const { t } = useTranslation(['saleDetail', 'saleLines', 'common']);
  const navigation = useAppNavigation();
  const { alerts } = useDevice();
  const confirmIfOvercharged = useOverchargeWarning();
  const confirmIfOfferStale = useStaleOfferWarning(sale);

  function listWarnings(
    action: WarnedAction,
  ): { title: string; message: string }[] {
    const unpricedLineCount = listLinesToPrice(sale).length;
    const warnings = [];
    if (photoDraftCount > 0) {
      warnings.push({
        title: t('photoDrafts.count', { count: photoDraftCount }),
        message: t('incomplete.photoDrafts'),
      });
    }
    if (unpricedLineCount > 0 && action !== 'handoverNote') {
      warnings.push({
        title: t('saleLines:unpricedCount', { count: unpricedLineCount }),
        message: t('incomplete.unpricedLines'),
      });
    }
    return warnings;
  }

  async function confirmLines(action: WarnedAction): Promise<boolean> {
    const continueLabel = t(
      action === 'markSent'
        ? 'incomplete.markSentAnyway'
        : 'incomplete.exportAnyway',
    );
    if (!(await confirmIfOvercharged(continueLabel, sale))) {
      return false;
    }
    const warnings = listWarnings(action);
    if (warnings.length === 0) {
      return true;
    }
    const hasPhotoDrafts = photoDraftCount > 0;
    const choice = await alerts.showAlert({
      title: warnings.map(({ title }) => title).join('\n'),
      message: warnings.map(({ message }) => message).join(' '),
      buttons: [
        { choice: 'cancel', label: t('common:cancel'), style: 'cancel' },
        { choice: 'continue', label: continueLabel },
        {
          choice: 'complete',
          label: t(
            hasPhotoDrafts ? 'photoDrafts.name' : 'incomplete.enterPrices',
          ),
        },
      ],
    });
    if (choice === 'complete') {
      navigation.navigate(hasPhotoDrafts ? 'PhotoSale' : 'SaleLines', {
        saleId: sale.id,
      });
    }
    return choice === 'continue';
  }

  return async action =>
    (await confirmLines(action)) &&
    (action === 'handoverNote' || confirmIfOfferStale());
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { compareDeliveries, isDepositDue, type SaleState } from '@kulis/domain';
import { Notice } from '@kulis/app/src/components';
import type { ProjectState } from '@kulis/app/src/features/sales/hooks/useProject';
import { formatDeliveryName } from '@kulis/app/src/features/sales/saleCaption';
import { useActionMenu } from '@kulis/app/src/hooks/useActionMenu';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

import { useUnchargedSales } from '../hooks/useUnchargedSales';

/** What the deliveries' return lists still ask for. A project's return shows none of those lists. */
export function ProjectNotices({
  sales,
  openSales,
}: Pick<ProjectState, 'sales' | 'openSales'>): ReactElement {
  const unchargedSales = useUnchargedSales(sales, openSales);
  return (
    <>
      <ReturnListNotice messageKey="uncharged" sales={unchargedSales} />
      <ReturnListNotice
        messageKey="depositDue"
        sales={sales.filter(isDepositDue)}
      />
    </>
  );
}

function ReturnListNotice({
  messageKey,
  sales,
}: {
  messageKey: 'uncharged' | 'depositDue';
  sales: SaleState[];
}): ReactElement | null {
  const { t } = useTranslation('projects');
  const navigation = useAppNavigation();
  const language = useLanguage();
  const showActionMenu = useActionMenu();
  if (sales.length === 0) {
    return null;
  }
  const message = t(messageKey, { count: sales.length });
  const actions = [...sales].sort(compareDeliveries).map(sale => ({
    label: formatDeliveryName(sale, language),
    // A sale that was cancelled before dispatch has a deposit but no return list.
    onPress: () =>
      navigation.push(sale.dispatchedAt ? 'ReturnList' : 'SaleDetail', {
        saleId: sale.id,
      }),
  }));
  return (
    <Notice
      tone="amber"
      icon="cash-clock"
      message={message}
      actionLabel={t('openSale')}
      onPress={() =>
        actions.length > 1
          ? showActionMenu(actions, message)
          : actions[0].onPress()
      }
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateLineTotal } from '@kulis/domain';
import {
  Button,
  GroupedList,
  ListRow,
  ListSection,
  PhotoRow,
  QueryFallback,
  ScreenLayout,
} from '@kulis/app/src/components';
import { useActionMenu } from '@kulis/app/src/hooks/useActionMenu';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { useCurrentUser } from '@kulis/app/src/services/contexts';
import { useWriteAction } from '@kulis/app/src/sync/useWriteAction';

import { StatusBadge } from '../components/StatusBadge';
import { useSale } from '../hooks/useSale';
import {
  getNextAction,
  listMenuActions,
  type SaleAction,
} from '../saleActions';

export function SaleDetailScreen({
  navigation,
  route,
}: ScreenProps<'SaleDetail'>): ReactElement {
  const { saleId } = route.params;
  const { t } = useTranslation(['saleDetail', 'sales', 'common']);
  const { sale, query } = useSale(saleId);
  const { isManager } = useCurrentUser();
  const { formatMoney } = useFormatters();
  const { confirmAction } = useAlerts();
  const showActionMenu = useActionMenu();
  const submitWrite = useWriteAction();
  if (!sale) {
    return (
      <ScreenLayout title={t('unnumberedTitle')}>
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  const subject = sale.projectName;
  const markOnRent = (): Promise<boolean> =>
    submitWrite({ subject, operation: { type: 'dispatchSale', saleId } });
  const handlers: Partial<Record<SaleAction, () => unknown>> = {
    photoSale: () => navigation.navigate('PhotoSale', { saleId }),
    editLines: () => navigation.push('SaleLines', { saleId }),
    markSent: () =>
      submitWrite({
        subject,
        operation: {
          type: 'markSent',
          saleId,
          body: { expectedQuoteTotal: sale.quoteTotal },
        },
      }),
    markOnRent,
    async startReturn() {
      const confirmation = {
        title: t('startReturn.title'),
        message: t('startReturn.message'),
        confirmLabel: t('actions.startReturn'),
      };
      if (
        sale.dispatchedAt ||
        ((await confirmAction(confirmation)) && (await markOnRent()))
      ) {
        navigation.navigate('ReturnCheck', { saleId });
      }
    },
    continueReturn: () => navigation.navigate('ReturnCheck', { saleId }),
    returnList: () => navigation.push('ReturnList', { saleId }),
    markInvoiced: () => navigation.navigate('InvoiceForm', { saleId }),
  };
  const context = { sale, isManager, photoDraftCount: 0 };
  const nextAction = getNextAction(context);
  const menuActions = listMenuActions(context).flatMap(action => {
    const onPress = handlers[action];
    return onPress ? { label: t(`actions.${action}`), onPress } : [];
  });
  return (
    <ScreenLayout
      title={
        sale.saleNumber
          ? t('title', { saleNumber: sale.saleNumber })
          : t('unnumberedTitle')
      }
      actions={[
        {
          icon: 'dots-horizontal',
          label: t('common:moreActions'),
          onPress: () => showActionMenu(menuActions),
        },
      ]}
      footer={
        nextAction && (
          <Button
            label={t(`actions.${nextAction}`)}
            onPress={() => handlers[nextAction]?.()}
          />
        )
      }
    >
      <GroupedList
        groups={[{ key: 'lines', items: sale.lines }]}
        header={
          <ListSection>
            <ListRow
              isEmphasized
              title={sale.projectName}
              subtitle={sale.firmName}
            >
              <StatusBadge status={sale.status} />
            </ListRow>
            <ListRow
              title={t('sales:quoteTotal')}
              value={formatMoney(sale.quoteTotal)}
            />
            <ListRow
              title={t('sales:projectPurchases')}
              onPress={() => navigation.push('PurchaseList', { saleId })}
            />
          </ListSection>
        }
        renderItem={line => (
          <PhotoRow
            photoKey={line.photoKey}
            title={line.itemName}
            subtitle={`${line.quantity} × ${formatMoney(line.unitPrice)}`}
            value={formatMoney(calculateLineTotal(line))}
          />
        )}
      />
    </ScreenLayout>
  );
}

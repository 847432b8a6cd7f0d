import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ZERO_MONEY } from '@kulis/domain';
import type { QueryStatus } from '@kulis/app/src/api/queryHooks';
import {
  type HeaderAction,
  ListRow,
  ListSection,
  Notice,
  QueryFallback,
  ScreenLayout,
  ScrollContent,
  SyncBadge,
  TapGuard,
  Text,
  useHasJustChanged,
} from '@kulis/app/src/components';
import { DocumentProgressOverlay } from '@kulis/app/src/features/documents/components/DocumentProgressOverlay';
import { StatusBadge } from '@kulis/app/src/features/sales/components/StatusBadge';
import { useFormatters, useLanguage } from '@kulis/app/src/i18n/useFormatters';
import {
  type ScreenProps,
  useAppNavigation,
} from '@kulis/app/src/navigation/routeParams';
import { useCurrentUser } from '@kulis/app/src/services/contexts';

import { InvoiceAmounts } from '../components/InvoiceAmounts';
import { InvoiceNumber } from '../components/InvoiceNumber';
import { PaidInFullButton } from '../components/PaidInFullButton';
import { PaymentBadge } from '../components/PaymentBadge';
import { PaymentSection } from '../components/PaymentSection';
import { formatDelivery } from '../coveredSales';
import { useInvoiceBalance } from '../hooks/useInvoiceBalance';
import { useInvoice } from '../hooks/useInvoiceLists';
import { useInvoicePdf } from '../hooks/useInvoicePdf';
import type { LocalInvoice } from '../pendingInvoices';

export function InvoiceDetailScreen({
  route,
}: ScreenProps<'InvoiceDetail'>): ReactElement {
  const { t } = useTranslation('invoices');
  const { invoice, query } = useInvoice(route.params.invoiceId);
  return invoice ? (
    <InvoiceDetail invoice={invoice} query={query} />
  ) : (
    <ScreenLayout title={t('invoice')}>
      <QueryFallback query={query} />
    </ScreenLayout>
  );
}

function InvoiceDetail({
  invoice,
  query,
}: {
  invoice: LocalInvoice;
  query: QueryStatus;
}): ReactElement {
  const {
    id: invoiceId,
    saleId,
    invoiceNo,
    invoiceDate,
    dueDate,
    sales,
  } = invoice;
  const { t } = useTranslation(['invoices', 'common']);
  const language = useLanguage();
  const { formatMoney, formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const { isManager } = useCurrentUser();
  const { progress, openPdf } = useInvoicePdf();
  const balance = useInvoiceBalance(invoice);
  const isUnpaid = balance !== null && balance.unpaidAmount !== ZERO_MONEY;
  // Rows take the footer's position once the invoice is paid.
  const hasFooterJustChanged = useHasJustChanged(String(isUnpaid));
  const actions: HeaderAction[] = [
    {
      label: t('sharePdf'),
      icon: 'export-variant',
      onPress: () => openPdf('share', invoice),
    },
  ];
  if (isManager) {
    actions.push({
      label: t('correctInvoice'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('InvoiceForm', { saleId, invoiceId }),
    });
  }

  return (
    <ScreenLayout
      title={t('invoice')}
      actions={actions}
      footer={
        isUnpaid && (
          <PaidInFullButton
            invoice={invoice}
            unpaidAmount={balance.unpaidAmount}
          />
        )
      }
    >
      <ScrollContent query={query}>
        {invoice.syncState === 'failed' && (
          <Notice
            tone="red"
            message={t('detail.notSaved')}
            actionLabel={t('detail.review')}
            onPress={() => navigation.navigate('PendingChanges')}
          />
        )}
        <ListSection
          footer={isManager && !dueDate ? t('form.dueDateHint') : undefined}
        >
          <ListRow
            isEmphasized
            title={invoice.firmName}
            subtitle={formatDate(invoiceDate)}
          >
            <InvoiceNumber invoiceNo={invoiceNo} />
            <PaymentBadge invoice={invoice} />
            {dueDate ? (
              <Text variant="caption" color="secondaryText">
                {t('payment.dueOn', { date: formatDate(dueDate) })}
              </Text>
            ) : null}
            <SyncBadge syncState={invoice.syncState} />
          </ListRow>
          <ListRow
            title={t('openPdf')}
            titleColor="accent"
            onPress={() => openPdf('view', invoice)}
          />
        </ListSection>
        <InvoiceAmounts invoice={invoice} />
        <TapGuard isActive={hasFooterJustChanged}>
          {balance && <PaymentSection invoice={invoice} isUnpaid={isUnpaid} />}
          <ListSection title={t('common:saleCount', { count: sales.length })}>
            {sales.map(sale => (
              <ListRow
                key={sale.id}
                title={sale.projectName}
                subtitle={formatDelivery(sale, language)}
                value={sale.approvedAmount && formatMoney(sale.approvedAmount)}
                onPress={() =>
                  navigation.navigate('SaleDetail', { saleId: sale.id })
                }
              >
                {sale.status === 'OnRent' && (
                  <StatusBadge status={sale.status} />
                )}
              </ListRow>
            ))}
          </ListSection>
        </TapGuard>
      </ScrollContent>
      <DocumentProgressOverlay progress={progress} />
    </ScreenLayout>
  );
}

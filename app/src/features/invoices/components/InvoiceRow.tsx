import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  IconButton,
  ListRow,
  SyncBadge,
  Text,
} from '@kulis/app/src/components';
import { formatSaleCaption } from '@kulis/app/src/features/sales/saleCaption';
import { useActionMenu } from '@kulis/app/src/hooks/useActionMenu';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useCurrentUser } from '@kulis/app/src/services/contexts';
import { SPACING } from '@kulis/app/src/theme';

import { formatProjectNames } from '../coveredSales';
import { useApprovalDifference } from '../hooks/useApprovalDifference';
import type { InvoicePdfOpener } from '../hooks/useInvoicePdf';
import { hasInvoiceDetails } from '../invoiceLists';
import type { LocalInvoice } from '../pendingInvoices';
import { InvoiceNumber } from './InvoiceNumber';
import { PaymentBadge } from './PaymentBadge';

interface InvoiceRowProps extends Pick<InvoicePdfOpener, 'openPdf'> {
  invoice: LocalInvoice;
}

export function InvoiceRow({
  invoice,
  openPdf,
}: InvoiceRowProps): ReactElement {
  const { id: invoiceId, saleId, invoiceNo, sales } = invoice;
  const isShared = sales.length > 1;
  const { t } = useTranslation(['invoices', 'common']);
  const { formatMoney, formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const { isManager } = useCurrentUser();
  const showMenu = useActionMenu();
  const difference = useApprovalDifference(
    invoice.amount,
    invoice.approvedAmount,
  );

  function openDetail(): void {
    navigation.navigate('InvoiceDetail', { invoiceId });
  }

  function openMenu(): void {
    const actions = [
      { label: t('openPdf'), onPress: () => openPdf('view', invoice) },
      { label: t('sharePdf'), onPress: () => openPdf('share', invoice) },
    ];
    if (!isShared) {
      actions.push({
        label: t('goToSale'),
        onPress: () => navigation.navigate('SaleDetail', { saleId }),
      });
    }
    if (isShared || isManager) {
      actions.push({ label: t('showDetails'), onPress: openDetail });
    }
    if (isManager) {
      actions.push({
        label: t('correctInvoice'),
        onPress: () =>
          navigation.navigate('InvoiceForm', { saleId, invoiceId }),
      });
    }
    showMenu(actions, invoiceNo);
  }

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <ListRow
          isEmphasized
          title={formatProjectNames(sales)}
          value={formatMoney(invoice.amount)}
          subtitle={
            isShared
              ? `${t('common:saleCount', { count: sales.length })} · ${invoice.firmName}`
              : formatSaleCaption(invoice)
          }
          trailing={<></>}
          onPress={
            hasInvoiceDetails(invoice, isManager)
              ? openDetail
              : () => openPdf('view', invoice)
          }
        >
          <InvoiceNumber invoiceNo={invoiceNo} />
          <Text variant="caption" color="secondaryText">
            {formatDate(invoice.invoiceDate)}
          </Text>
          {difference !== null && (
            <Badge tone="amber" icon="scale-unbalanced" label={difference} />
          )}
          <PaymentBadge invoice={invoice} />
          <SyncBadge syncState={invoice.syncState} />
        </ListRow>
      </View>
      <IconButton
        icon="dots-horizontal"
        label={t('list.invoiceActions', { invoiceNo })}
        onPress={openMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, marginRight: -SPACING.md },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, SyncBadge, Text } from '@kulis/app/src/components';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

import { formatProjectNames } from '../coveredSales';
import type { LocalUnpaidInvoice } from '../invoiceLists';
import { InvoiceNumber } from './InvoiceNumber';
import { PaymentBadge } from './PaymentBadge';

/** Its amount includes VAT, which the screen must say. */
export function UnpaidInvoiceRow({
  invoice,
}: {
  invoice: LocalUnpaidInvoice;
}): ReactElement {
  const { t } = useTranslation('invoices');
  const { formatMoney, formatDate } = useFormatters();
  const navigation = useAppNavigation();
  return (
    <ListRow
      isEmphasized
      title={formatProjectNames(invoice.sales)}
      value={formatMoney(invoice.unpaidAmount)}
      // With a null subtitle, title wraps and value stays beside it.
      subtitle={null}
      onPress={() =>
        navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })
      }
    >
      <InvoiceNumber invoiceNo={invoice.invoiceNo} />
      <PaymentBadge invoice={invoice} />
      <Text variant="caption" color="secondaryText">
        {t('payment.dueOn', { date: formatDate(invoice.dueDate) })}
      </Text>
      <SyncBadge syncState={invoice.syncState} />
    </ListRow>
  );
}

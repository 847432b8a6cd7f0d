import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildFileName, type Invoice } from '@kulis/domain';
import { Badge, ListRow, ListSection } from '@kulis/app/src/components';
import { useVatLabel } from '@kulis/app/src/features/directory/hooks/useVatLabel';
import type { DocumentOpener } from '@kulis/app/src/features/documents/hooks/useDocumentOpener';
import { InvoiceNumber } from '@kulis/app/src/features/invoices/components/InvoiceNumber';
import { hasInvoiceDetails } from '@kulis/app/src/features/invoices/invoiceLists';
import { PricingRows } from '@kulis/app/src/features/salePricing/components/PricingRows';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useCurrentUser } from '@kulis/app/src/services/contexts';

interface SaleAmountsProps extends Pick<DocumentOpener, 'openDocument'> {
  sale: LocalSale;
}

export function SaleAmounts({
  sale,
  openDocument,
}: SaleAmountsProps): ReactElement {
  const { invoice } = sale;
  const { t } = useTranslation(['sales', 'common', 'saleDetail']);
  const { formatMoney, formatDate } = useFormatters();
  const saleCount = invoice?.saleIds?.length ?? 1;
  const navigation = useAppNavigation();
  const { isManager } = useCurrentUser();
  const addVatLabel = useVatLabel(sale);

  function openInvoice(saleInvoice: Invoice): void {
    const { id: invoiceId, invoiceNo, pdfKey } = saleInvoice;
    if (hasInvoiceDetails(saleInvoice, isManager)) {
      navigation.navigate('InvoiceDetail', { invoiceId });
      return;
    }
    if (isManager) {
      navigation.navigate('InvoiceForm', { saleId: sale.id, invoiceId });
      return;
    }
    const fileName = buildFileName([t('saleDetail:invoice'), invoiceNo], 'pdf');
    void openDocument('view', () => ({
      mediaKey: pdfKey,
      fileName,
      format: 'pdf',
    }));
  }

  return (
    <ListSection title={addVatLabel(t('saleDetail:amounts'))}>
      <PricingRows sale={sale} />
      {invoice && (
        <ListRow
          title={t('saleDetail:invoice')}
          subtitle={formatDate(invoice.invoiceDate)}
          value={formatMoney(invoice.amount)}
          onPress={() => openInvoice(invoice)}
        >
          <InvoiceNumber invoiceNo={invoice.invoiceNo} />
          {saleCount > 1 && (
            <Badge
              tone="violet"
              label={t('common:saleCount', { count: saleCount })}
            />
          )}
        </ListRow>
      )}
    </ListSection>
  );
}

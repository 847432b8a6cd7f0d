import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Invoice, listCoveredSaleIds } from '@kulis/domain';
import { DeleteSection } from '@kulis/app/src/forms';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import type { NewWrite } from '@kulis/app/src/sync/pendingWrite';

interface InvoiceDeleteSectionProps {
  invoice: Invoice;
  submitDeletion(write: NewWrite): Promise<void>;
}

export function InvoiceDeleteSection({
  invoice,
  submitDeletion,
}: InvoiceDeleteSectionProps): ReactElement {
  const { id: invoiceId, saleId, invoiceNo, amount } = invoice;
  const { t } = useTranslation('invoices');
  const { formatMoney } = useFormatters();
  return (
    <DeleteSection
      label={t('deletion.action')}
      confirmationTitle={t('deletion.title')}
      confirmationMessage={t('deletion.message', {
        invoiceNo,
        amount: formatMoney(amount),
      })}
      onDelete={() =>
        submitDeletion({
          subject: invoiceNo,
          operation: {
            type: 'deleteInvoice',
            saleId,
            invoiceId,
            otherSaleIds: listCoveredSaleIds(invoice).filter(
              id => id !== saleId,
            ),
            expectedValues: { invoiceNo, amount },
          },
        })
      }
    />
  );
}

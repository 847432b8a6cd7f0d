import { useTranslation } from 'react-i18next';

import { countDaysBetween, type IsoDate } from '@kulis/domain';
import { useOverchargeWarning } from '@kulis/app/src/features/returns/hooks/useOverchargeWarning';
import { useSale } from '@kulis/app/src/features/sales/hooks/useSale';
import { formatSaleName } from '@kulis/app/src/features/sales/saleCaption';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';

import type { InvoiceFormValues, InvoiceTarget } from '../invoiceForm';

/** A later invoiceDate is more likely a wrong month or year than a forward-dated invoice. */
const MAX_UNQUESTIONED_DAYS_AHEAD = 7;

/** Returns a function that resolves to whether to save. It asks before a sale's first invoice, and about an overcharge or a far date. */
export function useInvoiceConfirmation(
  target: InvoiceTarget,
): (values: InvoiceFormValues) => Promise<boolean> {
  const { t } = useTranslation('invoices');
  const { confirmAction } = useAlerts();
  const { formatDate, formatMoney } = useFormatters();
  const today = useToday();
  const confirmIfOvercharged = useOverchargeWarning(
    useSale(target.saleId).sale,
  );

  function listDateWarnings(invoiceDate: IsoDate): string[] {
    const daysAhead = countDaysBetween(today, invoiceDate);
    return daysAhead > MAX_UNQUESTIONED_DAYS_AHEAD &&
      invoiceDate !== target.invoice?.invoiceDate
      ? [
          t('confirmation.futureDate', {
            date: formatDate(invoiceDate),
            daysAhead,
          }),
        ]
      : [];
  }

  return async ({ invoiceNo, invoiceDate, amount }) => {
    const warnings = listDateWarnings(invoiceDate);
    if (!target.invoice) {
      if (!(await confirmIfOvercharged(t('confirmation.invoiceAnyway')))) {
        return false;
      }
      warnings.unshift(
        t('confirmation.creation', { invoiceNo, amount: formatMoney(amount) }),
      );
    }
    return (
      warnings.length === 0 ||
      confirmAction({
        title: t(
          target.invoice
            ? 'confirmation.dateTitle'
            : 'confirmation.creationTitle',
        ),
        message: [formatSaleName(target), ...warnings].join('\n\n'),
        confirmLabel: t('confirmation.save'),
      })
    );
  };
}

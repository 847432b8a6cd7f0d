import { useTranslation } from 'react-i18next';

import {
  canDeleteInvoice,
  countDaysBetween,
  isDamageCharge,
  type IsoDate,
} from '@kulis/domain';
import { useOverchargeWarning } from '@kulis/app/src/features/returns/hooks/useOverchargeWarning';
import { readLocalSale } from '@kulis/app/src/features/returns/rentalCharges';
import type { CoveredSale } from '@kulis/app/src/features/sales/operations';
import { createSaleDetailQuery } from '@kulis/app/src/features/sales/queries';
import { formatSaleName } from '@kulis/app/src/features/sales/saleCaption';
import { getAllCachedSales } from '@kulis/app/src/features/sales/saleListItems';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import { useIsOnline } from '@kulis/app/src/store/hooks';

import {
  formatProjectNames,
  formatSaleNumbers,
  listCoveredSales,
  omitSales,
  sortBySaleNumber,
} from '../coveredSales';
import { getCachedInvoices } from '../invoiceCache';
import {
  type InvoiceFormOutput,
  type InvoiceTarget,
  listSelectedSales,
} from '../invoiceForm';

/** A later invoiceDate is more likely a wrong month or year than a forward-dated invoice. */
const MAX_UNQUESTIONED_DAYS_AHEAD = 7;

/** Returns a function that resolves to whether to save. It asks before a sale joins an invoice, and about an overcharge or a far date. */
export function useInvoiceConfirmation(
  target: InvoiceTarget,
): (values: InvoiceFormOutput) => Promise<boolean> {
  const { invoice, baseSales, firmName } = target;
  const { t } = useTranslation('invoices');
  const { queryClient } = useUserServices();
  const { confirmAction } = useAlerts();
  const { formatDate, formatMoney } = useFormatters();
  const today = useToday();
  const confirmCharges = useChargeConfirmation();

  function listDateWarnings(invoiceDate: IsoDate): string[] {
    const daysAhead = countDaysBetween(today, invoiceDate);
    return daysAhead > MAX_UNQUESTIONED_DAYS_AHEAD &&
      invoiceDate !== invoice?.invoiceDate
      ? [
          t('confirmation.futureDate', {
            date: formatDate(invoiceDate),
            daysAhead,
          }),
        ]
      : [];
  }

  function listMoveWarnings(newSales: CoveredSale[]): string[] {
    return [...getCachedInvoices(queryClient).values()]
      .filter(source => newSales.some(sale => sale.invoiceId === source.id))
      .map(source => {
        const isEmptied =
          omitSales(listCoveredSales(source), newSales).length === 0;
        return t(
          isEmptied ? 'confirmation.sourceDeleted' : 'confirmation.sourceKept',
          {
            invoiceNo: source.invoiceNo,
            amount: formatMoney(source.amount),
          },
        );
      });
  }

  function formatSales(sales: CoveredSale[]): string {
    return sales.length === 1
      ? formatSaleName({ ...sales[0], firmName })
      : `${formatProjectNames(sales)} (${formatSaleNumbers(sortBySaleNumber(sales))} · ${firmName})`;
  }

  return async values => {
    const { invoiceNo, invoiceDate, amount } = values;
    const sales = listSelectedSales(target, values);
    const newSales = invoice ? omitSales(sales, baseSales) : sales;
    const dateWarnings = listDateWarnings(invoiceDate);
    const confirmLabel = t('confirmation.save');
    if (newSales.length === 0) {
      const message = [formatSales(sales), ...dateWarnings].join('\n\n');
      return (
        dateWarnings.length === 0 ||
        confirmAction({
          title: t('confirmation.dateTitle'),
          message,
          confirmLabel,
        })
      );
    }
    const title = t('confirmation.creationTitle', { count: newSales.length });
    const message = [
      formatSales(newSales),
      t(`confirmation.${getConsequenceKey(sales)}`, {
        invoiceNo,
        amount: formatMoney(amount),
      }),
      ...listMoveWarnings(newSales),
      ...dateWarnings,
    ].join('\n\n');
    return (
      (await confirmCharges(newSales)) &&
      confirmAction({ title, message, confirmLabel })
    );
  };
}

function getConsequenceKey(
  sales: CoveredSale[],
): 'interim' | 'creation' | 'coverage' {
  if (canDeleteInvoice(sales)) {
    return 'interim';
  }
  return sales.length === 1 ? 'creation' : 'coverage';
}

/** Returns a function that warns about each damage charge among `sales` that bills too much. */
function useChargeConfirmation(): (sales: CoveredSale[]) => Promise<boolean> {
  const { t } = useTranslation('invoices');
  const { api, queryClient, writeQueue } = useUserServices();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const confirmIfOvercharged = useOverchargeWarning();

  return async sales => {
    const headers = getAllCachedSales(queryClient);
    for (const { id } of sales) {
      const header = headers.get(id);
      if (isOnline && header && isDamageCharge(header)) {
        await queryClient.prefetchQuery(createSaleDetailQuery(api, id));
      }
      const sale = readLocalSale(id, writeQueue.getWrites(), queryClient, user);
      if (
        !(await confirmIfOvercharged(t('confirmation.invoiceAnyway'), sale))
      ) {
        return false;
      }
    }
    return true;
  };
}

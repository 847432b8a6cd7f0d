import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  calculateReceivables,
  formatMonth,
  type Receivables,
} from '@kulis/domain';
import type { QueryStatus } from '@kulis/app/src/api/queryHooks';
import type { ItemGroup } from '@kulis/app/src/components';
import { useVatLabel } from '@kulis/app/src/features/directory/hooks/useVatLabel';
import { useVatRate } from '@kulis/app/src/features/directory/hooks/useVatRate';
import type { SaleListItem } from '@kulis/app/src/features/sales/localSale';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useFormatters, useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { useCurrentUser } from '@kulis/app/src/services/contexts';
import { groupItems } from '@kulis/app/src/utils/collections';

import { sumApprovedAmounts } from '../coveredSales';
import {
  findMatchingInvoices,
  groupInvoicesByMonth,
  type LocalUnpaidInvoice,
} from '../invoiceLists';
import type { LocalInvoice } from '../pendingInvoices';
import {
  useAwaitingSales,
  useInvoices,
  useUnpaidInvoices,
} from './useInvoiceLists';

export type ListItem = SaleListItem | LocalInvoice | LocalUnpaidInvoice;

interface ListContent {
  groups: ItemGroup<ListItem>[];
  query: QueryStatus;
}

export function useAwaitingContent(): ListContent {
  const { t } = useTranslation('invoices');
  const { formatMoney } = useFormatters();
  const { isManager } = useCurrentUser();
  const addVatLabel = useVatLabel();
  const { sales, query } = useAwaitingSales();
  const title = addVatLabel(t('list.awaitingTotal'));
  const hasTotal = isManager && query.data !== undefined && !query.hasNextPage;
  const groups = useMemo(() => {
    const detail = hasTotal
      ? formatMoney(sumApprovedAmounts(sales))
      : undefined;
    return [{ key: 'awaiting', title, detail, items: sales }];
  }, [sales, title, hasTotal, formatMoney]);
  return { groups, query };
}

export function useInvoicedContent(search: string | undefined): ListContent {
  const { t } = useTranslation(['invoices', 'common']);
  const language = useLanguage();
  const { invoices, query } = useInvoices({ search });
  const vatNote = useVatRate()
    ? t('common:excludingVat', { label: t('form.amount') })
    : undefined;
  const groups = useMemo(
    () =>
      [...groupInvoicesByMonth(invoices)].map(([month, items], index) => ({
        key: month,
        title: formatMonth(month, language),
        detail: index === 0 ? vatNote : undefined,
        items,
      })),
    [invoices, language, vatNote],
  );
  return { groups, query };
}

/** The totals are those of the listed invoices, pending payments included. They are null until the list has loaded. */
export function useUnpaidContent(
  search: string | undefined,
  isEnabled: boolean,
): ListContent & { receivables: Receivables | null } {
  const today = useToday();
  const { formatMoney } = useFormatters();
  const { invoices, query } = useUnpaidInvoices(isEnabled);
  const isLoaded = query.data !== undefined;
  const content = useMemo(() => {
    if (!isLoaded) {
      return { groups: [], receivables: null };
    }
    const matches = findMatchingInvoices(invoices, { search });
    const receivables = calculateReceivables(matches, today);
    const invoicesByFirmId = groupItems(matches, invoice => invoice.firmId);
    const groups = receivables.firms.map(({ id, name, unpaidTotal }) => ({
      key: id,
      title: name,
      detail: formatMoney(unpaidTotal),
      items: invoicesByFirmId.get(id) ?? [],
    }));
    return { groups, receivables };
  }, [invoices, search, today, isLoaded, formatMoney]);
  return { ...content, query };
}

import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMonth, sumMoney } from '@kulis/domain';
import type { QueryStatus } from '@kulis/app/src/api/queryHooks';
import {
  EmptyState,
  GroupedList,
  type ItemGroup,
  ScreenLayout,
  SegmentedControl,
} from '@kulis/app/src/components';
import { useVatLabel } from '@kulis/app/src/features/directory/hooks/useVatLabel';
import { DocumentProgressOverlay } from '@kulis/app/src/features/documents/components/DocumentProgressOverlay';
import type { SaleListItem } from '@kulis/app/src/features/sales/localSale';
import { useBusinessTimeZone, useToday } from '@kulis/app/src/hooks/useToday';
import { useFormatters, useLanguage } from '@kulis/app/src/i18n/useFormatters';

import { AwaitingSaleRow } from '../components/AwaitingSaleRow';
import { InvoiceRow } from '../components/InvoiceRow';
import { useAwaitingSales, useInvoices } from '../hooks/useInvoiceLists';
import { useInvoicePdf } from '../hooks/useInvoicePdf';
import { countWaitingDays, groupInvoicesByMonth } from '../invoiceLists';
import type { LocalInvoice } from '../pendingInvoices';

const SEGMENTS = ['awaiting', 'invoiced'] as const;
type Segment = (typeof SEGMENTS)[number];

interface SegmentContent {
  groups: ItemGroup<SaleListItem | LocalInvoice>[];
  query: QueryStatus;
}

/** Both segments share one list, because iOS collapses the large title only with the screen's first scroll view. */
export function InvoiceListScreen(): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const today = useToday();
  const timeZone = useBusinessTimeZone();
  const { progress, openPdf } = useInvoicePdf();
  const [segment, setSegment] = useState<Segment>('awaiting');
  const contentBySegment = {
    awaiting: useAwaitingContent(),
    invoiced: useInvoicedContent(),
  };

  return (
    <ScreenLayout title={t('common:tabs.invoices')}>
      <GroupedList
        {...contentBySegment[segment]}
        header={
          <SegmentedControl<Segment>
            segments={SEGMENTS.map(value => ({
              value,
              label: t(`list.${value}`),
            }))}
            selectedValue={segment}
            onChange={setSegment}
          />
        }
        renderItem={item =>
          'invoiceNo' in item ? (
            <InvoiceRow invoice={item} openPdf={openPdf} />
          ) : (
            <AwaitingSaleRow
              sale={item}
              waitingDayCount={countWaitingDays(item, today, timeZone)}
            />
          )
        }
        emptyState={
          <EmptyState
            icon={
              segment === 'awaiting' ? 'check-all' : 'file-document-outline'
            }
            title={t(`list.${segment}Empty`)}
            message={t(`list.${segment}EmptyHint`)}
          />
        }
      />
      <DocumentProgressOverlay progress={progress} />
    </ScreenLayout>
  );
}

function useAwaitingContent(): SegmentContent {
  const { t } = useTranslation('invoices');
  const { formatMoney } = useFormatters();
  const addVatLabel = useVatLabel();
  const { sales, query } = useAwaitingSales();
  const title = addVatLabel(t('list.awaitingTotal'));
  const isComplete = query.data !== undefined && !query.hasNextPage;
  const groups = useMemo(() => {
    const total = sumMoney(sales.flatMap(sale => sale.approvedAmount ?? []));
    const detail = isComplete ? formatMoney(total) : undefined;
    return [{ key: 'awaiting', title, detail, items: sales }];
  }, [sales, title, isComplete, formatMoney]);
  return { groups, query };
}

function useInvoicedContent(): SegmentContent {
  const language = useLanguage();
  const { invoices, query } = useInvoices();
  const groups = useMemo(
    () =>
      [...groupInvoicesByMonth(invoices)].map(([month, items]) => ({
        key: month,
        title: formatMonth(month, language),
        items,
      })),
    [invoices, language],
  );
  return { groups, query };
}

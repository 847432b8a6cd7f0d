import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeName } from '@kulis/domain';
import {
  Chip,
  ChipRow,
  EmptyState,
  GroupedList,
  ListRow,
  ListSection,
  ScreenLayout,
  SearchField,
  SegmentedControl,
} from '@kulis/app/src/components';
import { DocumentProgressOverlay } from '@kulis/app/src/features/documents/components/DocumentProgressOverlay';
import { useDebouncedValue } from '@kulis/app/src/hooks/useDebouncedValue';
import { useBusinessTimeZone, useToday } from '@kulis/app/src/hooks/useToday';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useCurrentUser } from '@kulis/app/src/services/contexts';

import { AwaitingSaleRow } from '../components/AwaitingSaleRow';
import { InvoiceRow } from '../components/InvoiceRow';
import { UnpaidEmptyState } from '../components/UnpaidEmptyState';
import { UnpaidInvoiceRow } from '../components/UnpaidInvoiceRow';
import { useInvoicePdf } from '../hooks/useInvoicePdf';
import {
  type ListItem,
  useAwaitingContent,
  useInvoicedContent,
  useUnpaidContent,
} from '../hooks/useListContent';
import { countWaitingDays } from '../invoiceLists';

const SEGMENTS = ['awaiting', 'invoiced'] as const;
type Segment = (typeof SEGMENTS)[number];

const EMPTY_ICONS = {
  awaiting: 'check-all',
  invoiced: 'file-document-outline',
  search: 'magnify',
} as const;

/** Both segments share one list, because iOS collapses the large title only with the screen's first scroll view. */
export function InvoiceListScreen(): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const today = useToday();
  const timeZone = useBusinessTimeZone();
  const { formatMoney } = useFormatters();
  const { isManager } = useCurrentUser();
  const { progress, openPdf } = useInvoicePdf();
  const [segment, setSegment] = useState<Segment>('awaiting');
  const [typedSearch, setTypedSearch] = useState('');
  const [isUnpaidSelected, setIsUnpaidSelected] = useState(false);
  const search = useDebouncedValue(normalizeName(typedSearch)) || undefined;
  const hasFilters = segment === 'invoiced';
  const view = hasFilters && isManager && isUnpaidSelected ? 'unpaid' : segment;
  const { receivables, ...unpaidContent } = useUnpaidContent(
    search,
    view === 'unpaid',
  );
  const content = {
    awaiting: useAwaitingContent(),
    invoiced: useInvoicedContent(view === 'invoiced' ? search : undefined),
    unpaid: unpaidContent,
  }[view];
  const emptyKey = hasFilters && search ? 'search' : view;

  function renderItem(item: ListItem): ReactElement {
    if ('unpaidAmount' in item) {
      return <UnpaidInvoiceRow invoice={item} />;
    }
    return 'invoiceNo' in item ? (
      <InvoiceRow invoice={item} openPdf={openPdf} />
    ) : (
      <AwaitingSaleRow
        sale={item}
        waitingDayCount={countWaitingDays(item, today, timeZone)}
      />
    );
  }

  return (
    <ScreenLayout title={t('common:tabs.invoices')}>
      <GroupedList
        {...content}
        header={
          <>
            <SegmentedControl<Segment>
              segments={SEGMENTS.map(value => ({
                value,
                label: t(`list.${value}`),
              }))}
              selectedValue={segment}
              onChange={setSegment}
            />
            {hasFilters && (
              <SearchField
                placeholder={t('list.search')}
                value={typedSearch}
                onChangeText={setTypedSearch}
              />
            )}
            {hasFilters && isManager && (
              <ChipRow>
                <Chip
                  label={t('payment.unpaid')}
                  isSelected={isUnpaidSelected}
                  onPress={() => setIsUnpaidSelected(!isUnpaidSelected)}
                />
              </ChipRow>
            )}
            {view === 'unpaid' && receivables && content.groups.length > 0 && (
              <ListSection>
                <ListRow
                  isEmphasized
                  title={t('payment.unpaidWithVat')}
                  value={formatMoney(receivables.unpaidTotal)}
                />
                <ListRow
                  title={t('payment.overdue')}
                  value={formatMoney(receivables.overdueTotal)}
                />
              </ListSection>
            )}
          </>
        }
        renderItem={renderItem}
        emptyState={
          emptyKey === 'unpaid' ? (
            <UnpaidEmptyState />
          ) : (
            <EmptyState
              icon={EMPTY_ICONS[emptyKey]}
              title={t(`list.${emptyKey}Empty`)}
              message={t(`list.${emptyKey}EmptyHint`)}
            />
          )
        }
      />
      <DocumentProgressOverlay progress={progress} />
    </ScreenLayout>
  );
}

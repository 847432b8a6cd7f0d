import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getMonth, type IsoMonth } from '@kulis/domain';
import { useScreenQuery } from '@kulis/app/src/api/queryHooks';
import {
  IconTile,
  ListRow,
  ListSection,
  MonthPicker,
  Notice,
  QueryFallback,
  ScreenLayout,
  ScrollContent,
} from '@kulis/app/src/components';
import { DocumentProgressOverlay } from '@kulis/app/src/features/documents/components/DocumentProgressOverlay';
import { useToday } from '@kulis/app/src/hooks/useToday';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { useAppSelector } from '@kulis/app/src/store/hooks';

import { SummaryFigures } from '../components/SummaryFigures';
import { YearSection } from '../components/YearSection';
import { useMonthExports } from '../hooks/useMonthExports';
import { createSummaryQuery, createYearSummaryQuery } from '../queries';
import { canChangeSummary } from '../summaryWrites';

export function SummaryScreen({
  navigation,
}: ScreenProps<'Summary'>): ReactElement {
  const { t } = useTranslation(['summary', 'common', 'expenses']);
  const currentMonth = getMonth(useToday());
  const [selectedMonth, setSelectedMonth] = useState<IsoMonth>();
  const month = selectedMonth ?? currentMonth;
  const { api } = useUserServices();
  const query = useScreenQuery(createSummaryQuery(api, month));
  const yearQuery = useScreenQuery(createYearSummaryQuery(api, month));
  const refreshQuery = {
    ...query,
    // Without data, QueryFallback shows the error.
    error: query.data ? query.error : null,
    refetch: () => Promise.all([query.refetch(), yearQuery.refetch()]),
  };
  const hasUnsentWrites = useAppSelector(state =>
    state.writeQueue.writes.some(write =>
      canChangeSummary(write.operation, month),
    ),
  );
  const { progress, shareWorkbook, shareInvoicePdfs } = useMonthExports(month);

  const openExpenses = (): void =>
    navigation.navigate('ExpenseList', { month });

  return (
    <ScreenLayout
      title={t('common:tabs.summary')}
      actions={[
        {
          icon: 'plus',
          label: t('expenses:newExpense'),
          onPress: () => navigation.navigate('ExpenseForm', { month }),
        },
      ]}
    >
      <ScrollContent query={refreshQuery}>
        <MonthPicker month={month} onChange={setSelectedMonth} />
        {hasUnsentWrites && query.data && (
          <Notice
            tone="amber"
            icon="cloud-upload-outline"
            message={t('unsentChanges')}
            onPress={() => navigation.navigate('PendingChanges')}
          />
        )}
        {query.data ? (
          <SummaryFigures summary={query.data} onOpenExpenses={openExpenses}>
            {yearQuery.data && (
              <YearSection
                summary={yearQuery.data}
                selectedMonth={month}
                onSelect={setSelectedMonth}
              />
            )}
          </SummaryFigures>
        ) : (
          <QueryFallback query={query} />
        )}

        <ListSection>
          <ListRow
            leading={<IconTile name="cash-minus" tone="amber" />}
            title={t('manageExpenses')}
            onPress={openExpenses}
          />
          <ListRow
            leading={<IconTile name="file-table-outline" tone="green" />}
            title={t('shareWorkbook')}
            subtitle={t('workbookHint')}
            onPress={shareWorkbook}
          />
          <ListRow
            leading={<IconTile name="folder-zip-outline" tone="violet" />}
            title={t('shareInvoicePdfs')}
            subtitle={t('invoicePdfsHint')}
            onPress={shareInvoicePdfs}
          />
        </ListSection>
      </ScrollContent>
      <DocumentProgressOverlay progress={progress} />
    </ScreenLayout>
  );
}

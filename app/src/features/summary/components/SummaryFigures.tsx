import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMonth, type Summary } from '@kulis/domain';
import { IconTile, ListRow, ListSection } from '@kulis/app/src/components';
import { useVatRate } from '@kulis/app/src/features/directory/hooks/useVatRate';
import { useFormatters, useLanguage } from '@kulis/app/src/i18n/useFormatters';

import { BarRow } from './BarRow';
import { NetHeadline } from './NetHeadline';

interface SummaryFiguresProps {
  summary: Summary;
  /** Shown between the month's totals and their breakdown. */
  children: ReactNode;
  onOpenExpenses(): void;
}

export function SummaryFigures({
  summary,
  children,
  onOpenExpenses,
}: SummaryFiguresProps): ReactElement {
  const { month, salesTotal, expenseTotal, netAmount, warehouses, topFirms } =
    summary;
  const { t } = useTranslation('summary');
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const vatRate = useVatRate();
  const totals = [salesTotal, expenseTotal];
  const warehouseNets = warehouses.map(warehouse => warehouse.netAmount);
  const firmTotals = topFirms.map(firm => firm.salesTotal);

  return (
    <>
      <ListSection
        footer={vatRate ? `${t('salesHint')} ${t('vatHint')}` : t('salesHint')}
      >
        <NetHeadline netAmount={netAmount} />
        <BarRow
          label={t('sales')}
          amount={salesTotal}
          chartAmounts={totals}
          tone="blue"
        />
        <BarRow
          label={t('expenses')}
          amount={expenseTotal}
          chartAmounts={totals}
          tone="amber"
          onPress={onOpenExpenses}
        />
      </ListSection>
      {children}
      {warehouses.length > 0 && (
        <ListSection title={t('netPerWarehouse')}>
          {warehouses.map(warehouse => (
            <BarRow
              key={warehouse.id}
              label={warehouse.name}
              amount={warehouse.netAmount}
              chartAmounts={warehouseNets}
              tone="green"
              details={[
                `${t('sales')} ${formatMoney(warehouse.salesTotal)}`,
                `${t('expenses')} ${formatMoney(warehouse.expenseTotal)}`,
              ]}
            />
          ))}
        </ListSection>
      )}
      <ListSection title={t('topFirms')}>
        {topFirms.map((firm, index) => (
          <BarRow
            key={firm.id}
            label={`${index + 1}. ${firm.name}`}
            amount={firm.salesTotal}
            chartAmounts={firmTotals}
            tone="blue"
          />
        ))}
        {topFirms.length === 0 && (
          <ListRow
            leading={<IconTile name="domain" tone="neutral" />}
            title={t('noSales', { month: formatMonth(month, language) })}
            titleColor="secondaryText"
          />
        )}
      </ListSection>
    </>
  );
}

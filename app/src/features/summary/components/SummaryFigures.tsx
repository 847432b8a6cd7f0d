import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMonth, type Summary } from '@kulis/domain';
import { IconTile, ListRow, ListSection } from '@kulis/app/src/components';
import { useVatLabel } from '@kulis/app/src/features/directory/hooks/useVatLabel';
import { useFormatters, useLanguage } from '@kulis/app/src/i18n/useFormatters';

import { BarRow } from './BarRow';
import { NetHeadline } from './NetHeadline';

interface SummaryFiguresProps {
  summary: Summary;
  onOpenExpenses(): void;
}

export function SummaryFigures({
  summary,
  onOpenExpenses,
}: SummaryFiguresProps): ReactElement {
  const { month, salesTotal, expenseTotal, netAmount, warehouses, topFirms } =
    summary;
  const { t } = useTranslation('summary');
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const addVatLabel = useVatLabel();
  const totals = [salesTotal, expenseTotal];
  const warehouseNets = warehouses.map(warehouse => warehouse.netAmount);
  const firmTotals = topFirms.map(firm => firm.salesTotal);

  return (
    <>
      <ListSection footer={t('salesHint')}>
        <NetHeadline netAmount={netAmount} />
        <BarRow
          label={addVatLabel(t('sales'))}
          amount={salesTotal}
          chartAmounts={totals}
          tone="green"
        />
        <BarRow
          label={addVatLabel(t('expenses'))}
          amount={expenseTotal}
          chartAmounts={totals}
          tone="amber"
          onPress={onOpenExpenses}
        />
      </ListSection>
      {warehouses.length > 0 && (
        <ListSection title={addVatLabel(t('netPerWarehouse'))}>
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
      <ListSection title={addVatLabel(t('topFirms'))}>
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

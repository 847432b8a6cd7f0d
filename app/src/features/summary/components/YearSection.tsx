import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type IsoMonth, type YearSummary, ZERO_MONEY } from '@kulis/domain';
import { Icon, ListRow, ListSection } from '@kulis/app/src/components';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useColors } from '@kulis/app/src/theme';

import { YearChart } from './YearChart';

interface YearSectionProps {
  summary: YearSummary;
  selectedMonth: IsoMonth;
  onSelect(month: IsoMonth): void;
}

/** The year's totals double as the chart's legend. */
export function YearSection({
  summary,
  ...chartProps
}: YearSectionProps): ReactElement | null {
  const { t } = useTranslation('summary');
  const { formatMoney } = useFormatters();
  const { tones } = useColors();
  if (
    summary.salesTotal === ZERO_MONEY &&
    summary.expenseTotal === ZERO_MONEY
  ) {
    return null;
  }
  return (
    <ListSection title={t('year', { year: summary.year })}>
      <YearChart months={summary.months} {...chartProps} />
      <ListRow
        leading={
          <Icon name="square-rounded" size={16} color={tones.blue.foreground} />
        }
        title={t('sales')}
        value={formatMoney(summary.salesTotal)}
      />
      <ListRow
        leading={
          <Icon
            name="square-rounded"
            size={16}
            color={tones.amber.foreground}
          />
        }
        title={t('expenses')}
        value={formatMoney(summary.expenseTotal)}
      />
      <ListRow
        title={t('yearNet')}
        value={formatMoney(summary.netAmount)}
        isEmphasized
      />
    </ListSection>
  );
}

import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  formatMonth,
  formatMonthName,
  type IsoMonth,
  type Money,
  type YearSummary,
} from '@kulis/domain';
import { Text, Touchable } from '@kulis/app/src/components';
import { useFormatters, useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { SPACING, type Tone, useColors } from '@kulis/app/src/theme';

import { calculateBarExtent } from '../barScale';

const CHART_HEIGHT = 120;
/** A twelfth of a 320 pt screen fits one letter at this scale. */
const MAX_LABEL_SCALE = 1.4;

interface YearChartProps {
  months: YearSummary['months'];
  selectedMonth: IsoMonth;
  onSelect(month: IsoMonth): void;
}

/** One button per month, with a bar for its sales and one for its expenses. */
export function YearChart({
  months,
  selectedMonth,
  onSelect,
}: YearChartProps): ReactElement {
  const { t } = useTranslation('summary');
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const colors = useColors();
  const chartAmounts = months.flatMap(month => [
    month.salesTotal,
    month.expenseTotal,
  ]);

  function renderBar(amount: Money, tone: Tone): ReactElement {
    const { length } = calculateBarExtent(amount, chartAmounts);
    const height = Math.ceil((CHART_HEIGHT * length) / 100);
    return (
      <View
        style={[
          styles.bar,
          { height, backgroundColor: colors.tones[tone].foreground },
        ]}
      />
    );
  }

  return (
    <View style={styles.chart}>
      {months.map(({ month, salesTotal, expenseTotal }) => (
        <Touchable
          key={month}
          aria-label={`${formatMonth(month, language)}, ${t('sales')} ${formatMoney(salesTotal)}, ${t('expenses')} ${formatMoney(expenseTotal)}`}
          aria-selected={month === selectedMonth}
          style={[
            styles.month,
            month === selectedMonth && { backgroundColor: colors.fill },
          ]}
          onPress={() => onSelect(month)}
        >
          <View style={[styles.bars, { borderBottomColor: colors.separator }]}>
            {renderBar(salesTotal, 'blue')}
            {renderBar(expenseTotal, 'amber')}
          </View>
          <Text
            variant="caption"
            color={month === selectedMonth ? 'text' : 'secondaryText'}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={styles.label}
          >
            {formatMonthName(month, language).charAt(0)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', padding: SPACING.sm },
  month: {
    flex: 1,
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: 6,
  },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 1,
    height: CHART_HEIGHT + 1,
    borderBottomWidth: 1,
  },
  bar: { width: '32%', borderTopLeftRadius: 2, borderTopRightRadius: 2 },
  label: { textAlign: 'center' },
});

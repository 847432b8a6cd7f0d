import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  addMonths,
  formatMonth,
  formatMonthName,
  type IsoMonth,
  monthSchema,
} from '@kulis/domain';

import { useLanguage } from '../i18n/useFormatters';
import {
  MAX_CONTROL_FONT_SCALE,
  MIN_ROW_HEIGHT,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  useColors,
} from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PickerSheet } from './PickerSheet';
import { ScrollContent } from './ScrollContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MONTHS_PER_YEAR = 12;

interface MonthPickerProps {
  month: IsoMonth;
  onChange(month: IsoMonth): void;
}

/** The arrows step by one month, and the title opens a sheet with every month. */
export function MonthPicker({
  month,
  onChange,
}: MonthPickerProps): ReactElement {
  const { t } = useTranslation();
  const title = formatMonth(month, useLanguage());
  const [isOpen, setIsOpen] = useState(false);

  function selectMonth(newMonth: IsoMonth): void {
    setIsOpen(false);
    onChange(newMonth);
  }

  return (
    <>
      <PeriodStepper period="month" month={month} onChange={onChange}>
        <Touchable
          aria-label={title}
          accessibilityHint={t('monthPicker.title')}
          style={styles.titleButton}
          onPress={() => setIsOpen(true)}
        >
          <Text
            variant="headline"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <Icon name="menu-down" />
        </Touchable>
      </PeriodStepper>
      {isOpen && (
        <PickerSheet
          title={t('monthPicker.title')}
          onClose={() => setIsOpen(false)}
        >
          <MonthGrid month={month} onChange={selectMonth} />
        </PickerSheet>
      )}
    </>
  );
}

function MonthGrid({ month, onChange }: MonthPickerProps): ReactElement {
  const language = useLanguage();
  const colors = useColors();
  const [january, setJanuary] = useState(`${month.slice(0, 4)}-01`);
  const options = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    addMonths(january, index),
  );
  return (
    <ScrollContent>
      <PeriodStepper period="year" month={january} onChange={setJanuary}>
        <Text variant="headline" aria-live="polite">
          {january.slice(0, 4)}
        </Text>
      </PeriodStepper>
      <View style={styles.grid}>
        {options.map(option => {
          const isSelected = option === month;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isSelected}
              aria-label={formatMonth(option, language)}
              style={[
                styles.option,
                { backgroundColor: isSelected ? colors.accent : colors.card },
              ]}
              onPress={() => onChange(option)}
            >
              <Text
                variant={isSelected ? 'headline' : 'body'}
                color={isSelected ? 'onAccent' : 'text'}
              >
                {formatMonthName(option, language)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollContent>
  );
}

interface PeriodStepperProps extends MonthPickerProps {
  period: 'month' | 'year';
  children: ReactNode;
}

function PeriodStepper({
  period,
  month,
  onChange,
  children,
}: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const monthCount = period === 'year' ? MONTHS_PER_YEAR : 1;
  const previousMonth = addMonths(month, -monthCount);
  const nextMonth = addMonths(month, monthCount);
  return (
    <View style={[styles.stepper, { backgroundColor: colors.card }]}>
      <IconButton
        icon="chevron-left"
        label={t(`monthPicker.previous.${period}`)}
        disabled={!monthSchema.safeParse(previousMonth).success}
        onPress={() => onChange(previousMonth)}
      />
      {children}
      <IconButton
        icon="chevron-right"
        label={t(`monthPicker.next.${period}`)}
        disabled={!monthSchema.safeParse(nextMonth).success}
        onPress={() => onChange(nextMonth)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACING.sm,
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  titleButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADIUS.card,
  },
  title: { flexShrink: 1, textAlign: 'center' },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    margin: SPACING.lg,
  },
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_ROW_HEIGHT + SPACING.sm,
    borderRadius: RADIUS.card,
  },
});

import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ReturnLine } from '@kulis/domain';
import { Icon, Text, Touchable } from '@kulis/app/src/components';
import { FieldErrorText, useScrollTarget } from '@kulis/app/src/forms';
import {
  MIN_ROW_HEIGHT,
  RADIUS,
  SPACING,
  useColors,
} from '@kulis/app/src/theme';

import { RETURN_GROUP_STYLES, type ReturnGroupName } from '../returnGroups';
import type { ReturnLineValues } from '../returnLineForm';

interface ChoiceFieldProps {
  control: Control<ReturnLineValues, unknown, ReturnLine>;
  name: 'condition' | 'remainder';
  options: readonly ReturnGroupName[];
}

/** Radio buttons side by side, each in the tone of its group. */
export function ChoiceField({
  control,
  name,
  options,
}: ChoiceFieldProps): ReactElement {
  const { t } = useTranslation('returns');
  const colors = useColors();
  const { field, fieldState } = useController({ control, name });
  const viewRef = useScrollTarget(field.ref);
  const minWidth = options.length === 3 ? '30%' : '48%';

  function renderOption(option: ReturnGroupName): ReactElement {
    const { tone, icon, outlineIcon } = RETURN_GROUP_STYLES[option];
    const isSelected = field.value === option;
    const { foreground, background } = isSelected
      ? colors.tones[tone]
      : { foreground: colors.text, background: colors.card };
    const borderColor = isSelected ? foreground : colors.fill;
    return (
      <Touchable
        key={option}
        role="radio"
        aria-checked={isSelected}
        onPress={() => field.onChange(option)}
        style={[
          styles.option,
          { backgroundColor: background, borderColor, minWidth },
        ]}
      >
        <Icon
          name={isSelected ? icon : outlineIcon}
          color={foreground}
          size={22}
        />
        <Text variant="detailStrong" style={{ color: foreground }}>
          {t(`condition.${option}`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View ref={viewRef} style={styles.field}>
      <View role="radiogroup" style={styles.options}>
        {options.map(renderOption)}
      </View>
      <FieldErrorText error={fieldState.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs, padding: SPACING.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    minHeight: MIN_ROW_HEIGHT,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
});

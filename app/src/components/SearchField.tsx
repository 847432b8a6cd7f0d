import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '@kulis/domain';

import {
  MAX_CONTROL_FONT_SCALE,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  useColors,
} from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  value: string;
  placeholder: string;
  /** Shown at the end of the field while it is empty. */
  accessory?: ReactNode;
  onChangeText(text: string): void;
}

export function SearchField({
  accessory,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.fill }]}>
      <Icon name="magnify" size={22} />
      <TextInput
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_NAME_LENGTH}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value ? (
        <IconButton
          icon="close-circle"
          color={colors.secondaryText}
          label={t('clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      ) : (
        accessory
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.card,
  },
  input: { flex: 1, minHeight: MIN_TARGET_SIZE },
});

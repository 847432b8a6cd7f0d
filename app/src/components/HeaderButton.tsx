import { ActivityIndicator, Platform, StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_TARGET_SIZE, RADIUS, SPACING, useColors } from '../theme';
import { IconButton } from './IconButton';
import type { IconName } from './iconName';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface HeaderAction {
  label: string;
  /** Shown instead of the label. */
  icon?: IconName;
  isEmphasized?: boolean;
  isLoading?: boolean;
  onPress(): void;
}

export function HeaderButton({
  label,
  icon,
  isEmphasized,
  isLoading,
  onPress,
}: HeaderAction): ReactElement {
  const colors = useColors();
  if (icon) {
    return <IconButton icon={icon} label={label} onPress={onPress} />;
  }
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={styles.button}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.accent} />
      ) : (
        // The native header has a fixed height.
        <Text
          variant={isEmphasized ? 'headline' : 'body'}
          color="accent"
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** Dismisses a modal: a word on iOS, a cross on Android. */
export function DismissButton({
  labelKey,
}: {
  labelKey: 'cancel' | 'close';
}): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <HeaderButton
      label={t(labelKey)}
      icon={Platform.OS === 'android' ? 'close' : undefined}
      onPress={navigation.goBack}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});

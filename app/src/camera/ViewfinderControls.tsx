import { ActivityIndicator, StatusBar, StyleSheet, View } from 'react-native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text, Touchable } from '../components';
import { MIN_TARGET_SIZE, RADIUS, SPACING, VIEWFINDER_COLORS } from '../theme';

export function ViewfinderButton(
  props: ComponentProps<typeof IconButton>,
): ReactElement {
  return (
    <IconButton
      color={VIEWFINDER_COLORS.foreground}
      style={styles.button}
      {...props}
    />
  );
}

export function ViewfinderTextButton({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, styles.textButton]}
    >
      <Text
        variant="headline"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface ViewfinderHeaderProps {
  title: string;
  /** Draws a black bar, for a header that has no viewfinder or photo behind it. */
  isOpaque?: boolean;
  /** One control of the size of a ViewfinderButton. */
  children?: ReactNode;
  onClose(): void;
}

export function ViewfinderHeader({
  title,
  isOpaque,
  children,
  onClose,
}: ViewfinderHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        isOpaque && styles.opaqueHeader,
        { paddingTop: top + SPACING.sm },
      ]}
    >
      <StatusBar barStyle="light-content" />
      <ViewfinderButton icon="close" label={t('close')} onPress={onClose} />
      <View style={styles.titlePill}>
        <Text
          role="heading"
          variant="detailStrong"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      <View style={styles.buttonSlot}>{children}</View>
    </View>
  );
}

/** Floats below the header. */
export function ViewfinderProgress({ text }: { text: string }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.titlePill, styles.progress, { top }]}>
      <ActivityIndicator color={VIEWFINDER_COLORS.foreground} />
      <Text
        variant="detailStrong"
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {text}
      </Text>
    </View>
  );
}

export function ShutterButton({
  isDisabled,
  onPress,
}: {
  isDisabled: boolean;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('camera.takePhoto')}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.shutterRing}
    >
      <View style={styles.shutterDisc} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { backgroundColor: VIEWFINDER_COLORS.scrim },
  textButton: {
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  opaqueHeader: {
    paddingBottom: SPACING.sm,
    backgroundColor: VIEWFINDER_COLORS.background,
  },
  titlePill: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: 18,
    backgroundColor: VIEWFINDER_COLORS.scrim,
  },
  progress: {
    position: 'absolute',
    pointerEvents: 'none',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: MIN_TARGET_SIZE + SPACING.lg,
    backgroundColor: VIEWFINDER_COLORS.background,
  },
  title: { color: VIEWFINDER_COLORS.foreground, textAlign: 'center' },
  buttonSlot: { minWidth: MIN_TARGET_SIZE },
  shutterRing: {
    width: 76,
    height: 76,
    padding: 3,
    borderWidth: 4,
    borderRadius: RADIUS.pill,
    borderColor: VIEWFINDER_COLORS.foreground,
    backgroundColor: VIEWFINDER_COLORS.scrim,
  },
  shutterDisc: {
    flex: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: VIEWFINDER_COLORS.foreground,
  },
});

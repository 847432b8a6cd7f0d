import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import {
  MIN_ROW_HEIGHT,
  SPACING,
  useColors,
  useIsCompactLayout,
} from '../theme';
import { Icon } from './Icon';
import { Text, type TextColor } from './Text';
import { Touchable } from './Touchable';

/** A wrapping title gets at least this width at the default text size. */
const MIN_TITLE_WIDTH = 84;
/** Beside a photo on a 320 pt screen, a larger amount would break between its digits. */
const MAX_VALUE_FONT_SCALE = 1.6;

interface ListRowProps {
  title: string;
  /** "accent" and "danger" make the row an action, without a chevron. */
  titleColor?: TextColor;
  subtitle?: string | null;
  /** Shown opposite the title, or below it when both do not fit. With a subtitle, even an empty one, the title wraps first. */
  value?: string | null;
  isEmphasized?: boolean;
  /** Makes the row one of several choices, with a check mark instead of a chevron. */
  isSelected?: boolean;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Badges and marks, shown in a wrapping row below the subtitle. */
  children?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  titleColor = 'text',
  subtitle,
  value,
  isEmphasized,
  isSelected,
  leading,
  trailing,
  children,
  onPress,
}: ListRowProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  const hasChevron =
    onPress && !trailing && titleColor === 'text' && isSelected === undefined;
  const variant = isEmphasized ? 'headline' : 'body';
  const wrappingTitleStyle = {
    flexGrow: 1,
    flexBasis: MIN_TITLE_WIDTH * fontScale,
  };
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text
            variant={variant}
            color={titleColor}
            style={[
              styles.shrinking,
              subtitle !== undefined && wrappingTitleStyle,
            ]}
          >
            {title}
          </Text>
          {value ? (
            <Text
              variant={variant}
              color={isEmphasized ? 'text' : 'secondaryText'}
              maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
              style={styles.shrinking}
            >
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="detail" color="secondaryText" style={styles.subtitle}>
            {subtitle}
          </Text>
        ) : null}
        {children ? <View style={styles.marks}>{children}</View> : null}
      </View>
      {trailing}
      {isSelected && <Icon name="check" color={colors.accent} />}
      {hasChevron && (
        <View style={isCompact ? styles.compactChevron : styles.chevron}>
          <Icon name="chevron-right" size={20} />
        </View>
      )}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_ROW_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  shrinking: { flexShrink: 1, maxWidth: '100%' },
  subtitle: { marginTop: 2 },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: SPACING.xs,
  },
  chevron: { marginHorizontal: -6 },
  // The negative margin moves the chevron into the row's horizontal padding.
  compactChevron: { marginHorizontal: -14 },
});

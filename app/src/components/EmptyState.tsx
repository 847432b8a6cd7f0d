import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { SPACING, type Tone, useIsCompactLayout } from '../theme';
import { IconTile } from './Icon';
import type { IconName } from './iconName';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** The buttons that lead on from here. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <View style={isCompact ? styles.compactContainer : styles.container}>
      <IconTile name={icon} tone={tone} size={64} />
      <Text variant="headline" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text variant="detail" color="secondaryText" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingHorizontal: 32,
    paddingVertical: 56,
  },
  compactContainer: { alignItems: 'center', padding: SPACING.lg },
  title: { marginTop: SPACING.lg, textAlign: 'center' },
  message: { marginTop: SPACING.sm, textAlign: 'center' },
  actions: { marginTop: SPACING.xl, gap: SPACING.sm, maxWidth: '100%' },
});

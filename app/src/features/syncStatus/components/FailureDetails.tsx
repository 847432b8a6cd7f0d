import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { Button, Text } from '@kulis/app/src/components';
import { SPACING } from '@kulis/app/src/theme';

export interface FailureAction {
  label: string;
  onPress(): void;
}

interface FailureDetailsProps {
  reason: string;
  /** The first is the recommended one. */
  actions: FailureAction[];
  children?: ReactNode;
}

export function FailureDetails({
  reason,
  actions,
  children,
}: FailureDetailsProps): ReactElement {
  return (
    <View style={styles.details}>
      <Text variant="detail" color="danger">
        {reason}
      </Text>
      {children}
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            {...action}
            variant={index === 0 ? 'secondary' : 'plain'}
            style={index === 0 && styles.mainAction}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  mainAction: { flexGrow: 1, maxWidth: '100%' },
});

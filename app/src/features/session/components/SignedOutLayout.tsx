import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Logo, Notice, Text } from '@kulis/app/src/components';
import { useErrorMessage } from '@kulis/app/src/i18n/useErrorMessage';
import { SPACING, useColors } from '@kulis/app/src/theme';

/** Keeps the next field and the submit button above the keyboard. */
const KEYBOARD_CLEARANCE = 160;

interface SignedOutLayoutProps {
  title: string;
  subtitle: string;
  error: unknown;
  actions: ReactNode;
  children: ReactNode;
}

export function SignedOutLayout({
  title,
  subtitle,
  error,
  actions,
  children,
}: SignedOutLayoutProps): ReactElement {
  const colors = useColors();
  const getErrorMessage = useErrorMessage();
  return (
    <SafeAreaView
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.heading}>
          <Logo size={84} />
          <Text
            role="heading"
            variant="display"
            maxFontSizeMultiplier={1.5}
            style={styles.title}
          >
            {title}
          </Text>
          <Text variant="detail" color="secondaryText" style={styles.subtitle}>
            {subtitle}
          </Text>
        </View>
        {error ? <Notice tone="red" message={getErrorMessage(error)} /> : null}
        {children}
        <View style={styles.actions}>{actions}</View>
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.xl,
  },
  heading: {
    alignItems: 'center',
    paddingHorizontal: SPACING.xl,
    marginBottom: SPACING.lg,
  },
  title: { marginTop: SPACING.lg, textAlign: 'center' },
  subtitle: { marginTop: SPACING.xs, textAlign: 'center' },
  actions: { gap: SPACING.lg, margin: SPACING.lg },
});

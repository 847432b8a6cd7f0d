import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { useBottomInset } from '../hooks/useBottomInset';
import { SPACING, useColors } from '../theme';
import { type HeaderAction, HeaderButton } from './HeaderButton';

interface ScreenLayoutProps {
  title: string;
  actions?: HeaderAction[];
  /** Stays below the content, within reach of the thumb. */
  footer?: ReactNode;
  /** Start with the scrolling view, which iOS needs to collapse a large title. */
  children: ReactNode;
}

export function ScreenLayout({
  title,
  actions,
  footer,
  children,
}: ScreenLayoutProps): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  const bottomInset = useBottomInset();

  useLayoutEffect(() => {
    navigation.setOptions(createHeaderOptions(title, actions));
  }, [navigation, title, actions]);

  return (
    <View style={styles.screen}>
      {children}
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              paddingBottom: bottomInset + SPACING.md,
              backgroundColor: colors.card,
              borderTopColor: colors.separator,
            },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}

function createHeaderOptions(
  title: string,
  actions: HeaderAction[] = [],
): NativeStackNavigationOptions {
  const renderActions = (): ReactElement => (
    <View style={styles.actions}>
      {actions.map(action => (
        <HeaderButton key={action.label} {...action} />
      ))}
    </View>
  );
  return { title, headerRight: actions.length > 0 ? renderActions : undefined };
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  actions: { flexDirection: 'row' },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});

import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { useColors } from '../theme';
import { Logo } from './Logo';

/** Continues the native launch screen while stored data loads. */
export function LaunchScreen(): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <Logo />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

import { Platform, StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { Icon } from '../components';
import { RADIUS, useColors } from '../theme';
import type { TabDefinition } from './tabs';

/** Material 3 draws an indicator behind the icon of the selected tab. */
const HAS_INDICATOR = Platform.OS === 'android';

export const TAB_ICON_SIZE = { width: 56, height: HAS_INDICATOR ? 32 : 28 };

interface TabIconProps {
  tab: TabDefinition;
  isFocused: boolean;
  color: string;
}

export function TabIcon({ tab, isFocused, color }: TabIconProps): ReactElement {
  const { background } = useColors().tones.accent;
  return (
    <View
      style={[
        styles.indicator,
        HAS_INDICATOR && isFocused && { backgroundColor: background },
      ]}
    >
      <Icon name={isFocused ? tab.focusedIcon : tab.icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    ...TAB_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});

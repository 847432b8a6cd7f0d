import { Platform } from 'react-native';
import {
  BottomTabBar,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RestoreNotice } from '../features/settings/components/RestoreNotice';
import { SyncBanner } from '../features/syncStatus/components/SyncBanner';
import { useCurrentUser } from '../services/contexts';
import { FONTS, useColors } from '../theme';
import type { TabParams } from './routeParams';
import { renderScreens, Stack, useHeaderOptions } from './stack';
import { TAB_ICON_SIZE, TabIcon } from './TabIcon';
import { type TabDefinition, TABS } from './tabs';
import * as tabStackScreens from './tabStackScreens';

const TAB_BAR_HEIGHT = Platform.OS === 'android' ? 64 : 54;

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { isManager } = useCurrentUser();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarIconStyle: TAB_ICON_SIZE,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: FONTS.medium,
          fontSize: 11,
          letterSpacing: -0.2,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.card,
        },
      }}
    >
      {TABS.filter(tab => isManager || !tab.isManagerOnly).map(tab => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          options={createTabOptions(tab, t(`tabs.${tab.labelKey}`))}
        >
          {() => <TabStack initialRouteName={tab.initialRouteName} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

function TabStack({
  initialRouteName,
}: Pick<TabDefinition, 'initialRouteName'>): ReactElement {
  const headerOptions = useHeaderOptions();
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={({ route }) => ({
        ...headerOptions,
        headerLargeTitleEnabled: route.name === initialRouteName,
      })}
    >
      {renderScreens(tabStackScreens)}
    </Stack.Navigator>
  );
}

function createTabOptions(
  tab: TabDefinition,
  label: string,
): BottomTabNavigationOptions {
  return {
    title: label,
    tabBarButtonTestID: tab.name,
    tabBarIcon: ({ focused, color }) => (
      <TabIcon tab={tab} isFocused={focused} color={color} />
    ),
  };
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <RestoreNotice />
      <SyncBanner />
      <BottomTabBar {...props} />
    </>
  );
}

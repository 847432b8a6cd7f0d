import { type ReactElement, useMemo } from 'react';
import { Platform } from 'react-native';
import { NavigationContainer, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { DismissButton } from '../components';
import { type Colors, DARK_COLORS, FONTS, useColors } from '../theme';
import * as modalScreens from './modalScreens';
import type { RouteParams } from './routeParams';
import { renderScreens, Stack, useHeaderOptions } from './stack';
import { TabNavigator } from './TabNavigator';

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'modal',
  headerLeft: () => <DismissButton labelKey="close" />,
};
const VIEWFINDER_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  headerShown: false,
  // On iOS a native screen ignores the StatusBar component. On Android this option would outlast the screen.
  statusBarStyle: Platform.OS === 'ios' ? 'light' : undefined,
};

const OPTIONS_BY_ROUTE: Partial<
  Record<keyof RouteParams, NativeStackNavigationOptions>
> = {
  Tabs: { headerShown: false },
  // A sheet would take a downward stroke of the signature for its dismissing swipe.
  Handover: { ...SHEET_OPTIONS, presentation: 'fullScreenModal' },
  AddItems: VIEWFINDER_OPTIONS,
  PhotoSale: VIEWFINDER_OPTIONS,
  PhotoSearch: VIEWFINDER_OPTIONS,
  PhotoViewer: VIEWFINDER_OPTIONS,
  ReturnCamera: VIEWFINDER_OPTIONS,
  ReturnCheck: { ...SHEET_OPTIONS, presentation: 'fullScreenModal' },
};

export function RootNavigator(): ReactElement {
  const colors = useColors();
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);
  const headerOptions = useHeaderOptions();
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={({ route }) => ({
          ...headerOptions,
          ...(OPTIONS_BY_ROUTE[route.name as keyof RouteParams] ??
            SHEET_OPTIONS),
        })}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {renderScreens(modalScreens)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function createNavigationTheme(colors: Colors): Theme {
  return {
    dark: colors === DARK_COLORS,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.separator,
      notification: colors.danger,
    },
    fonts: {
      regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONTS.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONTS.semiBold, fontWeight: '600' },
      heavy: { fontFamily: FONTS.bold, fontWeight: '700' },
    },
  };
}

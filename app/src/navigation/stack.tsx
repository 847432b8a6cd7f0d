import { Platform } from 'react-native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { FONTS, useColors } from '../theme';
import { ManagerGuard } from './ManagerGuard';
import type { RouteParams } from './routeParams';

export const Stack = createNativeStackNavigator();

const MANAGER_ROUTES: string[] = [
  'ApprovalForm',
  'CompanyProfileForm',
  'ExpenseCopy',
  'ExpenseForm',
  'ExpenseList',
  'FirmDetail',
  'FirmForm',
  'FirmList',
  'InvoiceForm',
  'ItemForm',
  'PaymentForm',
  'PostponementForm',
  'Summary',
  'WarehouseForm',
  'WarehouseList',
] satisfies (keyof RouteParams)[];

// Without a title, the header of a replaced screen would show its route name.
const MANAGER_SCREEN_PROPS = {
  layout: renderManagerGuard,
  options: { title: '' },
};

export function renderScreens(
  screensByRouteName: Record<string, ComponentType<never>>,
): ReactElement[] {
  return Object.entries(screensByRouteName).map(([name, component]) => (
    <Stack.Screen
      key={name}
      name={name}
      component={component as ComponentType}
      {...(MANAGER_ROUTES.includes(name) && MANAGER_SCREEN_PROPS)}
    />
  ));
}

function renderManagerGuard({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <ManagerGuard>{children}</ManagerGuard>;
}

export function useHeaderOptions(): NativeStackNavigationOptions {
  const colors = useColors();
  // React Navigation makes a header with a large title transparent. Before iOS 26 the system adds no blur,
  // so rows would scroll through the title. From iOS 26 a background colour hides the large title.
  const needsBackground =
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 26;
  return {
    headerStyle: needsBackground
      ? { backgroundColor: colors.background }
      : undefined,
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    headerTintColor: colors.accent,
    headerTitleAlign: Platform.OS === 'android' ? 'left' : 'center',
    headerTitleStyle: {
      color: colors.text,
      fontFamily: FONTS.semiBold,
      fontSize: Platform.OS === 'android' ? 20 : 17,
    },
    headerLargeTitleStyle: { color: colors.text, fontFamily: FONTS.bold },
  };
}

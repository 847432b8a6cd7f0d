import {
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { ModalParams } from './modalRoutes';
import type { TabStackParams } from './tabStackRoutes';

export type TabParams = Record<
  'SalesTab' | 'InvoicesTab' | 'PurchasesTab' | 'SummaryTab' | 'SettingsTab',
  NavigatorScreenParams<TabStackParams>
>;

export type RouteParams = TabStackParams &
  ModalParams & { Tabs: NavigatorScreenParams<TabParams> };

export type AppNavigation = NativeStackNavigationProp<RouteParams>;

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

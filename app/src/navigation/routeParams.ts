import {
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { IsoMonth } from '@kulis/domain';

import type { ModalParams, SaleParams } from './modalRoutes';

/** The screens that can be pushed inside every tab. */
export type TabStackParams = {
  SaleList: undefined;
  SaleDetail: SaleParams;
  SaleLines: SaleParams;
  SaleHistory: SaleParams;
  SaleNotes: SaleParams;
  QuoteFiles: SaleParams;
  ReturnList: SaleParams;
  /** Any sale of the project, so that the screen follows a rename. */
  Project: SaleParams;
  ItemList: { search: string } | undefined;
  /** Without itemId, the item is looked up by its name. */
  ItemDetail: { itemId?: string; itemName: string };
  InvoiceList: undefined;
  InvoiceDetail: { invoiceId: string };
  PurchaseList: SaleParams | undefined;
  Summary: undefined;
  ExpenseList: { month: IsoMonth };
  Settings: undefined;
  WarehouseList: undefined;
  FirmList: undefined;
  FirmDetail: { firmId: string };
};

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

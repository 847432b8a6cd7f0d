import {
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { FollowUpKind, IsoMonth } from '@kulis/domain';

type SaleParams = { saleId: string };

/** With failedWriteId, a form shows that write's values and saving replaces it. */
type FormParams<Params = object> = Params & { failedWriteId?: string };

/** The screens that can be pushed inside every tab. */
export type TabStackParams = {
  SaleList: undefined;
  SaleDetail: SaleParams;
  SaleLines: SaleParams;
  SaleHistory: SaleParams;
  QuoteFiles: SaleParams;
  ReturnList: SaleParams;
  InvoiceList: undefined;
  PurchaseList: SaleParams | undefined;
  Summary: undefined;
  ExpenseList: { month: IsoMonth };
  Settings: undefined;
  WarehouseList: undefined;
  FirmList: undefined;
};

export type TabParams = Record<
  'SalesTab' | 'InvoicesTab' | 'PurchasesTab' | 'SummaryTab' | 'SettingsTab',
  NavigatorScreenParams<TabStackParams>
>;

/** The modals above the tabs. */
export type ModalParams = {
  SaleForm: FormParams<{
    saleId?: string;
    followUp?: { parentSaleId: string; kind: FollowUpKind };
  }>;
  SaleLineForm: FormParams<SaleParams & { saleLineId?: string }>;
  ApprovalForm: FormParams<SaleParams>;
  InvoiceForm: FormParams<SaleParams>;
  ReturnCheck: FormParams<SaleParams>;
  ReturnLineForm: SaleParams & { saleLineId: string };
  ReturnCamera: SaleParams;
  PurchaseForm: FormParams<{ purchaseId?: string; saleId?: string }>;
  ExpenseForm: FormParams<{ expenseId?: string; month?: IsoMonth }>;
  WarehouseForm: FormParams<{ warehouseId?: string }>;
  FirmForm: FormParams<{ firmId?: string }>;
  CompanyProfileForm: FormParams;
  PasswordForm: undefined;
  PendingChanges: undefined;
  PhotoSale: SaleParams;
  PhotoSearch: undefined;
  PhotoViewer: { photoKey: string; caption: string };
};

export type RouteParams = TabStackParams &
  ModalParams & { Tabs: NavigatorScreenParams<TabParams> };

export type AppNavigation = NativeStackNavigationProp<RouteParams>;

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

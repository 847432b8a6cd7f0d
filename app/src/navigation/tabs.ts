import type { IconName } from '../components';
import type { commonStrings } from '../i18n/commonStrings';
import type { TabParams } from './routeParams';
import type { TabStackParams } from './tabStackRoutes';

export interface TabDefinition {
  name: keyof TabParams;
  initialRouteName: keyof TabStackParams;
  labelKey: keyof typeof commonStrings.en.tabs;
  icon: IconName;
  focusedIcon: IconName;
  isManagerOnly?: boolean;
}

export const TABS: TabDefinition[] = [
  {
    name: 'SalesTab',
    initialRouteName: 'SaleList',
    labelKey: 'sales',
    icon: 'hanger',
    focusedIcon: 'hanger',
  },
  {
    name: 'InvoicesTab',
    initialRouteName: 'InvoiceList',
    labelKey: 'invoices',
    icon: 'file-document-outline',
    focusedIcon: 'file-document',
  },
  {
    name: 'PurchasesTab',
    initialRouteName: 'PurchaseList',
    labelKey: 'purchases',
    icon: 'archive-outline',
    focusedIcon: 'archive',
  },
  {
    name: 'SummaryTab',
    initialRouteName: 'Summary',
    labelKey: 'summary',
    icon: 'chart-box-outline',
    focusedIcon: 'chart-box',
    isManagerOnly: true,
  },
  {
    name: 'SettingsTab',
    initialRouteName: 'Settings',
    labelKey: 'settings',
    icon: 'cog-outline',
    focusedIcon: 'cog',
  },
];

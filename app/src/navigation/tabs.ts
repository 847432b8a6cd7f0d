import type { IconName } from '../components';
import type { commonStrings } from '../i18n/commonStrings';
import type { TabParams, TabStackParams } from './routeParams';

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
    name: 'SettingsTab',
    initialRouteName: 'Settings',
    labelKey: 'settings',
    icon: 'cog-outline',
    focusedIcon: 'cog',
  },
];

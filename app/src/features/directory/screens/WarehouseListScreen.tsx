import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ScreenLayout } from '@kulis/app/src/components';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';

import { DirectoryList } from '../components/DirectoryList';
import { buildWarehouseRestoration } from '../directoryForm';
import { useWarehouses } from '../hooks/useDirectory';

export function WarehouseListScreen({
  navigation,
}: ScreenProps<'WarehouseList'>): ReactElement {
  const { t } = useTranslation(['directory', 'common', 'settings']);
  const { warehouses, query } = useWarehouses();
  const openForm = (warehouseId?: string): void =>
    navigation.navigate('WarehouseForm', { warehouseId });

  return (
    <ScreenLayout
      title={t('settings:warehouses')}
      actions={[{ icon: 'plus', label: t('warehouse.new'), onPress: openForm }]}
    >
      <DirectoryList
        records={warehouses}
        query={query}
        buildRestoration={buildWarehouseRestoration}
        onOpen={openForm}
        emptyState={
          <EmptyState
            icon="warehouse"
            tone="amber"
            title={t('common:warehouse.noneYet')}
            message={t('warehouse.emptyHint')}
          >
            <Button icon="plus" label={t('warehouse.add')} onPress={openForm} />
          </EmptyState>
        }
      />
    </ScreenLayout>
  );
}

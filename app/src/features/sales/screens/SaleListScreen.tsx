import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SALE_STATUSES } from '@kulis/domain';
import {
  Button,
  EmptyState,
  GroupedList,
  IconButton,
  ScreenLayout,
  SearchField,
} from '@kulis/app/src/components';
import { useToday } from '@kulis/app/src/features/directory/hooks/useReferenceData';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';

import { SaleFilterChips } from '../components/SaleFilterChips';
import { SaleRow } from '../components/SaleRow';
import { useSaleList } from '../hooks/useSaleList';
import type { SaleListFilters } from '../queries';

export function SaleListScreen({
  navigation,
}: ScreenProps<'SaleList'>): ReactElement {
  const { t } = useTranslation(['sales', 'common']);
  const today = useToday();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<SaleListFilters>({});
  const { sales, query } = useSaleList({ ...filters, search });
  const groups = useMemo(
    () =>
      SALE_STATUSES.map(status => ({
        key: status,
        title: t(`status.${status}`),
        items: sales.filter(sale => sale.status === status),
      })),
    [sales, t],
  );
  const isFiltered = Boolean(search || filters.warehouseId || filters.filter);
  const openSaleForm = (): void => navigation.navigate('SaleForm', {});

  return (
    <ScreenLayout
      title={t('common:tabs.sales')}
      actions={[{ icon: 'plus', label: t('newSale'), onPress: openSaleForm }]}
    >
      <GroupedList
        groups={groups}
        query={query}
        header={
          <>
            <SearchField
              value={search}
              placeholder={t('list.searchPlaceholder')}
              accessory={
                <IconButton
                  icon="camera-outline"
                  label={t('list.findByPhoto')}
                  onPress={() => navigation.navigate('PhotoSearch')}
                />
              }
              onChangeText={setSearch}
            />
            <SaleFilterChips filters={filters} onChange={setFilters} />
          </>
        }
        renderItem={sale => (
          <SaleRow
            sale={sale}
            today={today}
            onPress={() =>
              navigation.navigate('SaleDetail', { saleId: sale.id })
            }
          />
        )}
        emptyState={
          isFiltered ? (
            <EmptyState
              icon="magnify"
              tone="neutral"
              title={t('list.noMatches')}
              message={t('list.noMatchesHint')}
            />
          ) : (
            <EmptyState icon="hanger" title={t('list.empty')}>
              <Button
                icon="plus"
                label={t('list.addFirst')}
                onPress={openSaleForm}
              />
            </EmptyState>
          )
        }
      />
    </ScreenLayout>
  );
}

import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  GroupedList,
  IconButton,
  Notice,
  ScreenLayout,
  SearchField,
} from '@kulis/app/src/components';
import { useSaleList } from '@kulis/app/src/features/sales/hooks/useSaleList';
import type { SaleListFilters } from '@kulis/app/src/features/sales/queries';
import { getSaleFormDraftKey } from '@kulis/app/src/features/sales/saleDrafts';
import { useDescribedDrafts } from '@kulis/app/src/hooks/useDescribedDrafts';
import { useToday } from '@kulis/app/src/hooks/useToday';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';

import { SaleFilterChips } from '../components/SaleFilterChips';
import { SaleRow } from '../components/SaleRow';

export function SaleListScreen({
  navigation,
}: ScreenProps<'SaleList'>): ReactElement {
  const { t } = useTranslation(['sales', 'common']);
  const today = useToday();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<SaleListFilters>({});
  const { sales, query } = useSaleList({ ...filters, search });
  // The groups follow the order of sales, so that a sale searched by its number is first whatever its status.
  const groups = useMemo(
    () =>
      [...new Set(sales.map(sale => sale.status))].map(status => ({
        key: status,
        title: t(`status.${status}`),
        items: sales.filter(sale => sale.status === status),
      })),
    [sales, t],
  );
  const drafts = useDescribedDrafts();
  const draftSaleIds = new Set(drafts.map(draft => draft.partitionKey));
  const hasNewSaleDraft = drafts.some(
    draft => draft.draftKey === getSaleFormDraftKey(),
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
            {hasNewSaleDraft && (
              <Notice
                tone="amber"
                icon="pencil-outline"
                message={t('unfinishedNewSale')}
                actionLabel={t('continueNewSale')}
                onPress={openSaleForm}
              />
            )}
          </>
        }
        renderItem={sale => (
          <SaleRow
            sale={sale}
            today={today}
            hasDrafts={draftSaleIds.has(sale.id)}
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

import { type ReactElement, useState } from 'react';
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
import { ItemSearchLink } from '@kulis/app/src/features/catalog/components/ItemSearchLink';
import { SetupChecklist } from '@kulis/app/src/features/companyProfile/components/SetupChecklist';
import { ProjectMatches } from '@kulis/app/src/features/projects/components/ProjectMatches';
import type { SaleListFilters } from '@kulis/app/src/features/sales/queries';
import { getSaleFormDraftKey } from '@kulis/app/src/features/sales/saleDrafts';
import { useDescribedDrafts } from '@kulis/app/src/hooks/useDescribedDrafts';
import { useToday } from '@kulis/app/src/hooks/useToday';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { useCurrentUser } from '@kulis/app/src/services/contexts';

import { SaleFilterChips } from '../components/SaleFilterChips';
import { SaleListRow } from '../components/SaleListRow';
import { useSaleCounts } from '../hooks/useSaleCounts';
import { useSaleGroups } from '../hooks/useSaleGroups';

export function SaleListScreen({
  navigation,
}: ScreenProps<'SaleList'>): ReactElement {
  const { t } = useTranslation(['sales', 'common', 'catalog']);
  const today = useToday();
  const { isManager } = useCurrentUser();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<SaleListFilters>({});
  const { groups, sales, query, appliedSearch } = useSaleGroups({
    ...filters,
    search,
  });
  const { counts, refetch: refetchCounts } = useSaleCounts(filters.warehouseId);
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
      actions={[
        {
          icon: 'view-grid-outline',
          label: t('catalog:title'),
          onPress: () => navigation.navigate('ItemList'),
        },
        { icon: 'plus', label: t('newSale'), onPress: openSaleForm },
      ]}
    >
      <GroupedList
        groups={groups}
        query={{
          ...query,
          refetch: () => Promise.all([query.refetch(), refetchCounts()]),
        }}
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
            <SaleFilterChips
              filters={filters}
              counts={counts}
              hasSearch={appliedSearch !== ''}
              onChange={setFilters}
            />
            {appliedSearch !== '' && (
              <>
                <ItemSearchLink search={appliedSearch} />
                <ProjectMatches sales={sales} search={appliedSearch} />
              </>
            )}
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
          <SaleListRow
            sale={sale}
            search={appliedSearch}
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
            <>
              {isManager && <SetupChecklist />}
              <EmptyState icon="hanger" title={t('list.empty')}>
                <Button
                  icon="plus"
                  label={t('list.addFirst')}
                  onPress={openSaleForm}
                />
              </EmptyState>
            </>
          )
        }
      />
    </ScreenLayout>
  );
}

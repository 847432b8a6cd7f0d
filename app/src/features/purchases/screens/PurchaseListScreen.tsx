import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  GroupedList,
  ScreenLayout,
  SearchField,
} from '@kulis/app/src/components';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';

import { PurchaseRow } from '../components/PurchaseRow';
import { usePurchaseList } from '../hooks/usePurchaseList';
import { groupPurchasesByProject } from '../purchaseList';

export function PurchaseListScreen({
  navigation,
  route,
}: ScreenProps<'PurchaseList'>): ReactElement {
  const saleId = route.params?.saleId;
  const { t } = useTranslation(['purchases', 'common']);
  const [search, setSearch] = useState('');
  const { purchases, query } = usePurchaseList({ search, saleId });
  const groups = useMemo(() => groupPurchasesByProject(purchases), [purchases]);
  const openPurchaseForm = (): void =>
    navigation.navigate('PurchaseForm', { saleId });

  return (
    <ScreenLayout
      title={t(saleId ? 'projectPurchases' : 'common:tabs.purchases')}
      actions={[
        { icon: 'plus', label: t('newPurchase'), onPress: openPurchaseForm },
      ]}
    >
      <GroupedList
        groups={groups}
        query={query}
        header={
          <SearchField
            value={search}
            placeholder={t('list.searchPlaceholder')}
            onChangeText={setSearch}
          />
        }
        renderItem={purchase => <PurchaseRow purchase={purchase} />}
        emptyState={
          search ? (
            <EmptyState
              icon="magnify"
              tone="neutral"
              title={t('list.noMatches')}
              message={t('list.noMatchesHint')}
            />
          ) : (
            <EmptyState
              icon="archive-outline"
              title={t(saleId ? 'list.saleEmpty' : 'list.empty')}
              message={t('list.emptyHint')}
            >
              <Button
                icon="plus"
                label={t('list.addFirst')}
                onPress={openPurchaseForm}
              />
            </EmptyState>
          )
        }
      />
    </ScreenLayout>
  );
}

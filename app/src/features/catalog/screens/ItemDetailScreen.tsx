import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryStatus } from '@kulis/app/src/api/queryHooks';
import {
  EmptyState,
  GroupedList,
  type HeaderAction,
  Notice,
  QueryFallback,
  ScreenLayout,
} from '@kulis/app/src/components';
import { useActionMenu } from '@kulis/app/src/hooks/useActionMenu';
import {
  type ScreenProps,
  useAppNavigation,
} from '@kulis/app/src/navigation/routeParams';
import { useCurrentUser } from '@kulis/app/src/services/contexts';
import { useIsOnline } from '@kulis/app/src/store/hooks';
import { useWriteAction } from '@kulis/app/src/sync/useWriteAction';

import { HistoryRow } from '../components/HistoryRow';
import { ItemMergeSheet } from '../components/ItemMergeSheet';
import { ItemSummary } from '../components/ItemSummary';
import { PhotoRemovalSheet } from '../components/PhotoRemovalSheet';
import { useHistoryGroups } from '../hooks/useHistoryGroups';
import { type ItemWithHistory, useItem } from '../hooks/useItem';

export function ItemDetailScreen({
  route,
}: ScreenProps<'ItemDetail'>): ReactElement {
  const { t } = useTranslation('catalog');
  const { item, query } = useItem(route.params);
  return item ? (
    <ItemDetail item={item} query={query} />
  ) : (
    <ScreenLayout title={t('item')}>
      <QueryFallback query={query} />
    </ScreenLayout>
  );
}

function ItemDetail({
  item,
  query,
}: {
  item: ItemWithHistory;
  query: QueryStatus;
}): ReactElement {
  const { t } = useTranslation(['catalog', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const showActionMenu = useActionMenu();
  const submitWrite = useWriteAction();
  const groups = useHistoryGroups(item);
  const [openSheet, setOpenSheet] = useState<'merge' | 'photoRemoval'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  // An item that only this phone's lines name has no id to write to yet.
  const editableId = useCurrentUser().isManager ? item.id : undefined;
  const openForm = (itemId: string): void =>
    navigation.navigate('ItemForm', { itemId });

  function showMenu(itemId: string): void {
    const { itemName, isRetired, photoKeys } = item;
    const body = { isRetired: !isRetired, expectedValues: { isRetired } };
    const photoRemoval = {
      label: t('photoRemoval.action'),
      onPress: () => setOpenSheet('photoRemoval'),
    };
    showActionMenu([
      { label: t('merge.action'), onPress: () => setOpenSheet('merge') },
      ...(photoKeys.length > 0 ? [photoRemoval] : []),
      {
        label: t(isRetired ? 'restore' : 'retire'),
        onPress: () =>
          submitWrite({
            subject: itemName,
            operation: { type: 'retireItem', itemId, body },
          }),
      },
    ]);
  }

  function listHeaderActions(itemId: string): HeaderAction[] {
    return [
      {
        icon: 'pencil-outline',
        label: t('form.title'),
        onPress: () => openForm(itemId),
      },
      {
        icon: 'dots-horizontal',
        label: t('common:moreActions'),
        onPress: () => showMenu(itemId),
      },
    ];
  }

  return (
    <ScreenLayout
      title={t('item')}
      actions={editableId ? listHeaderActions(editableId) : undefined}
    >
      <GroupedList
        groups={groups}
        query={isOnline ? query : undefined}
        header={
          <>
            <ItemSummary
              item={item}
              onEdit={editableId ? () => openForm(editableId) : undefined}
            />
            {!isOnline && (
              <Notice
                tone="neutral"
                icon="cloud-off-outline"
                message={t('localHistoryOnly')}
              />
            )}
          </>
        }
        renderItem={row => <HistoryRow {...row} />}
        emptyState={
          isOnline ? (
            <EmptyState
              icon="calendar-blank-outline"
              tone="neutral"
              title={t('noHistory')}
            />
          ) : undefined
        }
      />
      {editableId && openSheet === 'merge' && (
        <ItemMergeSheet
          sourceItem={{ ...item, id: editableId }}
          onClose={closeSheet}
        />
      )}
      {editableId && openSheet === 'photoRemoval' && (
        <PhotoRemovalSheet
          itemId={editableId}
          itemName={item.itemName}
          photoKeys={item.photoKeys}
          onClose={closeSheet}
        />
      )}
    </ScreenLayout>
  );
}

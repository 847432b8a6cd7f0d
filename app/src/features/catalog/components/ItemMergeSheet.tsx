import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  GroupedList,
  ListRow,
  NoResults,
  Notice,
  Photo,
  PickerSheet,
  SearchField,
} from '@kulis/app/src/components';
import type { LocalItem } from '@kulis/app/src/features/items/localItem';
import { useSingleConfirmation } from '@kulis/app/src/hooks/useSingleConfirmation';
import { useWriteAction } from '@kulis/app/src/sync/useWriteAction';

import { useItemList } from '../hooks/useItemList';

type ServerItem = LocalItem & { id: string };

interface ItemMergeSheetProps {
  sourceItem: ServerItem;
  onClose(): void;
}

/** Chooses the item that sourceItem is merged into, and queues the merge after a confirmation. */
export function ItemMergeSheet({
  sourceItem,
  onClose,
}: ItemMergeSheetProps): ReactElement {
  const { id, itemName, aliases, ownedQuantity } = sourceItem;
  const { t } = useTranslation('catalog');
  const confirmAction = useSingleConfirmation();
  const submitWrite = useWriteAction();
  const [search, setSearch] = useState('');
  const { items, query } = useItemList({ search, sort: 'name' });
  const targetItems = items.filter(
    (item): item is ServerItem => item.id !== undefined && item.id !== id,
  );

  async function chooseTarget(targetItem: ServerItem): Promise<void> {
    const names = { source: itemName, target: targetItem.itemName };
    const isConfirmed = await confirmAction({
      title: t('merge.confirmationTitle', names),
      message: t('merge.confirmationMessage', names),
      confirmLabel: t('merge.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onClose();
      await submitWrite({
        subject: `${names.source} → ${names.target}`,
        operation: {
          type: 'mergeItem',
          itemId: targetItem.id,
          sourceItem: { id, itemName, aliases, ownedQuantity },
          body: { targetItemId: targetItem.id, expectedValues: { itemName } },
        },
      });
    }
  }

  return (
    <PickerSheet title={t('merge.title')} onClose={onClose}>
      <SearchField
        value={search}
        placeholder={t('searchPlaceholder')}
        onChangeText={setSearch}
      />
      <GroupedList
        groups={[{ key: 'items', items: targetItems }]}
        query={query}
        header={
          <Notice
            tone="blue"
            icon="call-merge"
            message={t('merge.hint', { itemName })}
          />
        }
        renderItem={item => (
          <ListRow
            leading={<Photo photoKey={item.coverPhotoKey} size={56} />}
            title={item.itemName}
            onPress={() => {
              void chooseTarget(item);
            }}
          />
        )}
        emptyState={<NoResults />}
      />
    </PickerSheet>
  );
}

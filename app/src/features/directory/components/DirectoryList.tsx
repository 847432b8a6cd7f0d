import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Firm, Warehouse } from '@kulis/domain';
import type { QueryStatus } from '@kulis/app/src/api/queryHooks';
import {
  Chip,
  GroupedList,
  ListRow,
  SyncBadge,
} from '@kulis/app/src/components';
import type { LocalRecord } from '@kulis/app/src/sync/pendingRecords';
import type { Operation } from '@kulis/app/src/sync/pendingWrite';
import { useWriteAction } from '@kulis/app/src/sync/useWriteAction';

interface DirectoryListProps<Item> {
  records: Item[];
  query: QueryStatus;
  header?: ReactNode;
  emptyState: ReactElement;
  getSubtitle?(record: Item): string;
  buildRestoration(recordId: string, fields: { name: string }): Operation;
  onOpen(recordId: string): void;
}

/** Lists warehouses or firms. The archived ones are in a group of their own, each with a Restore button. */
export function DirectoryList<Item extends LocalRecord<Warehouse | Firm>>({
  records,
  getSubtitle,
  buildRestoration,
  onOpen,
  ...listProps
}: DirectoryListProps<Item>): ReactElement {
  const { t } = useTranslation('directory');
  const submitWrite = useWriteAction();

  function renderRecord(record: Item): ReactElement {
    const { id, name, isArchived, syncState } = record;
    return (
      <ListRow
        title={name}
        titleColor={isArchived ? 'secondaryText' : 'text'}
        subtitle={getSubtitle?.(record)}
        trailing={
          isArchived && (
            <Chip
              label={t('restore')}
              onPress={() =>
                submitWrite({
                  subject: name,
                  operation: buildRestoration(id, { name }),
                })
              }
            />
          )
        }
        onPress={isArchived ? undefined : () => onOpen(id)}
      >
        {syncState !== 'synced' && <SyncBadge syncState={syncState} />}
      </ListRow>
    );
  }

  return (
    <GroupedList
      groups={[
        { key: 'active', items: records.filter(record => !record.isArchived) },
        {
          key: 'archived',
          title: t('archived'),
          items: records.filter(record => record.isArchived),
        },
      ]}
      renderItem={renderRecord}
      {...listProps}
    />
  );
}

import { StyleSheet, View } from 'react-native';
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
import { SPACING } from '@kulis/app/src/theme';

interface DirectoryListProps<Item> {
  records: Item[];
  query: QueryStatus;
  header?: ReactNode;
  emptyState: ReactElement;
  canOpenArchived?: boolean;
  getSubtitle?(record: Item): string;
  buildRestoration(recordId: string, fields: { name: string }): Operation;
  onOpen(recordId: string): void;
}

/** Lists warehouses or firms. The archived ones are in a group of their own, each with a Restore button. */
export function DirectoryList<Item extends LocalRecord<Warehouse | Firm>>({
  records,
  canOpenArchived,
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
      <View style={styles.row}>
        <View style={styles.record}>
          <ListRow
            title={name}
            titleColor={isArchived ? 'secondaryText' : 'text'}
            subtitle={getSubtitle?.(record)}
            onPress={
              isArchived && !canOpenArchived ? undefined : () => onOpen(id)
            }
          >
            {syncState !== 'synced' && <SyncBadge syncState={syncState} />}
          </ListRow>
        </View>
        {isArchived && (
          <View style={styles.action}>
            <Chip
              label={t('restore')}
              onPress={() =>
                submitWrite({
                  subject: name,
                  operation: buildRestoration(id, { name }),
                })
              }
            />
          </View>
        )}
      </View>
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  record: { flex: 1 },
  action: { marginRight: SPACING.lg },
});

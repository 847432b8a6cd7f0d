import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaleNote } from '@kulis/domain';
import {
  Button,
  EmptyState,
  GroupedList,
  ScreenLayout,
} from '@kulis/app/src/components';
import { SaleLoader } from '@kulis/app/src/features/sales/components/SaleLoader';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { getSyncState } from '@kulis/app/src/sync/pendingWrite';

import { SaleNoteRow } from '../components/SaleNoteRow';

export function SaleNotesScreen({
  route,
  navigation,
}: ScreenProps<'SaleNotes'>): ReactElement {
  const { t } = useTranslation('saleNotes');
  const { saleId } = route.params;
  return (
    <SaleLoader saleId={saleId} title={t('title')}>
      {({ sale, writes, query }) => (
        <ScreenLayout
          title={t('title')}
          footer={
            <Button
              icon="plus"
              label={t('add')}
              onPress={() => navigation.navigate('SaleNoteForm', { saleId })}
            />
          }
        >
          <GroupedList
            groups={[{ key: 'notes', items: sortNewestFirst(sale.notes) }]}
            query={sale.saleNumber ? query : undefined}
            renderItem={note => (
              <SaleNoteRow
                sale={sale}
                note={note}
                syncState={getSyncState(
                  writes.filter(write => write.entityId === note.id),
                )}
              />
            )}
            emptyState={
              <EmptyState
                icon="note-text-outline"
                title={t('empty')}
                message={t('emptyHint')}
              />
            }
          />
        </ScreenLayout>
      )}
    </SaleLoader>
  );
}

function sortNewestFirst(notes: SaleNote[] = []): SaleNote[] {
  return [...notes].sort(
    (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
  );
}

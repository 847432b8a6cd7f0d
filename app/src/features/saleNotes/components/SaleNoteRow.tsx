import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canDeleteNote, type SaleNote, type SaleState } from '@kulis/domain';
import {
  IconButton,
  SyncBadge,
  Text,
  ViewablePhoto,
} from '@kulis/app/src/components';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useTimestampFormatter } from '@kulis/app/src/hooks/useTimestampFormatter';
import { useCurrentUser } from '@kulis/app/src/services/contexts';
import type { SyncState } from '@kulis/app/src/sync/pendingWrite';
import { useWriteAction } from '@kulis/app/src/sync/useWriteAction';
import { SPACING, useColors } from '@kulis/app/src/theme';

const PHOTO_SIZE = 75;

interface SaleNoteRowProps {
  sale: SaleState;
  note: SaleNote;
  syncState: SyncState;
}

export function SaleNoteRow({
  sale,
  note,
  syncState,
}: SaleNoteRowProps): ReactElement {
  const { t } = useTranslation(['saleNotes', 'common']);
  const colors = useColors();
  const user = useCurrentUser();
  const formatTimestamp = useTimestampFormatter();
  const { confirmAction } = useAlerts();
  const submitWrite = useWriteAction();
  const { text, photoKeys } = note;

  async function deleteNote(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await submitWrite({
        subject: sale.projectName,
        operation: { type: 'deleteSaleNote', saleId: sale.id, noteId: note.id },
      });
    }
  }

  return (
    <View style={styles.note}>
      <View style={styles.heading}>
        <View accessible style={styles.author}>
          <Text variant="detailStrong">{note.authorName}</Text>
          <Text variant="caption" color="secondaryText">
            {formatTimestamp(note.createdAt)}
          </Text>
        </View>
        {canDeleteNote(user, note) && (
          <IconButton
            icon="delete-outline"
            label={t('deleteNote')}
            color={colors.secondaryText}
            onPress={deleteNote}
          />
        )}
      </View>
      {text && <Text selectable>{text}</Text>}
      {photoKeys.length > 0 && (
        <View style={styles.photos}>
          {photoKeys.map(photoKey => (
            <ViewablePhoto
              key={photoKey}
              photoKey={photoKey}
              photoKeys={photoKeys}
              size={PHOTO_SIZE}
              caption={text ?? sale.projectName}
            />
          ))}
        </View>
      )}
      <SyncBadge syncState={syncState} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
  },
  author: { flex: 1, gap: 2 },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

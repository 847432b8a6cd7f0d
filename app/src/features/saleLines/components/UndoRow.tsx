import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton, Text } from '@kulis/app/src/components';
import { useAnnouncement } from '@kulis/app/src/hooks/useAnnouncement';
import { RADIUS, SPACING, useColors } from '@kulis/app/src/theme';

export function UndoRow({
  deletedLineCount,
  onUndo,
}: {
  deletedLineCount: number;
  onUndo(): void;
}): ReactElement {
  const { t } = useTranslation(['saleLines', 'common']);
  const colors = useColors();
  const message = t('selection.deleted', { count: deletedLineCount });
  useAnnouncement(message);
  return (
    <View style={[styles.row, { backgroundColor: colors.fill }]}>
      <Text aria-live="polite" variant="detail" style={styles.message}>
        {message}
      </Text>
      <HeaderButton isEmphasized label={t('common:undo')} onPress={onUndo} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.card,
  },
  message: { flex: 1 },
});

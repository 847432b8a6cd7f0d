import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  HeaderButton,
  TapGuard,
  Text,
  type TextColor,
  useHasJustChanged,
} from '@kulis/app/src/components';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useDevice } from '@kulis/app/src/services/contexts';
import { MIN_TARGET_SIZE, SPACING } from '@kulis/app/src/theme';

import { buildUndo, findLastUndoableLine } from '../draftEdits';
import { useDraftEdit } from '../hooks/useDraftEdit';
import {
  useChangeCount,
  useLineStates,
  useUnsavedText,
} from '../hooks/useReturnDrafts';
import type { ReturnSave } from '../hooks/useReturnSave';
import type { LineState } from '../returnDrafts';

interface ChecklistFooterProps {
  sale: LocalSale;
  save: ReturnSave;
}

export function ChecklistFooter({
  sale,
  save,
}: ChecklistFooterProps): ReactElement {
  const { t } = useTranslation(['returns', 'common']);
  const navigation = useAppNavigation();
  const { haptics } = useDevice();
  const { confirmAction } = useAlerts();
  const editDrafts = useDraftEdit();
  const lineStates = useLineStates(sale);
  const changeCount = useChangeCount(sale.id);
  const unsavedText = useUnsavedText(sale.id);
  // Undo does not reach back into an earlier visit, whose taps the user no longer remembers.
  const [openedAtMs] = useState(Date.now);
  const undoableLine = findLastUndoableLine(lineStates, openedAtMs);
  const hasUndoJustChanged = useHasJustChanged(
    undoableLine?.draft?.undo?.editedAtMs.toString(),
  );

  usePreventRemove(
    unsavedText !== '' && save.status !== 'saved',
    async ({ data }) => {
      const confirmation = {
        title: unsavedText,
        message: t('check.leaveMessage'),
        confirmLabel: t('check.leave'),
        cancelLabel: t('check.keepChecking'),
      };
      if (await confirmAction(confirmation)) {
        navigation.dispatch(data.action);
      }
    },
  );

  function undoEdit(lineState: LineState): void {
    haptics.triggerFeedback('selection');
    void editDrafts(buildUndo(lineState));
  }

  function getStatus(): { text: string; color: TextColor } {
    if (save.hasUnresolvedConflict) {
      return { text: t('conflict.status'), color: 'danger' };
    }
    return unsavedText
      ? { text: unsavedText, color: 'warning' }
      : { text: t('check.noChanges'), color: 'secondaryText' };
  }

  const status = getStatus();
  return (
    <>
      <View style={styles.status}>
        <Text
          variant="detailStrong"
          color={status.color}
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={styles.growing}
        >
          {status.text}
        </Text>
        {undoableLine && (
          <TapGuard isActive={hasUndoJustChanged}>
            <HeaderButton
              label={t('common:undo')}
              onPress={() => undoEdit(undoableLine)}
            />
          </TapGuard>
        )}
      </View>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="camera-outline"
          label={t('check.camera')}
          style={styles.button}
          onPress={() =>
            navigation.navigate('ReturnCamera', { saleId: sale.id })
          }
        />
        <Button
          label={
            save.hasUnresolvedConflict
              ? t('conflict.resolve')
              : t('common:save')
          }
          isLoading={save.status !== 'editing'}
          isDisabled={changeCount === 0 && !save.hasUnresolvedConflict}
          style={styles.button}
          onPress={save.saveDrafts}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    height: MIN_TARGET_SIZE,
    marginTop: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
  growing: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});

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
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useDevice } from '@kulis/app/src/services/contexts';
import { MIN_TARGET_SIZE, SPACING } from '@kulis/app/src/theme';

import { buildUndo, findLastUndoableLines, joinChanges } from '../draftEdits';
import { useDraftEdit } from '../hooks/useDraftEdit';
import {
  useChangeCount,
  useLineStates,
  useUnsavedText,
} from '../hooks/useReturnDrafts';
import type { ReturnSave } from '../hooks/useReturnSave';
import type { ReturnScope } from '../returnScope';

interface ChecklistFooterProps {
  scope: ReturnScope;
  save: ReturnSave;
}

export function ChecklistFooter({
  scope,
  save,
}: ChecklistFooterProps): ReactElement {
  const { t } = useTranslation(['returns', 'common']);
  const navigation = useAppNavigation();
  const { haptics } = useDevice();
  const { confirmAction } = useAlerts();
  const editDrafts = useDraftEdit();
  const lineStates = useLineStates(scope, scope.lines);
  const changeCount = useChangeCount(...scope.saleIds);
  const unsavedText = useUnsavedText(...scope.saleIds);
  // Undo does not reach back into an earlier visit, whose taps the user no longer remembers.
  const [openedAtMs] = useState(Date.now);
  const undoableLines = findLastUndoableLines(lineStates, openedAtMs);
  const hasUndoJustChanged = useHasJustChanged(
    undoableLines.at(0)?.draft?.undo?.editedAtMs.toString(),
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

  function undoEdit(): void {
    haptics.triggerFeedback('selection');
    void editDrafts(joinChanges(undoableLines.map(buildUndo)));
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
        {undoableLines.length > 0 && (
          <TapGuard isActive={hasUndoJustChanged}>
            <HeaderButton label={t('common:undo')} onPress={undoEdit} />
          </TapGuard>
        )}
      </View>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="camera-outline"
          label={t('common:photoField.camera')}
          style={styles.button}
          isDisabled={scope.sales.length === 0}
          onPress={() => navigation.navigate('ReturnCamera', scope.params)}
        />
        <Button
          label={save.hasUnresolvedConflict ? t('review') : t('common:save')}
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

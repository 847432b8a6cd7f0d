import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Icon, Touchable, ViewablePhoto } from '@kulis/app/src/components';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useDevice } from '@kulis/app/src/services/contexts';
import { useDraftValue } from '@kulis/app/src/store/hooks';
import { SPACING, useColors, useIsCompactLayout } from '@kulis/app/src/theme';

import { buildCheckIn, buildUndo, canUndo } from '../draftEdits';
import { useDraftEdit } from '../hooks/useDraftEdit';
import { useLineResult } from '../hooks/useLineResult';
import { getCurrentLine, hasInvalidDraft, type LineState } from '../lineStates';
import { getLineDraftKey, type LineDraft } from '../returnDrafts';
import { RETURN_GROUP_STYLES } from '../returnGroups';
import { isChecked } from '../returnLines';
import { LineLabel } from './LineLabel';

/** Subscribes to its own draft, so a tap renders no other row. */
export const ChecklistRow = memo(function ChecklistRowContent({
  saleLine,
  savedLine,
}: Omit<LineState, 'draft'>): ReactElement {
  const { t } = useTranslation('returns');
  const navigation = useAppNavigation();
  const colors = useColors();
  const isCompact = useIsCompactLayout();
  const { haptics } = useDevice();
  const editDrafts = useDraftEdit();
  const { id: saleLineId, saleId, itemName } = saleLine;
  const draft =
    useDraftValue<LineDraft>(getLineDraftKey(saleId, saleLineId)) ?? null;
  const lineState = { saleLine, savedLine, draft };
  const line = getCurrentLine(lineState);
  const { tone, icon, outlineIcon } =
    RETURN_GROUP_STYLES[useLineResult(saleLine, line).groupName];

  const checkedIcon = draft ? outlineIcon : icon;

  function openForm(): void {
    navigation.navigate('ReturnLineForm', { saleId, saleLineId });
  }

  /** Damage, and a result that was saved or typed, is changed only in the form, so that a stray tap cannot erase it. */
  function toggleCheckIn(): void {
    if (saleLine.quantity === 0) {
      openForm();
    } else if (!isChecked(line)) {
      haptics.triggerFeedback('success');
      void editDrafts(buildCheckIn(lineState));
    } else if (canUndo(lineState) && !hasInvalidDraft(lineState)) {
      haptics.triggerFeedback('selection');
      void editDrafts(buildUndo(lineState));
    } else {
      openForm();
    }
  }

  return (
    <View style={styles.row}>
      <View style={isCompact ? styles.compactItem : styles.item}>
        <ViewablePhoto
          photoKey={saleLine.photoKey}
          size={56}
          caption={itemName}
        />
        <Touchable
          onPress={openForm}
          style={isCompact ? styles.compactLabel : styles.label}
        >
          <LineLabel lineState={lineState} detailText={saleLine.note} />
        </Touchable>
      </View>
      <Touchable
        role="checkbox"
        aria-label={t('check.checkIn', { itemName })}
        aria-checked={isChecked(line) && line?.condition !== 'missing'}
        onPress={toggleCheckIn}
        style={styles.checkbox}
      >
        <Icon
          name={isChecked(line) ? checkedIcon : 'circle-outline'}
          color={colors.tones[tone].foreground}
          size={32}
        />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 72,
    paddingLeft: SPACING.md,
  },
  item: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
  },
  compactItem: {
    flex: 1,
    alignItems: 'flex-start',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  label: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  compactLabel: { alignSelf: 'stretch' },
  checkbox: {
    width: 64,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

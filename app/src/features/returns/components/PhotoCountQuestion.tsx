import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Button } from '@kulis/app/src/components';
import { SPACING } from '@kulis/app/src/theme';

import { getCurrentLine, type LineState } from '../lineStates';
import { CountRow, isInRange } from './CountRow';
import { LineLabel } from './LineLabel';

interface PhotoCountQuestionProps {
  lineState: LineState;
  /** returnedQty is the line's new total. */
  onConfirm(returnedQty: number): void;
  onCancel(): void;
}

/** Asks how many units a photo adds to a line's count. */
export function PhotoCountQuestion({
  lineState,
  onConfirm,
  onCancel,
}: PhotoCountQuestionProps): ReactElement {
  const { t } = useTranslation(['returns', 'common']);
  const { quantity } = lineState.saleLine;
  const line = getCurrentLine(lineState);
  const countedQty = line?.returnedQty ?? 0;
  // A photo of a damaged line usually shows the damage, not another unit.
  const [addedQty, setAddedQty] = useState(
    line?.condition === 'damaged' ? 0 : 1,
  );
  const returnedQty = countedQty + addedQty;
  const range = { min: countedQty > 0 ? 0 : 1, max: quantity - countedQty };
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.panel}
    >
      <LineLabel lineState={lineState} maxFontSizeMultiplier={1.3} />
      <CountRow
        label={t('camera.addedQty')}
        text={t('camera.countQuestion')}
        value={addedQty}
        range={range}
        onChange={setAddedQty}
      />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('common:cancel')}
          onPress={onCancel}
        />
        <Button
          label={t('camera.confirmCount', {
            returnedQty: isInRange(addedQty, range) ? returnedQty : countedQty,
            quantity,
          })}
          isDisabled={!isInRange(addedQty, range)}
          style={styles.confirmation}
          onPress={() => onConfirm(returnedQty)}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  confirmation: { flex: 1 },
});

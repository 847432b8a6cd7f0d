import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Text } from '@kulis/app/src/components';
import { SPACING, useColors } from '@kulis/app/src/theme';

import { useLineResult } from '../hooks/useLineResult';
import { getCurrentLine, hasInvalidDraft, type LineState } from '../lineStates';
import { RETURN_GROUP_STYLES } from '../returnGroups';

interface LineLabelProps {
  lineState: LineState;
  /** Shown on one line below the name. */
  detailText?: string | null;
  maxFontSizeMultiplier?: number;
  /** Truncates several counts instead of wrapping them. */
  isCompact?: boolean;
}

/** The item name above its result. A single count takes exactly one line, so a tick never changes the height. */
export function LineLabel({
  lineState,
  detailText,
  maxFontSizeMultiplier = 2,
  isCompact = false,
}: LineLabelProps): ReactElement {
  const { t } = useTranslation('returns');
  const { itemName, quantity } = lineState.saleLine;
  const line = getCurrentLine(lineState);
  const { counts, groupName } = useLineResult(lineState.saleLine, line);
  const color =
    useColors().tones[RETURN_GROUP_STYLES[groupName].tone].foreground;

  function getStatusText(): string {
    if (quantity === 0) {
      return t('check.undispatched');
    }
    if (line && line.returnedQty > quantity) {
      return t('check.exceedsDispatched', { count: quantity });
    }
    if (hasInvalidDraft(lineState)) {
      return t('check.noteNeeded');
    }
    // Several counts wrap between one another, not after a number.
    const result = counts
      .map(count => count.replaceAll(' ', '\u00a0'))
      .join(' · ');
    return lineState.draft ? t('check.unsavedResult', { result }) : result;
  }

  return (
    <View style={styles.shrinking}>
      <Text
        numberOfLines={isCompact && detailText ? 1 : 2}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {itemName}
      </Text>
      {detailText ? (
        <Text
          variant="caption"
          color="secondaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
        >
          {detailText}
        </Text>
      ) : null}
      <View style={styles.status}>
        {line?.photoKey ? <Icon name="camera" color={color} size={14} /> : null}
        <Text
          variant="caption"
          numberOfLines={isCompact || counts.length === 1 ? 1 : undefined}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={[styles.shrinking, { color }]}
        >
          {getStatusText()}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 18,
  },
});

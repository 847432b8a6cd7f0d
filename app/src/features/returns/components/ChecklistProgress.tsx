import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { summarizeReturnCheck } from '@kulis/domain';
import { Text } from '@kulis/app/src/components';
import { RADIUS, SPACING, useColors } from '@kulis/app/src/theme';

import { useGroupLabel } from '../hooks/useGroupLabel';
import { useLineStates } from '../hooks/useReturnDrafts';
import { countProgress, getCurrentLine } from '../lineStates';
import type { ReturnScope } from '../returnScope';

/** Its height never changes, because the rows below it must not move. */
export function ChecklistProgress({
  scope,
}: {
  scope: ReturnScope;
}): ReactElement {
  const { t } = useTranslation('returns');
  const colors = useColors();
  const getGroupLabel = useGroupLabel();
  const lineStates = useLineStates(scope, scope.listedLines);
  const { lineCount, returnedCount, missingCount } = countProgress(lineStates);
  const shortLines = lineStates.filter(
    lineState => getCurrentLine(lineState)?.missingQty,
  );
  const summary = summarizeReturnCheck(
    shortLines.map(({ saleLine }) => saleLine),
    shortLines.flatMap(lineState => getCurrentLine(lineState) ?? []),
  );
  const { listedSales } = scope;
  const details = [
    shortLines.length > 0 && getGroupLabel(summary, 'missing'),
    listedSales.length > 1 &&
      t('check.deliveryCount', { count: listedSales.length }),
    listedSales.at(0)?.projectName,
  ];
  const progressText = t('progress', { returnedCount, lineCount });
  return (
    <View style={styles.progress}>
      <View>
        <Text
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.count}
        >
          {progressText}
        </Text>
        <Text
          variant="caption"
          color="secondaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>

      <View
        accessible
        role="progressbar"
        aria-label={progressText}
        aria-valuemin={0}
        aria-valuemax={lineCount}
        aria-valuenow={returnedCount}
        style={[styles.track, { backgroundColor: colors.separator }]}
      >
        <View
          style={{ flexGrow: returnedCount, backgroundColor: colors.success }}
        />
        <View
          style={{ flexGrow: missingCount, backgroundColor: colors.danger }}
        />
        <View style={{ flexGrow: lineCount - returnedCount - missingCount }} />
      </View>
    </View>
  );
}

export function ChecklistHint(): ReactElement {
  const { t } = useTranslation('returns');
  return (
    <Text
      variant="caption"
      color="secondaryText"
      maxFontSizeMultiplier={1.2}
      style={styles.hint}
    >
      {t('check.hint')}
    </Text>
  );
}

const styles = StyleSheet.create({
  progress: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  count: { fontVariant: ['tabular-nums'] },
  track: {
    flexDirection: 'row',
    height: 6,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  hint: {
    marginHorizontal: 2 * SPACING.lg,
    marginTop: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
});

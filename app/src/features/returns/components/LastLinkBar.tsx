import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderButton, Icon, Text } from '@kulis/app/src/components';
import {
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  useColors,
} from '@kulis/app/src/theme';

import { canUndo } from '../draftEdits';
import { useLinkActions } from '../hooks/useLinkActions';
import type { LineState } from '../lineStates';
import { LinkedCount } from './LinkedCount';

/** Offers the corrections of the last link below the viewfinder's header, while the panel shows the next photo. */
export function LastLinkBar({
  lineState,
}: {
  lineState: LineState;
}): ReactElement {
  const { t } = useTranslation(['returns', 'common']);
  const colors = useColors();
  const top = useSafeAreaInsets().top + MIN_TARGET_SIZE + SPACING.lg;
  const { undoLink, markDamaged } = useLinkActions(lineState);
  return (
    <View style={[styles.bar, { top, backgroundColor: colors.card }]}>
      <View style={styles.row}>
        <Icon name="check-circle-outline" color={colors.success} size={20} />
        <Text
          variant="detail"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.itemName}
        >
          {lineState.saleLine.itemName}
        </Text>
        {canUndo(lineState) && (
          <HeaderButton label={t('common:undo')} onPress={undoLink} />
        )}
        <HeaderButton label={t('condition.damaged')} onPress={markDamaged} />
      </View>
      <View style={styles.count}>
        <LinkedCount key={lineState.saleLine.id} lineState={lineState} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.card,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  count: { paddingRight: SPACING.xs, paddingBottom: SPACING.xs },
  itemName: { flex: 1, marginLeft: SPACING.xs },
});

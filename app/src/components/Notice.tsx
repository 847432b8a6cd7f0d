import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';
import {
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  type Tone,
  useColors,
  useIsCompactLayout,
} from '../theme';
import { Icon } from './Icon';
import type { IconName } from './iconName';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  message: string;
  actionLabel?: string;
  onPress?(): void;
}

export function Notice({
  tone,
  icon = 'alert-circle-outline',
  message,
  actionLabel,
  onPress,
}: NoticeProps): ReactElement {
  const { foreground, background } = useColors().tones[tone];
  const isCompact = useIsCompactLayout();
  useAnnouncement(tone === 'red' && !onPress ? message : null);
  const style = [styles.notice, { backgroundColor: background }];
  const content = (
    <>
      {!isCompact && <Icon name={icon} color={foreground} size={20} />}
      <View style={styles.texts}>
        <Text variant="detail" style={[styles.message, { color: foreground }]}>
          {message}
        </Text>
        {actionLabel ? (
          <Text
            variant="detailStrong"
            style={[styles.message, { color: foreground }]}
          >
            {actionLabel}
          </Text>
        ) : null}
      </View>
    </>
  );
  return onPress ? (
    <Touchable style={style} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="alert" aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    marginTop: SPACING.md,
    marginHorizontal: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  message: { flexShrink: 1 },
});

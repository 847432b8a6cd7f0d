import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SyncState } from '../sync/pendingWrite';
import { SPACING, type Tone, useColors } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './iconName';
import { Text } from './Text';

export function Badge({
  label,
  tone,
  icon,
}: {
  label: string;
  tone: Tone;
  icon?: IconName;
}): ReactElement {
  const { foreground, background } = useColors().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {icon && <Icon name={icon} color={foreground} size={14} />}
      <Text variant="label" style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </View>
  );
}

export function SyncBadge({
  syncState,
}: {
  syncState: SyncState;
}): ReactElement | null {
  const { t } = useTranslation();
  if (syncState === 'failed') {
    return <Badge tone="red" icon="cloud-alert-outline" label={t('failed')} />;
  }
  return syncState === 'pending' ? (
    <Badge tone="neutral" icon="cloud-upload-outline" label={t('pending')} />
  ) : null;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: 6,
  },
  label: { flexShrink: 1 },
});

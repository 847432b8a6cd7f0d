import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Text } from '@kulis/app/src/components';
import { useIsOnline } from '@kulis/app/src/store/hooks';
import { SPACING, useColors } from '@kulis/app/src/theme';

export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { foreground, background } = useColors().tones.amber;
  if (useIsOnline()) {
    return null;
  }
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: background }]}>
      <Icon name="cloud-off-outline" color={foreground} size={18} />
      <Text variant="label" style={{ color: foreground }}>
        {t('offline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
});

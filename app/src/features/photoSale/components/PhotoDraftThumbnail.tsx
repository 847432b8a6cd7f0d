import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Photo, Text, Touchable } from '@kulis/app/src/components';
import { RADIUS, SPACING, useColors } from '@kulis/app/src/theme';

interface PhotoDraftThumbnailProps {
  photoKey: string;
  draftCount: number;
  onPress(): void;
}

export function PhotoDraftThumbnail({
  photoKey,
  draftCount,
  onPress,
}: PhotoDraftThumbnailProps): ReactElement {
  const { t } = useTranslation('saleDetail');
  const colors = useColors();
  return (
    <Touchable
      aria-label={t('photoDrafts.count', { count: draftCount })}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Photo photoKey={photoKey} size={52} />
      {draftCount > 1 && (
        <View style={[styles.badge, { backgroundColor: colors.accent }]}>
          <Text variant="label" color="onAccent" maxFontSizeMultiplier={1.3}>
            {draftCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    padding: SPACING.xs,
    marginLeft: SPACING.sm,
    marginRight: -SPACING.md,
    zIndex: 1,
  },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
});

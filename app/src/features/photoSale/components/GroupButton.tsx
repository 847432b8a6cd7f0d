import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Text, Touchable } from '@kulis/app/src/components';
import {
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  VIEWFINDER_COLORS,
} from '@kulis/app/src/theme';

/** Shows a group over the viewfinder or a photo. Without a group it is only an icon. */
export function GroupButton({
  groupName,
  onPress,
}: {
  groupName: string | null;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation('saleLines');
  return (
    <Touchable
      aria-label={t('fields.group')}
      aria-valuetext={groupName ?? t('groups.none')}
      style={styles.button}
      onPress={() => onPress()}
    >
      <Icon
        name={groupName ? 'folder' : 'folder-plus-outline'}
        color={VIEWFINDER_COLORS.foreground}
        size={22}
      />
      {groupName && (
        <Text
          variant="detailStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {groupName}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '70%',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 11,
    marginTop: SPACING.xs,
    // Keeps the button below the header.
    marginBottom: 'auto',
    marginLeft: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: VIEWFINDER_COLORS.scrim,
  },
  name: { flexShrink: 1, color: VIEWFINDER_COLORS.foreground },
});

import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  TapGuard,
  useHasJustChanged,
} from '@kulis/app/src/components';
import { RADIUS, SPACING, useColors } from '@kulis/app/src/theme';

import {
  NextActionButton,
  type NextActionButtonProps,
} from './NextActionButton';

interface SaleFooterProps extends NextActionButtonProps {
  hasCameraShortcut: boolean;
}

export function SaleFooter({
  hasCameraShortcut,
  ...buttonProps
}: SaleFooterProps): ReactElement {
  const { t } = useTranslation('saleDetail');
  const { foreground, background } = useColors().tones.accent;
  const hasActionJustChanged = useHasJustChanged(buttonProps.action);
  return (
    <TapGuard isActive={hasActionJustChanged}>
      <View style={styles.footer}>
        {hasCameraShortcut && (
          <IconButton
            icon="camera-plus-outline"
            label={t('actions.photoSale')}
            color={foreground}
            disabled={buttonProps.isDisabled}
            style={[styles.cameraButton, { backgroundColor: background }]}
            onPress={() => buttonProps.onPress('photoSale')}
          />
        )}
        <View style={styles.nextAction}>
          <NextActionButton {...buttonProps} />
        </View>
      </View>
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: SPACING.sm },
  cameraButton: { width: 64, height: 'auto', borderRadius: RADIUS.button },
  nextAction: { flex: 1 },
});

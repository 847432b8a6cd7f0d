import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconButton,
  TapGuard,
  useHasJustChanged,
} from '@kulis/app/src/components';
import { RADIUS, SPACING, useColors } from '@kulis/app/src/theme';

import type { CameraAction } from '../saleActions';
import {
  NextActionButton,
  type NextActionButtonProps,
} from './NextActionButton';

interface SaleFooterProps extends NextActionButtonProps {
  cameraAction: CameraAction | null;
  onPickItems?(): void;
}

export function SaleFooter({
  cameraAction,
  onPickItems,
  ...buttonProps
}: SaleFooterProps): ReactElement {
  const { t } = useTranslation(['saleDetail', 'catalog']);
  const { foreground, background } = useColors().tones.accent;
  const hasActionJustChanged = useHasJustChanged(buttonProps.action);
  return (
    <TapGuard isActive={hasActionJustChanged}>
      <View style={styles.footer}>
        {cameraAction && (
          <IconButton
            icon="camera-plus-outline"
            label={t(`actions.${cameraAction}`)}
            color={foreground}
            disabled={buttonProps.isDisabled}
            style={[styles.cameraButton, { backgroundColor: background }]}
            onPress={() => buttonProps.onPress(cameraAction)}
          />
        )}
        {onPickItems && (
          <Button
            variant="secondary"
            label={t('catalog:pickItems')}
            style={styles.pickButton}
            onPress={onPickItems}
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
  pickButton: { maxWidth: '40%', paddingHorizontal: SPACING.md },
  nextAction: { flex: 1 },
});

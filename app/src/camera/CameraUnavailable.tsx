import { ScrollView, StyleSheet } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '../components';
import { useAlerts } from '../hooks/useAlerts';
import { useDevice } from '../services/contexts';
import { SPACING, VIEWFINDER_COLORS } from '../theme';

interface CameraUnavailableProps {
  reason: 'denied' | 'failed';
  isImporting: boolean;
  onRetry(): void;
  onChooseFromGallery(): void;
}

/** The buttons precede the explanation, so that a panel below the camera does not hide them. */
export function CameraUnavailable({
  reason,
  isImporting,
  onRetry,
  onChooseFromGallery,
}: CameraUnavailableProps): ReactElement {
  const { t } = useTranslation();
  const { camera } = useDevice();
  const { showError } = useAlerts();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text variant="title" style={styles.text}>
        {t(`camera.${reason}Title`)}
      </Text>
      {reason === 'denied' ? (
        <Button
          label={t('camera.openSettings')}
          onPress={() => camera.openSettings().catch(showError)}
        />
      ) : (
        <Button label={t('retry')} onPress={onRetry} />
      )}
      <Button
        variant="secondary"
        icon="image-multiple-outline"
        label={t('camera.chooseFromGallery')}
        isDisabled={isImporting}
        onPress={onChooseFromGallery}
      />
      <Text variant="detail" style={styles.text}>
        {t(`camera.${reason}Message`)}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  text: { color: VIEWFINDER_COLORS.foreground, textAlign: 'center' },
});

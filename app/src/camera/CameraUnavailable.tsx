import { ScrollView, StyleSheet, View } from 'react-native';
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

/** Only the explanation scrolls, so that a panel below the camera cannot hide the buttons. */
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
    <View style={styles.content}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.explanation}
        contentContainerStyle={styles.texts}
      >
        <Text variant="title" style={styles.text}>
          {t(`camera.${reason}Title`)}
        </Text>
        <Text variant="detail" style={styles.text}>
          {t(`camera.${reason}Message`)}
        </Text>
      </ScrollView>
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
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  explanation: { flexGrow: 0 },
  texts: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  text: { color: VIEWFINDER_COLORS.foreground, textAlign: 'center' },
});

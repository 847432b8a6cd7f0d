import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ViewfinderHeader } from '@kulis/app/src/camera/ViewfinderControls';
import { Text } from '@kulis/app/src/components';
import { useBottomInset } from '@kulis/app/src/hooks/useBottomInset';
import { usePhotoUri } from '@kulis/app/src/media/usePhotoUri';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { useIsOnline } from '@kulis/app/src/store/hooks';
import { SPACING, VIEWFINDER_COLORS } from '@kulis/app/src/theme';

import { ZoomablePhoto } from '../components/ZoomablePhoto';

export function PhotoViewerScreen({
  route,
  navigation,
}: ScreenProps<'PhotoViewer'>): ReactElement {
  const { photoKey, caption } = route.params;
  const { t } = useTranslation(['photoViewer', 'common']);
  const isOnline = useIsOnline();
  const paddingBottom = useBottomInset() + SPACING.lg;
  const thumbnail = usePhotoUri(photoKey, 'thumbnail');
  const original = usePhotoUri(photoKey, 'original');
  const previewUri = thumbnail.uri ?? original.uri;

  function renderContent(): ReactElement {
    if (previewUri) {
      return (
        <ZoomablePhoto
          previewUri={previewUri}
          originalUri={original.uri}
          label={t('common:photoOf', { caption })}
        />
      );
    }
    if (original.hasFailed) {
      return (
        <Text style={styles.message}>
          {t(isOnline ? 'failed' : 'notCached')}
        </Text>
      );
    }
    return (
      <ActivityIndicator
        aria-label={t('common:loading')}
        size="large"
        color={VIEWFINDER_COLORS.foreground}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {renderContent()}
      </View>
      <ViewfinderHeader title={caption} onClose={navigation.goBack} />
      {previewUri && original.hasFailed && (
        <Text variant="caption" style={[styles.message, { paddingBottom }]}>
          {t('thumbnailOnly')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    backgroundColor: VIEWFINDER_COLORS.background,
  },
  content: { justifyContent: 'center' },
  message: {
    padding: SPACING.lg,
    textAlign: 'center',
    color: VIEWFINDER_COLORS.foreground,
    backgroundColor: VIEWFINDER_COLORS.scrim,
  },
});

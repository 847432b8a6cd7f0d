import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import {
  ViewfinderButton,
  ViewfinderHeader,
} from '@kulis/app/src/camera/ViewfinderControls';
import { useBottomInset } from '@kulis/app/src/hooks/useBottomInset';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { SPACING, VIEWFINDER_COLORS } from '@kulis/app/src/theme';

import { PhotoCaption } from '../components/PhotoCaption';
import { PhotoPage } from '../components/PhotoPage';

const MAX_SCALE = 4;
/** The open photo and its neighbours. Each decoded original takes about 8 MB. */
const MOUNTED_PAGE_COUNT = 3;

export function PhotoViewerScreen({
  route,
  navigation,
}: ScreenProps<'PhotoViewer'>): ReactElement {
  const { photoKey, caption, photoKeys = [photoKey] } = route.params;
  const { t } = useTranslation(['photoViewer', 'common']);
  const paddingBottom = useBottomInset() + SPACING.md;
  const galleryRef = useRef<GalleryRefType>(null);
  const initialIndex = photoKeys.indexOf(photoKey);
  const [index, setIndex] = useState(initialIndex);
  const hasSeveralPhotos = photoKeys.length > 1;

  function showPhoto(newIndex: number): void {
    galleryRef.current?.setIndex(newIndex);
    setIndex(newIndex);
  }

  return (
    <View style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>
        <Gallery
          ref={galleryRef}
          data={photoKeys}
          initialIndex={initialIndex}
          windowSize={MOUNTED_PAGE_COUNT}
          maxScale={MAX_SCALE}
          gap={SPACING.lg}
          renderItem={key => (
            <PhotoPage
              photoKey={key}
              label={t('common:photoOf', { caption })}
            />
          )}
          onIndexChange={setIndex}
        />
      </View>
      <ViewfinderHeader
        title={
          hasSeveralPhotos
            ? `${index + 1} / ${photoKeys.length} · ${caption}`
            : caption
        }
        onClose={navigation.goBack}
      />
      <View style={[styles.footer, { paddingBottom }]}>
        {hasSeveralPhotos && (
          <ViewfinderButton
            icon="chevron-left"
            label={t('previous')}
            disabled={index === 0}
            onPress={() => showPhoto(index - 1)}
          />
        )}
        <PhotoCaption photoKey={photoKeys[index]} />
        {hasSeveralPhotos && (
          <ViewfinderButton
            icon="chevron-right"
            label={t('next')}
            disabled={index === photoKeys.length - 1}
            onPress={() => showPhoto(index + 1)}
          />
        )}
      </View>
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
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    backgroundColor: VIEWFINDER_COLORS.scrim,
  },
});

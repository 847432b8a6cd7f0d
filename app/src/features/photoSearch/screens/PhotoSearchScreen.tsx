import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { CameraView } from '@kulis/app/src/camera/CameraView';
import type { PhotoOrigin } from '@kulis/app/src/camera/photoOrigin';
import { ViewfinderHeader } from '@kulis/app/src/camera/ViewfinderControls';
import {
  Button,
  ScreenLayout,
  Text,
  ViewablePhoto,
} from '@kulis/app/src/components';
import { useBottomInset } from '@kulis/app/src/hooks/useBottomInset';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { useIsOnline } from '@kulis/app/src/store/hooks';
import {
  MIN_TARGET_SIZE,
  SPACING,
  VIEWFINDER_COLORS,
} from '@kulis/app/src/theme';

import { ItemMatches } from '../components/ItemMatches';
import { RentalMatches } from '../components/RentalMatches';

export function PhotoSearchScreen({
  navigation,
  route,
}: ScreenProps<'PhotoSearch'>): ReactElement {
  const isItemSearch = route.params?.isItemSearch;
  const Matches = isItemSearch ? ItemMatches : RentalMatches;
  const hintKey = isItemSearch ? 'itemHint' : 'hint';
  const { t } = useTranslation('photoSearch');
  const { localMedia } = useUserServices();
  const isOnline = useIsOnline();
  const paddingBottom = useBottomInset() + SPACING.lg;
  const [photoKey, setPhotoKey] = useState<string | null>(null);

  async function importPhoto(
    temporaryUri: string,
    { source }: PhotoOrigin,
  ): Promise<void> {
    setPhotoKey(
      await localMedia.importPhoto(temporaryUri, {
        source,
        subject: t('title'),
      }),
    );
  }

  if (!photoKey) {
    return (
      <CameraView
        title={t('title')}
        footer={
          <Text
            aria-live="polite"
            variant="detail"
            style={[styles.hint, { paddingBottom }]}
          >
            {t(isOnline ? hintKey : 'offlineTitle')}
          </Text>
        }
        onPhoto={importPhoto}
        onClose={navigation.goBack}
      />
    );
  }
  return (
    <ScreenLayout
      title={t('title')}
      footer={
        <Button
          icon="camera-outline"
          label={t('retake')}
          onPress={() => setPhotoKey(null)}
        />
      }
    >
      <ViewfinderHeader isOpaque title={t('title')} onClose={navigation.goBack}>
        <ViewablePhoto
          photoKey={photoKey}
          size={MIN_TARGET_SIZE}
          caption={t('searchedItem')}
        />
      </ViewfinderHeader>
      <Matches photoKey={photoKey} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  hint: {
    padding: SPACING.lg,
    textAlign: 'center',
    color: VIEWFINDER_COLORS.foreground,
    backgroundColor: VIEWFINDER_COLORS.background,
  },
});

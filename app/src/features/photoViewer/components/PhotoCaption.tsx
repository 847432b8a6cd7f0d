import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@kulis/app/src/components';
import { useTimestampFormatter } from '@kulis/app/src/hooks/useTimestampFormatter';
import { usePhotoUri } from '@kulis/app/src/media/usePhotoUri';
import { VIEWFINDER_COLORS } from '@kulis/app/src/theme';

import { usePhotoDetails } from '../hooks/usePhotoDetails';

export function PhotoCaption({ photoKey }: { photoKey: string }): ReactElement {
  const { t } = useTranslation('photoViewer');
  const formatTimestamp = useTimestampFormatter();
  const details = usePhotoDetails(photoKey);
  const thumbnail = usePhotoUri(photoKey, 'thumbnail');
  const original = usePhotoUri(photoKey, 'original');
  return (
    <View accessible style={styles.caption}>
      {details && (
        <>
          <Text variant="detailStrong" style={styles.text}>
            {t(`author.${details.source ?? 'unknown'}`, {
              name: details.authorName,
            })}
          </Text>
          <Text variant="caption" style={styles.text}>
            {formatTimestamp(details.takenAt)}
          </Text>
        </>
      )}
      {thumbnail.uri && original.hasFailed && (
        <Text variant="caption" style={styles.text}>
          {t('thumbnailOnly')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1, gap: 2 },
  text: { textAlign: 'center', color: VIEWFINDER_COLORS.foreground },
});

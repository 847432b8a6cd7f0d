import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../navigation/routeParams';
import { Photo, type PhotoProps } from './Photo';
import { Touchable } from './Touchable';

interface ViewablePhotoProps extends PhotoProps {
  caption: string;
  /** All photos that the viewer pages through, photoKey included. */
  photoKeys?: string[];
}

/** A thumbnail that opens full screen. Put it beside a row's button, not inside it, so that screen readers reach it. */
export function ViewablePhoto({
  photoKey,
  size,
  caption,
  photoKeys,
}: ViewablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!photoKey) {
    return <Photo photoKey={null} size={size} />;
  }
  return (
    <Touchable
      aria-label={t('photoOf', { caption })}
      onPress={() =>
        navigation.navigate('PhotoViewer', { photoKey, photoKeys, caption })
      }
    >
      <Photo photoKey={photoKey} size={size} />
    </Touchable>
  );
}

import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { CameraView } from '@kulis/app/src/camera/CameraView';
import type { PhotoOrigin } from '@kulis/app/src/camera/photoOrigin';
import {
  DismissButton,
  QueryFallback,
  TapGuard,
  useHasJustChanged,
} from '@kulis/app/src/components';
import { useBottomInset } from '@kulis/app/src/hooks/useBottomInset';
import {
  type ScreenProps,
  useAppNavigation,
} from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { useColors } from '@kulis/app/src/theme';

import { LastLinkBar } from '../components/LastLinkBar';
import { LastLinkPanel } from '../components/LastLinkPanel';
import { PhotoLinkPanel } from '../components/PhotoLinkPanel';
import { useLineStates, useUnlinkedPhotos } from '../hooks/useReturnDrafts';
import { useReturnScope } from '../hooks/useReturnScope';
import { countProgress } from '../lineStates';
import { buildUnlinkedPhoto } from '../returnDrafts';
import type { ReturnScope } from '../returnScope';

/** Fixed, so that the shutter never moves. */
const PANEL_HEIGHT = 264;

export function ReturnCameraScreen({
  route,
}: ScreenProps<'ReturnCamera'>): ReactElement {
  const { scope, query } = useReturnScope(route.params);
  if (!scope) {
    return (
      <SafeAreaView>
        <View style={styles.fallbackHeader}>
          <DismissButton labelKey="close" />
        </View>
        <QueryFallback query={query} />
      </SafeAreaView>
    );
  }
  return <ReturnCamera scope={scope} />;
}

function ReturnCamera({ scope }: { scope: ReturnScope }): ReactElement {
  const { t } = useTranslation('returns');
  const navigation = useAppNavigation();
  const { localMedia } = useUserServices();
  const colors = useColors();
  const bottomInset = useBottomInset();
  const lineStates = useLineStates(scope, scope.lines).filter(
    ({ saleLine }) => saleLine.quantity > 0,
  );
  const progress = countProgress(useLineStates(scope, scope.listedLines));
  const photos = useUnlinkedPhotos(...scope.saleIds);
  const [lastLinkedLineId, setLastLinkedLineId] = useState<string>();
  const lastLinkedLine = lineStates.find(
    ({ saleLine, draft }) =>
      saleLine.id === lastLinkedLineId && draft?.line.photoKey,
  );
  const hasPhotoJustChanged = useHasJustChanged(photos.at(0)?.photoKey);

  function importPhoto(
    temporaryUri: string,
    { source, addedAtMs }: PhotoOrigin,
  ): Promise<string> {
    const sale = scope.sales.at(0);
    setLastLinkedLineId(undefined);
    return localMedia.importPhoto(temporaryUri, {
      source,
      subject: sale?.projectName ?? '',
      createDrafts: photoKey =>
        buildUnlinkedPhoto(
          sale?.id ?? scope.params.saleId,
          photoKey,
          addedAtMs,
        ),
    });
  }

  const panel = (
    <View
      style={{
        height: PANEL_HEIGHT + bottomInset,
        paddingBottom: bottomInset,
        backgroundColor: colors.card,
      }}
    >
      <TapGuard isActive={hasPhotoJustChanged}>
        {photos.length > 0 ? (
          <PhotoLinkPanel
            key={photos[0].photoKey}
            scope={scope}
            photoKey={photos[0].photoKey}
            photoCount={photos.length}
            lineStates={lineStates}
            onLinked={setLastLinkedLineId}
          />
        ) : (
          <LastLinkPanel lineState={lastLinkedLine} />
        )}
      </TapGuard>
    </View>
  );
  // With only the hint, the panel is the camera's footer, which gives way when the permission is denied.
  const isPanelEmpty = photos.length === 0 && !lastLinkedLine;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}
    >
      <CameraView
        allowsMultiple
        title={t('progress', progress)}
        doneLabel={t('review')}
        onDone={navigation.goBack}
        footer={isPanelEmpty && panel}
        onPhoto={importPhoto}
        onClose={navigation.goBack}
      />
      {photos.length > 0 && lastLinkedLine && (
        <LastLinkBar lineState={lastLinkedLine} />
      )}
      {!isPanelEmpty && panel}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fallbackHeader: { alignItems: 'flex-start' },
});

import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraView } from '@kulis/app/src/camera/CameraView';
import type { PhotoOrigin } from '@kulis/app/src/camera/photoOrigin';
import { TapGuard, useHasJustChanged } from '@kulis/app/src/components';
import { GroupPicker } from '@kulis/app/src/features/saleLines/components/GroupPicker';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useKnownItems } from '@kulis/app/src/features/suggestions/hooks/useKnownItems';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { openSaleScreenFromModal } from '@kulis/app/src/navigation/openSale';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';

import { useCurrentGroup } from '../hooks/useCurrentGroup';
import { useLineAddition } from '../hooks/useLineAddition';
import { usePhotoDraftDiscard } from '../hooks/usePhotoDraftDiscard';
import { usePhotoDraftSelection } from '../hooks/usePhotoDraftSelection';
import { GroupButton } from './GroupButton';
import { NamingHint } from './NamingHint';
import { NamingPanel } from './NamingPanel';
import { PhotoDraftThumbnail } from './PhotoDraftThumbnail';
import { PhotoForm } from './PhotoForm';
import { PhotoReview } from './PhotoReview';
import { StatusRow } from './StatusRow';

/** From this scale on, the fields need all the height that the keyboard leaves. */
const LARGE_FONT_SCALE = 1.3;

interface PhotoSaleProps {
  sale: LocalSale;
  writes: PendingWrite[];
  /** Awaited before each photo is stored. */
  onBeforePhoto?(): Promise<void>;
  /** Opens Edit lines by default. */
  onDone?(): void;
}

export function PhotoSale({
  sale,
  writes,
  onBeforePhoto,
  onDone,
}: PhotoSaleProps): ReactElement {
  const { t } = useTranslation(['photoSale', 'common']);
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const knownItems = useKnownItems(sale);
  const { photoDrafts, selectedIndex, selectDraft, createDraft } =
    usePhotoDraftSelection(sale);
  const { addedItem, addLine, undoAddition } = useLineAddition(
    sale,
    writes,
    selectDraft,
  );
  const { currentGroupName, selectGroup } = useCurrentGroup(sale, photoDrafts);
  const [isGroupPickerOpen, setIsGroupPickerOpen] = useState(false);
  const isJustAdded = useHasJustChanged(addedItem?.id);
  const discardDraft = usePhotoDraftDiscard();
  const [prefersReview, setPrefersReview] = useState(photoDrafts.length > 0);
  const photoDraft = photoDrafts.at(selectedIndex);
  const nextDraft = photoDrafts.at(selectedIndex + 1) ?? photoDrafts.at(0);
  const isCameraCovered =
    photoDraft !== undefined && (prefersReview || isKeyboardVisible);
  // A new group applies to the photo under review, or to a single photo that is named at once. Other photos keep theirs.
  const regroupedDraft =
    prefersReview || photoDrafts.length === 1 ? photoDraft : undefined;
  const shownGroupName =
    prefersReview && photoDraft
      ? (photoDraft.groupName ?? null)
      : currentGroupName;
  const hasRoomForStatus = !isKeyboardVisible || fontScale < LARGE_FONT_SCALE;
  const runningTotal = `${t('common:lineCount', { count: sale.lineCount })} · ${formatMoney(sale.quoteTotal)}`;

  const openLines = (): void =>
    openSaleScreenFromModal(navigation, 'SaleLines', sale.id);
  const finishScreen = onDone ?? openLines;
  const closeScreen = addedItem ? finishScreen : navigation.goBack;

  async function importPhoto(
    temporaryUri: string,
    origin: PhotoOrigin,
  ): Promise<void> {
    setPrefersReview(origin.source === 'gallery');
    await onBeforePhoto?.();
    await createDraft(temporaryUri, origin, currentGroupName);
  }

  function toggleReview(): void {
    Keyboard.dismiss();
    setPrefersReview(isKeyboardVisible || !prefersReview);
  }

  const groupButton = (
    <GroupButton
      groupName={shownGroupName}
      onPress={() => setIsGroupPickerOpen(true)}
    />
  );
  const statusRow = (
    <StatusRow sale={sale} addedItem={addedItem} onUndo={undoAddition} />
  );
  const panel = (
    <TapGuard isActive={isJustAdded}>
      <NamingPanel>
        {hasRoomForStatus && statusRow}
        {photoDraft ? (
          <PhotoForm
            key={photoDraft.photoKey}
            photoDraft={photoDraft}
            nextPhotoKey={nextDraft?.photoKey}
            sale={sale}
            knownItems={knownItems}
            thumbnail={
              <PhotoDraftThumbnail
                photoKey={photoDraft.photoKey}
                draftCount={photoDrafts.length}
                onPress={toggleReview}
              />
            }
            onSubmit={(input, filledUnitPrice) =>
              addLine({ ...photoDraft, filledUnitPrice }, input)
            }
            onDiscard={() => {
              void discardDraft(photoDraft);
            }}
          />
        ) : (
          <NamingHint />
        )}
      </NamingPanel>
    </TapGuard>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <View style={[styles.fill, { minHeight: insets.top }]}>
        <CameraView
          allowsMultiple
          title={sale.lineCount > 0 ? runningTotal : t('title')}
          isPaused={isCameraCovered && prefersReview}
          subheader={groupButton}
          // As the footer, an empty panel gives way to the explanation of a denied permission.
          footer={!photoDraft && panel}
          compactFooter={
            !photoDraft &&
            addedItem && (
              <View style={{ paddingBottom: insets.bottom }}>{statusRow}</View>
            )
          }
          cover={
            isCameraCovered && (
              <PhotoReview
                photoDrafts={photoDrafts}
                selectedIndex={selectedIndex}
                isKeyboardVisible={isKeyboardVisible}
                subheader={groupButton}
                onSelect={selectDraft}
                onOpenCamera={() => setPrefersReview(false)}
                onClose={closeScreen}
              />
            )
          }
          onPhoto={importPhoto}
          onDone={finishScreen}
          onClose={closeScreen}
        />
      </View>
      {photoDraft && panel}
      {isGroupPickerOpen && (
        <GroupPicker
          lines={[...sale.lines, ...photoDrafts]}
          selectedName={shownGroupName}
          onSelect={groupName => selectGroup(groupName, regroupedDraft)}
          onClose={() => setIsGroupPickerOpen(false)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

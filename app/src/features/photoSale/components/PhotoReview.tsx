import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ViewfinderButton,
  ViewfinderHeader,
  ViewfinderTextButton,
} from '@kulis/app/src/camera/ViewfinderControls';
import type { PhotoDraft } from '@kulis/app/src/features/sales/photoDrafts';
import { SPACING } from '@kulis/app/src/theme';

import { CapturedPhoto } from './CapturedPhoto';

interface PhotoReviewProps {
  photoDrafts: PhotoDraft[];
  selectedIndex: number;
  /** The keyboard leaves no room for the controls. */
  isKeyboardVisible: boolean;
  subheader: ReactNode;
  onSelect(photoDraft: PhotoDraft): void;
  onOpenCamera(): void;
  onClose(): void;
}

/** Covers the viewfinder with the photo that is being named. */
export function PhotoReview({
  photoDrafts,
  selectedIndex,
  isKeyboardVisible,
  subheader,
  onSelect,
  onOpenCamera,
  onClose,
}: PhotoReviewProps): ReactElement {
  const { t } = useTranslation('photoSale');
  const photo = (
    <CapturedPhoto photoKey={photoDrafts[selectedIndex].photoKey} />
  );
  const draftCount = photoDrafts.length;

  function moveSelection(offset: number): void {
    onSelect(photoDrafts[(selectedIndex + offset + draftCount) % draftCount]);
  }

  if (isKeyboardVisible) {
    return (
      <Pressable
        role="button"
        aria-label={t('hideKeyboard')}
        onPress={() => Keyboard.dismiss()}
        style={StyleSheet.absoluteFill}
      >
        {photo}
      </Pressable>
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.review]}>
      {photo}
      <ViewfinderHeader
        title={t('photoPosition', {
          position: selectedIndex + 1,
          count: draftCount,
        })}
        onClose={onClose}
      />
      {subheader}
      <View style={styles.controls}>
        <ViewfinderButton
          icon="chevron-left"
          label={t('previousPhoto')}
          disabled={draftCount === 1}
          onPress={() => moveSelection(-1)}
        />
        <ViewfinderTextButton
          label={t('backToCamera')}
          onPress={onOpenCamera}
        />
        <ViewfinderButton
          icon="chevron-right"
          label={t('nextPhoto')}
          disabled={draftCount === 1}
          onPress={() => moveSelection(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  review: { justifyContent: 'space-between' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
});

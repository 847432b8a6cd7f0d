import { type ReactElement, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  HeaderButton,
  IconButton,
  TapGuard,
  Text,
  useHasJustChanged,
  ViewablePhoto,
} from '@kulis/app/src/components';
import { MatchLabel } from '@kulis/app/src/features/suggestions/components/MatchLabel';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useDevice } from '@kulis/app/src/services/contexts';
import { RADIUS, SPACING, useColors } from '@kulis/app/src/theme';

import { buildPhotoLink, needsPhotoCount } from '../draftEdits';
import { useDraftEdit } from '../hooks/useDraftEdit';
import { useLineProposals } from '../hooks/useLineProposals';
import { usePhotoReplacement } from '../hooks/usePhotoReplacement';
import type { LineState } from '../lineStates';
import { buildDraftDeletions, getUnlinkedPhotoKey } from '../returnDrafts';
import type { ReturnScope } from '../returnScope';
import { LineOption } from './LineOption';
import { LinePicker } from './LinePicker';
import { PhotoCountQuestion } from './PhotoCountQuestion';
import { ProposalFallback } from './ProposalFallback';

const MAX_PHOTO_SIZE = 120;
/** Leaves the proposals of a narrow screen room for their names and notes. */
const MAX_PHOTO_WIDTH_RATIO = 0.3;

interface PhotoLinkPanelProps {
  scope: ReturnScope;
  photoKey: string;
  /** The number of unlinked photos, this one included. */
  photoCount: number;
  lineStates: LineState[];
  onLinked(saleLineId: string): void;
}

/** Shows a new photo beside its proposed lines. Only the user's tap links it. */
export function PhotoLinkPanel({
  scope,
  photoKey,
  photoCount,
  lineStates,
  onLinked,
}: PhotoLinkPanelProps): ReactElement {
  const { t } = useTranslation(['returns', 'common']);
  const colors = useColors();
  const { width } = useWindowDimensions();
  const photoSize = Math.min(MAX_PHOTO_SIZE, width * MAX_PHOTO_WIDTH_RATIO);
  const { haptics } = useDevice();
  const { confirmAction } = useAlerts();
  const editDrafts = useDraftEdit();
  const selectKeptPhotos = usePhotoReplacement();
  // The photo's draft can belong to another sale than the line that it is linked to.
  const photoDeletion = buildDraftDeletions(
    scope.saleIds.map(saleId => getUnlinkedPhotoKey(saleId, photoKey)),
  );
  const { proposals, confidence, isLoading } = useLineProposals(
    scope,
    photoKey,
    lineStates,
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);
  const [countedLineId, setCountedLineId] = useState<string>();
  const countedLine = lineStates.find(
    ({ saleLine }) => saleLine.id === countedLineId,
  );
  const hasQuestionJustChanged = useHasJustChanged(countedLineId);

  async function selectLine(lineState: LineState): Promise<void> {
    if (needsPhotoCount(lineState)) {
      setIsPickerOpen(false);
      setCountedLineId(lineState.saleLine.id);
    } else {
      await linkPhoto(lineState, lineState.saleLine.quantity);
    }
  }

  async function linkPhoto(
    lineState: LineState,
    returnedQty: number,
  ): Promise<void> {
    const keptPhotoKeys = await selectKeptPhotos(lineState);
    if (!keptPhotoKeys) {
      return;
    }
    haptics.triggerFeedback('success');
    onLinked(lineState.saleLine.id);
    await editDrafts({
      ...buildPhotoLink(lineState, photoKey, returnedQty, keptPhotoKeys),
      ...photoDeletion,
    });
  }

  async function discardPhoto(): Promise<void> {
    if (
      await confirmAction({
        title: t('camera.discardTitle'),
        confirmLabel: t('common:discard'),
        isDestructive: true,
      })
    ) {
      await editDrafts(photoDeletion);
    }
  }

  function renderProposal(lineState: LineState): ReactElement {
    return (
      <LineOption
        key={lineState.saleLine.id}
        isCompact
        scope={scope}
        lineState={lineState}
        maxFontSizeMultiplier={1.3}
        onSelect={selectLine}
      />
    );
  }

  if (countedLine) {
    return (
      <TapGuard isActive={hasQuestionJustChanged}>
        <PhotoCountQuestion
          lineState={countedLine}
          onConfirm={returnedQty => linkPhoto(countedLine, returnedQty)}
          onCancel={() => setCountedLineId(undefined)}
        />
      </TapGuard>
    );
  }
  return (
    <TapGuard isActive={hasQuestionJustChanged}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.growing}
        >
          {photoCount > 1
            ? t('unlinkedPhotos', { count: photoCount })
            : t('camera.question')}
        </Text>
        <IconButton
          icon="delete-outline"
          label={t('camera.discardPhoto')}
          onPress={discardPhoto}
        />
      </View>
      <View style={styles.body}>
        <View style={[styles.newPhoto, { width: photoSize }]}>
          <ViewablePhoto
            photoKey={photoKey}
            size={photoSize}
            caption={t('camera.newPhoto')}
          />
          <HeaderButton label={t('camera.allLines')} onPress={openPicker} />
        </View>
        {proposals.length > 0 ? (
          <ScrollView style={styles.growing}>
            <View
              style={[
                styles.firstProposal,
                confidence === 'likely' && { borderColor: colors.success },
              ]}
            >
              <View aria-live="polite" style={styles.confidence}>
                <MatchLabel confidence={confidence} />
              </View>
              {renderProposal(proposals[0])}
            </View>
            {proposals.slice(1).map(renderProposal)}
          </ScrollView>
        ) : (
          <ProposalFallback
            isLoading={isLoading}
            lineStates={lineStates}
            renderLine={renderProposal}
          />
        )}
      </View>
      {isPickerOpen && (
        <LinePicker
          scope={scope}
          photoKey={photoKey}
          lineStates={lineStates}
          onSelect={selectLine}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  growing: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
  },
  newPhoto: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.xs,
  },
  firstProposal: {
    marginRight: SPACING.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
  },
  confidence: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs },
});

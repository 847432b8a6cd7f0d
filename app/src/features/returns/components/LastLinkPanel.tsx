import { ScrollView, StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listReturnPhotoKeys } from '@kulis/domain';
import {
  Button,
  Icon,
  Photo,
  Text,
  Touchable,
} from '@kulis/app/src/components';
import { SPACING } from '@kulis/app/src/theme';

import { canUndo } from '../draftEdits';
import { useLinkActions } from '../hooks/useLinkActions';
import type { LineState } from '../lineStates';
import { LineLabel } from './LineLabel';
import { LinkedCount } from './LinkedCount';

/** Confirms the last link and offers its corrections. Before the first link it explains the camera. */
export function LastLinkPanel({
  lineState,
}: {
  lineState: LineState | undefined;
}): ReactElement {
  const { t } = useTranslation('returns');
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.panel}
    >
      {lineState ? (
        <LinkedLine lineState={lineState} />
      ) : (
        <Text color="secondaryText" style={styles.hint}>
          {t('camera.hint')}
        </Text>
      )}
    </ScrollView>
  );
}

function LinkedLine({ lineState }: { lineState: LineState }): ReactElement {
  const { t } = useTranslation(['returns', 'common']);
  const { openForm, undoLink, markDamaged } = useLinkActions(lineState);
  const { saleLine, draft } = lineState;
  return (
    <>
      <Touchable onPress={openForm} style={styles.line}>
        <Photo photoKey={listReturnPhotoKeys(draft?.line).at(-1)} size={56} />
        <Photo photoKey={saleLine.photoKey} size={56} />
        <LineLabel lineState={lineState} maxFontSizeMultiplier={1.3} />
        <Icon name="chevron-right" size={20} />
      </Touchable>
      <LinkedCount lineState={lineState} />
      <View style={styles.buttons}>
        {canUndo(lineState) && (
          <Button
            variant="secondary"
            icon="undo"
            label={t('common:undo')}
            style={styles.button}
            onPress={undoLink}
          />
        )}
        <Button
          variant="secondary"
          icon="alert-circle-outline"
          label={t('condition.damaged')}
          style={styles.button}
          onPress={markDamaged}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  hint: { textAlign: 'center', paddingHorizontal: SPACING.xl },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});

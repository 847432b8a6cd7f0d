import { ScrollView, StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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
import type { LineState } from '../returnDrafts';
import { LineLabel } from './LineLabel';

/** Confirms the last link and offers its corrections. Before the first link it explains the camera. */
export function LastLinkPanel({
  lineState,
}: {
  lineState: LineState | undefined;
}): ReactElement {
  const { t } = useTranslation('returns');
  return (
    <ScrollView contentContainerStyle={styles.panel}>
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
        <View style={styles.row}>
          <Photo photoKey={draft?.line.photoKey} size={72} />
          <Icon name="link-variant" />
          <Photo photoKey={saleLine.photoKey} size={72} />
        </View>
        <View style={styles.row}>
          <LineLabel lineState={lineState} maxFontSizeMultiplier={1.3} />
          <Icon name="chevron-right" size={20} />
        </View>
      </Touchable>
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
  line: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});

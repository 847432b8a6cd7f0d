import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Icon,
  PhotoRow,
  Separator,
  Text,
  Touchable,
  ViewablePhoto,
} from '@kulis/app/src/components';
import { SPACING, useColors } from '@kulis/app/src/theme';

import { useLineResult } from '../hooks/useLineResult';
import type { ConflictSide, ReturnConflict } from '../rejectedSaves';
import { isChecked } from '../returnLines';

interface ConflictCardProps {
  conflict: ReturnConflict;
  choice: ConflictSide | undefined;
  isCheckComplete: boolean;
  onChoose(side: ConflictSide): void;
}

export function ConflictCard(props: ConflictCardProps): ReactElement {
  const { t } = useTranslation('returns');
  const { itemName, photoKey, quantity } = props.conflict.saleLine;
  return (
    <View role="radiogroup" aria-label={itemName}>
      <PhotoRow
        isEmphasized
        photoKey={photoKey}
        title={itemName}
        subtitle={t('sentQuantity', { count: quantity })}
      />
      <Separator />
      <ConflictOption side="local" {...props} />
      <Separator />
      <ConflictOption side="remote" {...props} />
    </View>
  );
}

function ConflictOption({
  side,
  conflict,
  choice,
  isCheckComplete,
  onChoose,
}: ConflictCardProps & { side: ConflictSide }): ReactElement {
  const { t } = useTranslation(['returns', 'fieldErrors']);
  const colors = useColors();
  const line = conflict[side];
  const { resultText } = useLineResult(conflict.saleLine, line);
  const isSelected = choice === side;
  const isDisabled = side === 'local' && isCheckComplete && !isChecked(line);
  return (
    <View style={styles.option}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onChoose(side)}
        style={styles.radio}
      >
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? colors.accent : undefined}
        />
        <View style={styles.texts}>
          <Text variant="label" color="secondaryText">
            {t(`conflict.${side}`)}
          </Text>
          <Text>{resultText}</Text>
          {line.note ? (
            <Text variant="detail" color="secondaryText">
              {line.note}
            </Text>
          ) : null}
          {isDisabled && (
            <Text variant="caption">{t('fieldErrors:condition_required')}</Text>
          )}
        </View>
      </Touchable>
      {line.photoKey ? (
        <ViewablePhoto
          photoKey={line.photoKey}
          size={48}
          caption={`${conflict.saleLine.itemName} – ${t(`conflict.${side}`)}`}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.md,
  },
  radio: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
});

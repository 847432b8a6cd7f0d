import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { listReturnPhotoKeys, type ReturnLine } from '@kulis/domain';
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
import {
  CONFLICT_CHOICES,
  type ConflictChoice,
  type ReturnConflict,
} from '../rejectedSaves';
import { formatLineDetails } from '../returnLines';

interface ConflictCardProps {
  conflict: ReturnConflict;
  choice: ConflictChoice | undefined;
  onChoose(choice: ConflictChoice): void;
}

export function ConflictCard(props: ConflictCardProps): ReactElement {
  const { t } = useTranslation('returns');
  const { saleLine } = props.conflict;
  const { itemName, photoKey, quantity } = saleLine;
  return (
    <View role="radiogroup" aria-label={itemName}>
      <PhotoRow
        isEmphasized
        photoKey={photoKey}
        title={itemName}
        subtitle={formatLineDetails(
          saleLine,
          t('sentQuantity', { count: quantity }),
        )}
      />
      {CONFLICT_CHOICES.map(option => {
        const line = props.conflict[option];
        return (
          line && (
            <Fragment key={option}>
              <Separator />
              <ConflictOption option={option} line={line} {...props} />
            </Fragment>
          )
        );
      })}
    </View>
  );
}

function ConflictOption({
  option,
  line,
  conflict,
  choice,
  onChoose,
}: ConflictCardProps & {
  option: ConflictChoice;
  line: ReturnLine;
}): ReactElement {
  const { t } = useTranslation('returns');
  const colors = useColors();
  const { resultText } = useLineResult(conflict.saleLine, line);
  const isSelected = choice === option;
  return (
    <View style={styles.option}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChoose(option)}
        style={styles.radio}
      >
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? colors.accent : undefined}
        />
        <View style={styles.texts}>
          <Text variant="label" color="secondaryText">
            {t(`conflict.${option}`)}
          </Text>
          <Text>{resultText}</Text>
          {line.note ? (
            <Text variant="detail" color="secondaryText">
              {line.note}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {line.photoKey ? (
        <ViewablePhoto
          photoKey={line.photoKey}
          photoKeys={listReturnPhotoKeys(line)}
          size={48}
          caption={`${conflict.saleLine.itemName} – ${t(`conflict.${option}`)}`}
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

import { Keyboard, StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import type { FieldError, RefCallBack } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Icon,
  IconButton,
  type IconName,
  Text,
  Touchable,
} from '../components';
import { useColors } from '../theme';
import { FieldFrame, useFieldErrorMessage } from './FieldFrame';
import { useScrollTarget } from './useScrollTarget';

interface PickerRowProps {
  /** The ref of the field's controller. */
  ref: RefCallBack;
  label: string;
  valueText: string | null | undefined;
  icon?: IconName;
  error?: FieldError;
  onPress(): void;
  /** Makes the field optional. */
  onClear?(): void;
}

/** A field whose value is chosen in a picker instead of typed. */
export function PickerRow({
  ref,
  label,
  valueText,
  icon = 'chevron-right',
  error,
  onPress,
  onClear,
}: PickerRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const viewRef = useScrollTarget(ref);
  const errorMessage = useFieldErrorMessage(error);
  const displayedText = valueText || t(onClear ? 'optional' : 'choose');

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View ref={viewRef} style={styles.row}>
      <Touchable
        aria-label={label}
        aria-valuetext={displayedText}
        // The label replaces the button's content for screen readers.
        accessibilityHint={errorMessage}
        onPress={openPicker}
        style={styles.growing}
      >
        <FieldFrame label={label} error={error}>
          <Text
            color={valueText ? 'text' : 'secondaryText'}
            style={styles.growing}
          >
            {displayedText}
          </Text>
          {!(onClear && valueText) && <Icon name={icon} size={22} />}
        </FieldFrame>
      </Touchable>
      {onClear && valueText ? (
        <IconButton
          icon="close-circle"
          color={colors.secondaryText}
          label={t('clearField', { label })}
          style={styles.clearButton}
          onPress={onClear}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  growing: { flex: 1 },
  clearButton: { marginRight: 5 },
});

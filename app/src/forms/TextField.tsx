import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  useImperativeHandle,
  useRef,
} from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { type FieldValues, useController } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Text, TextInput, type TextInputProps } from '../components';
import { SPACING } from '../theme';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, TextInputProps {
  /** The return key closes the keyboard instead of moving to the next text field. */
  isLastField?: boolean;
  /** The parent shows the error, because the field is too narrow for it. */
  isErrorHidden?: boolean;
  prefix?: string;
  accessory?: ReactNode;
  /** Rewrites the text when the field loses focus. */
  formatText?(text: string): string;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isLastField,
  isErrorHidden,
  prefix,
  accessory,
  formatText,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(field.ref, () => ({ focus: focusInput }));

  function handleBlur(): void {
    const formattedText = formatText?.(field.value) ?? field.value;
    if (formattedText !== field.value) {
      field.onChange(formattedText);
    }
    field.onBlur();
  }

  return (
    <Pressable accessible={false} focusable={false} onPress={focusInput}>
      <FieldFrame
        label={label}
        error={isErrorHidden ? undefined : fieldState.error}
      >
        {prefix ? <Text color="secondaryText">{prefix}</Text> : null}
        <TextInput
          ref={inputRef}
          aria-label={label}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={handleBlur}
          style={styles.input}
          // A multiline input grows with its text, and the form scrolls.
          scrollEnabled={false}
          {...(!inputProps.multiline && getReturnKeyProps(isLastField))}
          {...inputProps}
        />
        {accessory}
      </FieldFrame>
    </Pressable>
  );
}

function getReturnKeyProps(isLastField: boolean | undefined): TextInputProps {
  if (isLastField) {
    return { returnKeyType: 'done' };
  }
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => KeyboardController.setFocusTo('next'),
  };
}

const styles = StyleSheet.create({
  input: { flex: 1, paddingVertical: SPACING.xs },
});

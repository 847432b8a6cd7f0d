import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldError, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toFieldErrorCode } from '@kulis/domain';

import { Text } from '../components';
import { SPACING } from '../theme';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
}

interface FieldFrameProps {
  label: string;
  error?: FieldError;
  children: ReactNode;
}

/** The label above a field's control and the error below it. */
export function FieldFrame({
  label,
  error,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <View style={styles.frame}>
      <Text variant="label" color={error ? 'danger' : 'secondaryText'}>
        {label}
      </Text>
      <View style={styles.control}>{children}</View>
      <FieldErrorText error={error} />
    </View>
  );
}

/** error.message is a FieldErrorCode. */
export function FieldErrorText({
  error,
}: {
  error: { message?: string } | undefined;
}): ReactElement | null {
  const { t } = useTranslation('fieldErrors');
  if (!error) {
    return null;
  }
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="danger">
      {t(toFieldErrorCode(error.message))}
    </Text>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 28,
  },
});

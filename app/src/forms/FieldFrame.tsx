import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldError, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toFieldErrorCode } from '@kulis/domain';

import { Text } from '../components';
import { useAnnouncement } from '../hooks/useAnnouncement';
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
      <FieldErrorText error={error} label={label} />
    </View>
  );
}

/** error.message is a FieldErrorCode. */
export function useFieldErrorMessage(
  error: Pick<FieldError, 'message'> | undefined,
): string | undefined {
  const { t } = useTranslation('fieldErrors');
  return error && t(toFieldErrorCode(error.message));
}

export function FieldErrorText({
  error,
  label,
}: {
  error: Pick<FieldError, 'message'> | undefined;
  /** Names the field when the error is announced. */
  label?: string;
}): ReactElement | null {
  const message = useFieldErrorMessage(error);
  useAnnouncement(message && label ? `${label}: ${message}` : message);
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="danger">
      {message}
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

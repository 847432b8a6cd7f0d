import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@kulis/app/src/components';
import { SPACING } from '@kulis/app/src/theme';

import { type BulkSelection, useBulkCheckIn } from '../hooks/useBulkCheckIn';

/** Is disabled instead of hidden once nothing remains, because the rows below it must not move. */
export function BulkCheckInButton(
  selection: BulkSelection,
): ReactElement | null {
  const { t } = useTranslation('returns');
  const { isAvailable, confirmAndCheckIn } = useBulkCheckIn(selection);
  return selection.lines.length > 1 ? (
    <Button
      variant="plain"
      icon="check-all"
      label={t(selection.search ? 'bulk.searchLabel' : 'bulk.label')}
      isDisabled={!isAvailable}
      style={styles.button}
      onPress={confirmAndCheckIn}
    />
  ) : null;
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SPACING.lg, marginBottom: -SPACING.lg },
});

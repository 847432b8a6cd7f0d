import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaleLine } from '@kulis/domain';
import { Text } from '@kulis/app/src/components';
import { SPACING } from '@kulis/app/src/theme';

import { countUnits } from '../lineRules';

/** The counts of all groups together. Without groups, the list's heading shows them. */
export function GroupedLineCount({
  lines,
}: {
  lines: SaleLine[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (!lines.some(line => line.groupName)) {
    return null;
  }
  return (
    <Text variant="caption" color="secondaryText" style={styles.text}>
      {t('lineCount', { count: lines.length })} ·{' '}
      {t('unitCount', { count: countUnits(lines) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: SPACING.md, textAlign: 'center' },
});

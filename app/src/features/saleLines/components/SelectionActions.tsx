import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { SaleLine } from '@kulis/domain';
import { Button } from '@kulis/app/src/components';
import { SPACING } from '@kulis/app/src/theme';

import { buildRegrouping, buildRepricing } from '../bulkEdits';
import type { BulkEdits } from '../hooks/useBulkEdits';
import { GroupPicker } from './GroupPicker';
import { RepricingSheet } from './RepricingSheet';

interface SelectionActionsProps {
  allLines: SaleLine[];
  selectedLines: SaleLine[];
  edits: BulkEdits;
}

export function SelectionActions({
  allLines,
  selectedLines,
  edits,
}: SelectionActionsProps): ReactElement {
  const { t } = useTranslation(['saleLines', 'common']);
  const [requestedSheet, setRequestedSheet] = useState<
    'group' | 'reprice' | null
  >(null);
  const isEmpty = selectedLines.length === 0;
  const openSheet = isEmpty ? null : requestedSheet;
  const buttonProps = {
    variant: 'secondary',
    isDisabled: isEmpty,
    style: styles.button,
  } as const;
  return (
    <View style={styles.row}>
      <Button
        {...buttonProps}
        label={t('selection.group')}
        onPress={() => setRequestedSheet('group')}
      />
      <Button
        {...buttonProps}
        label={t('selection.reprice')}
        onPress={() => setRequestedSheet('reprice')}
      />
      <Button
        {...buttonProps}
        label={t('common:delete')}
        onPress={edits.deleteSelectedLines}
      />
      {openSheet === 'group' && (
        <GroupPicker
          lines={allLines}
          onSelect={groupName =>
            edits.saveEdit(buildRegrouping(selectedLines, groupName))
          }
          onClose={() => setRequestedSheet(null)}
        />
      )}
      {openSheet === 'reprice' && (
        <RepricingSheet
          lines={selectedLines}
          onSubmit={unitPrices =>
            edits.saveEdit(buildRepricing(selectedLines, unitPrices))
          }
          onClose={() => setRequestedSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});

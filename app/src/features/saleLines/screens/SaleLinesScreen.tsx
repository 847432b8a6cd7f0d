import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { canEditLines, isExtension, isRental } from '@kulis/domain';
import {
  Button,
  type HeaderAction,
  ScreenLayout,
  TapGuard,
  useHasJustChanged,
} from '@kulis/app/src/components';
import {
  type LoadedSaleState,
  SaleLoader,
} from '@kulis/app/src/features/sales/components/SaleLoader';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import {
  type ScreenProps,
  useAppNavigation,
} from '@kulis/app/src/navigation/routeParams';
import { SPACING } from '@kulis/app/src/theme';

import { LineList } from '../components/LineList';
import { RunningTotal } from '../components/RunningTotal';
import { SelectionActions } from '../components/SelectionActions';
import { SelectionChips } from '../components/SelectionChips';
import { SortableLineList } from '../components/SortableLineList';
import { UndoRow } from '../components/UndoRow';
import { useBulkEdits } from '../hooks/useBulkEdits';
import { useLineActions } from '../hooks/useLineActions';
import { useLineSelection } from '../hooks/useLineSelection';
import { getAdditionRejection } from '../lineRules';

export function SaleLinesScreen({
  route,
}: ScreenProps<'SaleLines'>): ReactElement {
  const { t } = useTranslation('saleLines');
  return (
    <SaleLoader saleId={route.params.saleId} title={t('title')}>
      {saleState => <SaleLines key={saleState.sale.id} {...saleState} />}
    </SaleLoader>
  );
}

function SaleLines({ sale, writes, query }: LoadedSaleState): ReactElement {
  const { t } = useTranslation(['saleLines', 'catalog', 'photoSale', 'common']);
  const navigation = useAppNavigation();
  const { showError } = useAlerts();
  const selection = useLineSelection(sale);
  const edits = useBulkEdits(sale, selection);
  const actions = useLineActions(sale, selection.toggleLines);
  const isSelecting = selection.selectedIds !== null;
  const hasModeJustChanged = useHasJustChanged(String(isSelecting));
  const [isReordering, setIsReordering] = useState(false);
  const isEditable = canEditLines(sale.status);

  function openNewLineForm(): void {
    const rejection = getAdditionRejection(sale);
    if (rejection) {
      showError(rejection);
    } else {
      navigation.navigate('SaleLineForm', { saleId: sale.id });
    }
  }

  function endMode(): void {
    setIsReordering(false);
    selection.endSelection();
  }

  function listHeaderActions(): HeaderAction[] {
    if (isReordering || isSelecting) {
      return [
        {
          label: t('common:done'),
          isEmphasized: true,
          onPress: endMode,
        },
      ];
    }
    const selectAction: HeaderAction = {
      icon: 'check-circle-outline',
      label: t('selection.start'),
      onPress: () => selection.toggleLines([]),
    };
    const reorderAction: HeaderAction = {
      icon: 'swap-vertical',
      label: t('reorder'),
      onPress: () => setIsReordering(true),
    };
    const addAction: HeaderAction = {
      icon: 'plus',
      label: t('addLine'),
      onPress: openNewLineForm,
    };
    return sale.lineCount > 1
      ? [selectAction, reorderAction, addAction]
      : [addAction];
  }

  return (
    <ScreenLayout
      title={
        isSelecting
          ? t('selection.title', { count: selection.selectedLines.length })
          : t('title')
      }
      actions={isEditable ? listHeaderActions() : undefined}
      footer={
        <TapGuard isActive={hasModeJustChanged}>
          {isEditable && edits.deletedLineCount > 0 && (
            <UndoRow
              deletedLineCount={edits.deletedLineCount}
              onUndo={edits.undoDeletion}
            />
          )}
          <RunningTotal sale={sale} />
          {isSelecting && (
            <SelectionActions
              allLines={sale.lines}
              selectedLines={selection.selectedLines}
              edits={edits}
            />
          )}
          {isEditable &&
            !isExtension(sale) &&
            !isReordering &&
            !isSelecting && (
              <View style={styles.buttons}>
                {isRental(sale) && (
                  <Button
                    variant="secondary"
                    label={t('catalog:pickItems')}
                    style={styles.button}
                    onPress={() =>
                      navigation.navigate('ItemPicker', { saleId: sale.id })
                    }
                  />
                )}
                <Button
                  icon="camera-outline"
                  label={t('photoSale:title')}
                  style={styles.button}
                  onPress={() =>
                    navigation.navigate('PhotoSale', { saleId: sale.id })
                  }
                />
              </View>
            )}
        </TapGuard>
      }
    >
      {isSelecting && (
        <SelectionChips lines={sale.lines} selection={selection} />
      )}
      {isEditable && isReordering ? (
        <SortableLineList sale={sale} onReorder={actions.saveOrder} />
      ) : (
        <TapGuard isActive={hasModeJustChanged && !isSelecting}>
          <LineList
            sale={sale}
            writes={writes}
            query={query}
            actions={actions}
            selectedIds={selection.selectedIds}
            onAddLine={openNewLineForm}
          />
        </TapGuard>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.md },
});

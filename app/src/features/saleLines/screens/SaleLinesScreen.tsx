import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { canEditLines } from '@kulis/domain';
import {
  Button,
  type HeaderAction,
  ScreenLayout,
  Text,
} from '@kulis/app/src/components';
import { useVatLabel } from '@kulis/app/src/features/directory/hooks/useVatLabel';
import {
  type LoadedSaleState,
  SaleLoader,
} from '@kulis/app/src/features/sales/components/SaleLoader';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import {
  type ScreenProps,
  useAppNavigation,
} from '@kulis/app/src/navigation/routeParams';
import { SPACING } from '@kulis/app/src/theme';

import { LineList } from '../components/LineList';
import { SortableLineList } from '../components/SortableLineList';
import { useLineActions } from '../hooks/useLineActions';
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
  const { t } = useTranslation(['saleLines', 'sales', 'photoSale', 'common']);
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const { showError } = useAlerts();
  const addVatLabel = useVatLabel(sale);
  const actions = useLineActions(sale);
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

  function listHeaderActions(): HeaderAction[] {
    if (isReordering) {
      return [
        {
          label: t('common:done'),
          isEmphasized: true,
          onPress: () => setIsReordering(false),
        },
      ];
    }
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
    return sale.lineCount > 1 ? [reorderAction, addAction] : [addAction];
  }

  return (
    <ScreenLayout
      title={t('title')}
      actions={isEditable ? listHeaderActions() : undefined}
      footer={
        <>
          <View accessible style={styles.total}>
            <Text
              variant="detail"
              maxFontSizeMultiplier={1.5}
              color="secondaryText"
              style={styles.totalLabel}
            >
              {addVatLabel(t('sales:quoteTotal'))}
            </Text>
            <Text testID="runningTotal" variant="headline">
              {formatMoney(sale.quoteTotal)}
            </Text>
          </View>
          {isEditable && !isReordering && (
            <Button
              icon="camera-outline"
              label={t('photoSale:title')}
              onPress={() =>
                navigation.navigate('PhotoSale', { saleId: sale.id })
              }
            />
          )}
        </>
      }
    >
      {isEditable && isReordering ? (
        <SortableLineList sale={sale} onReorder={actions.saveOrder} />
      ) : (
        <LineList
          sale={sale}
          writes={writes}
          query={query}
          actions={actions}
          onAddLine={openNewLineForm}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  totalLabel: { maxWidth: '100%' },
  total: {
    alignItems: 'baseline',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});

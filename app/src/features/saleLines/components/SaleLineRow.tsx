import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { calculateLineTotal, type SaleLine } from '@kulis/domain';
import {
  Badge,
  IconButton,
  PhotoRow,
  SyncBadge,
} from '@kulis/app/src/components';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import type { SyncState } from '@kulis/app/src/sync/pendingWrite';
import { SPACING, useColors } from '@kulis/app/src/theme';

import type { LineActions } from '../hooks/useLineActions';
import { useLineFormOpener } from '../hooks/useLineFormOpener';
import { LINE_MOVES, type LineMove } from '../lineOrder';
import { isUnpriced } from '../lineRules';

const RENDERED_FIELDS = [
  'id',
  'itemName',
  'quantity',
  'unitPrice',
  'photoKey',
] as const;

interface SaleLineRowProps {
  line: SaleLine;
  syncState: SyncState;
  isEditable: boolean;
  /** Adds a menu button. */
  actions?: LineActions;
}

function LineRow({
  line,
  syncState,
  isEditable,
  actions,
}: SaleLineRowProps): ReactElement {
  const { t } = useTranslation('saleLines');
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const openLineForm = useLineFormOpener();
  const needsPrice = isEditable && isUnpriced(line);

  function openLine(): void {
    if (isEditable) {
      openLineForm(line);
    } else {
      navigation.navigate('PendingChanges');
    }
  }

  return (
    <PhotoRow
      photoKey={line.photoKey}
      title={line.itemName}
      subtitle={`${line.quantity} × ${formatMoney(line.unitPrice)}`}
      value={formatMoney(calculateLineTotal(line))}
      // The menu button takes the place of the chevron.
      trailing={actions && <View />}
      control={actions && <LineMenuButton line={line} actions={actions} />}
      onPress={isEditable || syncState === 'failed' ? openLine : undefined}
    >
      {(needsPrice || syncState !== 'synced') && (
        <>
          {needsPrice && (
            <Badge tone="amber" icon="tag-off-outline" label={t('unpriced')} />
          )}
          <SyncBadge syncState={syncState} />
        </>
      )}
    </PhotoRow>
  );
}

function LineMenuButton({
  line,
  actions,
}: {
  line: SaleLine;
  actions: LineActions;
}): ReactElement {
  const { t } = useTranslation('saleLines');
  const colors = useColors();
  return (
    <IconButton
      icon="dots-vertical"
      label={t('lineActions', { itemName: line.itemName })}
      color={colors.secondaryText}
      accessibilityActions={LINE_MOVES.map(name => ({
        name,
        label: t(`moves.${name}`),
      }))}
      onAccessibilityAction={event =>
        actions.applyMove(line, event.nativeEvent.actionName as LineMove)
      }
      style={styles.menuButton}
      onPress={() => actions.openMenu(line)}
    />
  );
}

/** A pending line is a new object after every write, and a deletion changes the position of later lines. */
function arePropsEqual(
  { line: oldLine, ...oldProps }: SaleLineRowProps,
  { line: newLine, ...newProps }: SaleLineRowProps,
): boolean {
  return (
    shallowEqual(oldProps, newProps) &&
    RENDERED_FIELDS.every(field => oldLine[field] === newLine[field])
  );
}

export const SaleLineRow = memo(LineRow, arePropsEqual);

const styles = StyleSheet.create({
  menuButton: { marginLeft: -SPACING.xl },
});

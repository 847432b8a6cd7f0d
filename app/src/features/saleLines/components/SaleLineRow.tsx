import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import {
  calculateLineTotal,
  getUndispatchedQuantity,
  type SaleLine,
} from '@kulis/domain';
import {
  Badge,
  IconButton,
  PhotoRow,
  SyncBadge,
} from '@kulis/app/src/components';
import { AvailabilityBadge } from '@kulis/app/src/features/items/components/AvailabilityBadge';
import type { AvailabilityWarning } from '@kulis/app/src/features/items/hooks/useAvailability';
import { UndispatchedBadge } from '@kulis/app/src/features/sales/components/UndispatchedBadge';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import type { SyncState } from '@kulis/app/src/sync/pendingWrite';
import { SPACING, useColors } from '@kulis/app/src/theme';

import type { LineActions } from '../hooks/useLineActions';
import { useLineFormOpener } from '../hooks/useLineFormOpener';
import { useMoveActions } from '../hooks/useMoveActions';
import { isUnpriced } from '../lineRules';

/** What the row shows, and what its menu sends as a deletion's expectedValues. */
const USED_FIELDS = [
  'id',
  'itemName',
  'quantity',
  'unitPrice',
  'photoKey',
  'isService',
  'groupName',
  'note',
  'replacementValue',
  'dispatchedQuantity',
] as const;

interface SaleLineRowProps {
  line: SaleLine;
  lineNumber?: number;
  syncState: SyncState;
  warning?: AvailabilityWarning;
  isEditable: boolean;
  /** Adds a menu button. */
  actions?: LineActions;
  /** Defined in selection mode, where a checkbox replaces the menu button. */
  isSelected?: boolean;
}

function LineRow({
  line,
  lineNumber,
  syncState,
  warning,
  isEditable,
  actions,
  isSelected,
}: SaleLineRowProps): ReactElement {
  const { t } = useTranslation('saleLines');
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const openLineForm = useLineFormOpener();
  const needsPrice = isEditable && isUnpriced(line);
  const undispatchedCount = getUndispatchedQuantity(line);
  const hasBadge =
    needsPrice ||
    line.isService ||
    undispatchedCount > 0 ||
    warning !== undefined ||
    syncState !== 'synced';
  const amounts = `${line.quantity} × ${formatMoney(line.unitPrice)}`;
  const Control = isSelected === undefined ? LineMenuButton : LineCheckbox;

  function handlePress(): void {
    if (isSelected !== undefined) {
      actions?.toggleLines([line]);
    } else if (isEditable) {
      openLineForm(line);
    } else {
      navigation.navigate('PendingChanges');
    }
  }

  return (
    <PhotoRow
      photoKey={line.photoKey}
      title={line.itemName}
      lineNumber={lineNumber}
      subtitle={line.note ? `${amounts}\n${line.note}` : amounts}
      value={formatMoney(calculateLineTotal(line))}
      // The menu button takes the place of the chevron.
      trailing={actions && <View />}
      control={
        actions && (
          <Control
            line={line}
            lineNumber={lineNumber}
            isSelected={isSelected}
            actions={actions}
          />
        )
      }
      onPress={isEditable || syncState === 'failed' ? handlePress : undefined}
    >
      {hasBadge && (
        <>
          {line.isService && <Badge tone="blue" label={t('fields.service')} />}
          <UndispatchedBadge unitCount={undispatchedCount} />
          {needsPrice && (
            <Badge tone="amber" icon="tag-off-outline" label={t('unpriced')} />
          )}
          {warning && <AvailabilityBadge {...warning} />}
          <SyncBadge syncState={syncState} />
        </>
      )}
    </PhotoRow>
  );
}

interface LineControlProps extends Pick<
  SaleLineRowProps,
  'line' | 'lineNumber' | 'isSelected'
> {
  actions: LineActions;
}

function LineCheckbox({
  line,
  lineNumber,
  isSelected,
  actions,
}: LineControlProps): ReactElement {
  const { t } = useTranslation('saleLines');
  const colors = useColors();
  return (
    <IconButton
      role="checkbox"
      aria-checked={isSelected}
      icon={isSelected ? 'check-circle' : 'circle-outline'}
      label={t('lineNumber', { lineNumber, itemName: line.itemName })}
      color={isSelected ? colors.accent : colors.secondaryText}
      style={styles.control}
      onPress={() => actions.toggleLines([line])}
    />
  );
}

function LineMenuButton({ line, actions }: LineControlProps): ReactElement {
  const moveActions = useMoveActions(move => actions.applyMove(line, move));
  const { t } = useTranslation('saleLines');
  const colors = useColors();
  return (
    <IconButton
      icon="dots-vertical"
      label={t('lineActions', { itemName: line.itemName })}
      color={colors.secondaryText}
      {...moveActions}
      style={styles.control}
      onPress={() => actions.openMenu(line)}
    />
  );
}

/** A pending line is a new object after every write, and a deletion changes the position of later lines. */
function arePropsEqual(
  { line: oldLine, warning: oldWarning, ...oldProps }: SaleLineRowProps,
  { line: newLine, warning: newWarning, ...newProps }: SaleLineRowProps,
): boolean {
  return (
    shallowEqual(oldProps, newProps) &&
    shallowEqual(oldWarning, newWarning) &&
    USED_FIELDS.every(field => oldLine[field] === newLine[field])
  );
}

export const SaleLineRow = memo(LineRow, arePropsEqual);

const styles = StyleSheet.create({
  control: { marginLeft: -SPACING.xl },
});

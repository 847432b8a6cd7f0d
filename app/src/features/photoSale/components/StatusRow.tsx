import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  HeaderButton,
  Icon,
  type IconName,
  Text,
  Touchable,
} from '@kulis/app/src/components';
import { useAvailability } from '@kulis/app/src/features/items/hooks/useAvailability';
import { useLineFormOpener } from '@kulis/app/src/features/saleLines/hooks/useLineFormOpener';
import { isUnpriced } from '@kulis/app/src/features/saleLines/lineRules';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import type { LineItem } from '@kulis/app/src/features/sales/pendingLines';
import { useAnnouncement } from '@kulis/app/src/hooks/useAnnouncement';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useIsOnline } from '@kulis/app/src/store/hooks';
import {
  MIN_ROW_HEIGHT,
  SPACING,
  type Tone,
  useColors,
} from '@kulis/app/src/theme';

/** The row has a fixed height, so that the fields below it stay where they are. */
const MAX_FONT_SCALE = 1.2;

interface StatusRowProps {
  sale: LocalSale;
  addedItem: LineItem | undefined;
  onUndo(): void;
}

/** Shows the line that was added last or, before that, the sale that lines are added to. */
export function StatusRow({
  sale,
  addedItem,
  onUndo,
}: StatusRowProps): ReactElement {
  return addedItem ? (
    <AddedLineStatus sale={sale} item={addedItem} onUndo={onUndo} />
  ) : (
    <SaleStatus sale={sale} />
  );
}

function SaleStatus({ sale }: { sale: LocalSale }): ReactElement {
  const { t } = useTranslation(['saleLines', 'common']);
  const isOnline = useIsOnline();
  const isQuoteSent = sale.status === 'QuoteSent';
  const { foreground, background } =
    useColors().tones[isQuoteSent ? 'blue' : 'neutral'];
  const saleLabel = isOnline
    ? `${sale.projectName} · ${sale.firmName}`
    : `${t('common:offline')} · ${sale.projectName}`;
  return (
    <View style={[styles.row, { backgroundColor: background }]}>
      <Text
        variant="detail"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.message, { color: foreground }]}
      >
        {isQuoteSent ? t('quoteSentWarning') : saleLabel}
      </Text>
    </View>
  );
}

function AddedLineStatus({
  sale,
  item,
  onUndo,
}: {
  sale: LocalSale;
  item: LineItem;
  onUndo(): void;
}): ReactElement {
  const { line, syncState } = item;
  const { t } = useTranslation(['photoSale', 'saleLines', 'common']);
  const { formatMoney } = useFormatters();
  const openLineForm = useLineFormOpener();
  const getWarning = useAvailability(sale, [line.itemName]);
  const warning = line.isService ? undefined : getWarning(line.itemName);
  const { tone, icon } = getAppearance(item, warning?.isOverbooked);
  const { foreground: color, background } = useColors().tones[tone];
  const price = isUnpriced(line)
    ? t('saleLines:unpriced')
    : formatMoney(line.unitPrice);
  const remark = line.isService
    ? t('saleLines:fields.service')
    : warning?.label;
  const suffix = remark ? ` · ${remark}` : '';
  const amounts =
    syncState === 'failed'
      ? t('common:failed')
      : `${line.quantity} × ${price}${suffix}`;
  useAnnouncement(`${line.itemName}, ${amounts}`);
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: { color },
  };
  return (
    <View
      aria-live="polite"
      style={[styles.row, { backgroundColor: background }]}
    >
      <Touchable
        aria-label={t('editAddedLine', { itemName: line.itemName, amounts })}
        onPress={() => openLineForm(line)}
        style={styles.line}
      >
        <Icon name={icon} color={color} />
        <View style={styles.texts}>
          <Text variant="detailStrong" {...textProps}>
            {line.itemName}
          </Text>
          <Text variant="caption" {...textProps}>
            {amounts}
          </Text>
        </View>
        <Icon name="pencil-outline" color={color} size={20} />
      </Touchable>
      <HeaderButton isEmphasized label={t('common:undo')} onPress={onUndo} />
    </View>
  );
}

function getAppearance(
  { line, syncState }: LineItem,
  isOverbooked = false,
): {
  tone: Tone;
  icon: IconName;
} {
  if (syncState === 'failed') {
    return { tone: 'red', icon: 'cloud-alert-outline' };
  }
  if (isOverbooked) {
    return { tone: 'amber', icon: 'calendar-alert' };
  }
  return { tone: isUnpriced(line) ? 'amber' : 'green', icon: 'check-circle' };
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    height: MIN_ROW_HEIGHT,
    paddingRight: SPACING.xs,
    overflow: 'hidden',
  },
  message: { flex: 1, marginLeft: SPACING.lg, marginRight: SPACING.md },
  line: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  texts: { flex: 1 },
});

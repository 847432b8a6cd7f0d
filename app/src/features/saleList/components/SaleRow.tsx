import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getAgreedAmount,
  type IsoDate,
  needsQuoteResending,
  type SaleLine,
} from '@kulis/domain';
import {
  Badge,
  Photo,
  SyncBadge,
  Text,
  Touchable,
} from '@kulis/app/src/components';
import {
  FollowUpBadge,
  OutstandingBadge,
} from '@kulis/app/src/features/sales/components/StatusBadge';
import type { SaleListItem } from '@kulis/app/src/features/sales/localSale';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { SPACING, useIsCompactLayout } from '@kulis/app/src/theme';

export interface SaleRowProps {
  sale: SaleListItem;
  today: IsoDate;
  hasDrafts: boolean;
  outstandingUnitCount?: number;
  /** The line by which a search found the sale. */
  matchingLine?: SaleLine;
  onPress(): void;
}

/** The group's heading names the status. Long names are truncated; Sale detail shows them whole. */
export function SaleRow({
  sale,
  today,
  hasDrafts,
  outstandingUnitCount,
  matchingLine,
  onPress,
}: SaleRowProps): ReactElement {
  const { t } = useTranslation('sales');
  const { formatMoney, formatDate } = useFormatters();
  const isCompact = useIsCompactLayout();
  const numberPrefix = sale.saleNumber ? `#${sale.saleNumber} · ` : '';
  return (
    <Touchable
      style={isCompact ? styles.compactRow : styles.row}
      onPress={() => onPress()}
    >
      <Photo
        photoKey={matchingLine ? matchingLine.photoKey : sale.coverPhotoKey}
        size={60}
      />
      <View style={!isCompact && styles.texts}>
        <Text variant="headline" numberOfLines={2}>
          {sale.projectName}
        </Text>
        <Text variant="detail" color="secondaryText" numberOfLines={1}>
          {sale.firmName}
        </Text>
        {matchingLine && (
          <Text
            variant="detailStrong"
            color="accent"
            numberOfLines={2}
          >{`${matchingLine.quantity} × ${matchingLine.itemName}`}</Text>
        )}
        <View style={styles.figures}>
          <Text variant="detail" color="secondaryText" style={styles.figure}>
            {numberPrefix + formatDate(sale.deliveryDate)}
          </Text>
          <Text variant="detailStrong" style={styles.figure}>
            {formatMoney(getAgreedAmount(sale))}
          </Text>
        </View>
        <View style={styles.badges}>
          <OutstandingBadge
            sale={sale}
            today={today}
            outstandingUnitCount={outstandingUnitCount}
          />
          <FollowUpBadge kind={sale.followUpKind} />
          {needsQuoteResending(sale) && (
            <Badge
              tone="amber"
              icon="email-alert-outline"
              label={t('sendAgain')}
            />
          )}
          {hasDrafts && (
            <Badge tone="amber" icon="pencil-outline" label={t('unfinished')} />
          )}
          <SyncBadge syncState={sale.syncState} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    paddingVertical: 10,
  },
  compactRow: { gap: SPACING.sm, padding: SPACING.lg },
  texts: { flex: 1, gap: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  figure: { maxWidth: '100%' },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: 2,
  },
});

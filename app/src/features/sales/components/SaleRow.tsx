import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import type { IsoDate } from '@kulis/domain';
import { Photo, SyncBadge, Text, Touchable } from '@kulis/app/src/components';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { SPACING } from '@kulis/app/src/theme';

import type { SaleListItem } from '../localSale';
import { FollowUpBadge, OutstandingBadge } from './StatusBadge';

interface SaleRowProps {
  sale: SaleListItem;
  today: IsoDate;
  onPress(): void;
}

/** The group's heading names the status. Long names are truncated; Sale detail shows them whole. */
export function SaleRow({ sale, today, onPress }: SaleRowProps): ReactElement {
  const { formatMoney, formatDate } = useFormatters();
  const numberPrefix = sale.saleNumber ? `#${sale.saleNumber} · ` : '';
  return (
    <Touchable style={styles.row} onPress={() => onPress()}>
      <Photo photoKey={sale.coverPhotoKey} size={60} />
      <View style={styles.texts}>
        <Text variant="headline" numberOfLines={2}>
          {sale.projectName}
        </Text>
        <Text variant="detail" color="secondaryText" numberOfLines={1}>
          {sale.firmName}
        </Text>
        <View style={styles.figures}>
          <Text variant="detail" color="secondaryText" style={styles.figure}>
            {numberPrefix + formatDate(sale.deliveryDate)}
          </Text>
          <Text variant="detailStrong" style={styles.figure}>
            {formatMoney(sale.approvedAmount ?? sale.quoteTotal)}
          </Text>
        </View>
        <View style={styles.badges}>
          <OutstandingBadge sale={sale} today={today} />
          <FollowUpBadge kind={sale.followUpKind} />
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

import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import type { IsoDate } from '@kulis/domain';
import { ListRow, Photo, SyncBadge, Text } from '@kulis/app/src/components';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';

import type { SaleListItem } from '../localSale';
import { OutstandingBadge, StatusBadge } from './StatusBadge';

interface SaleRowProps {
  sale: SaleListItem;
  today: IsoDate;
  onPress(): void;
}

export function SaleRow({ sale, today, onPress }: SaleRowProps): ReactElement {
  const { formatMoney, formatDate } = useFormatters();
  const numberPrefix = sale.saleNumber ? `#${sale.saleNumber} · ` : '';
  return (
    <ListRow
      isEmphasized
      leading={<Photo photoKey={sale.coverPhotoKey} size={64} />}
      title={sale.projectName}
      subtitle={`${sale.firmName}\n${numberPrefix}${formatDate(sale.deliveryDate)}`}
      onPress={onPress}
    >
      <StatusBadge status={sale.status} />
      <OutstandingBadge sale={sale} today={today} />
      <SyncBadge syncState={sale.syncState} />
      <Text variant="detailStrong" style={styles.amount}>
        {formatMoney(sale.approvedAmount ?? sale.quoteTotal)}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  amount: { marginLeft: 'auto' },
});

import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { PhotoRow, SyncBadge, Text } from '@kulis/app/src/components';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

import type { LocalPurchase } from '../pendingPurchases';

export function PurchaseRow({
  purchase,
}: {
  purchase: LocalPurchase;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <PhotoRow
      photoKey={purchase.photoKey}
      title={purchase.itemName}
      value={`× ${purchase.quantity}`}
      subtitle={purchase.warehouseName}
      onPress={() =>
        navigation.navigate('PurchaseForm', { purchaseId: purchase.id })
      }
    >
      {purchase.note ? (
        <Text
          variant="caption"
          color="secondaryText"
          numberOfLines={2}
          style={styles.note}
        >
          {purchase.note}
        </Text>
      ) : null}
      <SyncBadge syncState={purchase.syncState} />
    </PhotoRow>
  );
}

const styles = StyleSheet.create({
  note: { width: '100%' },
});

import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { SyncBadge, Text } from '@kulis/app/src/components';
import { useToday } from '@kulis/app/src/features/directory/hooks/useReferenceData';
import type { SyncState } from '@kulis/app/src/sync/pendingWrite';
import { SPACING } from '@kulis/app/src/theme';

import type { LocalSaleHeader } from '../localSale';
import { FollowUpBadge, OutstandingBadge, StatusBadge } from './StatusBadge';

interface SaleHeadingProps {
  sale: LocalSaleHeader;
  syncState: SyncState;
}

export function SaleHeading({
  sale,
  syncState,
}: SaleHeadingProps): ReactElement {
  const today = useToday();
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {sale.projectName}
      </Text>
      <Text color="secondaryText">{sale.firmName}</Text>
      <View style={styles.badges}>
        <StatusBadge status={sale.status} />
        <OutstandingBadge sale={sale} today={today} />
        <FollowUpBadge kind={sale.followUpKind} />
        <SyncBadge syncState={syncState} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, marginTop: SPACING.sm, marginHorizontal: SPACING.lg },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});

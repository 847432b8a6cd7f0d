import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import type { SaleState } from '@kulis/domain';
import { SyncBadge, Text } from '@kulis/app/src/components';
import { FirmLink } from '@kulis/app/src/features/directory/components/FirmLink';
import {
  FollowUpBadge,
  OutstandingBadge,
  StatusBadge,
} from '@kulis/app/src/features/sales/components/StatusBadge';
import { useToday } from '@kulis/app/src/hooks/useToday';
import type { SyncState } from '@kulis/app/src/sync/pendingWrite';
import { SPACING } from '@kulis/app/src/theme';

interface SaleHeadingProps {
  sale: SaleState;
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
      <FirmLink firmId={sale.firmId} firmName={sale.firmName} />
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

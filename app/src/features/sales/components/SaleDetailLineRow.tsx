import { memo, type ReactElement } from 'react';

import { calculateLineTotal, type SaleLine } from '@kulis/domain';
import { PhotoRow, SyncBadge } from '@kulis/app/src/components';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import type { SyncState } from '@kulis/app/src/sync/pendingWrite';

interface LineRowProps {
  line: SaleLine;
  syncState: SyncState;
  isEditable: boolean;
}

function LineRow({ line, syncState, isEditable }: LineRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const hasFailed = syncState === 'failed';

  function openLine(): void {
    if (hasFailed) {
      navigation.navigate('PendingChanges');
    } else {
      navigation.navigate('SaleLineForm', {
        saleId: line.saleId,
        saleLineId: line.id,
      });
    }
  }

  return (
    <PhotoRow
      photoKey={line.photoKey}
      title={line.itemName}
      subtitle={`${line.quantity} × ${formatMoney(line.unitPrice)}`}
      value={formatMoney(calculateLineTotal(line))}
      onPress={isEditable || hasFailed ? openLine : undefined}
    >
      {syncState !== 'synced' && <SyncBadge syncState={syncState} />}
    </PhotoRow>
  );
}

export const SaleDetailLineRow = memo(LineRow);

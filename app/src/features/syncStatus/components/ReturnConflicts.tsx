import { View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getDispatchedQuantity,
  resolveReturnLine,
  type ReturnLine,
} from '@kulis/domain';
import { Text } from '@kulis/app/src/components';
import { getCachedSale } from '@kulis/app/src/features/sales/saleCache';
import { useUserServices } from '@kulis/app/src/services/contexts';
import type { OperationOfType } from '@kulis/app/src/sync/pendingWrite';

/** The return check shows the rest. */
const MAX_SHOWN_LINE_COUNT = 5;

interface ReturnConflictsProps {
  operation: OperationOfType<'saveReturnCheck'>;
  storedLines: ReturnLine[];
}

export function ReturnConflicts({
  operation,
  storedLines,
}: ReturnConflictsProps): ReactElement {
  const { t } = useTranslation(['syncStatus', 'returns']);
  const sale = getCachedSale(useUserServices().queryClient, operation.saleId);
  const hiddenCount = storedLines.length - MAX_SHOWN_LINE_COUNT;

  function describeLine(line: ReturnLine): string {
    return [
      t('conflict.returned', { count: line.returnedQty }),
      line.damagedQty > 0 &&
        t('returns:counts.damaged', { count: line.damagedQty }),
      line.missingQty > 0 &&
        t('returns:counts.missing', { count: line.missingQty }),
      line.condition === null && t('conflict.stillOut'),
      line.note && `“${line.note}”`,
    ]
      .filter(Boolean)
      .join(', ');
  }

  function renderConflict(storedLine: ReturnLine): ReactElement | undefined {
    const { saleLineId, returnedQty, missingQty } = storedLine;
    const saleLine = sale?.lines.find(line => line.id === saleLineId);
    const input = operation.body.lines.find(
      line => line.saleLineId === saleLineId,
    );
    const sentQuantity = saleLine
      ? getDispatchedQuantity(saleLine)
      : returnedQty + missingQty;
    return (
      input && (
        <View key={saleLineId}>
          <Text variant="detailStrong">
            {saleLine?.itemName ?? t('conflict.unknownLine')}
          </Text>
          <Text variant="detail">
            {t('conflict.ownValue', {
              value: describeLine(resolveReturnLine(input, sentQuantity)),
            })}
          </Text>
          <Text variant="detail">
            {t('conflict.storedValue', { value: describeLine(storedLine) })}
          </Text>
        </View>
      )
    );
  }

  return (
    <>
      {storedLines.slice(0, MAX_SHOWN_LINE_COUNT).map(renderConflict)}
      {hiddenCount > 0 && (
        <Text variant="detail" color="secondaryText">
          {t('discard.more', { count: hiddenCount })}
        </Text>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isDepositDue, type SaleState } from '@kulis/domain';
import {
  CheckboxRow,
  ListSection,
  TapGuard,
  useHasJustChanged,
} from '@kulis/app/src/components';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useWriteAction } from '@kulis/app/src/sync/useWriteAction';

/** The tick for a deposit that is due or has been given back. */
export function DepositReturnSection({
  sale,
}: {
  sale: SaleState;
}): ReactElement | null {
  const { depositAmount = null, depositReturnedDate = null } = sale;
  const { t } = useTranslation('salePricing');
  const { formatMoney, formatDate } = useFormatters();
  const today = useToday();
  const submitWrite = useWriteAction();
  const hasJustChanged = useHasJustChanged(String(depositReturnedDate));

  function saveDepositReturn(isReturned: boolean): Promise<boolean> {
    const body = {
      depositReturnedDate: isReturned ? today : null,
      expectedValues: { depositAmount, depositReturnedDate },
    };
    return submitWrite({
      subject: sale.projectName,
      operation: { type: 'saveDepositReturn', saleId: sale.id, body },
    });
  }

  if (!depositAmount || !(depositReturnedDate || isDepositDue(sale))) {
    return null;
  }
  return (
    <TapGuard isActive={hasJustChanged}>
      <ListSection>
        <CheckboxRow
          title={t('depositReturned')}
          subtitle={
            depositReturnedDate
              ? formatDate(depositReturnedDate)
              : t('depositDue')
          }
          value={formatMoney(depositAmount)}
          isChecked={depositReturnedDate !== null}
          onChange={saveDepositReturn}
        />
      </ListSection>
    </TapGuard>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateReceivables, sumMoney, ZERO_MONEY } from '@kulis/domain';
import { Badge, ListRow, ListSection } from '@kulis/app/src/components';
import { useVatLabel } from '@kulis/app/src/features/directory/hooks/useVatLabel';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';

import type { FirmLists } from '../hooks/useFirmLists';

/** Shown instead of a total whose list is not loaded, which must not read as 0. */
const UNKNOWN_TOTAL = '–';

export function FirmTotals({ unpaid, uninvoiced }: FirmLists): ReactElement {
  const { t } = useTranslation(['firmDetail', 'invoices', 'projects']);
  const { formatMoney } = useFormatters();
  const addVatLabel = useVatLabel();
  const { unpaidTotal, overdueTotal } = calculateReceivables(
    unpaid.items,
    useToday(),
  );
  const uninvoicedTotal = sumMoney(
    uninvoiced.items.flatMap(sale => sale.approvedAmount ?? []),
  );
  return (
    <ListSection
      footer={
        unpaid.query.data && unpaid.items.length === 0
          ? t('invoices:form.dueDateHint')
          : undefined
      }
    >
      <ListRow
        isEmphasized
        title={t('invoices:payment.unpaidWithVat')}
        value={unpaid.query.data ? formatMoney(unpaidTotal) : UNKNOWN_TOTAL}
      >
        {overdueTotal !== ZERO_MONEY && (
          <Badge
            tone="red"
            icon="clock-alert-outline"
            label={t('overdue', { amount: formatMoney(overdueTotal) })}
          />
        )}
      </ListRow>
      <ListRow
        title={addVatLabel(t('projects:uninvoiced'))}
        value={
          uninvoiced.query.data ? formatMoney(uninvoicedTotal) : UNKNOWN_TOTAL
        }
      />
    </ListSection>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  countDaysBetween,
  type FollowUpKind,
  type IsoDate,
  isOutstanding,
  isOverdue,
  type SaleState,
  type SaleStatus,
} from '@kulis/domain';
import { Badge } from '@kulis/app/src/components';
import type { Tone } from '@kulis/app/src/theme';

const STATUS_TONES: Record<SaleStatus, Tone> = {
  Draft: 'neutral',
  QuoteSent: 'blue',
  Approved: 'green',
  OnRent: 'amber',
  Returned: 'teal',
  Invoiced: 'violet',
  Cancelled: 'accent',
};

export function StatusBadge({ status }: { status: SaleStatus }): ReactElement {
  const { t } = useTranslation('sales');
  return <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}

/** Tells a follow-up from its parent, which has the same firm and project name. */
export function FollowUpBadge({
  kind,
}: {
  kind: FollowUpKind | null;
}): ReactElement | null {
  const { t } = useTranslation('sales');
  return (
    kind && (
      <Badge
        tone="neutral"
        icon="link-variant"
        label={t(`followUpKind.${kind}`)}
      />
    )
  );
}

/** Marks goods that are overdue, or that are out although the status does not say so. */
export function OutstandingBadge({
  sale,
  today,
  outstandingUnitCount,
}: {
  sale: SaleState;
  today: IsoDate;
  outstandingUnitCount?: number;
}): ReactElement | null {
  const { t } = useTranslation(['sales', 'common']);
  if (sale.returnDueDate && isOverdue(sale, today)) {
    const delay = t('daysLate', {
      count: countDaysBetween(sale.returnDueDate, today),
    });
    const label = outstandingUnitCount
      ? `${delay} · ${t('common:unitCount', { count: outstandingUnitCount })}`
      : delay;
    return <Badge tone="red" icon="clock-alert-outline" label={label} />;
  }
  return isOutstanding(sale) && sale.status !== 'OnRent' ? (
    <Badge tone="amber" icon="truck-outline" label={t('outstanding')} />
  ) : null;
}

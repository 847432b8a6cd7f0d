import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@kulis/app/src/components';

/** Marks a sale or a line of which less left than was approved. */
export function UndispatchedBadge({
  unitCount = 0,
}: {
  unitCount: number | undefined;
}): ReactElement | null {
  const { t } = useTranslation('sales');
  return unitCount > 0 ? (
    <Badge
      tone="amber"
      icon="warehouse"
      label={t('undispatchedCount', { count: unitCount })}
    />
  ) : null;
}

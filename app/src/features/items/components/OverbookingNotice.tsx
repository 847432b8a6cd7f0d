import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@kulis/app/src/components';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { formatNameList } from '@kulis/app/src/utils/nameList';

import { useLineAvailability } from '../hooks/useAvailability';

function SaleOverbookingNotice({
  sale,
}: {
  sale: LocalSale;
}): ReactElement | null {
  const { t } = useTranslation('items');
  const getWarning = useLineAvailability(sale);
  const itemNames = new Set(
    sale.lines
      .filter(line => getWarning(line)?.isOverbooked)
      .map(line => line.itemName),
  );
  return itemNames.size > 0 ? (
    <Notice
      tone="amber"
      icon="calendar-alert"
      message={t('overbookingNotice', {
        itemNames: formatNameList([...itemNames]),
      })}
    />
  ) : null;
}

/** Names the overbooked items, whose lines can be far down the list. Memoised, because it reads every line. */
export const OverbookingNotice = memo(SaleOverbookingNotice);

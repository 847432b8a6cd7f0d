import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { Notice } from '@kulis/app/src/components';
import { useAvailability } from '@kulis/app/src/features/items/hooks/useAvailability';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import type { LineFields } from '@kulis/app/src/features/sales/operations';

import type { LineFormValues } from '../lineForm';

interface LineAvailabilityNoticeProps {
  /** Without the edited line. */
  sale: LocalSale;
  control: Control<LineFormValues, unknown, LineFields>;
}

export function LineAvailabilityNotice({
  sale,
  control,
}: LineAvailabilityNoticeProps): ReactElement | null {
  const [itemName, quantity, isService] = useWatch({
    control,
    name: ['itemName', 'quantity', 'isService'],
  });
  const getWarning = useAvailability(sale, [itemName]);
  // quantity is NaN while its text is not a number.
  const warning = isService ? undefined : getWarning(itemName, quantity || 0);
  return warning ? (
    <Notice
      tone={warning.isOverbooked ? 'red' : 'amber'}
      icon="calendar-alert"
      message={warning.label}
    />
  ) : null;
}

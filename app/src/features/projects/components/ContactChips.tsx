import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaleState } from '@kulis/domain';
import { Chip } from '@kulis/app/src/components';
import { useFirmPhone } from '@kulis/app/src/features/directory/hooks/useFirmPhone';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import {
  type MenuAction,
  useActionMenu,
} from '@kulis/app/src/hooks/useActionMenu';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { useDevice } from '@kulis/app/src/services/contexts';

import { findPhoneNumbers, type PhoneNumber } from '../phoneNumbers';
import { formatReminder } from '../reminder';

/** Offers the numbers in the sale's contact and its firm's phone. Without one it renders nothing. */
export function CallChip({ sale }: { sale: SaleState }): ReactElement | null {
  const { t } = useTranslation(['projects', 'sales']);
  const { dialer } = useDevice();
  const { showError } = useAlerts();
  const showActionMenu = useActionMenu();
  const { contactName, firmId, firmName } = sale;
  const firmPhone = useFirmPhone(firmId);
  const contactNumbers = useMemo(
    () => findPhoneNumbers(contactName ?? ''),
    [contactName],
  );
  const firmNumbers = useMemo(
    () => findPhoneNumbers(firmPhone ?? ''),
    [firmPhone],
  );

  function createAction(
    owner: string,
    { text, number }: PhoneNumber,
  ): MenuAction {
    return {
      label: `${owner}: ${text}`,
      onPress: () => dialer.dialNumber(number).catch(showError),
    };
  }

  const actions = [
    ...contactNumbers.map(number =>
      createAction(t('sales:fields.contactName'), number),
    ),
    ...firmNumbers.map(number => createAction(firmName, number)),
  ];
  if (actions.length === 0) {
    return null;
  }
  return (
    <Chip
      label={t('call')}
      trailingIcon="phone-outline"
      onPress={() => showActionMenu(actions, contactName ?? undefined)}
    />
  );
}

export function ReminderChip({
  openSales,
}: {
  openSales: LocalSale[];
}): ReactElement {
  const { t } = useTranslation(['projects', 'sales']);
  const { shareSheet } = useDevice();
  const { showError } = useAlerts();
  const language = useLanguage();
  const today = useToday();
  return (
    <Chip
      label={t('reminder.share')}
      trailingIcon="message-text-outline"
      onPress={() =>
        shareSheet
          .shareText(formatReminder(openSales, { t, language, today }))
          .catch(showError)
      }
    />
  );
}

import { useTranslation } from 'react-i18next';

import {
  countDaysBetween,
  formatDate,
  formatMonthName,
  getMonth,
  isBookingOverdue,
  type IsoDate,
  sumQuantities,
} from '@kulis/domain';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';

import type { ItemAvailability } from '../localAvailability';

/** A date that is further from today is shown with its year. */
const MAX_SHORT_DATE_DISTANCE_DAYS = 180;

/** Returns a function that words an availability, such as "1 short · 2 out until 25 Jan". */
export function useAvailabilityLabel(
  today: IsoDate,
): (availability: ItemAvailability) => string {
  const { t } = useTranslation('items');
  const language = useLanguage();

  function formatShortDate(date: IsoDate): string {
    return Math.abs(countDaysBetween(today, date)) >
      MAX_SHORT_DATE_DISTANCE_DAYS
      ? formatDate(date, language)
      : `${new Date(date).getUTCDate()}\u00a0${formatMonthName(getMonth(date), language)}`;
  }

  function describeBookings({
    bookings,
    bookedQuantity,
    untilDate,
  }: ItemAvailability): string {
    const isOutstanding = bookings.every(booking => booking.isOutstanding);
    const units = t(isOutstanding ? 'outstandingUnits' : 'bookedUnits', {
      quantity: bookedQuantity,
    });
    const quantity = sumQuantities(
      bookings.filter(booking => isBookingOverdue(booking, today)),
    );
    if (quantity > 0) {
      return t(quantity === bookedQuantity ? 'overdue' : 'partlyOverdue', {
        units,
        quantity,
      });
    }
    return untilDate
      ? t('until', { units, date: formatShortDate(untilDate) })
      : t('undated', { units });
  }

  return availability => {
    const { bookedQuantity, overbookedQuantity, ownedQuantity } = availability;
    const reason =
      bookedQuantity > 0
        ? describeBookings(availability)
        : t('ownedUnits', { quantity: ownedQuantity });
    return overbookedQuantity > 0
      ? t('overbooked', { quantity: overbookedQuantity, reason })
      : reason;
  };
}

import type { IsoDate } from '../common/dates';
import type { Booking } from './bookings';

/** Sorts after every valid date. */
const OPEN_END_DATE = '9999-12-31';

type BookingTerms = Pick<
  Booking,
  'saleId' | 'deliveryDate' | 'returnDueDate' | 'isOutstanding' | 'quantity'
>;

/** Includes both dates: goods that are due on a day may come back after that day's delivery has left. */
interface Period {
  startDate: IsoDate;
  endDate: IsoDate;
}

type BookedPeriod = Period & { booking: Booking };

export interface Availability {
  /** The most units that other sales hold on one day of the requested period. */
  bookedQuantity: number;
  /** The bookings that make up bookedQuantity. */
  bookings: Booking[];
  /** When the last of them is due. Null without bookings, and when one is overdue or has no due date. */
  untilDate: IsoDate | null;
  isOverdue: boolean;
  /** How many of the requested units exceed ownedQuantity on that day; 0 without an ownedQuantity. */
  overbookedQuantity: number;
}

/** request.quantity is all that its sale needs of the item, so it replaces that sale's own bookings. */
export function calculateAvailability(
  stock: { ownedQuantity?: number | null; bookings: Booking[] },
  request: BookingTerms,
  today: IsoDate,
): Availability {
  const { startDate, endDate } = getPeriod(request, today);
  const peakPeriods = selectPeakPeriods(
    stock.bookings
      .filter(booking => booking.saleId !== request.saleId)
      .map(booking => ({ ...getPeriod(booking, today), booking }))
      .filter(
        other => other.startDate <= endDate && other.endDate >= startDate,
      ),
  );
  const bookings = peakPeriods.map(period => period.booking);
  const bookedQuantity = bookings.reduce(
    (sum, booking) => sum + booking.quantity,
    0,
  );
  const lastEndDate = peakPeriods.at(-1)?.endDate ?? OPEN_END_DATE;
  const freeQuantity = Math.max(
    0,
    (stock.ownedQuantity ?? Infinity) - bookedQuantity,
  );
  return {
    bookedQuantity,
    bookings,
    untilDate: lastEndDate === OPEN_END_DATE ? null : lastEndDate,
    isOverdue: bookings.some(booking => isBookingOverdue(booking, today)),
    overbookedQuantity: Math.max(0, request.quantity - freeQuantity),
  };
}

export function isBookingOverdue(
  { isOutstanding, returnDueDate }: BookingTerms,
  today: IsoDate,
): boolean {
  return isOutstanding && returnDueDate !== null && returnDueDate < today;
}

function getPeriod(booking: BookingTerms, today: IsoDate): Period {
  const { deliveryDate, returnDueDate, isOutstanding } = booking;
  const isOpenEnded = !returnDueDate || isBookingOverdue(booking, today);
  return {
    // Goods can be dispatched before their delivery date.
    startDate: isOutstanding && today < deliveryDate ? today : deliveryDate,
    endDate: isOpenEnded ? OPEN_END_DATE : returnDueDate,
  };
}

/** Returns the periods that include the day with the most units, by endDate. Of equal days the last one counts. */
function selectPeakPeriods(periods: BookedPeriod[]): BookedPeriod[] {
  const periodsByEnd = sortPeriods(periods, 'endDate');
  let peak = { date: '', quantity: 0 };
  let quantity = 0;
  let endedCount = 0;
  for (const { startDate, booking } of sortPeriods(periods, 'startDate')) {
    quantity += booking.quantity;
    while (periodsByEnd[endedCount].endDate < startDate) {
      quantity -= periodsByEnd[endedCount].booking.quantity;
      endedCount++;
    }
    if (quantity >= peak.quantity) {
      peak = { date: startDate, quantity };
    }
  }
  return periodsByEnd.filter(
    period => period.startDate <= peak.date && period.endDate >= peak.date,
  );
}

function sortPeriods(
  periods: BookedPeriod[],
  field: keyof Period,
): BookedPeriod[] {
  return [...periods].sort(
    (left, right) => Date.parse(left[field]) - Date.parse(right[field]),
  );
}

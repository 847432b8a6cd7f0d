import fc from 'fast-check';

import { addDays } from '../common/dates';
import { calculateAvailability } from './availability';

const TODAY = '2027-01-10';

function getDate(day) {
  return day === null ? null : addDays('2026-12-31', day);
}

/** The days are those of January. */
function buildBooking(quantity, deliveryDay, dueDay, fields = {}) {
  return {
    saleId: 'other-sale',
    quantity,
    deliveryDate: getDate(deliveryDay),
    returnDueDate: getDate(dueDay),
    isOutstanding: false,
    ...fields,
  };
}

function buildOutstandingBooking(quantity, deliveryDay, dueDay) {
  return buildBooking(quantity, deliveryDay, dueDay, { isOutstanding: true });
}

/** Requests one unit from 20 to 30 January by default. */
function calculateForRequest(
  bookings,
  { ownedQuantity = null, ...request } = {},
) {
  return calculateAvailability(
    { ownedQuantity, bookings },
    buildBooking(1, 20, 30, { saleId: 'own-sale', ...request }),
    TODAY,
  );
}

test('an overlapping rental gives its quantity and due date', () => {
  expect(
    calculateForRequest([buildOutstandingBooking(2, 5, 25)]),
  ).toMatchObject({
    bookedQuantity: 2,
    untilDate: '2027-01-25',
    isOverdue: false,
  });
});

test.each([
  ['due the day before delivery', 0, buildBooking(2, 12, 19)],
  ['due on the day of delivery', 2, buildBooking(2, 12, 20)],
  ['delivered on the due date', 2, buildBooking(2, 30, 31)],
  ['delivered after the due date', 0, buildBooking(2, 31, 31)],
  ['without a due date', 2, buildBooking(2, 12, null)],
  ['that is out and due today', 0, buildOutstandingBooking(2, 5, 10)],
])('a booking %s holds %i units', (_description, expectedQuantity, booking) => {
  expect(calculateForRequest([booking]).bookedQuantity).toBe(expectedQuantity);
});

test('overdue goods count as out, with no date', () => {
  expect(calculateForRequest([buildOutstandingBooking(2, 1, 9)])).toMatchObject(
    {
      bookedQuantity: 2,
      untilDate: null,
      isOverdue: true,
    },
  );
});

test('goods that were dispatched early are out from today', () => {
  expect(
    calculateForRequest([buildOutstandingBooking(2, 31, 35)]).bookedQuantity,
  ).toBe(2);
});

test('a request without a due date meets every later booking', () => {
  const availability = calculateForRequest([buildBooking(2, 200, 210)], {
    returnDueDate: null,
  });

  expect(availability.bookedQuantity).toBe(2);
});

test('bookings that follow each other count by their peak', () => {
  const bookings = [buildBooking(5, 18, 22), buildBooking(3, 23, 28)];

  expect(calculateForRequest(bookings)).toMatchObject({
    bookedQuantity: 5,
    untilDate: '2027-01-22',
    bookings: [bookings[0]],
  });
});

test('simultaneous bookings add up until the last is due', () => {
  expect(
    calculateForRequest([buildBooking(3, 22, 28), buildBooking(5, 18, 22)]),
  ).toMatchObject({ bookedQuantity: 8, untilDate: '2027-01-28' });
});

test("the sale's own booking is not counted against it", () => {
  const ownBooking = buildBooking(1, 20, 30, { saleId: 'own-sale' });

  expect(calculateForRequest([ownBooking], { ownedQuantity: 1 })).toMatchObject(
    {
      bookedQuantity: 0,
      overbookedQuantity: 0,
    },
  );
});

test.each([
  [null, 0],
  [7, 0],
  [6, 1],
  [0, 3],
])(
  'with 4 booked and ownedQuantity %s, a request for 3 overbooks %i',
  (ownedQuantity, expectedQuantity) => {
    const availability = calculateForRequest([buildBooking(4, 18, 22)], {
      ownedQuantity,
      quantity: 3,
    });

    expect(availability.overbookedQuantity).toBe(expectedQuantity);
  },
);

test('bookedQuantity equals the highest daily count', () => {
  const entryArbitrary = fc.record({
    quantity: fc.integer({ min: 1, max: 9 }),
    firstDay: fc.integer({ min: 10, max: 35 }),
    dayCount: fc.nat(12),
  });
  const requestedDays = Array.from({ length: 11 }, (_, index) => 20 + index);

  fc.assert(
    fc.property(fc.array(entryArbitrary), entries => {
      const dailyCounts = requestedDays.map(day =>
        entries
          .filter(entry => day >= entry.firstDay)
          .filter(entry => day <= entry.firstDay + entry.dayCount)
          .reduce((sum, entry) => sum + entry.quantity, 0),
      );
      const bookings = entries.map(({ quantity, firstDay, dayCount }) =>
        buildBooking(quantity, firstDay, firstDay + dayCount),
      );

      expect(calculateForRequest(bookings).bookedQuantity).toBe(
        Math.max(...dailyCounts),
      );
    }),
    { seed: 20270110 },
  );
});

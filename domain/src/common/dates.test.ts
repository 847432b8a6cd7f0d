import {
  addDays,
  addMonths,
  countDaysBetween,
  countRentalDays,
  formatDate,
  formatMonth,
  formatTimestamp,
  getBusinessDate,
  getMonth,
} from './dates';

test.each([
  ['2027-01-31T20:59:59Z', 'Europe/Istanbul', '2027-01-31'],
  ['2027-01-31T21:30:00Z', 'Europe/Istanbul', '2027-02-01'],
  ['2027-01-31T21:30:00Z', 'UTC', '2027-01-31'],
])('at %s the date in %s is %s', (timestamp, timeZone, expectedDate) => {
  expect(getBusinessDate(new Date(timestamp), timeZone)).toBe(expectedDate);
});

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
])('%s plus %i day(s) is %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test('days are counted whole across a change to daylight saving time', () => {
  expect(countDaysBetween('2027-03-01', '2027-04-01')).toBe(31);
});

test('the first day of a month belongs to that month', () => {
  expect(getMonth('2027-02-01')).toBe('2027-02');
});

test.each([
  ['2027-12', 1, '2028-01'],
  ['2027-01', -1, '2026-12'],
])('%s plus %i month(s) is %s', (month, monthCount, expectedMonth) => {
  expect(addMonths(month, monthCount)).toBe(expectedMonth);
});

test.each([
  ['en', '1 Feb 2027'],
  ['tr', '1 Şub 2027'],
])('a date is formatted in %s as %s', (language, expectedText) => {
  expect(formatDate('2027-02-01', language)).toBe(expectedText);
});

test.each([
  ['en', 'February 2027'],
  ['tr', 'Şubat 2027'],
])('a month is formatted in %s as %s', (language, expectedText) => {
  expect(formatMonth('2027-02', language)).toBe(expectedText);
});

test('a timestamp is formatted in the given time zone', () => {
  expect(formatTimestamp('2027-01-31T21:30:00Z', 'en', 'Europe/Istanbul')).toBe(
    '1 Feb 2027, 00:30',
  );
});

test.each([
  ['2027-03-02', 4],
  ['2027-02-27', 1],
  ['2027-02-26', 1],
  [null, null],
])('a rental from 2027-02-26 to %s has %s days', (returnDueDate, dayCount) => {
  expect(countRentalDays({ deliveryDate: '2027-02-26', returnDueDate })).toBe(
    dayCount,
  );
});

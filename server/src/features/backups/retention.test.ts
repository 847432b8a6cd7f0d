import { listExpiredSnapshots } from './retention';

const DAY_MS = 24 * 60 * 60 * 1000;

function listNightlyNames(lastDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    new Date(Date.parse(lastDate) - index * DAY_MS)
      .toISOString()
      .replaceAll(':', '-'),
  );
}

test('the fifteenth day of a month expires the first', () => {
  expect(listExpiredSnapshots(listNightlyNames('2027-03-15', 15))).toEqual([
    '2027-03-01T00-00-00.000Z',
  ]);
});

test('the last snapshot of each of twelve months is kept', () => {
  const names = listNightlyNames('2027-03-15', 400);

  const expiredNames = listExpiredSnapshots(names);

  const keptDates = names
    .filter(name => !expiredNames.includes(name))
    .map(name => name.slice(0, 10));
  expect(keptDates.slice(14)).toEqual([
    '2027-02-28',
    '2027-01-31',
    '2026-12-31',
    '2026-11-30',
    '2026-10-31',
    '2026-09-30',
    '2026-08-31',
    '2026-07-31',
    '2026-06-30',
    '2026-05-31',
    '2026-04-30',
  ]);
});

test('many snapshots of one day expire nothing', () => {
  const names = Array.from(
    { length: 40 },
    (_, index) => `2027-03-15T10-${59 - index}-00.000Z`,
  );

  expect(listExpiredSnapshots([...names, '2027-03-14T00-00-00.000Z'])).toEqual(
    [],
  );
});

test('a snapshot after a pause of years expires nothing', () => {
  const names = [
    '2030-01-01T00-00-00.000Z',
    ...listNightlyNames('2027-03-15', 5),
  ];

  expect(listExpiredSnapshots(names)).toEqual([]);
});

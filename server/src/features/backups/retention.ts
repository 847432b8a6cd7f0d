const RETAINED_DAY_COUNT = 14;
const RETAINED_MONTH_COUNT = 12;

/**
 * Keeps every snapshot of the latest days and the last one of each of the latest months. Only days and months
 * with a snapshot count, so a pause or a wrong clock expires nothing. snapshotNames is sorted newest first.
 */
export function listExpiredSnapshots(snapshotNames: string[]): string[] {
  const retainedDays = [...new Set(snapshotNames.map(getDay))].slice(
    0,
    RETAINED_DAY_COUNT,
  );
  const monthlyNames = [...new Set(snapshotNames.map(getMonth))]
    .slice(0, RETAINED_MONTH_COUNT)
    .map(month => snapshotNames.find(name => name.startsWith(month)));
  return snapshotNames.filter(
    name =>
      !retainedDays.includes(getDay(name)) && !monthlyNames.includes(name),
  );
}

function getDay(snapshotName: string): string {
  return snapshotName.slice(0, 'YYYY-MM-DD'.length);
}

function getMonth(snapshotName: string): string {
  return snapshotName.slice(0, 'YYYY-MM'.length);
}

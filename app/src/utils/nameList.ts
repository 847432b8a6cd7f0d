const MAX_LISTED_NAME_COUNT = 10;

/** Returns a text such as "Kaftan, Turban", which ends in "+3" when it omits three names. */
export function formatNameList(names: string[]): string {
  const text = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const omittedCount = names.length - MAX_LISTED_NAME_COUNT;
  return omittedCount > 0 ? `${text} +${omittedCount}` : text;
}

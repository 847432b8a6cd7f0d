/** Returns the fields of newValues that differ from oldValues. null and undefined count as equal. */
export function pickChangedFields<Values extends object>(
  oldValues: object,
  newValues: Values,
): Partial<Values> {
  const oldEntries = new Map(Object.entries(oldValues));
  const changedEntries = Object.entries(newValues).filter(
    ([field, value]) =>
      JSON.stringify(value ?? null) !==
      JSON.stringify(oldEntries.get(field) ?? null),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}

export function hasFields(values: object): boolean {
  return Object.keys(values).length > 0;
}

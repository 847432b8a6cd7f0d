/** Adds a query parameter and returns its placeholder. */
export type ValueBinder = (value: unknown) => string;

/** The binder appends to values. */
export function createValueBinder(values: unknown[]): ValueBinder {
  return value => `$${values.push(value)}`;
}

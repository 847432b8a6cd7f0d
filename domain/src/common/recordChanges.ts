import { z } from 'zod';

import { RequestError } from './requestError';

const recordValueSchema = z.union([
  z.string(),
  z.number(),
  z.boolean(),
  z.null(),
]);

/** The values that a write's author saw, by field. They are compared as they are, without normalisation. */
export const expectedValuesSchema = z
  .record(z.string(), recordValueSchema)
  .optional();

export type RecordValue = z.output<typeof recordValueSchema>;
export type RecordValues = Record<string, RecordValue>;

/** The query of a deletion, whose expectedValues is JSON text. */
export const deletionQuerySchema = z.object({
  expectedValues: z
    .string()
    .transform(parseJson)
    .pipe(expectedValuesSchema)
    .optional(),
});

function parseJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('invalid');
    return z.NEVER;
  }
}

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

/** Leaves out the fields that record lacks. */
export function pickFields(
  record: object,
  fields: readonly string[],
): RecordValues {
  return Object.fromEntries(
    Object.entries(record).filter(([field]) => fields.includes(field)),
  );
}

/** Rejects a write whose author saw other values than record has. An undefined expectation is not checked. */
export function assertExpectedValues(
  record: object,
  expectedValues: Partial<RecordValues> = {},
): void {
  const checkedFields = Object.keys(expectedValues).filter(
    field => expectedValues[field] !== undefined,
  );
  const currentValues = pickChangedFields(
    expectedValues,
    pickFields(record, checkedFields),
  ) as RecordValues;
  if (hasFields(currentValues)) {
    throw new RequestError(
      'record_changed',
      `The stored value differs from the expected one for ${Object.keys(currentValues).join(', ')}`,
      { currentValues },
    );
  }
}

/** Applies the body of a PATCH. Only a field that it would change can conflict. Returns record itself when none does change. */
export function applyRecordChanges<Item extends object>(
  record: Item,
  { expectedValues = {}, ...values }: { expectedValues?: RecordValues },
): Item {
  const changes = pickChangedFields(record, values);
  assertExpectedValues(
    record,
    pickFields(expectedValues, Object.keys(changes)),
  );
  return hasFields(changes) ? { ...record, ...changes } : record;
}

/** Returns the body of the PATCH that gives baseRecord these values; null when it has them. */
export function buildRecordChanges<Values extends object>(
  baseRecord: object,
  values: Values,
): (Partial<Values> & { expectedValues: RecordValues }) | null {
  const changes = pickChangedFields(baseRecord, values);
  return hasFields(changes)
    ? {
        ...changes,
        expectedValues: pickFields(baseRecord, Object.keys(changes)),
      }
    : null;
}

import { z } from 'zod';

import {
  buildReturnPhotos,
  type FieldErrors,
  listReturnPhotoKeys,
  optionalNoteSchema,
  resolveReturnLine,
  RETURN_CONDITIONS,
  type ReturnCondition,
  type ReturnLine,
  type SaleLine,
  validateReturnLine,
} from '@kulis/domain';

/** outstanding resets a line that was checked by mistake. */
export const FORM_CONDITIONS = [...RETURN_CONDITIONS, 'outstanding'] as const;
/** In the order of FORM_CONDITIONS, so that each option is on the same side in both fields. */
export const REMAINDER_STATES = ['missing', 'outstanding'] as const;

// Text that is not a number gives NaN, which is rejected later and only while its field is shown.
const countSchema = z.number().catch(NaN);

const valuesSchema = z.object({
  condition: z.enum(FORM_CONDITIONS),
  returnedQty: countSchema,
  damagedQty: countSchema,
  /** What became of the units that did not come back; null until the user answers. */
  remainder: z.enum(REMAINDER_STATES).nullable(),
  note: optionalNoteSchema,
  photoKeys: z.array(z.string()),
});

export type ReturnLineValues = z.input<typeof valuesSchema>;

/**
 * The values of hidden fields are those that they should show when they appear. A form draft of release 1.0.0 has
 * photoKey in draftValues, which replaces the line's first photo.
 */
export function getReturnLineValues(
  saleLine: SaleLine,
  line: ReturnLine | null,
  draftValues?: { photoKey?: string | null },
): ReturnLineValues {
  return {
    condition: line ? getFormCondition(line) : 'ok',
    returnedQty: line?.returnedQty || saleLine.quantity,
    damagedQty: line?.damagedQty || 1,
    remainder: getRemainder(line),
    note: line?.note ?? '',
    photoKeys: listReturnPhotoKeys({ ...line, ...draftValues }),
  };
}

function getFormCondition(line: ReturnLine): ReturnLineValues['condition'] {
  if (line.returnedQty === 0) {
    return line.condition ?? 'outstanding';
  }
  return line.damagedQty > 0 ? 'damaged' : 'ok';
}

export function hasReturnedUnits(
  condition: ReturnLineValues['condition'],
): boolean {
  return condition === 'ok' || condition === 'damaged';
}

function getRemainder(line: ReturnLine | null): ReturnLineValues['remainder'] {
  if (line?.condition === null) {
    return 'outstanding';
  }
  return line?.missingQty ? 'missing' : null;
}

export function createReturnLineSchema(
  saleLine: SaleLine,
): z.ZodType<ReturnLine, ReturnLineValues> {
  return valuesSchema.transform((values, context) => {
    const fieldErrors = {
      ...validateCounts(values, saleLine),
      ...validateRemainder(values, saleLine),
    };
    for (const [field, message] of Object.entries(fieldErrors)) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
    return toReturnLine(values, saleLine);
  });
}

/** Does not validate `values`. */
export function toReturnLine(
  values: ReturnLineValues,
  saleLine: SaleLine,
): ReturnLine {
  return createLine(values, saleLine, getStoredCondition(values, saleLine));
}

/** Returns the number of units that the form must ask about. */
export function getRemainderQty(
  {
    condition,
    returnedQty,
  }: Pick<ReturnLineValues, 'condition' | 'returnedQty'>,
  { quantity }: SaleLine,
): number {
  return hasReturnedUnits(condition) && returnedQty < quantity
    ? quantity - returnedQty
    : 0;
}

export function appendPhrase(
  note: string | null | undefined,
  phrase: string,
): string {
  const text = note?.replace(/[\s,]+$/, '');
  return text ? `${text}, ${phrase}` : phrase;
}

function getStoredCondition(
  values: ReturnLineValues,
  saleLine: SaleLine,
): ReturnCondition | null {
  if (
    values.condition === 'outstanding' ||
    (getRemainderQty(values, saleLine) > 0 &&
      values.remainder === 'outstanding')
  ) {
    return null;
  }
  return values.returnedQty === 0 ? 'missing' : values.condition;
}

function createLine(
  values: ReturnLineValues,
  saleLine: SaleLine,
  condition: ReturnCondition | null,
): ReturnLine {
  const damagedQty = values.condition === 'damaged' ? values.damagedQty : 0;
  return resolveReturnLine(
    {
      ...buildReturnPhotos(values.photoKeys),
      note: values.note,
      saleLineId: saleLine.id,
      returnedQty: hasReturnedUnits(values.condition) ? values.returnedQty : 0,
      damagedQty,
      condition,
      expectedVersion: 0,
    },
    saleLine.quantity,
  );
}

function validateCounts(
  values: ReturnLineValues,
  saleLine: SaleLine,
): FieldErrors {
  // With ok, a count of 0 is valid: the remainder then decides the condition.
  const line = createLine(
    values,
    saleLine,
    values.condition === 'damaged' ? 'damaged' : null,
  );
  const invalidField = (['returnedQty', 'damagedQty'] as const).find(
    field => !Number.isInteger(line[field]),
  );
  return invalidField
    ? { [invalidField]: 'invalid' }
    : validateReturnLine(line, saleLine.quantity);
}

function validateRemainder(
  values: ReturnLineValues,
  saleLine: SaleLine,
): FieldErrors {
  return getRemainderQty(values, saleLine) > 0 && values.remainder === null
    ? { remainder: 'required' }
    : {};
}

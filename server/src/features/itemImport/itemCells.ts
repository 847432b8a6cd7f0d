import { z } from 'zod';

import {
  FIELD_ERROR_DESCRIPTIONS,
  foldName,
  type Money,
  nameSchema,
  ownedQuantitySchema,
  parseTypedAmount,
  roundMoney,
  unitPriceSchema,
  ZERO_MONEY,
} from '@kulis/domain';

import { CellError, type CellValues } from '../imports/importer';
import type { ItemColumn } from './itemHeadings';

/** Matched against foldName's result. */
const UNIT_SUFFIX =
  / ?(adet|ad|tane|çift|takim|set|sets|pairs?|pcs?|pieces?)\.?$/;

/** A null value leaves the stored one as it is. */
export const itemRowSchema = z.object({
  itemName: nameSchema,
  listPrice: unitPriceSchema.nullable(),
  ownedQuantity: ownedQuantitySchema.nullable(),
  replacementValue: unitPriceSchema.nullable(),
});
export type ItemRow = z.output<typeof itemRowSchema>;

export function convertItemCells(values: CellValues<ItemColumn>): unknown {
  // A column headed "Item" often holds row numbers or codes.
  if (typeof values.itemName === 'number') {
    throw new CellError(
      'itemName',
      'is a number; format the cell as text if it is a name, or change the heading of this column',
    );
  }
  return {
    itemName: values.itemName,
    listPrice: convertAmount(values, 'listPrice'),
    ownedQuantity: convertQuantity(values.ownedQuantity),
    replacementValue: convertAmount(values, 'replacementValue'),
  };
}

/** Lists hold 0 for "not priced". Text is read as in the Turkish app, so "1.250" is 1250 and "1,250" is rejected. */
function convertAmount(
  values: CellValues<ItemColumn>,
  field: ItemColumn,
): Money | null {
  const value = values[field] ?? 0;
  const amount =
    typeof value === 'number' ? roundMoney(value) : parseAmount(value, field);
  return amount === ZERO_MONEY ? null : amount;
}

function parseAmount(text: string, field: ItemColumn): Money {
  const result = parseTypedAmount(text, 'tr');
  if (result.isValid) {
    return result.amount;
  }
  const cause =
    result.errorCode === 'invalid_amount'
      ? 'is not an amount in lira'
      : FIELD_ERROR_DESCRIPTIONS[result.errorCode];
  throw new CellError(field, `${cause}; write it like 1.250,00`);
}

/** Returns NaN for text that is not a number, which the schema rejects. */
function convertQuantity(value: string | number | undefined): number | null {
  if (typeof value !== 'string') {
    return value ?? null;
  }
  const digits = foldName(value).replace(UNIT_SUFFIX, '');
  const result = parseTypedAmount(digits, 'tr');
  return result.isValid && /^[\d., ]+$/.test(digits)
    ? Number(result.amount)
    : NaN;
}

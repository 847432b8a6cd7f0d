import { str as calculateCrc32 } from 'crc-32';

import {
  assertExpectedValues,
  type RecordValues,
} from '../common/recordChanges';
import { RequestError } from '../common/requestError';
import { foldName } from '../common/text';
import { saleFieldsSchema } from './saleInputs';
import { saleLineFieldsSchema } from './saleLines';
import type { SaleDetail, SaleState } from './sales';
import { canDeleteSale } from './saleStatus';

type DeletedContent = SaleState &
  Pick<SaleDetail, 'lines' | 'notes' | 'signatures'>;

const HEADER_FIELDS = saleFieldsSchema
  .keyof()
  .exclude(['firmId', 'newFirmName', 'warehouseId']).options;
const LINE_FIELDS = saleLineFieldsSchema.keyof().options;

/** Returns what the author of a deletion must have seen, since it erases the lines, quote files and history. */
export function getDeletionValues(sale: DeletedContent): RecordValues {
  return {
    lineCount: sale.lineCount,
    quoteTotal: sale.quoteTotal,
    isQuoteSent: Boolean(sale.quoteSentAt),
    contentChecksum: calculateContentChecksum(sale),
  };
}

export function assertSaleDeletable(
  sale: DeletedContent,
  expectedValues: Partial<RecordValues> | undefined,
): void {
  if (!canDeleteSale(sale.status)) {
    throw new RequestError(
      'invalid_status',
      `Only a Draft sale can be deleted; status is ${sale.status}`,
    );
  }
  if (sale.signatures) {
    throw new RequestError(
      'invalid_status',
      `Sale ${sale.id} has a signature, so it can only be cancelled`,
    );
  }
  assertExpectedValues(getDeletionValues(sale), expectedValues);
}

/** Covers every entered value. It takes names for ids, because a phone does not know the id of a firm that it adds. */
function calculateContentChecksum(sale: DeletedContent): number {
  return calculateCrc32(
    JSON.stringify([
      [sale.firmName, sale.warehouseName].map(foldName),
      HEADER_FIELDS.map(field => sale[field]),
      // An absent isService, as release 1.0.0 cached it, equals false.
      sale.lines.map(line => LINE_FIELDS.map(field => line[field] || null)),
      ...(sale.notes ?? []).map(note => note.id).sort(),
    ]),
  );
}

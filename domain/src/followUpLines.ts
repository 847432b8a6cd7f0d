import type { Language } from './language';
import { MAX_NAME_LENGTH } from './limits';
import { ZERO_MONEY } from './money';
import { summarizeReturnCheck } from './returnSummary';
import type { SaleLine, SaleLineInput } from './saleLines';
import type { FollowUpKind, SaleDetail } from './sales';

type ParentSale = Pick<SaleDetail, 'lines' | 'returnCheck'>;

const CHARGE_SUFFIXES: Record<Language, { damaged: string; missing: string }> =
  {
    en: { damaged: ' (damaged)', missing: ' (missing)' },
    tr: { damaged: ' (hasarlı)', missing: ' (kayıp)' },
  };

/** Returns the first lines of a follow-up of `sale`, without ids. language is that of a charge's item names. */
export function buildFollowUpLines(
  sale: ParentSale,
  kind: FollowUpKind,
  language: Language,
): SaleLineInput[] {
  switch (kind) {
    case 'RentAgain':
      return sale.lines.map(copyLine);
    case 'AddItems':
      return [];
    case 'DamageCharge':
      return buildChargeLines(sale, language);
  }
}

function copyLine({
  itemName,
  quantity,
  unitPrice,
  photoKey,
}: SaleLine): SaleLineInput {
  return { itemName, quantity, unitPrice, photoKey };
}

/** A repair and a replacement have different prices, so a sale line with both gives two lines. */
function buildChargeLines(
  sale: ParentSale,
  language: Language,
): SaleLineInput[] {
  const suffixes = CHARGE_SUFFIXES[language];
  const { damaged, missing } = summarizeReturnCheck(
    sale.lines,
    sale.returnCheck?.lines ?? [],
  );
  return [
    ...damaged.lines.map(({ saleLine, returnLine, damagedQty }) => ({
      itemName: appendSuffix(saleLine.itemName, suffixes.damaged),
      quantity: damagedQty,
      unitPrice: ZERO_MONEY,
      photoKey: returnLine?.photoKey ?? saleLine.photoKey,
    })),
    ...missing.lines.map(({ saleLine, missingQty }) => ({
      itemName: appendSuffix(saleLine.itemName, suffixes.missing),
      quantity: missingQty,
      unitPrice: ZERO_MONEY,
      photoKey: saleLine.photoKey,
    })),
  ];
}

/** Truncates itemName so that the result has at most MAX_NAME_LENGTH code points. */
function appendSuffix(itemName: string, suffix: string): string {
  const codePoints = Array.from(itemName);
  const maxLength = MAX_NAME_LENGTH - suffix.length;
  if (codePoints.length <= maxLength) {
    return itemName + suffix;
  }
  return `${codePoints.slice(0, maxLength - 1).join('')}…${suffix}`;
}

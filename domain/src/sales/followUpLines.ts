import { type Language, LANGUAGES } from '../common/language';
import { MAX_NAME_LENGTH } from '../common/limits';
import { ZERO_MONEY } from '../common/money';
import { summarizeReturnCheck } from '../returns/returnSummary';
import type { SaleLine, SaleLineInput } from './saleLines';
import type { FollowUpKind, SaleDetail } from './sales';

type ParentSale = Pick<SaleDetail, 'lines' | 'returnCheck'>;
type ChargedLine = Pick<SaleLine, 'itemName' | 'quantity' | 'photoKey'>;

/** The damaged or the missing units of one sale line. */
interface Loss extends ChargedLine {
  condition: 'damaged' | 'missing';
}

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
  chargedLines: ChargedLine[] = [],
): SaleLineInput[] {
  switch (kind) {
    case 'RentAgain':
      return sale.lines.map(copyLine);
    case 'AddItems':
      return [];
    case 'DamageCharge':
      return buildChargeLines(sale, language, chargedLines);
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

/** Returns the damaged and missing units of `sale` that chargedLines, the lines of its earlier charges, do not cover. */
export function buildChargeLines(
  sale: ParentSale,
  language: Language,
  chargedLines: ChargedLine[],
): SaleLineInput[] {
  const losses = listLosses(sale);
  for (const chargedLine of chargedLines) {
    let unmatchedQty = chargedLine.quantity;
    for (const loss of findChargedLosses(losses, chargedLine)) {
      const matchedQty = Math.min(unmatchedQty, loss.quantity);
      loss.quantity -= matchedQty;
      unmatchedQty -= matchedQty;
    }
  }
  return losses
    .filter(loss => loss.quantity > 0)
    .map(loss => ({
      itemName: getChargeName(loss, language),
      quantity: loss.quantity,
      unitPrice: ZERO_MONEY,
      photoKey: loss.photoKey,
    }));
}

/** A repair and a replacement have different prices, so a sale line with both gives two losses. */
function listLosses(sale: ParentSale): Loss[] {
  const { damaged, missing } = summarizeReturnCheck(
    sale.lines,
    sale.returnCheck?.lines ?? [],
  );
  return [
    ...damaged.lines.map(({ saleLine, returnLine, damagedQty }): Loss => ({
      condition: 'damaged',
      itemName: saleLine.itemName,
      quantity: damagedQty,
      photoKey: returnLine?.photoKey ?? saleLine.photoKey,
    })),
    ...missing.lines.map(({ saleLine, missingQty }): Loss => ({
      condition: 'missing',
      itemName: saleLine.itemName,
      quantity: missingQty,
      photoKey: saleLine.photoKey,
    })),
  ];
}

/** A charged line has no reference to its sale line. Two items can share a name, and a renamed line keeps its photo. */
function findChargedLosses(
  losses: Loss[],
  { itemName, photoKey }: ChargedLine,
): Loss[] {
  const hasSameName = (loss: Loss): boolean =>
    LANGUAGES.some(language => getChargeName(loss, language) === itemName);
  const hasSamePhoto = (loss: Loss): boolean =>
    photoKey !== null && loss.photoKey === photoKey;

  const nameMatches = losses.filter(hasSameName);
  return nameMatches.length > 0
    ? [...nameMatches.filter(hasSamePhoto), ...nameMatches]
    : losses.filter(hasSamePhoto);
}

function getChargeName(
  { itemName, condition }: Loss,
  language: Language,
): string {
  return appendSuffix(itemName, CHARGE_SUFFIXES[language][condition]);
}

function appendSuffix(itemName: string, suffix: string): string {
  const codePoints = Array.from(itemName);
  const maxLength = MAX_NAME_LENGTH - suffix.length;
  if (codePoints.length <= maxLength) {
    return itemName + suffix;
  }
  return `${codePoints.slice(0, maxLength - 1).join('')}…${suffix}`;
}

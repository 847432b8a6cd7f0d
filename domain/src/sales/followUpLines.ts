import { type Language, LANGUAGES } from '../common/language';
import { MAX_NAME_LENGTH } from '../common/limits';
import { ZERO_MONEY } from '../common/money';
import { foldName } from '../common/text';
import {
  ChargeBalance,
  type ChargeLine,
  type ChargeLink,
  type Rental,
} from '../returns/charges';
import {
  CHARGED_CONDITIONS,
  type ChargedCondition,
  getEnteredLineFields,
  type SaleLineInput,
} from './saleLines';
import type { FollowUpKind } from './sales';

/** The damaged or the missing units of one line of a rental, whether or not it has any. */
interface Loss extends ChargeLink {
  itemName: string;
  photoKey: string | null;
}

const CHARGE_SUFFIXES: Record<Language, Record<ChargedCondition, string>> = {
  en: { damaged: ' (damaged)', missing: ' (missing)' },
  tr: { damaged: ' (hasarlı)', missing: ' (kayıp)' },
};

/** Returns the first lines of a follow-up of `sale`, without ids. language is that of a charge's item names. */
export function buildFollowUpLines(
  sale: Rental,
  kind: FollowUpKind,
  language: Language,
  chargedLines: ChargeLine[] = [],
): SaleLineInput[] {
  switch (kind) {
    case 'RentAgain':
    case 'Postponement':
      return sale.lines.map(getEnteredLineFields);
    case 'AddItems':
    case 'Extension':
      return [];
    case 'DamageCharge':
      return buildChargeLines(sale, language, chargedLines);
  }
}

/** Returns the damaged and missing units of `sale` that chargedLines, the lines of its earlier charges, do not cover. */
export function buildChargeLines(
  sale: Rental,
  language: Language,
  chargedLines: ChargeLine[],
): SaleLineInput[] {
  const balance = new ChargeBalance(sale, chargedLines);
  const replacementValues = new Map(
    sale.lines.map(line => [line.id, line.replacementValue]),
  );
  return listLosses(sale)
    .filter(loss => balance.getUnchargedQty(loss) > 0)
    .map(loss => ({
      ...loss,
      itemName: getChargeName(loss, language),
      quantity: balance.getUnchargedQty(loss),
      // The cost of a repair depends on the damage, so the user enters it.
      unitPrice:
        loss.chargedCondition === 'missing'
          ? (replacementValues.get(loss.chargedSaleLineId) ?? ZERO_MONEY)
          : ZERO_MONEY,
    }));
}

/**
 * Links each of newLines that omits chargedSaleLineId but has a name that buildChargeLines gives, such as
 * "Clock (missing)": a line that was typed, or stored by release 1.0.0.
 */
export function linkChargeLines<Line extends SaleLineInput>(
  sale: Rental,
  chargedLines: ChargeLine[],
  newLines: Line[],
): Line[] {
  if (newLines.every(line => line.chargedSaleLineId !== undefined)) {
    return newLines;
  }
  const balance = new ChargeBalance(sale, [...chargedLines, ...newLines]);
  const lossesByName = indexLossesByName(sale);
  return newLines.map(line => {
    const losses = lossesByName.get(foldName(line.itemName));
    if (line.chargedSaleLineId !== undefined || !losses) {
      return line;
    }
    const { chargedSaleLineId, chargedCondition } = selectLoss(
      losses,
      line,
      balance,
    );
    const linkedLine = { ...line, chargedSaleLineId, chargedCondition };
    balance.addChargeLine(linkedLine);
    return linkedLine;
  });
}

/** The keys are the folded charge names in every language. */
function indexLossesByName(sale: Rental): Map<string, Loss[]> {
  const lossesByName = new Map<string, Loss[]>();
  for (const loss of listLosses(sale)) {
    for (const language of LANGUAGES) {
      const name = foldName(getChargeName(loss, language));
      lossesByName.set(name, [...(lossesByName.get(name) ?? []), loss]);
    }
  }
  return lossesByName;
}

/** Chooses between items of one name: the smallest loss that covers the line, preferably with its photo. */
function selectLoss(
  losses: Loss[],
  { quantity, photoKey }: SaleLineInput,
  balance: ChargeBalance,
): Loss {
  const coveringLosses = losses
    .filter(loss => balance.getUnchargedQty(loss) >= quantity)
    .sort(
      (left, right) =>
        balance.getUnchargedQty(left) - balance.getUnchargedQty(right),
    );
  return (
    coveringLosses.find(loss => loss.photoKey === photoKey) ??
    coveringLosses[0] ??
    losses[0]
  );
}

function listLosses({ lines, returnCheck }: Rental): Loss[] {
  const returnPhotoKeys = new Map(
    returnCheck?.lines.map(line => [line.saleLineId, line.photoKey]),
  );
  return CHARGED_CONDITIONS.flatMap(chargedCondition =>
    lines.map(({ id, itemName, photoKey }) => ({
      chargedSaleLineId: id,
      chargedCondition,
      itemName,
      photoKey:
        chargedCondition === 'damaged'
          ? (returnPhotoKeys.get(id) ?? photoKey)
          : photoKey,
    })),
  );
}

/** Returns the line's name with the suffix that buildChargeLines gives it in `language`. Any other name stays as it is. */
export function translateChargeName(
  {
    itemName,
    chargedCondition,
  }: Pick<SaleLineInput, 'itemName' | 'chargedCondition'>,
  language: Language,
): string {
  if (!chargedCondition) {
    return itemName;
  }
  const oldSuffix = Object.values(CHARGE_SUFFIXES)
    .map(suffixes => suffixes[chargedCondition])
    .find(suffix => itemName.endsWith(suffix));
  return oldSuffix
    ? itemName.slice(0, -oldSuffix.length) +
        CHARGE_SUFFIXES[language][chargedCondition]
    : itemName;
}

function getChargeName(
  { itemName, chargedCondition }: Loss,
  language: Language,
): string {
  return appendSuffix(itemName, CHARGE_SUFFIXES[language][chargedCondition]);
}

function appendSuffix(itemName: string, suffix: string): string {
  const codePoints = Array.from(itemName);
  const maxLength = MAX_NAME_LENGTH - suffix.length;
  if (codePoints.length <= maxLength) {
    return itemName + suffix;
  }
  return `${codePoints.slice(0, maxLength - 1).join('')}…${suffix}`;
}

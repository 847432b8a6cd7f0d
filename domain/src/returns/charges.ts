import {
  calculateQuoteTotal,
  compareMoney,
  type Money,
  type PricedLine,
  subtractMoney,
} from '../common/money';
import { RequestError } from '../common/requestError';
import type { ChargedCondition, SaleLine } from '../sales/saleLines';
import type { SaleDetail } from '../sales/sales';
import { canEditLines, isDamageCharge } from '../sales/saleStatus';
import type { ReturnCheck } from './returns';

/** The sale whose goods a charge bills. */
export type Rental = Pick<SaleDetail, 'lines'> & {
  returnCheck: Pick<ReturnCheck, 'lines'> | null;
};

export interface ChargeLink {
  chargedSaleLineId: string;
  chargedCondition: ChargedCondition;
}

export type ChargeLine = Pick<
  SaleLine,
  'quantity' | 'chargedSaleLineId' | 'chargedCondition'
>;

/** Units that a charge bills although they are no longer damaged or missing. */
export interface Overcharge {
  line: SaleLine;
  excessQty: number;
}

/** Returns null when `sale` is not a charge. */
export function getChargedRentalId(
  sale: Pick<SaleDetail, 'followUpKind' | 'parentSaleId'>,
): string | null {
  return isDamageCharge(sale) ? sale.parentSaleId : null;
}

export function hasDamageOrLoss({ returnCheck }: Rental): boolean {
  return (returnCheck?.lines ?? []).some(
    line => line.damagedQty > 0 || line.missingQty > 0,
  );
}

/** The damaged and the missing units of each line of a rental, minus those that are charged. */
export class ChargeBalance {
  private readonly unchargedQuantities = new Map<
    string,
    Record<ChargedCondition, number>
  >();

  /** chargeLines are the lines of the rental's uncancelled charges. */
  constructor({ returnCheck }: Rental, chargeLines: ChargeLine[] = []) {
    for (const line of returnCheck?.lines ?? []) {
      this.unchargedQuantities.set(line.saleLineId, {
        damaged: line.damagedQty,
        missing: line.missingQty,
      });
    }
    chargeLines.forEach(line => this.addChargeLine(line));
  }

  /** Negative when more units are charged than were lost. */
  getUnchargedQty({ chargedSaleLineId, chargedCondition }: ChargeLink): number {
    return this.getQuantities(chargedSaleLineId)[chargedCondition];
  }

  /** Returns how many of the line's units exceed the loss. A line without a link, such as cleaning, has none. */
  addChargeLine({
    quantity,
    chargedSaleLineId,
    chargedCondition,
  }: ChargeLine): number {
    if (!chargedSaleLineId || !chargedCondition) {
      return 0;
    }
    const quantities = this.getQuantities(chargedSaleLineId);
    const unchargedQty = quantities[chargedCondition] - quantity;
    this.unchargedQuantities.set(chargedSaleLineId, {
      ...quantities,
      [chargedCondition]: unchargedQty,
    });
    return unchargedQty < 0 ? Math.min(-unchargedQty, quantity) : 0;
  }

  private getQuantities(saleLineId: string): Record<ChargedCondition, number> {
    return (
      this.unchargedQuantities.get(saleLineId) ?? { damaged: 0, missing: 0 }
    );
  }
}

/** charges are the uncancelled ones, oldest first. The excess falls on the newest that can still be edited. */
export function listOvercharges(
  rental: Rental,
  charges: Pick<SaleDetail, 'status' | 'lines'>[],
): Overcharge[] {
  const balance = new ChargeBalance(rental);
  return [
    ...charges.filter(charge => !canEditLines(charge.status)),
    ...charges.filter(charge => canEditLines(charge.status)),
  ]
    .flatMap(charge => charge.lines)
    .map(line => ({ line, excessQty: balance.addChargeLine(line) }))
    .filter(({ excessQty }) => excessQty > 0);
}

/** Returns what the charge bills for its excessLines; null when its approved amount leaves their price out. */
export function calculateExcessAmount(
  {
    quoteTotal,
    approvedAmount,
  }: Pick<SaleDetail, 'quoteTotal' | 'approvedAmount'>,
  excessLines: PricedLine[],
): Money | null {
  const excessAmount = calculateQuoteTotal(excessLines);
  if (
    approvedAmount === null ||
    compareMoney(approvedAmount, quoteTotal) >= 0
  ) {
    return excessAmount;
  }
  const deduction = subtractMoney(quoteTotal, approvedAmount);
  return compareMoney(deduction, excessAmount) < 0
    ? subtractMoney(excessAmount, deduction)
    : null;
}

/** Splits the units of newLines into those that assertChargeable accepts and the others. */
export function splitChargeLines<Line extends ChargeLine>(
  rental: Rental,
  chargedLines: ChargeLine[],
  newLines: Line[],
): { chargeableLines: Line[]; excessLines: Line[] } {
  const balance = new ChargeBalance(rental, chargedLines);
  const chargeableLines: Line[] = [];
  const excessLines: Line[] = [];
  for (const line of newLines) {
    const excessQty = balance.addChargeLine(line);
    if (excessQty < line.quantity) {
      chargeableLines.push({ ...line, quantity: line.quantity - excessQty });
    }
    if (excessQty > 0) {
      excessLines.push({ ...line, quantity: excessQty });
    }
  }
  return { chargeableLines, excessLines };
}

/** Rejects newLines when they bill a unit that is not lost, or that chargedLines bill already. */
export function assertChargeable(
  rental: Rental,
  chargedLines: ChargeLine[],
  newLines: ChargeLine[],
): void {
  const balance = new ChargeBalance(rental, chargedLines);
  for (const line of newLines) {
    const excessQty = balance.addChargeLine(line);
    if (excessQty > 0) {
      throw new RequestError(
        'charge_exceeds_loss',
        `quantity ${line.quantity} exceeds the uncharged ${line.chargedCondition} units of line ${line.chargedSaleLineId} by ${excessQty}`,
      );
    }
  }
}

import type { SaleLine } from './saleLines';

type CountedLine = Pick<
  SaleLine,
  'quantity' | 'isService' | 'dispatchedQuantity'
>;

/** Returns how many units of the line leave the warehouse. */
export function getDispatchedQuantity(line: CountedLine): number {
  return line.isService ? 0 : (line.dispatchedQuantity ?? line.quantity);
}

/** Returns the line with its dispatched quantity as `quantity`. A line that left whole keeps its identity. */
export function toDispatchedLine<Line extends CountedLine>(line: Line): Line {
  const quantity = getDispatchedQuantity(line);
  return quantity === line.quantity ? line : { ...line, quantity };
}

/**
 * Returns the lines as the handover, the return and the charges see them: without services and items left behind,
 * and with the dispatched quantity as `quantity`.
 */
export function listDispatchedLines<Line extends CountedLine>(
  lines: Line[],
): Line[] {
  return lines.map(toDispatchedLine).filter(line => line.quantity > 0);
}

import { groupDispatchedLines } from '../sales/lineGroups';
import type { SaleDetail, SaleState } from '../sales/sales';
import {
  canDispatch,
  canEditLines,
  isAddedSale,
  isOutstanding,
} from '../sales/saleStatus';
import type { WriteOrigin } from '../sales/saleTransitions';
import { getStepTime } from '../sales/stepTime';
import type {
  HandoverContent,
  HandoverLine,
  Signature,
  SignatureInput,
  SignedHandover,
} from './signatures';

export type HandoverSale = SaleState & Pick<SaleDetail, 'lines'>;

/** A line of which fewer units are recorded as dispatched than were signed for. */
export interface QuantityCorrection {
  saleLineId: string;
  signedQuantity: number;
  dispatchedQuantity: number;
}

export interface Handover<Signed> {
  signatures: Signed[];
  /** The dispatched units that no signature covers. */
  unsignedLines: HandoverLine[];
  corrections: QuantityCorrection[];
}

interface HandoverRecords<Signed> {
  sale: HandoverSale;
  /** The follow-ups for which isAddedSale holds. */
  addedSales: HandoverSale[];
  signatures: Signed[];
  /** Empty unless sale is itself an added sale. */
  parentSignatures: Signed[];
}

/** A signature for added items is stored on their parent, which outlasts the deletion of their Draft. */
export function getSignatureSaleId(sale: SaleState): string {
  return isAddedSale(sale) ? (sale.parentSaleId ?? sale.id) : sale.id;
}

/** Whether the app offers signing. The server accepts a signature in any status, because it can arrive late. */
export function canRequestSignature(sale: SaleState): boolean {
  return (
    canDispatch(sale) ||
    isOutstanding(sale) ||
    (isAddedSale(sale) && canEditLines(sale.status))
  );
}

/** Compares what leaves with a sale and its added items with what has been signed for. */
export function buildHandover<Signed extends Pick<Signature, 'lines'>>({
  sale,
  addedSales,
  signatures,
  parentSignatures,
}: HandoverRecords<Signed>): Handover<Signed> {
  const lines = [sale, ...addedSales.filter(isHandedOver)].flatMap(
    listHandoverLines,
  );
  const ownLineIds = new Set(
    [sale, ...addedSales].flatMap(ownSale =>
      ownSale.lines.map(line => line.id),
    ),
  );
  const isOwnLine = (line: { saleLineId: string }): boolean =>
    ownLineIds.has(line.saleLineId);
  const signedQuantities = countSignedUnits([
    ...parentSignatures.flatMap(signature => signature.lines.filter(isOwnLine)),
    ...signatures.flatMap(signature => signature.lines),
  ]);
  return {
    signatures: [
      ...parentSignatures.filter(signature => signature.lines.some(isOwnLine)),
      ...signatures,
    ],
    unsignedLines: lines.flatMap(line => {
      const previousQuantity = signedQuantities.get(line.saleLineId) ?? 0;
      const quantity = line.quantity - previousQuantity;
      return quantity > 0 ? { ...line, quantity, previousQuantity } : [];
    }),
    corrections: listCorrections(lines, signedQuantities),
  };
}

/** Added items are on the truck before their approval, so only a cancellation without dispatch removes them. */
function isHandedOver(addedSale: SaleState): boolean {
  return addedSale.status !== 'Cancelled' || addedSale.dispatchedAt !== null;
}

function listHandoverLines(sale: HandoverSale): HandoverLine[] {
  const { id, saleNumber } = sale;
  const addedSale = isAddedSale(sale) ? { id, saleNumber } : null;
  return groupDispatchedLines(sale.lines).flatMap(({ groupName, lines }) =>
    lines.map(({ lineNumber, line }) => ({
      saleLineId: line.id,
      lineNumber,
      itemName: line.itemName,
      quantity: line.quantity,
      previousQuantity: 0,
      photoKey: line.photoKey,
      groupName,
      note: line.note,
      replacementValue: line.replacementValue,
      addedSale,
    })),
  );
}

/** Not a sum: two phones that do not know of each other can have the same units signed for. */
function countSignedUnits(lines: Signature['lines']): Map<string, number> {
  const quantities = new Map<string, number>();
  for (const { saleLineId, quantity, previousQuantity } of lines) {
    quantities.set(
      saleLineId,
      Math.max(quantities.get(saleLineId) ?? 0, previousQuantity + quantity),
    );
  }
  return quantities;
}

function listCorrections(
  lines: HandoverLine[],
  signedQuantities: Map<string, number>,
): QuantityCorrection[] {
  const dispatchedQuantities = new Map(
    lines.map(line => [line.saleLineId, line.quantity]),
  );
  return [...signedQuantities]
    .map(([saleLineId, signedQuantity]) => ({
      saleLineId,
      signedQuantity,
      dispatchedQuantity: dispatchedQuantities.get(saleLineId) ?? 0,
    }))
    .filter(line => line.dispatchedQuantity < line.signedQuantity);
}

/** Whether signature covers units that one of earlierSignatures covers too. */
export function hasRepeatedUnits(
  signature: Pick<Signature, 'lines'>,
  earlierSignatures: Pick<Signature, 'lines'>[],
): boolean {
  const signedQuantities = countSignedUnits(
    earlierSignatures.flatMap(({ lines }) => lines),
  );
  return signature.lines.some(
    line =>
      line.previousQuantity < (signedQuantities.get(line.saleLineId) ?? 0),
  );
}

export function buildHandoverContent(
  { firmName, deliveryDate, returnDueDate, depositAmount }: SaleState,
  lines: HandoverLine[],
  terms: string | null,
): HandoverContent {
  return { lines, firmName, deliveryDate, returnDueDate, depositAmount, terms };
}

export function createSignature(
  id: string,
  { signerName, path, content, occurredAt }: SignatureInput,
  { user, now }: WriteOrigin,
): Signature {
  return summarizeSignature({
    ...content,
    id,
    signerName,
    path,
    signedAt: getStepTime({}, occurredAt, now),
    authorName: user.displayName,
  });
}

export function summarizeSignature(signedHandover: SignedHandover): Signature {
  const { id, signerName, path, signedAt, authorName } = signedHandover;
  const lines = signedHandover.lines.map(
    ({ saleLineId, quantity, previousQuantity }) => ({
      saleLineId,
      quantity,
      previousQuantity,
    }),
  );
  return { id, signerName, path, signedAt, authorName, lines };
}

import { v4 as generateUuid } from 'uuid';

import {
  type FollowUpKind,
  getFollowUpDelivery,
  type IsoDate,
  planCreation,
  type PlannedCreation,
  type SaleLineInput,
  type SaleState,
} from '@kulis/domain';

/** For a follow-up that needs no form, because it takes every field from its parent. */
export function buildFollowUpCreation(
  parentSale: SaleState,
  kind: FollowUpKind,
  today: IsoDate,
  lines: SaleLineInput[] = [],
): PlannedCreation {
  return planCreation(generateUuid(), parentSale, {
    ...getFollowUpDelivery(parentSale, kind, today),
    occurredAt: new Date().toISOString(),
    followUp: { parentSaleId: parentSale.id, kind },
    projectSaleId: parentSale.id,
    lines: lines.map(line => ({ ...line, id: generateUuid() })),
  });
}

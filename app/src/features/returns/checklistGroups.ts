import { groupSaleLines, hasNamedGroup, type SaleLine } from '@kulis/domain';
import type { ItemGroup } from '@kulis/app/src/components';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { groupItems } from '@kulis/app/src/utils/collections';

import { needsDeliveryLabel, type ReturnScope } from './returnScope';

/** The row above a delivery's lines. */
export interface DeliveryItem {
  id: string;
  sale: LocalSale;
  shownLines: SaleLine[];
}

export type ChecklistItem = SaleLine | DeliveryItem;

/** Arranges shownLines by delivery and group. otherGroupTitle heads the lines without a group in a sale with groups. */
export function buildChecklistGroups(
  scope: ReturnScope,
  shownLines: SaleLine[],
  otherGroupTitle: string,
): ItemGroup<ChecklistItem>[] {
  const linesBySaleId = groupItems(shownLines, line => line.saleId);
  return scope.sales.flatMap(sale => {
    const lines = linesBySaleId.get(sale.id) ?? [];
    const groups = buildLineGroups(lines, otherGroupTitle);
    if (lines.length === 0 || !needsDeliveryLabel(scope, sale.id)) {
      return groups;
    }
    const deliveryItem = { id: sale.id, sale, shownLines: lines };
    return groups[0].title
      ? [{ key: sale.id, items: [deliveryItem] }, ...groups]
      : [{ key: sale.id, items: [deliveryItem, ...lines] }];
  });
}

function buildLineGroups(
  lines: SaleLine[],
  otherGroupTitle: string,
): ItemGroup<ChecklistItem>[] {
  const groups = groupSaleLines(lines);
  const hasHeadings = hasNamedGroup(groups);
  return groups.map(group => ({
    key: `${lines[0].saleId}/${group.groupName ?? ''}`,
    title: hasHeadings ? (group.groupName ?? otherGroupTitle) : undefined,
    items: group.lines.map(({ line }) => line),
  }));
}

import { useMemo } from 'react';

import {
  listOutstandingLines,
  type OutstandingLine,
  type ProjectReference,
  sumOutstandingUnits,
} from '@kulis/domain';
import type { ItemGroup } from '@kulis/app/src/components';
import { usePurchaseList } from '@kulis/app/src/features/purchases/hooks/usePurchaseList';
import {
  isProjectPurchase,
  type LocalPurchase,
} from '@kulis/app/src/features/purchases/pendingPurchases';
import type { SaleWithWrites } from '@kulis/app/src/features/sales/hooks/useSaleDetails';
import type { SaleListItem } from '@kulis/app/src/features/sales/localSale';
import { getSyncState } from '@kulis/app/src/sync/pendingWrite';

export const PROJECT_LIST_NAMES = [
  'outstanding',
  'deliveries',
  'purchases',
] as const;
export type ProjectListName = (typeof PROJECT_LIST_NAMES)[number];

/** Above its outstanding lines, a delivery has their unit count. */
export type Delivery = SaleListItem & { outstandingUnitCount?: number };
export type ProjectItem = Delivery | OutstandingLine | LocalPurchase;

interface ProjectList {
  /** Of units for the outstanding list, and of rows for the others. */
  count: number;
  groups: ItemGroup<ProjectItem>[];
}

export function useProjectLists(
  project: ProjectReference,
  sales: SaleListItem[],
  openSales: SaleWithWrites[],
): Record<ProjectListName, ProjectList> {
  const { purchases } = usePurchaseList({ projectName: project.projectName });
  return {
    outstanding: useMemo(() => buildOutstandingList(openSales), [openSales]),
    deliveries: useMemo(() => buildList(sales), [sales]),
    purchases: useMemo(
      () =>
        buildList(
          purchases.filter(purchase => isProjectPurchase(purchase, project)),
        ),
      [purchases, project],
    ),
  };
}

function buildList(items: ProjectItem[]): ProjectList {
  return { count: items.length, groups: [{ key: 'items', items }] };
}

function buildOutstandingList(openSales: SaleWithWrites[]): ProjectList {
  const list: ProjectList = { count: 0, groups: [] };
  for (const { sale, writes } of openSales) {
    const lines = listOutstandingLines(sale.lines, sale.returnCheck?.lines);
    const outstandingUnitCount = sumOutstandingUnits(lines);
    const delivery = {
      ...sale,
      syncState: getSyncState(writes),
      outstandingUnitCount,
    };
    list.count += outstandingUnitCount;
    list.groups.push({ key: sale.id, items: [delivery, ...lines] });
  }
  return list;
}

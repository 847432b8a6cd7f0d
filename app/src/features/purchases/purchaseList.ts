import { foldName, matchesSearch, type Purchase } from '@kulis/domain';
import { groupItems } from '@kulis/app/src/utils/collections';

import type { LocalPurchase } from './pendingPurchases';
import type { PurchaseListFilters } from './queries';

const MAX_RECENT_PROJECT_COUNT = 3;

interface ProjectGroup {
  key: string;
  title: string;
  /** The firm; undefined for a project without a sale. */
  detail?: string;
  items: LocalPurchase[];
}

export function matchesPurchaseFilters(
  purchase: Purchase,
  { search, saleId }: PurchaseListFilters,
): boolean {
  if (saleId && purchase.saleId !== saleId) {
    return false;
  }
  const { projectName, itemName, note } = purchase;
  return (
    !search || matchesSearch([projectName, itemName, note].join(' '), search)
  );
}

/** Groups by firm and project name: the group with the latest purchase first, and its purchases newest first. */
export function groupPurchasesByProject(
  purchases: LocalPurchase[],
): ProjectGroup[] {
  const sortedPurchases = [...purchases].sort(
    (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
  );
  const groups = groupItems(sortedPurchases, purchase =>
    JSON.stringify([purchase.firmName, foldName(purchase.projectName)]),
  );
  return [...groups].map(([key, items]) => ({
    key,
    title: items[0].projectName,
    detail: items[0].firmName ?? undefined,
    items,
  }));
}

/** Returns the latest purchase of each recent project. A search leaves out linked projects, which it finds as sales. */
export function listRecentProjects(
  purchases: LocalPurchase[],
  search: string,
): LocalPurchase[] {
  return groupPurchasesByProject(purchases)
    .map(group => group.items[0])
    .filter(
      ({ saleId, projectName }) =>
        !search || (!saleId && matchesSearch(projectName, search)),
    )
    .slice(0, MAX_RECENT_PROJECT_COUNT);
}

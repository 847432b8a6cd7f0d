import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SALE_STATUSES } from '@kulis/domain';
import type { ItemGroup } from '@kulis/app/src/components';
import {
  type SaleListState,
  useSaleList,
} from '@kulis/app/src/features/sales/hooks/useSaleList';
import type { SaleListItem } from '@kulis/app/src/features/sales/localSale';
import type { SaleListFilters } from '@kulis/app/src/features/sales/queries';

import { useCollapsedStatuses } from './useCollapsedStatuses';

/** Groups the Sales list by status. A search or a chip shows all of its matches, so then no group is collapsed. */
export function useSaleGroups(
  filters: SaleListFilters,
): SaleListState & { groups: ItemGroup<SaleListItem>[] } {
  const { t } = useTranslation('sales');
  const { collapsedStatuses, toggleStatus } = useCollapsedStatuses();
  const isCollapsible = !filters.search && !filters.filter;
  const hasCollapsedGroups = isCollapsible && collapsedStatuses.length > 0;
  const list = useSaleList({
    ...filters,
    excludedStatuses: hasCollapsedGroups
      ? collapsedStatuses.join(',')
      : undefined,
  });
  const { sales } = list;

  const groups = useMemo(() => {
    // In a search the groups follow the sales, so that a sale searched by its number is first whatever its status.
    const statuses = isCollapsible
      ? SALE_STATUSES
      : [...new Set(sales.map(sale => sale.status))];
    return statuses.map(status => ({
      key: status,
      title: t(`status.${status}`),
      items: sales.filter(sale => sale.status === status),
      isCollapsed: isCollapsible && collapsedStatuses.includes(status),
      onToggle: isCollapsible ? () => toggleStatus(status) : undefined,
    }));
  }, [sales, isCollapsible, collapsedStatuses, toggleStatus, t]);

  return { ...list, groups };
}

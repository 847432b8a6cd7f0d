import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  COUNTED_SALE_FILTERS,
  type SaleCounts,
  type SaleFilter,
} from '@kulis/domain';
import { Chip, ChipRow } from '@kulis/app/src/components';
import { useReferenceData } from '@kulis/app/src/features/directory/hooks/useReferenceData';
import { useWarehouseLabel } from '@kulis/app/src/features/directory/hooks/useWarehouseLabel';
import type { SaleListFilters } from '@kulis/app/src/features/sales/queries';
import { useActionMenu } from '@kulis/app/src/hooks/useActionMenu';
import { useCurrentUser } from '@kulis/app/src/services/contexts';
import { SPACING } from '@kulis/app/src/theme';

interface SaleFilterChipsProps {
  filters: SaleListFilters;
  counts: SaleCounts;
  /** counts ignore the search, so the chips omit them during one. */
  hasSearch: boolean;
  onChange(filters: SaleListFilters): void;
}

export function SaleFilterChips({
  filters,
  counts,
  hasSearch,
  onChange,
}: SaleFilterChipsProps): ReactElement {
  const { t } = useTranslation('sales');
  const showActionMenu = useActionMenu();
  const getWarehouseLabel = useWarehouseLabel();
  const { referenceData } = useReferenceData();
  // An archived warehouse keeps its sales, and may still have goods out.
  const warehouses = [
    ...(referenceData?.warehouses ?? []),
    ...(referenceData?.archivedWarehouses ?? []),
  ].map(warehouse => ({
    id: warehouse.id,
    name: getWarehouseLabel(warehouse),
  }));
  const allWarehouses = { id: undefined, name: t('list.allWarehouses') };
  const selectedWarehouse =
    warehouses.find(({ id }) => id === filters.warehouseId) ?? allWarehouses;

  const { isManager } = useCurrentUser();
  // The selected chip stays at zero, so that it can be turned off.
  const countedFilters = COUNTED_SALE_FILTERS.filter(
    filter =>
      filter === filters.filter ||
      (counts[filter] > 0 && (isManager || filter !== 'awaitingApproval')),
  );

  // The chosen warehouse has been deleted.
  useEffect(() => {
    if (selectedWarehouse.id !== filters.warehouseId) {
      onChange({ ...filters, warehouseId: undefined });
    }
  }, [selectedWarehouse.id, filters, onChange]);

  function chooseWarehouse(): void {
    showActionMenu(
      [allWarehouses, ...warehouses].map(({ id, name }) => ({
        label: name,
        onPress: () => onChange({ ...filters, warehouseId: id }),
      })),
    );
  }

  function renderFilterChip(filter: SaleFilter, label: string): ReactElement {
    const isSelected = filters.filter === filter;
    return (
      <Chip
        key={filter}
        label={label}
        isSelected={isSelected}
        onPress={() =>
          onChange({ ...filters, filter: isSelected ? undefined : filter })
        }
      />
    );
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={selectedWarehouse.name}
          trailingIcon="chevron-down"
          isSelected={filters.warehouseId !== undefined}
          onPress={chooseWarehouse}
        />
        {renderFilterChip('outstanding', t('outstanding'))}
      </ChipRow>
      <View style={styles.countedChips}>
        {countedFilters.map(filter =>
          renderFilterChip(
            filter,
            hasSearch ? t(filter) : `${t(filter)} · ${counts[filter]}`,
          ),
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // These wrap instead of scrolling, so that no work is out of sight.
  countedChips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});

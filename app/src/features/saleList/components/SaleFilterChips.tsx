import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@kulis/app/src/components';
import { useReferenceData } from '@kulis/app/src/features/directory/hooks/useReferenceData';
import { useWarehouseLabel } from '@kulis/app/src/features/directory/hooks/useWarehouseLabel';
import type { SaleListFilters } from '@kulis/app/src/features/sales/queries';
import { useActionMenu } from '@kulis/app/src/hooks/useActionMenu';

interface SaleFilterChipsProps {
  filters: SaleListFilters;
  onChange(filters: SaleListFilters): void;
}

export function SaleFilterChips({
  filters,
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

  return (
    <ChipRow>
      <Chip
        label={selectedWarehouse.name}
        trailingIcon="chevron-down"
        isSelected={filters.warehouseId !== undefined}
        onPress={chooseWarehouse}
      />
      {(['outstanding', 'overdue'] as const).map(filter => (
        <Chip
          key={filter}
          label={t(filter)}
          isSelected={filters.filter === filter}
          onPress={() =>
            onChange({
              ...filters,
              filter: filters.filter === filter ? undefined : filter,
            })
          }
        />
      ))}
    </ChipRow>
  );
}

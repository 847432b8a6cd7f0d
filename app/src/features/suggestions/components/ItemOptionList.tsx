import type { ReactElement } from 'react';

import { useAvailability } from '@kulis/app/src/features/items/hooks/useAvailability';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';

import type { ItemOption } from '../knownItems';
import { ItemOptionRow } from './ItemOptionRow';

interface ItemOptionListProps {
  options: ItemOption[];
  selectedName: string | undefined;
  /** The sale for whose dates each option shows its availability. */
  sale: LocalSale | undefined;
  onChoose(option: ItemOption): void;
}

export function ItemOptionList({
  options,
  selectedName,
  sale,
  onChoose,
}: ItemOptionListProps): ReactElement[] {
  const getWarning = useAvailability(
    sale,
    options.map(option => option.itemName),
  );
  return options.map(option => (
    <ItemOptionRow
      key={option.itemName}
      option={option}
      warning={option.isService ? undefined : getWarning(option.itemName, 1)}
      isSelected={option.itemName === selectedName}
      onPress={() => onChoose(option)}
    />
  ));
}

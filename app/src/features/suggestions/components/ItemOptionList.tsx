import type { ReactElement } from 'react';

import { useAvailability } from '@kulis/app/src/features/items/hooks/useAvailability';
import { getCachedItems } from '@kulis/app/src/features/items/itemCache';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';
import { getFoldedName } from '@kulis/app/src/utils/foldCache';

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
  const { itemsByName } = getCachedItems(
    useUserServices().queryClient,
    usePendingWrites(),
  );
  // The server leaves retired items out, but an open quote's lines and a pending retirement do not.
  const isOffered = ({ itemName, isService }: ItemOption): boolean =>
    isService || !itemsByName.get(getFoldedName(itemName))?.isRetired;
  return options
    .filter(isOffered)
    .map(option => (
      <ItemOptionRow
        key={option.itemName}
        option={option}
        warning={option.isService ? undefined : getWarning(option.itemName, 1)}
        isSelected={option.itemName === selectedName}
        onPress={() => onChoose(option)}
      />
    ));
}

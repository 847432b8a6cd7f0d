import { useMemo } from 'react';

import { type SaleLineInput, ZERO_MONEY } from '@kulis/domain';
import {
  listFoldedNames,
  type LocalItem,
} from '@kulis/app/src/features/items/localItem';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useKnownItems } from '@kulis/app/src/features/suggestions/hooks/useKnownItems';
import {
  choosePrice,
  findItemDetails,
  getOptionPrice,
} from '@kulis/app/src/features/suggestions/knownItems';

/** Returns a function that builds the line for one unit of an item, at the last price of the sale's firm. */
export function useNewLines(
  sale: LocalSale,
): (item: LocalItem) => SaleLineInput {
  const knownItems = useKnownItems(sale);
  const knownItemsByName = useMemo(
    () => new Map(knownItems.map(item => [item.foldedName, item])),
    [knownItems],
  );

  return item => {
    const { itemName, coverPhotoKey, replacementValue } = item;
    const knownCopies = listFoldedNames(item).flatMap(
      name => knownItemsByName.get(name) ?? [],
    );
    const lastPrice = [...knownCopies, item]
      .map(copy => copy.lastPrice)
      .reduce((first, second) => choosePrice(first, second, sale.firmName));
    const option = {
      itemName,
      examplePhotoKey: coverPhotoKey,
      lastPrice,
      replacementValue,
    };
    return {
      itemName,
      quantity: 1,
      unitPrice: getOptionPrice({ ...item, lastPrice }) ?? ZERO_MONEY,
      photoKey: coverPhotoKey,
      replacementValue: findItemDetails(itemName, [option], knownCopies)
        .replacementValue,
    };
  };
}

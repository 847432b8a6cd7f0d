import {
  foldName,
  isRental,
  type ItemDetails,
  type ItemSuggestion,
  type Money,
  splitSearchTerms,
  ZERO_MONEY,
} from '@kulis/domain';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { getFoldedName, getSearchText } from '@kulis/app/src/utils/foldCache';

const MAX_COMPLETION_COUNT = 5;
/** The lastSaleNumber of the open sale and of an unsent one, whose lines are newer than the server's. */
const NEWEST_SALE_NUMBER = Infinity;

/** A unit price with the sale that it came from. */
export interface KnownPrice extends Pick<
  LocalSale,
  'firmName' | 'saleNumber' | 'deliveryDate'
> {
  unitPrice: Money;
  returnDueDate?: LocalSale['returnDueDate'];
  isFromOpenSale?: boolean;
}

/** A name that the user can choose for a line. */
export interface ItemOption extends Omit<ItemSuggestion, 'lastPrice'> {
  lastPrice: KnownPrice | null;
}

/** The name is folded once, since folding thousands of names would delay every keystroke. */
export interface KnownItem extends ItemOption {
  foldedName: string;
  searchText: string;
}

export function getOptionPrice(
  option: Pick<ItemOption, 'lastPrice'> & { listPrice?: Money | null },
): Money | undefined {
  return option.lastPrice?.unitPrice ?? option.listPrice ?? undefined;
}

export function createKnownItem(option: ItemOption): KnownItem {
  return {
    ...option,
    foldedName: getFoldedName(option.itemName),
    searchText: getSearchText(option.itemName),
  };
}

/** Returns the sale's lines, last first. A damage charge has none, since its prices are not rental prices. */
export function listSaleItems(
  sale: LocalSale,
  { isFromOpenSale = false } = {},
): KnownItem[] {
  const { firmName, saleNumber, deliveryDate, returnDueDate } = sale;
  const lastSaleNumber =
    isFromOpenSale || !saleNumber ? NEWEST_SALE_NUMBER : saleNumber;
  return (isRental(sale) ? sale.lines : [])
    .map(({ itemName, photoKey, unitPrice, isService, replacementValue }) =>
      createKnownItem({
        itemName,
        examplePhotoKey: photoKey,
        isService,
        replacementValue,
        lastSaleNumber,
        lastPrice:
          unitPrice === ZERO_MONEY
            ? null
            : {
                unitPrice,
                firmName,
                saleNumber,
                deliveryDate,
                returnDueDate,
                isFromOpenSale,
              },
      }),
    )
    .reverse();
}

/** Keeps one item per name, at the position of its first occurrence, with its most relevant price and its newest details. */
export function mergeKnownItems(
  items: KnownItem[],
  firmName: string,
): KnownItem[] {
  const itemsByName = new Map<string, KnownItem>();
  for (const item of items) {
    const firstItem = itemsByName.get(item.foldedName);
    if (!firstItem) {
      itemsByName.set(item.foldedName, item);
      continue;
    }
    const isNewer =
      (item.lastSaleNumber ?? 0) > (firstItem.lastSaleNumber ?? 0);
    const newerItem = isNewer ? item : firstItem;
    const olderItem = isNewer ? firstItem : item;
    itemsByName.set(item.foldedName, {
      ...firstItem,
      ...mergeDetails(newerItem, olderItem),
      lastSaleNumber: newerItem.lastSaleNumber,
      examplePhotoKey: firstItem.examplePhotoKey ?? item.examplePhotoKey,
      listPrice: firstItem.listPrice ?? item.listPrice,
      lastPrice: choosePrice(firstItem.lastPrice, item.lastPrice, firmName),
    });
  }
  return [...itemsByName.values()];
}

function mergeDetails(
  newerItem?: ItemDetails,
  olderItem?: ItemDetails,
): ItemDetails {
  return {
    isService: newerItem?.isService ?? olderItem?.isService,
    replacementValue:
      newerItem?.replacementValue ?? olderItem?.replacementValue,
  };
}

/** Prefers the open sale, then the firm with firmName, then the newer sale, then `first`. */
export function choosePrice(
  first: KnownPrice | null,
  second: KnownPrice | null,
  firmName: string,
): KnownPrice | null {
  if (!first || !second) {
    return first ?? second;
  }
  if (first.isFromOpenSale || second.isFromOpenSale) {
    return first.isFromOpenSale ? first : second;
  }
  if ((first.firmName === firmName) !== (second.firmName === firmName)) {
    return first.firmName === firmName ? first : second;
  }
  // A sale without a number has not reached the server, so it is the newest.
  return (second.saleNumber ?? Infinity) > (first.saleNumber ?? Infinity)
    ? second
    : first;
}

/** Returns the items that contain every typed term; those with a word that starts with the first term lead. */
export function findCompletions(
  items: KnownItem[],
  typedName: string,
): KnownItem[] {
  const terms = splitSearchTerms(typedName);
  const matches = items.filter(item =>
    terms.every(term => item.searchText.includes(term)),
  );
  const isPrefixMatch = (item: KnownItem): boolean =>
    ` ${item.searchText}`.includes(` ${terms[0]}`);
  return [
    ...matches.filter(isPrefixMatch),
    ...matches.filter(item => !isPrefixMatch(item)),
  ].slice(0, MAX_COMPLETION_COUNT);
}

/** A suggestion can be older than the open sale's newest lines, so a price from those lines replaces its own. */
export function applyOpenSalePrice(
  suggestion: ItemOption,
  knownItems: KnownItem[],
): ItemOption {
  const lastPrice = findKnownItem(knownItems, suggestion.itemName)?.lastPrice;
  return lastPrice?.isFromOpenSale ? { ...suggestion, lastPrice } : suggestion;
}

export function findKnownItem(
  knownItems: KnownItem[],
  itemName: string,
): KnownItem | undefined {
  const foldedName = foldName(itemName);
  return knownItems.find(item => item.foldedName === foldedName);
}

/** A suggestion is newer than the cached known items, except those from lines that the server may still lack. */
export function findItemDetails(
  itemName: string,
  suggestions: ItemOption[],
  knownItems: KnownItem[],
): ItemDetails {
  const suggestion = findKnownItem(suggestions.map(createKnownItem), itemName);
  const knownItem = findKnownItem(knownItems, itemName);
  return knownItem?.lastSaleNumber === NEWEST_SALE_NUMBER
    ? mergeDetails(knownItem, suggestion)
    : mergeDetails(suggestion, knownItem);
}

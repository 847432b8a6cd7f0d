import {
  type Booking,
  indexReturnLines,
  isRental,
  type ItemDetail,
  type ItemLoss,
  type SaleLine,
} from '@kulis/domain';
import {
  getLocalBookings,
  type KnownSales,
  mergeSaleRows,
} from '@kulis/app/src/features/items/knownSales';
import {
  listFoldedNames,
  type LocalItem,
  type LocalPrice,
} from '@kulis/app/src/features/items/localItem';
import { isUnpriced } from '@kulis/app/src/features/saleLines/lineRules';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';

import { compareNewestFirst, listItemLines } from './localCatalog';

export type SalePrice = LocalPrice & { saleId: string };
export type SaleLoss = Omit<ItemLoss, 'saleNumber'> &
  Pick<LocalSale, 'saleNumber'>;

export interface ItemHistory {
  photoKeys: string[];
  /** By due date. */
  outstandingBookings: Booking[];
  /** By delivery date. */
  comingBookings: Booking[];
  prices: SalePrice[];
  losses: SaleLoss[];
  damagedQuantity: number;
  missingQuantity: number;
}

/** The lines of one item in one sale. */
interface ItemRental {
  sale: LocalSale;
  lines: SaleLine[];
}

/** Combines the server's detail, fetched at fetchedAtMs, with what this phone's sales know of the item. */
export function buildItemHistory(
  item: LocalItem,
  detail: ItemDetail | undefined,
  knownSales: KnownSales,
  fetchedAtMs: number,
): ItemHistory {
  const names = listFoldedNames(item);
  const rentals = knownSales.sales
    .filter(isRental)
    .map(sale => ({ sale, lines: listItemLines(sale, item) }))
    .filter(({ lines }) => lines.length > 0);
  const localBookings = getLocalBookings(knownSales);

  function mergeRows<Row extends { saleId: string }>(
    localRows: Row[],
    serverRows: Row[] = [],
  ): Row[] {
    return mergeSaleRows(serverRows, localRows, knownSales, fetchedAtMs);
  }

  const bookings = mergeRows(
    names.flatMap(name => localBookings.get(name) ?? []),
    detail?.bookings,
  );
  const losses = mergeRows(rentals.flatMap(listLosses), detail?.losses);
  const linePhotoKeys = rentals.flatMap(({ lines }) =>
    lines.map(line => line.photoKey),
  );
  // Only the server knows which photos a manager has removed, so the lines' photos count only without its list.
  const photoKeys = [
    item.coverPhotoKey,
    ...(detail?.photoKeys ?? linePhotoKeys),
  ];
  return {
    photoKeys: [...new Set(photoKeys.flatMap(key => key ?? []))],
    outstandingBookings: sortBookings(
      bookings.filter(booking => booking.isOutstanding),
      'returnDueDate',
    ),
    comingBookings: sortBookings(
      bookings.filter(booking => !booking.isOutstanding),
      'deliveryDate',
    ),
    prices: mergeRows(rentals.flatMap(listPrices), detail?.prices).sort(
      compareNewestFirst,
    ),
    losses: losses.sort(compareNewestFirst),
    damagedQuantity: sumLosses(
      'damagedQty',
      losses,
      detail?.losses,
      detail?.damagedQuantity,
    ),
    missingQuantity: sumLosses(
      'missingQty',
      losses,
      detail?.losses,
      detail?.missingQuantity,
    ),
  };
}

/** A booking without the date comes last. */
function sortBookings(
  bookings: Booking[],
  field: 'deliveryDate' | 'returnDueDate',
): Booking[] {
  const getTime = (booking: Booking): number =>
    Date.parse(booking[field] ?? '9999-12-31');
  return bookings.sort((left, right) => getTime(left) - getTime(right));
}

/** The server lists only the latest losses. When there are more, its total stands. */
function sumLosses(
  field: 'damagedQty' | 'missingQty',
  losses: SaleLoss[],
  serverLosses: SaleLoss[] = [],
  serverTotal = 0,
): number {
  const sumField = (rows: SaleLoss[]): number =>
    rows.reduce((sum, row) => sum + row[field], 0);
  return serverTotal > sumField(serverLosses) ? serverTotal : sumField(losses);
}

/** The customer of a cancelled sale may have rejected its prices. */
function listPrices({ sale, lines }: ItemRental): SalePrice[] {
  const {
    id: saleId,
    saleNumber,
    firmName,
    deliveryDate,
    returnDueDate,
  } = sale;
  const pricedLines =
    sale.status === 'Cancelled' ? [] : lines.filter(line => !isUnpriced(line));
  return [...new Set(pricedLines.map(line => line.unitPrice))].map(
    unitPrice => ({
      saleId,
      saleNumber,
      firmName,
      deliveryDate,
      returnDueDate,
      unitPrice,
    }),
  );
}

function listLosses({ sale, lines }: ItemRental): SaleLoss[] {
  const { id: saleId, saleNumber, firmName, projectName, deliveryDate } = sale;
  const returnLines = indexReturnLines(sale.returnCheck);
  return lines
    .flatMap(line => returnLines.get(line.id) ?? [])
    .filter(line => line.damagedQty + line.missingQty > 0)
    .map(line => ({
      ...line,
      saleId,
      saleNumber,
      firmName,
      projectName,
      deliveryDate,
    }));
}

import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';

import { isSaleWrite } from './operations';

/** Returns the sales that the write changes: that of its partition, and its operation's otherSaleIds. */
export function listWrittenSaleIds(write: PendingWrite): string[] {
  if (!isSaleWrite(write)) {
    return [];
  }
  const operation: { saleId: string; otherSaleIds?: string[] } =
    write.operation;
  return [write.partitionKey, ...(operation.otherSaleIds ?? [])];
}

/** Returns the writes of each sale in the order of the queue, by sale id. */
export function groupSaleWrites(
  writes: PendingWrite[],
): Map<string, PendingWrite[]> {
  const writesBySaleId = new Map<string, PendingWrite[]>();
  for (const write of writes) {
    for (const saleId of listWrittenSaleIds(write)) {
      const saleWrites = writesBySaleId.get(saleId) ?? [];
      saleWrites.push(write);
      writesBySaleId.set(saleId, saleWrites);
    }
  }
  return writesBySaleId;
}

/** Drops the outdated copies in `sales`: those that a list just fetched lacks, unless a pending write explains it. */
export function selectListedSales<Sale extends { id: string }>(
  sales: Sale[],
  listedSales: { id: string }[],
  writes: PendingWrite[],
): Sale[] {
  const saleIds = new Set([
    ...listedSales.map(sale => sale.id),
    ...writes.flatMap(listWrittenSaleIds),
  ]);
  return sales.filter(sale => saleIds.has(sale.id));
}

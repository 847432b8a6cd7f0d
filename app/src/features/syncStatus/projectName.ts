import { getLastKnownSale } from '@kulis/app/src/features/sales/deletedSales';
import { isSaleWrite } from '@kulis/app/src/features/sales/operations';
import type { UserServices } from '@kulis/app/src/services/userServices';

/** Returns undefined when the partition is not a sale's. */
export function findProjectName(
  { queryClient, writeQueue }: UserServices,
  partitionKey: string,
): string | undefined {
  return (
    getLastKnownSale(queryClient, partitionKey)?.projectName ??
    writeQueue
      .getWrites()
      .find(write => isSaleWrite(write) && write.entityId === partitionKey)
      ?.subject
  );
}

import { useState } from 'react';
import { Mutex } from 'async-mutex';
import { v4 as generateUuid } from 'uuid';

import { MAX_QUANTITY, type SaleLine, type SaleLineInput } from '@kulis/domain';
import type { LocalItem } from '@kulis/app/src/features/items/localItem';
import { useLineDeletionConfirmation } from '@kulis/app/src/features/saleLines/hooks/useLineDeletionConfirmation';
import { getAdditionRejection } from '@kulis/app/src/features/saleLines/lineRules';
import {
  buildLineAddition,
  enqueueLineDeletion,
} from '@kulis/app/src/features/saleLines/lineWrites';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { getLineFields } from '@kulis/app/src/features/sales/pendingLines';
import { applySaleWrites } from '@kulis/app/src/features/sales/pendingSale';
import { getCachedSale } from '@kulis/app/src/features/sales/saleCache';
import { selectSaleWrites } from '@kulis/app/src/features/sales/saleWrites';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';

import { listItemLines } from '../localCatalog';

interface PickedLines {
  /** Raises the quantity of the item's last line. Without one, it adds newLine. */
  addUnit(item: LocalItem, newLine: SaleLineInput): void;
  removeUnit(item: LocalItem): void;
}

export function usePickedLines(saleId: string): PickedLines {
  const { writeQueue, queryClient, device } = useUserServices();
  const user = useCurrentUser();
  const { showError } = useAlerts();
  const confirmDeletion = useLineDeletionConfirmation();
  const [mutex] = useState(() => new Mutex());
  const [addedLineIds] = useState(() => new Set<string>());

  /** A tap can arrive before the previous one is stored or rendered, so each waits and then reads the queue. */
  function changeSale(applyChange: (sale: LocalSale) => Promise<void>): void {
    mutex
      .runExclusive(async () => {
        const sale = applySaleWrites(
          getCachedSale(queryClient, saleId),
          selectSaleWrites(writeQueue.getWrites(), saleId),
          user,
        );
        if (sale) {
          await applyChange(sale);
        }
      })
      .catch(showError);
  }

  async function saveQuantity(line: SaleLine, quantity: number): Promise<void> {
    await writeQueue.enqueueWrite({
      subject: line.itemName,
      operation: {
        type: 'updateSaleLine',
        saleId,
        saleLineId: line.id,
        body: { quantity, expectedValues: { quantity: line.quantity } },
        fields: getLineFields({ ...line, quantity }),
      },
    });
  }

  return {
    addUnit: (item, newLine) =>
      changeSale(async sale => {
        const line = listItemLines(sale, item).at(-1);
        const rejection = getAdditionRejection(sale);
        if (line && line.quantity < MAX_QUANTITY) {
          await saveQuantity(line, line.quantity + 1);
        } else if (rejection) {
          return showError(rejection);
        } else {
          const saleLineId = generateUuid();
          addedLineIds.add(saleLineId);
          await writeQueue.enqueueWrite(
            buildLineAddition(saleId, saleLineId, newLine),
          );
        }
        device.haptics.triggerFeedback('success');
      }),
    removeUnit: item =>
      changeSale(async sale => {
        const line = listItemLines(sale, item).at(-1);
        if (!line) {
          return;
        }
        if (line.quantity > 1) {
          await saveQuantity(line, line.quantity - 1);
          return;
        }
        // An earlier line can have a photo, a price or a note that another tap would not bring back.
        if (addedLineIds.has(line.id) || (await confirmDeletion(line))) {
          await enqueueLineDeletion(writeQueue, line);
        }
      }),
  };
}

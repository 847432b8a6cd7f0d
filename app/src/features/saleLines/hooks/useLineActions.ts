import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaleLine } from '@kulis/domain';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useActionMenu } from '@kulis/app/src/hooks/useActionMenu';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useUserServices } from '@kulis/app/src/services/contexts';

import { LINE_MOVES, type LineMove, moveLine } from '../lineOrder';
import { enqueueLineDeletion } from '../lineWrites';
import { useLineDeletionConfirmation } from './useLineDeletionConfirmation';

export interface LineActions {
  openMenu(line: SaleLine): void;
  applyMove(line: SaleLine, move: LineMove): void;
  saveOrder(saleLineIds: string[]): void;
}

/** The result keeps its identity when the sale changes, so that unchanged rows are not rendered again. */
export function useLineActions(sale: LocalSale): LineActions {
  const actions = useCurrentLineActions(sale);
  const actionsRef = useRef(actions);
  useLayoutEffect(() => {
    actionsRef.current = actions;
  });
  const [stableActions] = useState<LineActions>({
    openMenu: line => actionsRef.current.openMenu(line),
    applyMove: (line, move) => actionsRef.current.applyMove(line, move),
    saveOrder: saleLineIds => actionsRef.current.saveOrder(saleLineIds),
  });
  return stableActions;
}

function useCurrentLineActions(sale: LocalSale): LineActions {
  const { t } = useTranslation('saleLines');
  const { writeQueue } = useUserServices();
  const { showError } = useAlerts();
  const showActionMenu = useActionMenu();
  const confirmDeletion = useLineDeletionConfirmation();
  const currentIds = sale.lines.map(line => line.id);

  function saveOrder(saleLineIds: string[]): void {
    writeQueue
      .enqueueWrite({
        subject: sale.projectName,
        operation: {
          type: 'reorderSaleLines',
          saleId: sale.id,
          body: { saleLineIds },
        },
      })
      .catch(showError);
  }

  function applyMove(line: SaleLine, move: LineMove): void {
    const saleLineIds = moveLine(currentIds, line.id, move);
    if (saleLineIds) {
      saveOrder(saleLineIds);
    }
  }

  async function deleteLine(line: SaleLine): Promise<void> {
    if (await confirmDeletion(line)) {
      await enqueueLineDeletion(writeQueue, line).catch(showError);
    }
  }

  function openMenu(line: SaleLine): void {
    const moves = LINE_MOVES.filter(move =>
      moveLine(currentIds, line.id, move),
    );
    showActionMenu(
      [
        ...moves.map(move => ({
          label: t(`moves.${move}`),
          onPress: () => applyMove(line, move),
        })),
        {
          label: t('deleteLine'),
          isDestructive: true,
          onPress: () => deleteLine(line),
        },
      ],
      line.itemName,
    );
  }

  return { openMenu, applyMove, saveOrder };
}

import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type SaleLine } from '@kulis/domain';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useActionMenu } from '@kulis/app/src/hooks/useActionMenu';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useUserServices } from '@kulis/app/src/services/contexts';

import {
  applyPartialOrder,
  type LineMove,
  listGroupLineIds,
  moveLine,
} from '../lineOrder';
import { enqueueLineDeletion } from '../lineWrites';
import { useLineDeletionConfirmation } from './useLineDeletionConfirmation';

export interface LineActions {
  openMenu(line: SaleLine): void;
  applyMove(line: SaleLine, move: LineMove): void;
  /** The lines that saleLineIds omits keep their numbers. */
  saveOrder(saleLineIds: string[]): void;
  toggleLines(lines: SaleLine[]): void;
}

/** The result keeps its identity when the sale changes, so that unchanged rows are not rendered again. */
export function useLineActions(
  sale: LocalSale,
  toggleLines: LineActions['toggleLines'],
): LineActions {
  const actions = useCurrentLineActions(sale, toggleLines);
  const actionsRef = useRef(actions);
  useLayoutEffect(() => {
    actionsRef.current = actions;
  });
  const [stableActions] = useState<LineActions>({
    openMenu: line => actionsRef.current.openMenu(line),
    applyMove: (line, move) => actionsRef.current.applyMove(line, move),
    saveOrder: saleLineIds => actionsRef.current.saveOrder(saleLineIds),
    toggleLines: lines => actionsRef.current.toggleLines(lines),
  });
  return stableActions;
}

function useCurrentLineActions(
  sale: LocalSale,
  toggleLines: LineActions['toggleLines'],
): LineActions {
  const { t } = useTranslation('saleLines');
  const { writeQueue } = useUserServices();
  const { showError } = useAlerts();
  const showActionMenu = useActionMenu();
  const confirmDeletion = useLineDeletionConfirmation();

  function saveOrder(saleLineIds: string[]): void {
    writeQueue
      .enqueueWrite({
        subject: sale.projectName,
        operation: {
          type: 'reorderSaleLines',
          saleId: sale.id,
          body: { saleLineIds: applyPartialOrder(sale.lines, saleLineIds) },
        },
      })
      .catch(showError);
  }

  function applyMove(line: SaleLine, move: LineMove): void {
    const saleLineIds = moveLine(
      listGroupLineIds(sale.lines, line.id),
      line.id,
      move,
    );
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
    showActionMenu(
      [
        { label: t('selection.start'), onPress: () => toggleLines([line]) },
        {
          label: t('deleteLine'),
          isDestructive: true,
          onPress: () => deleteLine(line),
        },
      ],
      line.itemName,
    );
  }

  return { openMenu, applyMove, saveOrder, toggleLines };
}

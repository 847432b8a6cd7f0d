import { randomUUID } from 'node:crypto';

import { buildRecordChanges, getDeletionValues } from '@kulis/domain';
import { buildLineDeletion } from '@kulis/app/src/features/saleLines/lineWrites';
import { moveChangesToNewSale } from '@kulis/app/src/features/syncStatus/moveChangesToNewSale';
import { WRITE_HANDLERS } from '@kulis/app/src/services/writeHandlers';
import { getWriteHandler } from '@kulis/app/src/sync/writeHandler';
import { buildSaleCreation } from '@kulis/dev/testing/sync/writeFactories';

import {
  type ActionContext,
  chooseItem,
  chooseSaleId,
  getSeenRow,
  getShownSale,
  saveOperation,
} from './actionContext';
import { waitForOutcome } from './SaveModel';

/** The actions that depend on what the phone shows, which can be out of date, and those that resolve the result. */
export const CONFLICT_ACTIONS = {
  renameLine,
  renameSharedLine,
  deleteLine,
  advanceSharedSale,
  closeSharedSale,
  createSaleWithSharedFirmName,
  confirmConflicts,
  moveRejectedLines,
};

function chooseLine(context: ActionContext) {
  return chooseItem(
    getShownSale(context, chooseSaleId(context))?.lines ?? [],
    context.targetIndex,
  );
}

async function renameLine(context: ActionContext) {
  const line = chooseLine(context);
  if (line) {
    const body = buildRecordChanges(line, { itemName: context.marker });
    await saveOperation(context, {
      type: 'updateSaleLine',
      saleId: line.saleId,
      saleLineId: line.id,
      body,
    });
  }
}

function renameSharedLine(context: ActionContext) {
  return renameLine({ ...context, targetIndex: 0 });
}

async function deleteLine(context: ActionContext) {
  const line = chooseLine(context);
  if (line) {
    await saveOperation(
      { ...context, marker: `deleted-${line.id}` },
      buildLineDeletion(line).operation,
    );
  }
}

/** These steps can be repeated, so they have no marker. They only change what the other writes meet. */
async function advanceSharedSale(context: ActionContext) {
  const sale = getShownSale(context, context.sales.draft.id);
  if (sale) {
    const body = { expectedQuoteTotal: sale.quoteTotal };
    const operation =
      sale.status === 'Draft'
        ? { type: 'markSent', saleId: sale.id, body }
        : {
            type: 'saveApproval',
            saleId: sale.id,
            body: { ...body, approvedAmount: '350.00' },
          };
    await waitForOutcome(context.phone, context.phone.saveOperation(operation));
  }
}

async function closeSharedSale(context: ActionContext) {
  const saleId = context.sales.draft.id;
  const sale = getShownSale(context, saleId);
  if (sale && context.targetIndex % 2 === 0) {
    await saveOperation(
      { ...context, marker: 'Cancelled' },
      { type: 'cancelSale', saleId, body: { expectedStatus: sale.status } },
    );
  } else if (sale) {
    await saveOperation(
      { ...context, marker: `deleted-${saleId}` },
      { type: 'deleteSale', saleId, expectedValues: getDeletionValues(sale) },
    );
  }
}

/** Only the first of these firms can be created; the later sales must go to that one. */
async function createSaleWithSharedFirmName(context: ActionContext) {
  const { phone, sales, marker } = context;
  if (!phone.getState().session.user?.isManager) {
    return;
  }
  const firmId = randomUUID();
  const firmSave = phone.saveOperation({
    type: 'createFirm',
    firmId,
    body: { name: 'Ada Yapım' },
  });
  const creation = buildSaleCreation(sales.draft.warehouseId, marker);
  // Both are queued in one turn, because a picker stops offering the firm once it has been rejected.
  await Promise.all([
    waitForOutcome(phone, firmSave),
    saveOperation(context, { ...creation, body: { ...creation.body, firmId } }),
  ]);
}

function confirmConflicts({ phone, model }: ActionContext) {
  const confirmation = phone.services.writeQueue.changeWrites(() => ({
    editedWrites: phone
      .getWrites()
      .filter(write => write.failure?.code === 'record_changed')
      .map(write => {
        const operation = getWriteHandler(
          WRITE_HANDLERS,
          write.operation,
        ).setExpectedValues(write.operation, write.failure.currentValues);
        model.saves
          .find(save => save.marker === write.subject)
          ?.seenRows.push(getSeenRow(operation));
        return { ...write, operation, failure: null };
      }),
  }));
  return waitForOutcome(phone, confirmation);
}

function moveRejectedLines({ phone, model, sales: { draft } }: ActionContext) {
  phone
    .getWrites()
    .filter(write => write.partitionKey === draft.id)
    .forEach(write => model.possiblyMovedIds.add(write.entityId));
  return waitForOutcome(
    phone,
    moveChangesToNewSale(phone.services, draft.id, draft.deliveryDate),
  );
}

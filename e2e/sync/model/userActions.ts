import { randomUUID } from 'node:crypto';

import type { Operation } from '@kulis/app/src/sync/pendingWrite';
import { createPdfBytes } from '@kulis/dev/testing/media/mediaFactories';
import { buildSignatureInput } from '@kulis/dev/testing/signatures/signatureFactories';
import {
  buildExpenseCreation,
  buildLineAddition,
  buildPurchaseCreation,
  buildSaleCreation,
} from '@kulis/dev/testing/sync/writeFactories';

import {
  type ActionContext,
  chooseItem,
  chooseSaleId,
  getShownSale,
  saveOperation,
} from './actionContext';
import { CONFLICT_ACTIONS } from './conflictActions';
import { waitForOutcome } from './SaveModel';

export const USER_ACTIONS = {
  createSale,
  addLine,
  takePhoto,
  namePhoto,
  addNote,
  addSignature,
  correctLoadingList,
  checkReturn,
  addInvoice,
  addPurchase,
  addExpense,
  retryFailedWrites,
  ...CONFLICT_ACTIONS,
};
export type UserActionName = keyof typeof USER_ACTIONS;

function createSale(context: ActionContext) {
  return saveOperation(
    context,
    buildSaleCreation(context.sales.draft.warehouseId, context.marker),
  );
}

function addLine(context: ActionContext) {
  return saveOperation(
    context,
    buildLineAddition(chooseSaleId(context), context.marker),
  );
}

async function takePhoto({ phone, model }: ActionContext) {
  const photoImport = phone.services.localMedia.importPhoto(
    await phone.device.camera.capturePhoto(),
    {
      subject: 'Photo',
      createDrafts: key => ({ [key]: { value: {}, mediaKeys: [key] } }),
    },
  );
  if ((await waitForOutcome(phone, photoImport)) === 'confirmed') {
    const photoKey = await photoImport;
    model.photoKeys.push(photoKey);
    model.unnamedPhotos.set(photoKey, phone);
  }
}

function namePhoto(context: ActionContext) {
  return saveWithPhoto(context, photoKey =>
    buildLineAddition(chooseSaleId(context), context.marker, photoKey),
  );
}

function addNote(context: ActionContext) {
  return saveWithPhoto(context, photoKey => ({
    type: 'addSaleNote',
    saleId: chooseSaleId(context),
    noteId: randomUUID(),
    body: { text: context.marker, photoKeys: [photoKey] },
  }));
}

function addSignature(context: ActionContext) {
  const { sales, marker } = context;
  return saveOperation(context, {
    type: 'addSignature',
    saleId: sales.onRent.id,
    signatureId: randomUUID(),
    body: { ...buildSignatureInput(sales.onRent), signerName: marker },
  });
}

/** A loading list has no text, so its marker is a count that no other save uses. */
function correctLoadingList(context: ActionContext) {
  const { model, sales } = context;
  const [line] = getShownSale(context, sales.approved.id).lines;
  return saveOperation(context, {
    type: 'saveLoadingList',
    saleId: line.saleId,
    body: {
      lines: [
        {
          saleLineId: line.id,
          dispatchedQuantity: model.saves.length,
          expectedDispatchedQuantity: line.dispatchedQuantity,
        },
      ],
    },
  });
}

function checkReturn(context: ActionContext) {
  const { phone, model, sales, targetIndex, marker } = context;
  const saleLineId = chooseItem(sales.onRent.lines, targetIndex).id;
  const expectedVersion = model
    .findOperations(phone, 'saveReturnCheck')
    .filter(({ body }) => body.lines[0].saleLineId === saleLineId).length;
  return saveOperation(context, {
    type: 'saveReturnCheck',
    saleId: sales.onRent.id,
    body: {
      lines: [
        {
          saleLineId,
          returnedQty: 1,
          condition: 'damaged',
          note: marker,
          expectedVersion,
        },
      ],
    },
  });
}

async function addInvoice(context: ActionContext) {
  const { phone, sales, marker } = context;
  const uri = phone.device.fileStore.createTemporaryFile(createPdfBytes());
  const pdfImport = phone.services.localMedia.importPdf({ uri, name: 'a.pdf' });
  if ((await waitForOutcome(phone, pdfImport)) === 'confirmed') {
    await saveOperation(context, {
      type: 'createInvoice',
      saleId: sales.returned.id,
      invoiceId: randomUUID(),
      body: {
        invoiceNo: marker,
        invoiceDate: '2027-02-01',
        amount: '350.00',
        pdfKey: await pdfImport,
      },
    });
  }
}

function addPurchase(context: ActionContext) {
  const { sales, marker } = context;
  return saveWithPhoto(context, photoKey =>
    buildPurchaseCreation(sales.draft.warehouseId, marker, photoKey),
  );
}

function addExpense(context: ActionContext) {
  return saveOperation(
    context,
    buildExpenseCreation(context.sales.draft.warehouseId, context.marker),
  );
}

function retryFailedWrites({ phone }: ActionContext) {
  const writeIds = phone.getWrites().map(write => write.id);
  return waitForOutcome(phone, phone.services.writeQueue.retryWrites(writeIds));
}

/** Takes a photo, then saves with the oldest unnamed one. */
async function saveWithPhoto(
  context: ActionContext,
  buildOperation: (photoKey: string) => Operation,
) {
  const { phone, model } = context;
  await takePhoto(context);
  const [photoKey] = Object.keys(phone.getState().drafts);
  if (photoKey && !phone.app.process.isKilled) {
    const outcome = await saveOperation(context, buildOperation(photoKey), {
      [photoKey]: null,
    });
    if (outcome === 'confirmed') {
      model.unnamedPhotos.delete(photoKey);
    }
  }
}

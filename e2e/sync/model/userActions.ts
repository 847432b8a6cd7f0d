import { randomUUID } from 'node:crypto';

import type { SaleDetail } from '@kulis/domain';
import type { Operation } from '@kulis/app/src/sync/pendingWrite';
import { createPdfBytes } from '@kulis/dev/testing/media/mediaFactories';
import {
  buildExpenseCreation,
  buildLineAddition,
  buildPurchaseCreation,
  buildSaleCreation,
} from '@kulis/dev/testing/sync/writeFactories';

import type { TestPhone } from '../support/TestPhone';
import { chooseItem, chooseSaleId, saveOperation } from './actionContext';
import { CONFLICT_ACTIONS } from './conflictActions';
import { type SaveModel, waitForOutcome } from './SaveModel';

/** The sales that both phones write to, which causes rejections. */
export type SharedSales = Record<'draft' | 'onRent' | 'returned', SaleDetail>;

interface ActionContext {
  phone: TestPhone;
  model: SaveModel;
  sales: SharedSales;
  /** Chooses among the records that the action can apply to. */
  targetIndex: number;
  /** A text that no other save uses. */
  marker: string;
}

export const USER_ACTIONS = {
  createSale,
  addLine,
  takePhoto,
  namePhoto,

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

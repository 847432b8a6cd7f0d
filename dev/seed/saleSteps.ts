import {
  calculateInvoiceBalance,
  type SaleDetail,
  type SaleLine,
} from '@kulis/domain';

import { COMPANY_PROFILE } from './directory';
import { createInvoice, createPayment, getApprovedAmount } from './invoices';
import { uploadPhoto } from './media';
import type { SalePlan, SaleStep } from './salePlans';
import type { SeedApi } from './SeedApi';

interface StepContext {
  api: SeedApi;
  plan: SalePlan;
  sale: SaleDetail;
}

const DAMAGE_SCENE_VARIANT = 3;
const MAX_OVERDUE_DAYS = 15;

/** Sending and approval take the two following days, so a sale is created at least three days ago. */
export function getCreationDay(plan: SalePlan): number {
  return Math.min(plan.deliveryDay - 6, -3);
}

function createOkReturnLine(line: SaleLine): object {
  return { saleLineId: line.id, returnedQty: line.quantity, condition: 'ok' };
}

async function sendQuote({ api, plan, sale }: StepContext): Promise<void> {
  const client = await api.signInAt('staff', getCreationDay(plan) + 1, '09:40');
  await client.post(`/sales/${sale.id}/mark-sent`).send({});
}

async function approveSale({ api, plan, sale }: StepContext): Promise<void> {
  const client = await api.signInAt(
    'manager',
    getCreationDay(plan) + 2,
    '14:15',
  );
  await client
    .put(`/sales/${sale.id}/approval`)
    .send({ approvedAmount: getApprovedAmount(sale) });
}

async function cancelSale({ api, plan, sale }: StepContext): Promise<void> {
  const client = await api.signInAt('staff', plan.deliveryDay - 1, '11:05');
  await client.post(`/sales/${sale.id}/cancel`).send({});
}

async function dispatchSale({ api, plan, sale }: StepContext): Promise<void> {
  const client = await api.signInAt('staff', plan.deliveryDay, '08:30');
  await client.post(`/sales/${sale.id}/dispatch`).send({});
}

async function returnAllLines({ api, plan, sale }: StepContext): Promise<void> {
  const client = await api.signInAt('staff', plan.returnDueDay, '16:20');
  await client
    .patch(`/sales/${sale.id}/return-check`)
    .send({ lines: sale.lines.map(createOkReturnLine) });
}

async function returnHalfOfLines({ api, sale }: StepContext): Promise<void> {
  const client = await api.signInAt('staff', -1, '17:45');
  const returnedLines = sale.lines.slice(0, sale.lines.length / 2);
  await client
    .patch(`/sales/${sale.id}/return-check`)
    .send({ lines: returnedLines.map(createOkReturnLine) });
}

async function returnWithDamage({
  api,
  plan,
  sale,
}: StepContext): Promise<void> {
  const client = await api.signInAt('staff', plan.returnDueDay, '15:10');
  const [damagedLine, missingLine, ...otherLines] = sale.lines;
  const photoKey = await uploadPhoto(
    client,
    plan.items[0],
    DAMAGE_SCENE_VARIANT,
  );
  await client.patch(`/sales/${sale.id}/return-check`).send({
    lines: [
      {
        saleLineId: damagedLine.id,
        condition: 'damaged',
        returnedQty: damagedLine.quantity - 1,
        damagedQty: 2,
        note: 'İkisinin ayağı çatlamış, biri sette kaybolmuş.',
        photoKey,
      },
      {
        saleLineId: missingLine.id,
        condition: 'missing',
        returnedQty: 0,
        note: 'Kamyondan çıkmadı, sanat ekibi arıyor.',
      },
      ...otherLines.map(createOkReturnLine),
    ],
  });
}

async function invoiceSale(
  { api, sale }: StepContext,
  invoiceDay: number,
): Promise<void> {
  const invoice = await createInvoice(api, [sale], invoiceDay);
  const dueDay = invoiceDay + COMPANY_PROFILE.paymentTermDays;
  if (dueDay < -MAX_OVERDUE_DAYS) {
    const { grossAmount } = calculateInvoiceBalance(invoice);
    await createPayment(api, invoice, grossAmount, dueDay);
  }
}

export const STEP_HANDLERS: Record<
  SaleStep,
  (context: StepContext) => Promise<void>
> = {
  send: sendQuote,
  approve: approveSale,
  cancel: cancelSale,
  dispatch: dispatchSale,
  returnAll: returnAllLines,
  returnHalf: returnHalfOfLines,
  returnDamaged: returnWithDamage,
  invoice: context => invoiceSale(context, context.plan.returnDueDay + 2),
  prepay: context => invoiceSale(context, context.plan.deliveryDay - 1),
};

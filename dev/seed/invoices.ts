import { type Invoice, type SaleDetail, sumMoney } from '@kulis/domain';

import { COMPANY_PROFILE } from './directory';
import { uploadInvoicePdf } from './media';
import type { SeedApi } from './SeedApi';

/** Firms negotiate the quote down to a multiple of 100. */
export function getApprovedAmount(sale: SaleDetail): string {
  return sale.quoteTotal.replace(/\d\d\.\d\d$/, '00.00');
}

export async function createInvoice(
  api: SeedApi,
  sales: SaleDetail[],
  invoiceDay: number,
): Promise<Invoice> {
  const client = await api.signInAt('manager', invoiceDay, '10:50');
  const [sale, ...additionalSales] = sales;
  const invoiceDate = api.getDate(invoiceDay);
  const serialNumber = String(sale.saleNumber).padStart(9, '0');
  const invoice = {
    invoiceNo: `KLS${invoiceDate.slice(0, 4)}${serialNumber}`,
    invoiceDate,
    amount: sumMoney(sales.map(getApprovedAmount)),
  };
  const pdfKey = await uploadInvoicePdf(client, sale, invoice);
  const response = await client.post(`/sales/${sale.id}/invoice`).send({
    ...invoice,
    pdfKey,
    dueDate: api.getDate(invoiceDay + COMPANY_PROFILE.paymentTermDays),
    additionalSaleIds: additionalSales.map(({ id }) => id),
    isInterim: true,
  });
  return response.body.invoice;
}

export async function createPayment(
  api: SeedApi,
  invoice: Invoice,
  amount: string,
  paymentDay: number,
): Promise<void> {
  const client = await api.signInAt('manager', paymentDay, '15:30');
  await client
    .post(`/invoices/${invoice.id}/payments`)
    .send({ amount, date: api.getDate(paymentDay), note: 'Havale' });
}

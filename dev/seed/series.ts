import type { SaleDetail } from '@kulis/domain';

import { createInvoice, createPayment } from './invoices';
import { SERIES_NAME } from './salePlans';
import type { SeedApi } from './SeedApi';

/** The fourth delivery is extended. The first three share an invoice, which is partly paid. */
export async function extendAndInvoiceSeries(
  api: SeedApi,
  sales: SaleDetail[],
): Promise<void> {
  const deliveries = sales.filter(sale => sale.projectName === SERIES_NAME);

  const invoice = await createInvoice(api, deliveries.slice(0, 3), -12);
  await createPayment(api, invoice, '10000.00', -4);

  const client = await api.signInAt('manager', -1, '18:10');
  await client.post(`/sales/${deliveries[3].id}/extension`).send({
    returnDueDate: api.getDate(13),
    amount: '4500.00',
    isApproved: true,
    language: 'tr',
  });
}

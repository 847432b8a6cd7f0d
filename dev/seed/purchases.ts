import type { SaleDetail } from '@kulis/domain';

import { HOUSEHOLD_PROPS } from './catalog';
import { uploadPhoto } from './media';
import { SALE_PLANS } from './salePlans';
import { getCreationDay } from './saleSteps';
import type { SeedApi } from './SeedApi';

const SALES_PER_PURCHASE = 4;
const NOTES = [
  'Çukurcuma’da bir antikacıdan alındı.',
  null,
  'Çekimden sonra depoda kalacak.',
];

/** sales is in the order of SALE_PLANS. */
export async function seedPurchases(
  api: SeedApi,
  sales: SaleDetail[],
): Promise<void> {
  for (let index = 0; index < sales.length; index += SALES_PER_PURCHASE) {
    const plan = SALE_PLANS[index];
    const [item = HOUSEHOLD_PROPS[0]] = plan.items;
    const client = await api.signInAt('staff', getCreationDay(plan), '16:00');
    const photoKey = await uploadPhoto(client, item, index + 1);
    await client.post('/project-purchases').send({
      saleId: sales[index].id,
      warehouseId: sales[index].warehouseId,
      itemName: item.name,
      quantity: item.quantity,
      note: NOTES[index % NOTES.length],
      photoKey,
    });
  }
}

import { roundMoney, type SaleDetail } from '@kulis/domain';

import type { TestClient } from '../testing/accounts/testUsers';
import type { CatalogItem } from './catalog';
import type { SeedDirectory } from './directory';
import { uploadPhoto } from './media';
import { SALE_PLANS } from './salePlans';
import { getCreationDay, STEP_HANDLERS } from './saleSteps';
import type { SeedApi } from './SeedApi';

const CONTACT_NAMES = [
  'Sanat yönetmeni',
  'Kostüm ekibi',
  'Yapım koordinatörü',
  'Set amiri',
  'Aksesuar sorumlusu',
];

const DELIVERY_ADDRESSES = [
  'Plato 2, yükleme kapısı, Beykoz / İstanbul',
  'Çekim evi, Balat, Fatih / İstanbul',
  'Stüdyo B, Ayazağa, Sarıyer / İstanbul',
  'Köşk seti, Büyükada / İstanbul',
];

const PROJECT_NAMES = [...new Set(SALE_PLANS.map(plan => plan.projectName))];

/** Sales share one photo per item, because the suggestion service spends half a second on each photo. */
export async function uploadItemPhotos(
  client: TestClient,
): Promise<Map<CatalogItem, string>> {
  const items = [...new Set(SALE_PLANS.flatMap(plan => plan.items))];
  const photoKeys = new Map<CatalogItem, string>();
  // Concurrent rendering fills libuv's thread pool, and new database connections then time out.
  for (const [index, item] of items.entries()) {
    photoKeys.set(item, await uploadPhoto(client, item, index));
  }
  return photoKeys;
}

export async function seedSales(
  api: SeedApi,
  { firmIds, warehouseIds }: SeedDirectory,
  photoKeys: Map<CatalogItem, string>,
): Promise<SaleDetail[]> {
  const sales: SaleDetail[] = [];

  for (const plan of SALE_PLANS) {
    // All sales of a project have the same firm, warehouse, contact and address.
    const projectIndex = PROJECT_NAMES.indexOf(plan.projectName);
    const client = await api.signInAt('staff', getCreationDay(plan), '13:25');
    const response = await client.post('/sales').send({
      projectName: plan.projectName,
      firmId: firmIds[projectIndex % firmIds.length],
      warehouseId: warehouseIds[projectIndex % warehouseIds.length],
      contactName: CONTACT_NAMES[projectIndex % CONTACT_NAMES.length],
      deliveryAddress:
        DELIVERY_ADDRESSES[projectIndex % DELIVERY_ADDRESSES.length],
      deliveryDate: api.getDate(plan.deliveryDay),
      returnDueDate: api.getDate(plan.returnDueDay),
      lines: plan.items.map(item => ({
        itemName: item.name,
        quantity: item.quantity,
        unitPrice: roundMoney(item.unitPrice),
        photoKey: photoKeys.get(item),
      })),
    });
    const { body: sale } = await client.get(`/sales/${response.body.id}`);
    for (const step of plan.steps) {
      await STEP_HANDLERS[step]({ api, plan, sale });
    }
    sales.push(sale);
  }
  return sales;
}

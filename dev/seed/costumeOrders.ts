import { roundMoney, type SaleDetail, type SaleLineInput } from '@kulis/domain';

import { buildSignatureInput } from '../testing/signatures/signatureFactories';
import { type CatalogItem, COSTUMES } from './catalog';
import { COMPANY_PROFILE, type SeedDirectory } from './directory';
import { uploadPhoto } from './media';
import type { SeedApi } from './SeedApi';

export const COSTUME_PROJECT_NAME = 'Hanedanın Düğünü';

const REPLACEMENT_FACTOR = 8;
/** 15% off the lines' total of 27,500. */
const AGREED_AMOUNT = '23375.00';

const COSTUME_ROWS: [groupName: string, itemName: string, note?: string][] = [
  ['Kraliçe', 'İpek elbise', '38 beden'],
  ['Kraliçe', 'Sahne tacı'],
  ['Kraliçe', 'Topuklu ayakkabı', '37 numara'],
  ['Kraliçe', 'İpek yelpaze'],
  ['Elçi', 'Silindir şapka'],
  ['Elçi', 'Yün palto', '52 beden, kolu kısaltılacak'],
  ['Muhafızlar', 'Asker miğferi'],
  ['Muhafızlar', 'Deri çizme', '42–44 numara'],
  ['Muhafızlar', 'Madalya'],
];

function getCostume(itemName: string): CatalogItem {
  return COSTUMES.find(item => item.name === itemName)!;
}

function buildLines(photoKeys: Map<CatalogItem, string>): SaleLineInput[] {
  const costumeLines = COSTUME_ROWS.map(([groupName, itemName, note]) => {
    const item = getCostume(itemName);
    return {
      groupName,
      itemName,
      note,
      quantity: item.quantity,
      unitPrice: roundMoney(item.unitPrice),
      replacementValue: roundMoney(item.unitPrice * REPLACEMENT_FACTOR),
      photoKey: photoKeys.get(item),
    };
  });
  return [
    ...costumeLines,
    { itemName: 'Nakliye', quantity: 1, unitPrice: '3840.00', isService: true },
  ];
}

/** Two helmets stay behind, and the driver signs for the rest. */
async function handOverSale(api: SeedApi, sale: SaleDetail): Promise<void> {
  const client = await api.signInAt('staff', -2, '08:10');
  const salePath = `/sales/${sale.id}`;
  const helmetLine = sale.lines.find(
    line => line.itemName === 'Asker miğferi',
  )!;
  await client
    .put(`${salePath}/dispatched-quantities`)
    .send({ lines: [{ saleLineId: helmetLine.id, dispatchedQuantity: 10 }] });
  await client.post(`${salePath}/dispatch`).send({});
  const { body: dispatchedSale } = await client.get(salePath);
  await client.post(`${salePath}/signatures`).send({
    ...buildSignatureInput(dispatchedSale, { terms: COMPANY_PROFILE.terms }),
    signerName: 'Sürücü',
  });
}

async function addNotes(api: SeedApi, sale: SaleDetail): Promise<void> {
  const notesPath = `/sales/${sale.id}/notes`;
  const staffClient = await api.signInAt('staff', -2, '08:25');
  const photoKey = await uploadPhoto(staffClient, getCostume('İpek elbise'), 3);
  await staffClient.post(notesPath).send({
    text: 'Elbisenin eteği çıkışta da aşınmıştı; sürücüye gösterildi.',
    photoKeys: [photoKey],
  });
  const managerClient = await api.signInAt('manager', -1, '14:40');
  await managerClient
    .post(notesPath)
    .send({ text: 'Kostüm ekibi aradı: çekim iki gün uzayabilir.' });
}

/** Creates an order that is on rent, and the same order as an open quote for a later shoot. */
export async function seedCostumeOrders(
  api: SeedApi,
  { firmIds, warehouseIds }: SeedDirectory,
  photoKeys: Map<CatalogItem, string>,
): Promise<void> {
  async function createQuote(deliveryDay: number): Promise<SaleDetail> {
    const client = await api.signInAt('staff', -3, '14:00');
    const response = await client.post('/sales').send({
      projectName: COSTUME_PROJECT_NAME,
      firmId: firmIds[1],
      warehouseId: warehouseIds[0],
      contactName: 'Kostüm ekibi, 0532 000 00 00',
      deliveryAddress: 'Köşk seti, Büyükada / İstanbul',
      deliveryDate: api.getDate(deliveryDay),
      returnDueDate: api.getDate(deliveryDay + 6),
      offeredAmount: AGREED_AMOUNT,
      depositAmount: '10000.00',
      lines: buildLines(photoKeys),
    });
    const salePath = `/sales/${response.body.id}`;
    await client
      .post(`${salePath}/quote`)
      .query({ format: 'pdf', language: 'tr' });
    return (await client.get(salePath)).body;
  }

  const sale = await createQuote(-2);
  await createQuote(3);
  const client = await api.signInAt('manager', -3, '17:20');
  await client
    .put(`/sales/${sale.id}/approval`)
    .send({ approvedAmount: AGREED_AMOUNT });
  await handOverSale(api, sale);
  await addNotes(api, sale);
}

import type { TestClient } from '../testing/accounts/testUsers';

export interface SeedDirectory {
  warehouseIds: string[];
  firmIds: string[];
}

export const COMPANY_PROFILE = {
  legalName: 'Kulis Dekor ve Kostüm Kiralama Ltd. Şti.',
  address: 'Örnek Sanayi Sitesi, C Blok No: 12, Kağıthane / İstanbul',
  phone: '0212 000 00 00',
  taxOffice: 'Kağıthane',
  taxNo: '0000000000',
  iban: 'TR33 0006 1005 1978 6457 8413 26',
  quoteValidityDays: 15,
  paymentTermDays: 30,
  terms:
    'Fiyatlar belirtilen kira süresi içindir. Nakliye kiracıya aittir. Hasarlı ve kayıp ürünler ayrıca faturalanır.',
  vatRate: '20',
};

const WAREHOUSE_NAMES = ['Kağıthane Merkez', 'Beykoz Plato', 'İkitelli Depo'];

const FIRM_NAMES = [
  'Lodos Feneri Yapım',
  'Mor Vapur Film',
  'Işıklı Perde Prodüksiyon',
  'Üçüncü Makara Film',
  'Çınaraltı Dizi Yapım',
  'Gece Vardiyası Reklam',
  'İskele Arkası Tiyatrosu',
  'Sarı Tramvay Medya',
  'Öğle Güneşi Film',
  'Şadırvan Belgesel',
  'Kırk Kare Reklam',
  'Yedi Tepe Yedi Sahne Uluslararası Yapım A.Ş.',
];

const TAX_OFFICES = ['Beyoğlu', 'Şişli', 'Kadıköy', 'Beşiktaş'];

export async function seedDirectory(
  managerClient: TestClient,
): Promise<SeedDirectory> {
  await managerClient.patch('/company-profile').send(COMPANY_PROFILE);

  const directory: SeedDirectory = { warehouseIds: [], firmIds: [] };
  for (const name of WAREHOUSE_NAMES) {
    const response = await managerClient.post('/warehouses').send({ name });
    directory.warehouseIds.push(response.body.id);
  }
  for (const [index, name] of FIRM_NAMES.entries()) {
    const suffix = index + 10;
    const response = await managerClient.post('/firms').send({
      name,
      taxOffice: TAX_OFFICES[index % TAX_OFFICES.length],
      taxNo: `00000000${suffix}`,
      phone: `0212 000 00 ${suffix}`,
      email: `muhasebe@yapim${suffix}.example`,
      billingAddress: `Örnek Mah. Plato Sk. No: ${suffix}, İstanbul`,
    });
    directory.firmIds.push(response.body.id);
  }
  return directory;
}

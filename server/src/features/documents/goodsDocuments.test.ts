import sharp from 'sharp';

import {
  exportSaleDocument,
  readPdfImages,
  readPdfText,
} from '@kulis/dev/testing/documents/documentReaders';
import {
  createPhotoBytes,
  uploadTestPhoto,
} from '@kulis/dev/testing/media/mediaFactories';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

async function exportText(sale, route) {
  return readPdfText(await exportSaleDocument(server, sale.id, route));
}

async function fetchErrorCode(sale, route) {
  const response = await server.staffClient
    .post(`/sales/${sale.id}/${route}`)
    .expect(409);
  return response.body.code;
}

/** A tray that is back, ten glasses of which two broke and one is lost, and three chairs that are still out. */
async function createCheckedSale({
  beforePhotoKey,
  afterPhotoKey,
  additionalPhotoKeys,
} = {}) {
  const sale = await createTestSale(server, {
    status: 'OnRent',
    lines: [
      { itemName: 'Tray', quantity: 1, unitPrice: '20' },
      {
        itemName: 'Glass',
        quantity: 10,
        unitPrice: '5',
        photoKey: beforePhotoKey,
      },
      { itemName: 'Chair', quantity: 3, unitPrice: '50' },
    ],
  });
  const [tray, glass] = sale.lines;
  const lines = [
    { saleLineId: tray.id, returnedQty: 1, condition: 'ok' },
    {
      saleLineId: glass.id,
      returnedQty: 9,
      damagedQty: 2,
      condition: 'damaged',
      note: 'Cracked rims',
      photoKey: afterPhotoKey,
      additionalPhotoKeys,
    },
  ];
  await server.staffClient
    .patch(`/sales/${sale.id}/return-check`)
    .send({ lines })
    .expect(200);
  return sale;
}

async function createCharge() {
  const parentSale = await createCheckedSale();
  return createTestSale(server, {
    followUp: { parentSaleId: parentSale.id, kind: 'DamageCharge' },
  });
}

describe('handover note', () => {
  test('lists quantities and no prices', async () => {
    const text = await exportText(
      await createTestSale(server),
      'handover-note',
    );

    expect(text).toContain(
      '1 Velvet cape 2 2 Oil lamp 1 Lines: 2 · Total quantity: 3',
    );
    expect(text).not.toContain('₺');
  });

  test('has a signature box for each party', async () => {
    const text = await exportText(
      await createTestSale(server),
      'handover-note?language=tr',
    );

    expect(text.match(/Teslim eden|Teslim alan|İmza/g)).toEqual([
      'Teslim eden',
      'Teslim alan',
      'İmza',
      'İmza',
    ]);
  });

  test('leaves the sale unchanged', async () => {
    const sale = await createTestSale(server);

    await exportSaleDocument(server, sale.id, 'handover-note');

    expect(await fetchSale(server, sale.id)).toEqual(sale);
  });

  test('needs a line', async () => {
    const sale = await createTestSale(server, { lines: [] });

    expect(await fetchErrorCode(sale, 'handover-note')).toBe('no_lines');
  });
});

describe('return report', () => {
  test('accounts for every unit', async () => {
    const text = await exportText(await createCheckedSale(), 'return-report');

    expect(text).toContain(
      'Total quantity 14 OK 8 Damaged 2 Missing 1 Still out 3',
    );
  });

  test('lists only damaged, missing and outstanding lines, with their notes', async () => {
    const text = await exportText(await createCheckedSale(), 'return-report');

    expect(text).toContain(
      'Still out 2 – – Glass Cracked rims 10 2 1 – 3 – – Chair 3 – – 3',
    );
  });

  test('shows the outgoing photo before the return photo', async () => {
    const sale = await createCheckedSale({
      beforePhotoKey: await uploadTestPhoto(
        server,
        await createPhotoBytes({ width: 100 }),
      ),
      afterPhotoKey: await uploadTestPhoto(
        server,
        await createPhotoBytes({ width: 200 }),
      ),
    });

    const pdf = await exportSaleDocument(server, sale.id, 'return-report');

    expect(await readPdfImages(pdf)).toMatchObject([
      { width: 100 },
      { width: 200 },
    ]);
  });

  test.each([
    ['a small JPEG', 1600, photo => photo],
    [
      'a JPEG of over 5 MB',
      800,
      photo => Buffer.concat([photo, Buffer.alloc(5e6), photo]),
    ],
    ['a WebP', 800, photo => sharp(photo).webp().toBuffer()],
    [
      'a JPEG with a position',
      800,
      photo =>
        sharp(photo)
          .withExif({ IFD3: { GPSLatitude: '41/1 0/1 0/1' } })
          .toBuffer(),
    ],
  ])(
    'prints a damage photo that is %s at %i pixels',
    async (_name, expectedWidth, convertPhoto) => {
      const photo = await convertPhoto(await createPhotoBytes({ width: 1600 }));
      const sale = await createCheckedSale({
        afterPhotoKey: await uploadTestPhoto(server, photo),
      });

      const pdf = await exportSaleDocument(server, sale.id, 'return-report');

      expect(await readPdfImages(pdf, 2)).toMatchObject([
        { width: expectedWidth },
      ]);
    },
  );

  test('prints every photo of a damaged line under its number and name', async () => {
    const sale = await createCheckedSale({
      afterPhotoKey: await uploadTestPhoto(server),
      additionalPhotoKeys: [
        await uploadTestPhoto(server),
        await uploadTestPhoto(server),
      ],
    });

    const text = await exportText(sale, 'return-report');

    expect(text.match(/2\. Glass/g)).toHaveLength(3);
  });

  test('has a signature box for each party', async () => {
    const text = await exportText(
      await createCheckedSale(),
      'return-report?language=tr',
    );

    expect(text.match(/İade eden|Teslim alan|İmza/g)).toEqual([
      'İade eden',
      'Teslim alan',
      'İmza',
      'İmza',
    ]);
  });

  test('says so when everything came back undamaged', async () => {
    const sale = await createTestSale(server, { status: 'Returned' });

    expect(await exportText(sale, 'return-report')).toContain(
      'Every item came back undamaged.',
    );
  });

  test('needs a return check', async () => {
    const sale = await createTestSale(server, { status: 'OnRent' });

    expect(await fetchErrorCode(sale, 'return-report')).toBe('no_return_check');
  });
});

describe('charge for damage and loss', () => {
  test.each(['handover-note', 'return-report'])('has no %s', async route => {
    expect(await fetchErrorCode(await createCharge(), route)).toBe('no_goods');
  });

  test('is quoted under its own title, without a delivery', async () => {
    const text = await exportText(await createCharge(), 'quote?format=pdf');

    expect(text).toContain('Damage and Loss Charge');
    expect(text).not.toContain('Delivery');
  });
});

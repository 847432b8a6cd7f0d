import fs from 'node:fs/promises';

import { pino } from 'pino';

import {
  exportSaleDocument,
  listImageRowNumbers,
  readPdfImages,
} from '@kulis/dev/testing/documents/documentReaders';
import { uploadTestPhoto } from '@kulis/dev/testing/media/mediaFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { waitUntil } from '@kulis/dev/testing/waitUntil';

const server = setUpTestServer({ logger: pino({ level: 'silent' }) });

async function truncateFile(filePath) {
  const { size } = await fs.stat(filePath);
  await fs.truncate(filePath, size - 20);
}

/** The sale's documents have three images: the logo and two photos. */
async function createIllustratedSale() {
  const logoKey = await uploadTestPhoto(server);
  const photoKeys = [
    await uploadTestPhoto(server),
    await uploadTestPhoto(server),
  ];
  await server.managerClient.patch('/company-profile').send({ logoKey });
  const sale = await createTestSale(server, {
    status: 'OnRent',
    lines: photoKeys.map(photoKey => ({
      itemName: 'Hat',
      quantity: 1,
      unitPrice: '10',
      photoKey,
    })),
  });
  const lines = sale.lines.map(line => ({
    saleLineId: line.id,
    returnedQty: 0,
    condition: 'missing',
  }));
  await server.staffClient
    .patch(`/sales/${sale.id}/return-check`)
    .send({ lines })
    .expect(200);
  const { mediaStore } = server.context;
  const filePaths = {
    logo: mediaStore.getFilePath(logoKey, 'original'),
    thumbnail: mediaStore.getFilePath(photoKeys[0], 'thumbnail'),
  };
  return { sale, filePaths };
}

describe.each([
  ['missing', 'thumbnail', fs.rm],
  ['truncated', 'thumbnail', truncateFile],
  ['missing', 'logo', fs.rm],
  ['truncated', 'logo', truncateFile],
])('a %s %s', (_description, image, damageFile) => {
  let sale;
  let filePaths;

  beforeEach(async () => {
    ({ sale, filePaths } = await createIllustratedSale());
    await damageFile(filePaths[image]);
  });

  test.each(['quote?format=pdf', 'handover-note', 'return-report'])(
    'leaves the other images in %s',
    async route => {
      const pdf = await exportSaleDocument(server, sale.id, route);

      expect(await readPdfImages(pdf)).toHaveLength(2);
    },
  );

  test('leaves the other images in the xlsx quote', async () => {
    const content = await exportSaleDocument(
      server,
      sale.id,
      'quote?format=xlsx',
    );

    expect(listImageRowNumbers(content)).toHaveLength(2);
  });

  test('is logged with its path', async () => {
    const logError = jest.spyOn(server.context.logger, 'error');

    await exportSaleDocument(server, sale.id, 'quote?format=pdf');

    await waitUntil(() => logError.mock.calls.length > 0);
    expect(logError).toHaveBeenCalledWith(
      expect.objectContaining({ filePath: filePaths[image] }),
      'Document rendered without an unreadable image',
    );
  });
});

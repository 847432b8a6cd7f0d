import sharp from 'sharp';

import {
  exportSaleDocument,
  readPdfImages,
} from '@kulis/dev/testing/documents/documentReaders';
import {
  createPhotoBytes,
  uploadTestPhoto,
} from '@kulis/dev/testing/media/mediaFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

function createImage(background) {
  return sharp({ create: { width: 160, height: 80, channels: 4, background } });
}

async function readQuoteImages(photoKey) {
  const sale = await createTestSale(server, {
    lines: [{ itemName: 'Hat', quantity: 1, unitPrice: '10', photoKey }],
  });
  return readPdfImages(
    await exportSaleDocument(server, sale.id, 'quote?format=pdf'),
  );
}

async function printPhoto(content) {
  const [image] = await readQuoteImages(await uploadTestPhoto(server, content));
  return image;
}

/** Rounds each channel to 0 or 1, which hides JPEG and colour profile error. */
function roundPixel(pixel) {
  return pixel.map(value => Math.round(value / 255));
}

test('a wide photo is printed uncropped', async () => {
  const image = await printPhoto(
    await createPhotoBytes({ width: 1600, height: 400 }),
  );

  expect(image).toMatchObject({ width: 320, height: 80 });
});

test.each([
  [3, 'southeast'],
  [6, 'southwest'],
  [8, 'northeast'],
])(
  'EXIF orientation %i prints the %s corner at the top left',
  async (orientation, gravity) => {
    const marker = await createPhotoBytes({
      color: 'red',
      width: 32,
      height: 32,
    });
    const content = await createImage('blue')
      .composite([{ input: marker, gravity }])
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();

    const image = await printPhoto(content);

    expect(roundPixel(image.firstPixel)).toEqual([1, 0, 0]);
  },
);

test.each([
  [
    'a transparent PNG is printed on white',
    createImage('transparent').png(),
    [1, 1, 1],
  ],
  [
    'a CMYK JPEG keeps its colour',
    createImage('red').toColourspace('cmyk').jpeg(),
    [1, 0, 0],
  ],
  [
    'a greyscale JPEG keeps its shade',
    createImage('#222').toColourspace('b-w').jpeg(),
    [0, 0, 0],
  ],
])('%s', async (_, source, expectedPixel) => {
  const image = await printPhoto(await source.toBuffer());

  expect(roundPixel(image.firstPixel)).toEqual(expectedPixel);
});

test('a WebP logo is printed in the letterhead', async () => {
  const logoKey = await uploadTestPhoto(
    server,
    await createImage('blue').webp().toBuffer(),
  );
  await server.managerClient.patch('/company-profile').send({ logoKey });

  const images = await readQuoteImages(null);

  expect(images.map(image => roundPixel(image.firstPixel))).toEqual([
    [0, 0, 1],
  ]);
});

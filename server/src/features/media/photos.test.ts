import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import {
  createPhotoBytes,
  uploadTestPhoto,
} from '@kulis/dev/testing/media/mediaFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

function createImage(background, width = 80, height = 40) {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Returns a white 80 × 40 image whose top left quarter is black. */
async function createMarkedImage() {
  const input = await createImage('black', 40, 20).png().toBuffer();
  return createImage('white').composite([{ input, left: 0, top: 0 }]);
}

function uploadPhoto(content) {
  return server.staffClient
    .post('/media')
    .attach('file', content, 'Şamdan İğne.jpg');
}

async function fetchThumbnail(image) {
  const key = await uploadTestPhoto(server, await image.toBuffer());
  const response = await server.staffClient
    .get(`/media/${key}?size=thumbnail`)
    .expect('Content-Type', 'image/jpeg');
  return sharp(response.body);
}

/** Reduces each channel to 0 or 255, which absorbs JPEG and colour profile error. */
async function readPixel(image, left = 5, top = 5) {
  const channels = await image
    .extract({ left, top, width: 1, height: 1 })
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  return [...channels].map(value => (value < 128 ? 0 : 255));
}

test('a thumbnail fits 320 pixels without cropping', async () => {
  const thumbnail = await fetchThumbnail(createImage('red', 1600, 1200).jpeg());

  expect(await thumbnail.metadata()).toMatchObject({ width: 320, height: 240 });
});

test.each([
  { orientation: 3, width: 80, height: 40, markLeft: 75, markTop: 35 },
  { orientation: 6, width: 40, height: 80, markLeft: 35, markTop: 5 },
  { orientation: 8, width: 40, height: 80, markLeft: 5, markTop: 75 },
])(
  'EXIF orientation $orientation gives an upright thumbnail',
  async ({ orientation, width, height, markLeft, markTop }) => {
    const image = (await createMarkedImage())
      .withMetadata({ orientation })
      .jpeg();

    const thumbnail = await fetchThumbnail(image);

    expect((await thumbnail.metadata()).autoOrient).toEqual({ width, height });
    expect(await readPixel(thumbnail, markLeft, markTop)).toEqual([0, 0, 0]);
  },
);

test.each([
  [
    'a transparent PNG is white',
    createImage('transparent').png(),
    [255, 255, 255],
  ],
  [
    'a transparent greyscale PNG is white',
    createImage('transparent').toColourspace('b-w').png(),
    [255, 255, 255],
  ],
  [
    'a dark greyscale JPEG is dark',
    createImage('#202020').toColourspace('b-w').jpeg(),
    [0, 0, 0],
  ],
  [
    'a red CMYK JPEG is red',
    createImage('red').removeAlpha().toColourspace('cmyk').jpeg(),
    [255, 0, 0],
  ],
  [
    'a red 16-bit PNG is red',
    createImage('red').toColourspace('rgb16').png(),
    [255, 0, 0],
  ],
  ['a red WebP is red', createImage('red').webp(), [255, 0, 0]],
])('the thumbnail of %s', async (_title, image, expectedPixel) => {
  const thumbnail = await fetchThumbnail(image);

  expect(await readPixel(thumbnail)).toEqual(expectedPixel);
});

test('a PNG named .jpg is served as a PNG', async () => {
  const { body } = await uploadPhoto(await createImage('red').png().toBuffer());

  await server.staffClient
    .get(`/media/${body.key}`)
    .expect('Content-Type', 'image/png');
});

test('a HEIC named .jpg is rejected with its format named', async () => {
  const content = await readFile(
    require.resolve('@kulis/dev/testing/media/red.heic'),
  );

  await uploadPhoto(content).expect(415, {
    code: 'unsupported_file',
    message:
      'file has format heif; supported formats are JPEG, PNG, WebP and PDF',
  });
});

test.each([
  ['text', 'not a photo'],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
])('%s named .jpg is rejected', async (_title, text) => {
  const response = await uploadPhoto(Buffer.from(text));

  expect(response.body.code).toBe('unsupported_file');
});

test('a truncated JPEG is rejected', async () => {
  const content = await createPhotoBytes({ width: 1600, height: 1200 });

  const response = await uploadPhoto(content.subarray(0, content.length / 2));

  expect(response.body.code).toBe('unsupported_file');
});

test('a photo of exactly 50 megapixels is accepted', async () => {
  await uploadPhoto(
    await createPhotoBytes({ width: 10_000, height: 5000 }),
  ).expect(201);
});

test('a photo over 50 megapixels is rejected with the limit named', async () => {
  await uploadPhoto(
    await createPhotoBytes({ width: 10_000, height: 5001 }),
  ).expect(413, {
    code: 'photo_too_large',
    message: 'file has 10000 × 5001 pixels; the limit is 50 megapixels',
  });
});

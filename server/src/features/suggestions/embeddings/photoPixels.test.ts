import sharp from 'sharp';

import { readPhotoPixels } from './photoPixels';

function createImage(background) {
  return sharp({ create: { width: 60, height: 40, channels: 4, background } });
}

/** Returns the top left pixel with each channel rounded to 0 or 1. */
async function readFirstPixel(image) {
  const pixels = await readPhotoPixels(await image.toBuffer());
  expect(pixels).toHaveLength(224 * 224 * 3);
  return Array.from(pixels.subarray(0, 3), value => Math.round(value / 255));
}

test.each([
  [3, 180],
  [6, 270],
  [8, 90],
])('EXIF orientation %i is read upright', async (orientation, storedAngle) => {
  const redCornerImage = await createImage('red')
    .extend({ right: 60, bottom: 40, background: 'blue' })
    .png()
    .toBuffer();
  const image = sharp(redCornerImage)
    .rotate(storedAngle)
    .withMetadata({ orientation })
    .jpeg();

  expect(await readFirstPixel(image)).toEqual([1, 0, 0]);
});

test('transparent pixels are read as white', async () => {
  expect(await readFirstPixel(createImage('transparent').png())).toEqual([
    1, 1, 1,
  ]);
});

test('a greyscale JPEG is read as RGB', async () => {
  const image = createImage('white').toColourspace('b-w').jpeg();

  expect(await readFirstPixel(image)).toEqual([1, 1, 1]);
});

test('a CMYK JPEG is read as RGB', async () => {
  const image = createImage('red').toColourspace('cmyk').jpeg();

  expect(await readFirstPixel(image)).toEqual([1, 0, 0]);
});

test('a 16-bit PNG is read with one byte per channel', async () => {
  const image = createImage('red').toColourspace('rgb16').png();

  expect(await readFirstPixel(image)).toEqual([1, 0, 0]);
});

import { PHOTO_LONG_EDGE_PIXELS, PHOTO_QUALITY_PERCENT } from '@kulis/domain';
import type { ImageResizer } from '@kulis/app/src/device/deviceServices';

import { createTemporaryFile, readFile } from './fileStore';

/** An image element, unlike createImageBitmap, also decodes SVG. */
async function decodeImage(content: Blob): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = URL.createObjectURL(content);
  try {
    await image.decode();
    return image;
  } finally {
    URL.revokeObjectURL(image.src);
  }
}

export async function convertToJpeg(
  content: Blob,
  { maxEdgePixels, quality }: { maxEdgePixels: number; quality: number },
): Promise<Blob> {
  const image = await decodeImage(content);
  const scale = Math.min(
    1,
    maxEdgePixels / Math.max(image.width, image.height),
  );
  const canvas = new OffscreenCanvas(
    Math.max(1, Math.round(image.width * scale)),
    Math.max(1, Math.round(image.height * scale)),
  );
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}

export const imageResizer: ImageResizer = {
  async compressPhoto(source) {
    const jpeg = await convertToJpeg(await readFile(source), {
      maxEdgePixels: PHOTO_LONG_EDGE_PIXELS,
      quality: PHOTO_QUALITY_PERCENT / 100,
    });
    return createTemporaryFile(jpeg);
  },
};

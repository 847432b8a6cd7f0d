import { openPhoto } from '../../media/photoDecoder';

export const INPUT_EDGE_PIXELS = 224;
const CENTER_SIGMA = 0.2;

/** Returns the upright photo as a square of INPUT_EDGE_PIXELS, in RGB order with one byte per channel. */
export function readPhotoPixels(photo: string | Buffer): Promise<Buffer> {
  return openPhoto(photo)
    .resize(INPUT_EDGE_PIXELS, INPUT_EDGE_PIXELS, { fit: 'fill' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer();
}

/** Returns a Gaussian over a square grid in row-major order, so that the item outweighs its background. */
export function createCenterWeights(edgeLength: number): Float32Array {
  const getOffset = (index: number): number => (index + 0.5) / edgeLength - 0.5;
  return Float32Array.from({ length: edgeLength ** 2 }, (_, index) => {
    const x = getOffset(index % edgeLength);
    const y = getOffset(Math.floor(index / edgeLength));
    return Math.exp(-(x ** 2 + y ** 2) / (2 * CENTER_SIGMA ** 2));
  });
}

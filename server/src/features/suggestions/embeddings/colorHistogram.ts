import { createCenterWeights, INPUT_EDGE_PIXELS } from './photoPixels';
import { quantizeVector } from './vectors';

const HUE_BIN_COUNT = 12;
const SATURATION_BIN_COUNT = 3;
const VALUE_BIN_COUNT = 3;
const PIXEL_WEIGHTS = createCenterWeights(INPUT_EDGE_PIXELS);

/** Returns a centre-weighted HSV histogram. The square root keeps one large area from dominating it. */
export function computeColorHistogram(pixels: Uint8Array): Uint8Array {
  const histogram = new Float32Array(
    HUE_BIN_COUNT * SATURATION_BIN_COUNT * VALUE_BIN_COUNT,
  );
  PIXEL_WEIGHTS.forEach((weight, index) => {
    const offset = index * 3;
    histogram[
      getColorBin(pixels[offset], pixels[offset + 1], pixels[offset + 2])
    ] += weight;
  });
  return quantizeVector(histogram.map(Math.sqrt));
}

function getColorBin(red: number, green: number, blue: number): number {
  const maximum = Math.max(red, green, blue);
  const chroma = maximum - Math.min(red, green, blue);
  const hueAngle = Math.atan2(
    Math.sqrt(3) * (green - blue),
    2 * red - green - blue,
  );
  const hueBin = getBin((hueAngle / (2 * Math.PI) + 1) % 1, HUE_BIN_COUNT);
  const saturationBin = getBin(
    chroma / Math.max(maximum, 1),
    SATURATION_BIN_COUNT,
  );
  const valueBin = getBin(maximum / 255, VALUE_BIN_COUNT);
  return (
    (hueBin * SATURATION_BIN_COUNT + saturationBin) * VALUE_BIN_COUNT + valueBin
  );
}

function getBin(fraction: number, binCount: number): number {
  return Math.min(Math.floor(fraction * binCount), binCount - 1);
}

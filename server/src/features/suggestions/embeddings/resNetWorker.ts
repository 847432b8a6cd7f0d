import type { LayersModel } from '@tensorflow/tfjs-layers';

import { computeColorHistogram } from './colorHistogram';
import type { PhotoFeatures } from './photoEmbedder';
import { loadResNetModel, runResNetModel } from './resNetModel';

let model: LayersModel | undefined;

export async function embedPixels(pixels: Uint8Array): Promise<PhotoFeatures> {
  model ??= await loadResNetModel();
  return {
    ...runResNetModel(model, pixels),
    colorHistogram: computeColorHistogram(pixels),
  };
}

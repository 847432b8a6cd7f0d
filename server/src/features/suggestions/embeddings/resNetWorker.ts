import type { LayersModel } from '@tensorflow/tfjs-layers';

import type { ModelOutput } from './photoEmbedder';
import { loadResNetModel, runResNetModel } from './resNetModel';

let model: LayersModel | undefined;

export async function embedPixels(pixels: Uint8Array): Promise<ModelOutput> {
  model ??= await loadResNetModel();
  return runResNetModel(model, pixels);
}

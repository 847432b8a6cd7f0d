import type { ModelOutput } from './photoEmbedder';
import { loadResNetModel, runResNetModel } from './resNetModel';

const modelPromise = loadResNetModel();

export async function embedPixels(pixels: Uint8Array): Promise<ModelOutput> {
  return runResNetModel(await modelPromise, pixels);
}

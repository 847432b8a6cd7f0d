import type {
  LabelProbabilities,
  PhotoEmbedder,
  PhotoFeatures,
} from '@kulis/server/src/features/suggestions/embeddings/photoEmbedder';
import { quantizeVector } from '@kulis/server/src/features/suggestions/embeddings/vectors';

const LEVEL_COUNT = 4;
const LEVELS = Uint8Array.from({ length: 256 }, (_, value) =>
  Math.floor((value * LEVEL_COUNT) / 256),
);

/** Embeds a photo as its RGB histogram: two photos of one colour show the same item. */
export class FakePhotoEmbedder implements PhotoEmbedder {
  labelProbabilities: LabelProbabilities = {};

  constructor(readonly modelVersion = 'fake-1') {}

  async embedPixels(pixels: Uint8Array): Promise<PhotoFeatures> {
    const histogram = new Float32Array(LEVEL_COUNT ** 3);
    for (let offset = 0; offset < pixels.length; offset += 3) {
      const red = LEVELS[pixels[offset]];
      const green = LEVELS[pixels[offset + 1]];
      const blue = LEVELS[pixels[offset + 2]];
      histogram[(red * LEVEL_COUNT + green) * LEVEL_COUNT + blue]++;
    }
    const vector = quantizeVector(histogram);
    return {
      vector,
      textureVector: vector,
      colorHistogram: vector,
      labelProbabilities: this.labelProbabilities,
    };
  }

  async close(): Promise<void> {}
}

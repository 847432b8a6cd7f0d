import { computeColorHistogram } from '@kulis/server/src/features/suggestions/embeddings/colorHistogram';
import type {
  LabelProbabilities,
  ModelOutput,
  PhotoEmbedder,
} from '@kulis/server/src/features/suggestions/embeddings/photoEmbedder';

/** Embeds a photo by its colours alone: two photos of one colour show the same item. */
export class FakePhotoEmbedder implements PhotoEmbedder {
  labelProbabilities: LabelProbabilities = {};

  constructor(readonly modelVersion = 'fake-1') {}

  async embedPixels(pixels: Uint8Array): Promise<ModelOutput> {
    return {
      vector: computeColorHistogram(pixels),
      labelProbabilities: this.labelProbabilities,
    };
  }

  async close(): Promise<void> {}
}

/** Maps a classifier label to its probability. Improbable labels are omitted. */
export type LabelProbabilities = Record<string, number>;

export interface ModelOutput {
  vector: Uint8Array;
  /** From an earlier layer than vector, which keeps more of the pattern and the material. */
  textureVector: Uint8Array;
  labelProbabilities: LabelProbabilities;
}

export interface PhotoFeatures extends ModelOutput {
  colorHistogram: Uint8Array;
}

export interface PhotoEmbedder {
  /** Stored with each embedding. A new value makes the server compute every embedding again. */
  readonly modelVersion: string;
  /** pixels is the result of readPhotoPixels. */
  embedPixels(pixels: Uint8Array): Promise<PhotoFeatures>;
  close(): Promise<void>;
}

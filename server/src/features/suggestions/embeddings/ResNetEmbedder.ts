import type { Logger } from 'pino';

import { WorkerThread } from '../WorkerThread';
import type { PhotoEmbedder, PhotoFeatures } from './photoEmbedder';
import { INPUT_EDGE_PIXELS } from './photoPixels';

/** Change it with the weights, the layers, readPhotoPixels, poolFeatures or computeColorHistogram. */
export const RESNET_MODEL_VERSION = 'resnet50-1';

/** Runs ResNet-50 in a worker thread. */
export class ResNetEmbedder implements PhotoEmbedder {
  readonly modelVersion = RESNET_MODEL_VERSION;
  readonly worker: WorkerThread;

  constructor(logger: Logger) {
    this.worker = new WorkerThread(
      require.resolve('./resNetWorker'),
      'embedPixels',
      logger,
    );
    // Loads the model ahead of the first photo. That photo's call retries and reports a failed load.
    this.embedPixels(new Uint8Array(INPUT_EDGE_PIXELS ** 2 * 3)).catch(
      () => {},
    );
  }

  embedPixels(pixels: Uint8Array): Promise<PhotoFeatures> {
    return this.worker.callExport('embedPixels', pixels);
  }

  close(): Promise<void> {
    return this.worker.close();
  }
}

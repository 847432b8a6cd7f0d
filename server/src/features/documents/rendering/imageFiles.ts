import { readFileSync } from 'node:fs';
import { parentPort } from 'node:worker_threads';

import { isCompleteJpeg } from '../../media/integrity';
import { openPhoto } from '../../media/photoDecoder';

/** About 300 dpi at the printed size. A thumbnail would blur the logo's lettering. */
const LOGO_SIZE_PIXELS = { width: 640, height: 200 };

/** About 230 dpi at the printed size of a damage photo. */
const ENLARGED_EDGE_PIXELS = 800;
const ENLARGED_QUALITY = 72;
/** Enough for the dimensions that an encoder records. A camera's EXIF data is larger, and can hold its position. */
const MAX_EMBEDDED_EXIF_BYTES = 200;

export interface UnreadableImage {
  filePath: string;
  reason: string;
}

let cachedLogo: { path: string; content: Buffer } | undefined;

/** The worker has no logger; documentRenderer logs this message. */
function reportUnreadableImage(filePath: string, error: unknown): void {
  const message: UnreadableImage = { filePath, reason: String(error) };
  parentPort?.postMessage(message);
}

/** Returns null when the file is missing or truncated. */
export function readThumbnail(thumbnailPath: string): Buffer | null {
  try {
    const content = readFileSync(thumbnailPath);
    if (!isCompleteJpeg(content)) {
      throw new Error(`The JPEG is truncated at ${content.length} bytes`);
    }
    return content;
  } catch (error) {
    reportUnreadableImage(thumbnailPath, error);
    return null;
  }
}

/** sharp gets a Buffer, because it memory-maps a path and a truncation would then end the process with SIGBUS. */
function convertLogo(logoPath: string): Promise<Buffer> {
  return openPhoto(readFileSync(logoPath))
    .resize({ ...LOGO_SIZE_PIXELS, fit: 'inside' })
    .flatten({ background: 'white' })
    .jpeg({ quality: 95, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

/**
 * Returns the logo as an upright JPEG on white, or null when the file is missing or damaged.
 * Media files are immutable, so the path is a sufficient cache key.
 */
export async function readLogo(logoPath: string): Promise<Buffer | null> {
  try {
    if (cachedLogo?.path !== logoPath) {
      cachedLogo = { path: logoPath, content: await convertLogo(logoPath) };
    }
    return cachedLogo.content;
  } catch (error) {
    reportUnreadableImage(logoPath, error);
    return null;
  }
}

async function canEmbedUnchanged(content: Buffer): Promise<boolean> {
  const {
    format,
    space,
    orientation = 1,
    exif = [],
  } = await openPhoto(content).metadata();
  return (
    format === 'jpeg' &&
    space === 'srgb' &&
    orientation === 1 &&
    exif.length <= MAX_EMBEDDED_EXIF_BYTES &&
    isCompleteJpeg(content)
  );
}

/**
 * Returns the photo as an upright JPEG on white, or null when the file is missing or damaged.
 * Scaling dominates a report's rendering time, so a suitable file of up to maxUnchangedBytes is returned as it is.
 */
export async function readEnlargedPhoto(
  originalPath: string,
  maxUnchangedBytes: number,
): Promise<Buffer | null> {
  try {
    const content = readFileSync(originalPath);
    if (
      content.length <= maxUnchangedBytes &&
      (await canEmbedUnchanged(content))
    ) {
      return content;
    }
    return await openPhoto(content)
      .resize(ENLARGED_EDGE_PIXELS, ENLARGED_EDGE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg({ quality: ENLARGED_QUALITY })
      .toBuffer();
  } catch (error) {
    reportUnreadableImage(originalPath, error);
    return null;
  }
}

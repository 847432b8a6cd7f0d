import type { Express } from 'express';
import sharp from 'sharp';

import {
  hasPdfSignature,
  MAX_PHOTO_PIXELS,
  PHOTO_LONG_EDGE_PIXELS,
  RequestError,
} from '@kulis/domain';

import type { RequestQueues } from '../../http/requestQueues';
import { openPhoto } from './photoDecoder';
import type { MediaFile } from './service';

const THUMBNAIL_EDGE_PIXELS = 320;
const THUMBNAIL_QUALITY = 72;
/** The app's photos are smaller, so they never wait for a large one. */
const LARGE_PHOTO_PIXELS = 2 * PHOTO_LONG_EDGE_PIXELS ** 2;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

/** Identifies an upload by its content. The file name and declared type only select the error message. */
export async function inspectUpload(
  file: Express.Multer.File,
  queues: RequestQueues,
  signal: AbortSignal,
): Promise<MediaFile> {
  const content = file.buffer;
  if (content.length === 0) {
    throw new RequestError('empty_file', 'file is empty');
  }
  if (hasPdfSignature(content)) {
    return { kind: 'pdf', contentType: 'application/pdf', content };
  }
  if (
    file.mimetype === 'application/pdf' ||
    /\.pdf$/i.test(file.originalname)
  ) {
    throw new RequestError(
      'not_a_pdf',
      'file is declared as a PDF, but its content is not a PDF',
    );
  }
  return inspectPhoto(content, queues, signal);
}

export async function inspectPhoto(
  content: Buffer,
  queues: RequestQueues,
  signal: AbortSignal,
): Promise<MediaFile> {
  const { format, width, height } = await sharp(content, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(rejectUndecodableFile);
  if (!PHOTO_FORMATS.includes(format)) {
    throw new RequestError(
      'unsupported_file',
      `file has format ${format}; supported formats are JPEG, PNG, WebP and PDF`,
    );
  }
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new RequestError(
      'photo_too_large',
      `file has ${width} × ${height} pixels; the limit is 50 megapixels`,
    );
  }
  const queue =
    width * height > LARGE_PHOTO_PIXELS
      ? queues.largePhotoDecodes
      : queues.photoDecodes;
  // Metadata alone does not prove that the pixels decode; creating the thumbnail does.
  const thumbnail = await queue.runTask(signal, () => createThumbnail(content));
  return { kind: 'photo', contentType: `image/${format}`, content, thumbnail };
}

function createThumbnail(content: Buffer): Promise<Buffer> {
  return openPhoto(content)
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: THUMBNAIL_QUALITY })
    .toBuffer()
    .catch(rejectUndecodableFile);
}

function rejectUndecodableFile(): never {
  throw new RequestError(
    'unsupported_file',
    'file is not a PDF or a decodable JPEG, PNG or WebP image',
  );
}

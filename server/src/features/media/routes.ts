import { randomUUID } from 'node:crypto';

import type { Response, Router } from 'express';

import {
  createValidationError,
  mediaQuerySchema,
  photoDetailsQuerySchema,
  RequestError,
  uploadQuerySchema,
} from '@kulis/domain';

import type { ServerContext } from '../../context';
import { createDisconnectSignal } from '../../http/disconnectSignal';
import { getIdempotencyKey } from '../../http/idempotency';
import { getIdParameter, parseInput } from '../../http/input';
import { acquireTransferSlot } from '../../http/transferSlot';
import { runWrite } from '../../http/write';
import { readIntactFile } from './integrity';
import { parseMultipartFile } from './multipart';
import { findMedia, type MediaRecord, selectPhotoDetails } from './repository';
import { repairMedia, storeMedia } from './service';
import { inspectPhoto, inspectUpload } from './uploadInspection';

export function registerMediaRoutes(
  router: Router,
  context: ServerContext,
): void {
  router.post('/media', async (request, response) => {
    await acquireTransferSlot(context.queues.uploads, response);
    await parseMultipartFile(request, response);
    if (!request.file) {
      throw createValidationError({ file: 'required' });
    }
    const query = parseInput(uploadQuerySchema, request.query);
    const key = getIdempotencyKey(request) ?? randomUUID();
    const file = await inspectUpload(
      request.file,
      context.queues,
      createDisconnectSignal(response),
    );
    // runWrite answers a repeated upload from its idempotency record, without calling storeMedia.
    await repairMedia(context.pool, context.mediaStore, key, file);
    await runWrite(context, request, write =>
      storeMedia(write, context.mediaStore, key, { ...file, ...query }),
    );
    if (file.kind === 'photo') {
      context.suggestionService.notifyPhotoStored(key);
    }
    response.status(201).json({ key });
  });

  router.get('/photo-details', async (request, response) => {
    const { keys } = parseInput(photoDetailsQuerySchema, request.query);
    response.json({ photos: await selectPhotoDetails(context.pool, keys) });
  });

  router.get('/media/:key', async (request, response) => {
    const key = getIdParameter(request, 'key');
    const { size } = parseInput(mediaQuerySchema, request.query);
    const media = await findMedia(context.pool, key);
    if (!media || (size === 'thumbnail' && media.kind !== 'photo')) {
      throw new RequestError('not_found', `Media ${key} has no ${size} file`);
    }
    const content = await (size === 'original'
      ? readOriginal(context, media, response)
      : readThumbnail(context, media, response));
    if (!content) {
      throw new Error(`The ${size} file of media ${key} is missing or damaged`);
    }
    response
      .type(size === 'thumbnail' ? 'image/jpeg' : media.contentType)
      .send(content);
  });
}

async function readOriginal(
  { queues, mediaStore }: ServerContext,
  media: MediaRecord,
  response: Response,
): Promise<Buffer | undefined> {
  await acquireTransferSlot(queues.downloads, response);
  return readIntactFile(mediaStore, media, 'original');
}

/** Regenerates a missing or truncated thumbnail from its original. */
async function readThumbnail(
  context: ServerContext,
  media: MediaRecord,
  response: Response,
): Promise<Buffer | undefined> {
  const { mediaStore, queues, logger } = context;
  const storedThumbnail = await readIntactFile(mediaStore, media, 'thumbnail');
  if (storedThumbnail) {
    return storedThumbnail;
  }
  const original = await readOriginal(context, media, response);
  if (!original) {
    return undefined;
  }
  const { thumbnail } = await inspectPhoto(
    original,
    queues,
    createDisconnectSignal(response),
  );
  await mediaStore.writeFiles(media.key, { thumbnail });
  logger.warn({ photoKey: media.key }, 'Lost thumbnail regenerated');
  return thumbnail;
}

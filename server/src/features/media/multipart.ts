import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';

import { MAX_UPLOAD_BYTES, RequestError } from '@kulis/domain';

const readFileField = multer({
  defParamCharset: 'utf8',
  limits: {
    fileSize: MAX_UPLOAD_BYTES,
    files: 1,
    // Text fields are ignored.
    fields: 10,
    fieldSize: 10_000,
    // multer expands a name such as a[4294967294] into an array and iterates over it on the event loop.
    fieldNestingDepth: 0,
  },
}).single('file');

/** Reads the multipart field `file` into request.file. */
export async function parseMultipartFile(
  request: Request,
  response: Response,
): Promise<void> {
  try {
    await promisify(readFileField)(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new RequestError(
        'file_too_large',
        `file exceeds ${MAX_UPLOAD_BYTES} bytes (10 MB)`,
      );
    }
    throw new RequestError(
      'malformed_request',
      `The body must be multipart with one field named file: ${String(error)}`,
    );
  }
}

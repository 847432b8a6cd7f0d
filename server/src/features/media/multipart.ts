import type { NextFunction, Request, Response } from 'express';
import multer, { MulterError } from 'multer';

import { MAX_UPLOAD_BYTES, RequestError } from '@kulis/domain';

const readFileField = multer({
  defParamCharset: 'utf8',
  limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10 },
}).single('file');

/** Reads the multipart field `file` into request.file. */
export function parseMultipartFile(
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  readFileField(request, response, (error: unknown) => {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      next(
        new RequestError(
          'file_too_large',
          `file exceeds ${MAX_UPLOAD_BYTES} bytes (10 MB)`,
        ),
      );
    } else if (error) {
      next(
        new RequestError(
          'malformed_request',
          `The body must be multipart with one field named file: ${String(error)}`,
        ),
      );
    } else {
      next();
    }
  });
}

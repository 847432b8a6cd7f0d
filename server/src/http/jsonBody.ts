import express from 'express';

import { MAX_JSON_BYTES } from '@kulis/domain';

declare module 'node:http' {
  interface IncomingMessage {
    /** The bytes of a JSON body. Set by parseJsonBody. */
    rawBody?: Buffer;
  }
}

/**
 * Parses every body except an upload as JSON, whatever its Content-Type. An ignored body would make a PATCH
 * succeed without changing anything.
 */
export const parseJsonBody = express.json({
  limit: MAX_JSON_BYTES,
  type: request => !request.url?.startsWith('/media'),
  verify(request, _response, rawBody) {
    request.rawBody = rawBody;
  },
});

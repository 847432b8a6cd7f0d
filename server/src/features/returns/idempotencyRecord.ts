import {
  indexReturnLines,
  type ReturnCheckInput,
  type ReturnLine,
  type SaleWriteResponse,
} from '@kulis/domain';

import type { ResponseCodec } from '../../http/write';
import { findReturnCheck } from './repository';

/**
 * Records only the lines that input names, because a check can have 2,000. A phone takes the response's
 * returnCheck as the whole check, so a replay reads the other lines from the database.
 */
export function createReturnResponseCodec(
  input: ReturnCheckInput,
): ResponseCodec<SaleWriteResponse> {
  return {
    encodeBody(body) {
      const savedLineIds = new Set(input.lines.map(line => line.saleLineId));
      return replaceReturnLines(
        body,
        body.returnCheck?.lines.filter(line =>
          savedLineIds.has(line.saleLineId),
        ),
      );
    },
    async decodeBody(client, body) {
      const recordedLines = indexReturnLines(body.returnCheck ?? null);
      const storedCheck = await findReturnCheck(client, body.id);
      return replaceReturnLines(
        body,
        storedCheck?.lines.map(
          line => recordedLines.get(line.saleLineId) ?? line,
        ),
      );
    },
  };
}

function replaceReturnLines(
  body: SaleWriteResponse,
  lines: ReturnLine[] = [],
): SaleWriteResponse {
  return {
    ...body,
    returnCheck: body.returnCheck && { ...body.returnCheck, lines },
  };
}

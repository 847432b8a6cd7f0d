import type { Router } from 'express';

import { returnCheckInputSchema } from '@kulis/domain';

import type { ServerContext } from '../../context';
import { getIdParameter, parseInput } from '../../http/input';
import { runWrite } from '../../http/write';
import { createReturnResponseCodec } from './idempotencyRecord';
import { saveReturnCheck } from './service';

export function registerReturnRoutes(
  router: Router,
  context: ServerContext,
): void {
  router.patch('/sales/:saleId/return-check', async (request, response) => {
    const saleId = getIdParameter(request, 'saleId');
    const input = parseInput(returnCheckInputSchema, request.body);
    response.json(
      await runWrite(
        context,
        request,
        write => saveReturnCheck(write, saleId, input),
        createReturnResponseCodec(input),
      ),
    );
  });
}

import type { Router } from 'express';

import { saleNoteInputSchema } from '@kulis/domain';

import type { ServerContext } from '../../context';
import { getIdParameter, parseInput } from '../../http/input';
import { runWrite } from '../../http/write';
import { addSaleNote, deleteSaleNote } from './service';

export function registerSaleNoteRoutes(
  router: Router,
  context: ServerContext,
): void {
  router.post('/sales/:saleId/notes', async (request, response) => {
    const saleId = getIdParameter(request, 'saleId');
    const input = parseInput(saleNoteInputSchema, request.body);
    const sale = await runWrite(context, request, write =>
      addSaleNote(write, saleId, input),
    );
    response.status(201).json(sale);
  });

  router.delete('/sales/:saleId/notes/:noteId', async (request, response) => {
    const saleId = getIdParameter(request, 'saleId');
    const noteId = getIdParameter(request, 'noteId');
    const sale = await runWrite(context, request, write =>
      deleteSaleNote(write, saleId, noteId),
    );
    response.json(sale);
  });
}

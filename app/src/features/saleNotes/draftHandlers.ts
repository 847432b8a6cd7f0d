import type { DraftHandlers } from '@kulis/app/src/storage/draftHandler';

export const noteDraftHandlers: DraftHandlers = {
  saleNoteForm: ([saleId]) => ({
    labelKey: 'saleNotes:newNote',
    route: { name: 'SaleNoteForm', params: { saleId } },
    partitionKey: saleId,
  }),
};

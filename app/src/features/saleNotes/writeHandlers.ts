import {
  createSalePartTarget,
  type NoteOperation,
} from '@kulis/app/src/features/sales/operations';
import {
  listSaleQueryKeys,
  storeSaleResponse,
} from '@kulis/app/src/features/sales/saleCache';
import {
  buildCreationRequest,
  buildDeletionRequest,
  type WriteHandlers,
} from '@kulis/app/src/sync/writeHandler';

export const noteWriteHandlers: WriteHandlers<NoteOperation> = {
  addSaleNote: {
    labelKey: 'saleNotes:newNote',
    icon: 'note-text-outline',
    getTarget: ({ saleId, noteId, body }) => ({
      ...createSalePartTarget(saleId, noteId, body.photoKeys),
      isCreation: true,
    }),
    buildRequest: ({ saleId, noteId, body }) =>
      buildCreationRequest(`/sales/${saleId}/notes`, noteId, body),
    storeResponse: storeSaleResponse,
    listAffectedQueryKeys: listSaleQueryKeys,
    getEditRoute: ({ saleId, noteId }) => ({
      name: 'SaleNoteForm',
      params: { saleId, noteId },
    }),
  },
  deleteSaleNote: {
    labelKey: 'saleNotes:deleteNote',
    icon: 'note-text-outline',
    getTarget: ({ saleId, noteId }) => createSalePartTarget(saleId, noteId),
    buildRequest: ({ saleId, noteId }) =>
      buildDeletionRequest(`/sales/${saleId}/notes/${noteId}`),
    storeResponse: storeSaleResponse,
    listAffectedQueryKeys: listSaleQueryKeys,
  },
};

import type { DraftHandlers } from '@kulis/app/src/storage/draftHandler';

export const loadingListDraftHandlers: DraftHandlers = {
  loadingList: ([saleId]) => ({
    labelKey: 'loadingList:title',
    route: { name: 'LoadingList', params: { saleId } },
    partitionKey: saleId,
  }),
};

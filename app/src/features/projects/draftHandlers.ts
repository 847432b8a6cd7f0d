import type { DraftHandlers } from '@kulis/app/src/storage/draftHandler';

export const projectDraftHandlers: DraftHandlers = {
  projectForm: ([saleId]) => ({
    labelKey: 'projects:rename.title',
    route: { name: 'ProjectForm', params: { saleId } },
    partitionKey: saleId,
  }),
  deliveryForm: ([previousSaleId]) => ({
    labelKey: 'projects:nextDelivery',
    route: { name: 'SaleForm', params: { previousSaleId } },
    partitionKey: previousSaleId,
  }),
};

import type { DraftHandlers } from '@kulis/app/src/storage/draftHandler';

export const reschedulingDraftHandlers: DraftHandlers = {
  extensionForm: ([saleId]) => ({
    labelKey: 'sales:followUpKind.Extension',
    route: { name: 'ExtensionForm', params: { saleId } },
    partitionKey: saleId,
  }),
  postponementForm: ([saleId]) => ({
    labelKey: 'rescheduling:postponement.title',
    route: { name: 'PostponementForm', params: { saleId } },
    partitionKey: saleId,
  }),
};

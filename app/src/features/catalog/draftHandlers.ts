import type { Item } from '@kulis/domain';
import {
  type DraftHandlers,
  getDraftFields,
} from '@kulis/app/src/storage/draftHandler';

export const itemDraftHandlers: DraftHandlers = {
  itemForm: ([itemId], draft) => ({
    labelKey: 'catalog:form.title',
    route: { name: 'ItemForm', params: { itemId } },
    partitionKey: itemId,
    subject: getDraftFields<Item>(draft).itemName,
  }),
};

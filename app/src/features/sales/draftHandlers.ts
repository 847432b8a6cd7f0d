import type { FollowUpKind, SaleFields } from '@kulis/domain';
import {
  type DraftHandlers,
  getDraftFields,
  parseRecordId,
} from '@kulis/app/src/storage/draftHandler';

export const saleDraftHandlers: DraftHandlers = {
  saleForm([keyPart, kind], draft) {
    const saleId = parseRecordId(keyPart);
    const followUp = { parentSaleId: keyPart, kind: kind as FollowUpKind };
    const formLabelKey = saleId ? 'sales:editSale' : 'sales:newSale';
    return {
      labelKey: kind ? `sales:followUpKind.${followUp.kind}` : formLabelKey,
      route: { name: 'SaleForm', params: kind ? { followUp } : { saleId } },
      partitionKey: saleId,
      subject: getDraftFields<SaleFields>(draft).projectName,
    };
  },
  pricingForm: ([saleId]) => ({
    labelKey: 'salePricing:title',
    route: { name: 'PricingForm', params: { saleId } },
    partitionKey: saleId,
  }),
  approvalForm: ([saleId]) => ({
    labelKey: 'sales:writes.saveApproval',
    route: { name: 'ApprovalForm', params: { saleId } },
    partitionKey: saleId,
  }),
};

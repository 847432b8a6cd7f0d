import { itemDraftHandlers } from '../features/catalog/draftHandlers';
import { companyProfileDraftHandlers } from '../features/companyProfile/draftHandlers';
import { directoryDraftHandlers } from '../features/directory/draftHandlers';
import { expenseDraftHandlers } from '../features/expenses/draftHandlers';
import { invoiceDraftHandlers } from '../features/invoices/draftHandlers';
import { loadingListDraftHandlers } from '../features/loadingList/draftHandlers';
import { projectDraftHandlers } from '../features/projects/draftHandlers';
import { purchaseDraftHandlers } from '../features/purchases/draftHandlers';
import { reschedulingDraftHandlers } from '../features/rescheduling/draftHandlers';
import { returnDraftHandlers } from '../features/returns/draftHandlers';
import { lineDraftHandlers } from '../features/saleLines/draftHandlers';
import { noteDraftHandlers } from '../features/saleNotes/draftHandlers';
import { saleDraftHandlers } from '../features/sales/draftHandlers';
import { signatureDraftHandlers } from '../features/signatures/draftHandlers';
import type { DraftHandlers } from '../storage/draftHandler';

export const DRAFT_HANDLERS: DraftHandlers = {
  ...saleDraftHandlers,
  ...lineDraftHandlers,
  ...noteDraftHandlers,
  ...signatureDraftHandlers,
  ...loadingListDraftHandlers,
  ...reschedulingDraftHandlers,
  ...returnDraftHandlers,
  ...invoiceDraftHandlers,
  ...projectDraftHandlers,
  ...itemDraftHandlers,
  ...purchaseDraftHandlers,
  ...expenseDraftHandlers,
  ...directoryDraftHandlers,
  ...companyProfileDraftHandlers,
};

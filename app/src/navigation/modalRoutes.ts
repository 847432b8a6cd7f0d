import type { FollowUpKind, IsoMonth, PlannedCreation } from '@kulis/domain';

export type SaleParams = { saleId: string };
/** With isProjectWide, the return covers every open delivery of the sale's project. */
export type ReturnParams = SaleParams & { isProjectWide?: boolean };

/** The modals above the tabs. */
export type ModalParams = {
  SaleForm: {
    saleId?: string;
    /** Starts the next delivery of this sale's project. */
    previousSaleId?: string;
    followUp?: { parentSaleId: string; kind: FollowUpKind };
  };
  SaleLineForm: SaleParams & { saleLineId?: string };
  ItemPicker: SaleParams;
  ItemForm: { itemId: string };
  PricingForm: SaleParams;
  PaymentForm: { invoiceId: string; paymentId?: string };
  SaleNoteForm: SaleParams & { noteId?: string };
  Handover: SaleParams;
  ApprovalForm: SaleParams;
  LoadingList: SaleParams;
  AddItems: { parentSaleId: string; creation: PlannedCreation };
  ExtensionForm: SaleParams & { requestId?: string };
  PostponementForm: SaleParams;
  InvoiceForm: SaleParams & {
    /** The invoice to correct. Without it, the form corrects the sale's invoice or creates one. */
    invoiceId?: string;
    /** Ticked in a new invoice. */
    additionalSaleIds?: string[];
    /** The invoice that the sale leaves for a new one. */
    sourceInvoiceId?: string;
  };
  ReturnCheck: ReturnParams;
  ReturnLineForm: SaleParams & { saleLineId: string };
  ReturnCamera: ReturnParams;
  ProjectForm: SaleParams;
  PurchaseForm: { purchaseId?: string; saleId?: string };
  ExpenseCopy: { month: IsoMonth };
  ExpenseForm: { expenseId?: string; month?: IsoMonth };
  WarehouseForm: { warehouseId?: string };
  FirmForm: { firmId?: string };
  CompanyProfileForm: { isVatFocused: boolean } | undefined;
  PasswordForm: undefined;
  PendingChanges: undefined;
  PhotoSale: SaleParams;
  /** Finds rentals, or with isItemSearch items. */
  PhotoSearch: { isItemSearch: boolean } | undefined;
  PhotoViewer: { photoKey: string; photoKeys?: string[]; caption: string };
};

export type ModalRoute = {
  [Name in keyof ModalParams]: { name: Name; params: ModalParams[Name] };
}[keyof ModalParams];

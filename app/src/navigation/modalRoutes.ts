import type { FollowUpKind, IsoMonth } from '@kulis/domain';

export type SaleParams = { saleId: string };

/** The modals above the tabs. */
export type ModalParams = {
  SaleForm: {
    saleId?: string;
    followUp?: { parentSaleId: string; kind: FollowUpKind };
  };
  SaleLineForm: SaleParams & { saleLineId?: string };
  ApprovalForm: SaleParams;
  InvoiceForm: SaleParams;
  ReturnCheck: SaleParams;
  ReturnLineForm: SaleParams & { saleLineId: string };
  ReturnCamera: SaleParams;
  PurchaseForm: { purchaseId?: string; saleId?: string };
  ExpenseForm: { expenseId?: string; month?: IsoMonth };
  WarehouseForm: { warehouseId?: string };
  FirmForm: { firmId?: string };
  CompanyProfileForm: undefined;
  PasswordForm: undefined;
  PendingChanges: undefined;
  PhotoSale: SaleParams;
  PhotoSearch: undefined;
  PhotoViewer: { photoKey: string; caption: string };
};

export type ModalRoute = {
  [Name in keyof ModalParams]: { name: Name; params: ModalParams[Name] };
}[keyof ModalParams];

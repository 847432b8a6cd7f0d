import type {
  ApprovalInput,
  CancelInput,
  CompanyProfileChanges,
  ExpenseChanges,
  ExpenseInput,
  FirmChanges,
  FirmInput,
  InvoiceChanges,
  InvoiceInput,
  LineOrderInput,
  MarkSentInput,
  PurchaseChanges,
  PurchaseInput,
  ReturnCheckInput,
  SaleChanges,
  SaleInput,
  SaleLineChanges,
  SaleLineInput,
  WarehouseChanges,
  WarehouseInput,
} from '@kulis/domain';

// Operations are persisted, so changing one is a change of the storage format.
// `body` is the request body. firmName and warehouseName let a pending row show what the server would join.

export type NewSaleLine = SaleLineInput & { id: string };

export type SaleOperation = { saleId: string } & (
  | {
      type: 'createSale';
      body: Omit<SaleInput, 'lines'> & { lines?: NewSaleLine[] };
      firmName: string;
      warehouseName: string;
    }
  | {
      type: 'updateSale';
      body: SaleChanges;
      firmName: string;
      warehouseName: string;
    }
  | { type: 'deleteSale' }
  | { type: 'addSaleLine'; saleLineId: string; body: SaleLineInput }
  | { type: 'updateSaleLine'; saleLineId: string; body: SaleLineChanges }
  | { type: 'deleteSaleLine'; saleLineId: string }
  | { type: 'reorderSaleLines'; body: LineOrderInput }
  | { type: 'markSent'; body: MarkSentInput }
  | { type: 'saveApproval'; body: ApprovalInput }
  | { type: 'dispatchSale' }
  | { type: 'cancelSale'; body: CancelInput }
  | { type: 'saveReturnCheck'; body: ReturnCheckInput }
  | { type: 'createInvoice'; invoiceId: string; body: InvoiceInput }
  | { type: 'updateInvoice'; invoiceId: string; body: InvoiceChanges }
);

export type PurchaseOperation = { purchaseId: string } & (
  | {
      type: 'createPurchase';
      body: PurchaseInput & { projectName: string };
      warehouseName: string;
    }
  | { type: 'updatePurchase'; body: PurchaseChanges; warehouseName: string }
  | { type: 'deletePurchase' }
);

export type ExpenseOperation = { expenseId: string } & (
  | { type: 'createExpense'; body: ExpenseInput; warehouseName: string }
  | { type: 'updateExpense'; body: ExpenseChanges; warehouseName: string }
  | { type: 'deleteExpense' }
);

export type WarehouseOperation = { warehouseId: string } & (
  | { type: 'createWarehouse'; body: WarehouseInput }
  | { type: 'updateWarehouse'; body: WarehouseChanges }
  | { type: 'deleteWarehouse' }
);

export type FirmOperation = { firmId: string } & (
  | { type: 'createFirm'; body: FirmInput }
  | { type: 'updateFirm'; body: FirmChanges }
  | { type: 'deleteFirm' }
);

export interface CompanyProfileOperation {
  type: 'updateCompanyProfile';
  body: CompanyProfileChanges;
}

export type UploadOperation = { mediaKey: string } & (
  { type: 'uploadPhoto' } | { type: 'uploadPdf' }
);

export type JsonOperation =
  | SaleOperation
  | PurchaseOperation
  | ExpenseOperation
  | WarehouseOperation
  | FirmOperation
  | CompanyProfileOperation;

export type Operation = JsonOperation | UploadOperation;
export type OperationType = Operation['type'];
export type OperationOfType<Type extends OperationType> = Extract<
  Operation,
  { type: Type }
>;

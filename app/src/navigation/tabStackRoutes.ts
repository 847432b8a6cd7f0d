import type { IsoMonth } from '@kulis/domain';

import type { SaleParams } from './modalRoutes';

/** The screens that can be pushed inside every tab. */
export type TabStackParams = {
  SaleList: undefined;
  SaleDetail: SaleParams;
  SaleLines: SaleParams;
  SaleHistory: SaleParams;
  SaleNotes: SaleParams;
  QuoteFiles: SaleParams;
  ReturnList: SaleParams;
  /** Any sale of the project, so that the screen follows a rename. */
  Project: SaleParams;
  ItemList: { search: string } | undefined;
  /** Without itemId, the item is looked up by its name. */
  ItemDetail: { itemId?: string; itemName: string };
  InvoiceList: undefined;
  InvoiceDetail: { invoiceId: string };
  PurchaseList: SaleParams | undefined;
  Summary: undefined;
  ExpenseList: { month: IsoMonth };
  Settings: undefined;
  WarehouseList: undefined;
  FirmList: undefined;
  FirmDetail: { firmId: string };
};

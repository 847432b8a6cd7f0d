/**
 * The first element of every query key that writes affect. A detail key continues with an id; a list key
 * continues with its query parameters.
 */
export const QUERY_ROOTS = {
  referenceData: 'referenceData',
  saleList: 'saleList',
  saleCounts: 'saleCounts',
  saleDetail: 'saleDetail',
  saleHistory: 'saleHistory',
  projectList: 'projectList',
  knownItems: 'knownItems',
  itemList: 'itemList',
  itemDetail: 'itemDetail',
  itemStocks: 'itemStocks',
  editedItem: 'editedItem',
  awaitingInvoiceList: 'awaitingInvoiceList',
  invoiceList: 'invoiceList',
  invoiceDetail: 'invoiceDetail',
  purchaseList: 'purchaseList',
  expenseList: 'expenseList',
  expenseCategories: 'expenseCategories',
  summary: 'summary',
  warehouseList: 'warehouseList',
  firmList: 'firmList',
  companyProfile: 'companyProfile',
} as const;

/** The names of firms and warehouses, and the VAT rate, appear in most responses. */
export function listAllQueryKeys(): string[][] {
  return Object.values(QUERY_ROOTS).map(root => [root]);
}

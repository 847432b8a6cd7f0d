import type { SaleStatus } from '@kulis/domain';

import { TEST_PASSWORD } from '../accounts/testUsers';
import { createPdfBytes } from '../media/mediaFactories';

/** A request that succeeds. A value such as "{saleId}" stands for a record that prepareExampleRequest creates. */
export interface RouteExample {
  /** The status that the sale needs. Defaults to Draft. */
  saleStatus?: SaleStatus;
  hasQuoteFiles?: boolean;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
  file?: Buffer;
}

const page = { limit: 1, cursor: '' };
const line = {
  itemName: 'Lamp',
  quantity: 1,
  unitPrice: '5.00',
  photoKey: '{key}',
};
const newLine = { ...line, id: '{newId}', suggestedNames: ['Lamp'] };
const sale = {
  firmId: '{firmId}',
  newFirmName: 'Gölge Yapım',
  projectName: 'Spring',
  contactName: 'Art director',
  deliveryAddress: 'Studio 2',
  deliveryDate: '2027-02-01',
  returnDueDate: '2027-02-05',
  warehouseId: '{warehouseId}',
};
const returnLine = {
  saleLineId: '{saleLineId}',
  returnedQty: 2,
  damagedQty: 1,
  condition: 'damaged',
  note: 'Torn',
  photoKey: '{key}',
  expectedVersion: 0,
};
const invoice = {
  invoiceNo: '15',
  invoiceDate: '2027-02-10',
  dueDate: '2027-03-10',
  amount: '350.00',
  vatRate: '20',
  pdfKey: '{pdfKey}',
  additionalSaleIds: ['{saleId}'],
  isInterim: true,
  expectedInvoiceIds: { '{saleId}': '{invoiceId}' },
};
const purchase = {
  saleId: '{saleId}',
  projectName: 'Spring',
  itemName: 'Lamp',
  quantity: 1,
  warehouseId: '{warehouseId}',
  photoKey: '{key}',
  note: 'Top shelf',
};
const expense = {
  warehouseId: '{warehouseId}',
  date: '2027-02-10',
  category: 'Rent',
  amount: '100.00',
  note: 'February',
};
const taxDetails = { taxOffice: 'Şişli', taxNo: '0123456789', phone: '0212' };
const firm = {
  ...taxDetails,
  name: 'Gölge Yapım',
  email: 'office@example.com',
  billingAddress: 'Moda Cd. 5',
};
const companyProfile = {
  ...taxDetails,
  legalName: 'Kulis',
  logoKey: '{key}',
  address: 'İstanbul',
  iban: 'TR330006100519786457841326',
  quoteValidityDays: 14,
  paymentTermDays: 30,
  terms: 'Prepaid',
  vatRate: '20',
};

export const ROUTE_EXAMPLES: Record<string, RouteExample> = {
  'GET /health': {},
  'POST /auth/login': { body: { username: 'staff', password: TEST_PASSWORD } },
  'POST /auth/refresh': { body: { refreshToken: '{refreshToken}' } },
  'POST /auth/change-password': {
    body: { currentPassword: TEST_PASSWORD, newPassword: 'new-password' },
  },
  'POST /auth/logout': { body: { refreshToken: '{refreshToken}' } },

  'GET /sales': {
    query: {
      ...page,
      search: 'winter',
      projectName: 'Winter Tale',
      warehouseId: '{warehouseId}',
      status: 'Draft',
      excludedStatuses: 'Invoiced,Cancelled',
      filter: 'active',
    },
  },
  'GET /sale-counts': { query: { warehouseId: '{warehouseId}' } },
  'POST /sales': {
    body: {
      ...sale,
      id: '{newId}',
      followUp: { parentSaleId: '{saleId}', kind: 'RentAgain' },
      lines: [newLine],
    },
  },
  'GET /sales/{saleId}': { saleStatus: 'Invoiced' },
  'PATCH /sales/{saleId}': { body: sale },
  'DELETE /sales/{saleId}': {},
  'POST /sales/{saleId}/mark-sent': { body: { expectedQuoteTotal: '400.99' } },
  'PUT /sales/{saleId}/approval': {
    saleStatus: 'Approved',
    body: {
      approvedAmount: '350.00',
      expectedQuoteTotal: '400.99',
      expectedApprovedAmount: '350.00',
    },
  },
  'POST /sales/{saleId}/dispatch': { saleStatus: 'Approved' },
  'POST /sales/{saleId}/cancel': {
    saleStatus: 'OnRent',
    body: { wasDispatched: true },
  },
  'PUT /sales/{saleId}/dispatched-quantities': {
    saleStatus: 'OnRent',
    body: { lines: [{ saleLineId: '{saleLineId}', dispatchedQuantity: 1 }] },
  },
  'POST /sales/{saleId}/direct-approval': {
    body: { approvedAmount: '350.00', isDispatched: true },
  },
  'POST /sales/{saleId}/postponement': {
    saleStatus: 'OnRent',
    body: {
      deliveryDate: '2027-03-01',
      returnDueDate: '2027-03-05',
      copyIds: { '{saleId}': '{newId}' },
    },
  },
  'POST /sales/{saleId}/extension': {
    saleStatus: 'OnRent',
    body: {
      id: '{newId}',
      requestId: '{newId}',
      returnDueDate: '2027-03-05',
      amount: '100.00',
      isApproved: false,
    },
  },
  'POST /sales/{saleId}/lines': { body: newLine },
  'PATCH /sales/{saleId}/lines/{saleLineId}': { body: line },
  'DELETE /sales/{saleId}/lines/{saleLineId}': {},
  'PATCH /sales/{saleId}/lines': {
    body: {
      deletedLines: [
        { saleLineId: '{newId}', expectedValues: { quantity: 1 } },
      ],
      updatedLines: [
        { saleLineId: '{saleLineId}', groupName: 'Sultan', unitPrice: '5.00' },
      ],
      restoredLines: [{ saleLineId: '{newId}', index: 0, line }],
    },
  },
  'PUT /sales/{saleId}/line-order': { body: { saleLineIds: ['{saleLineId}'] } },
  'PATCH /sales/{saleId}/return-check': {
    saleStatus: 'OnRent',
    body: { lines: [returnLine] },
  },
  'POST /sales/{saleId}/signatures': {
    body: {
      signerName: 'Truck driver',
      path: 'M10 10L80 40',
      content: {
        deliveryDate: '2027-02-01',
        terms: 'Prepaid',
        lines: [
          {
            saleLineId: '{saleLineId}',
            lineNumber: 1,
            itemName: 'Lamp',
            quantity: 1,
          },
        ],
      },
    },
  },
  'POST /sales/{saleId}/notes': {
    body: { text: 'Worn hem', photoKeys: ['{key}'] },
  },
  'DELETE /sales/{saleId}/notes/{noteId}': {},
  'GET /sales/{saleId}/history': { saleStatus: 'Approved', query: page },

  'GET /invoices/awaiting': {
    saleStatus: 'Approved',
    query: { ...page, includeOnRent: true },
  },
  'GET /invoices': {
    saleStatus: 'Invoiced',
    query: { ...page, search: 'inv' },
  },
  'GET /invoices/{invoiceId}': { saleStatus: 'Invoiced' },
  'DELETE /invoices/{invoiceId}': {},
  'POST /invoices/{invoiceId}/payments': {
    saleStatus: 'Invoiced',
    body: {
      id: '{newId}',
      amount: '1.00',
      date: '2027-02-20',
      note: 'EFT',
      isFinal: false,
    },
  },
  'DELETE /invoices/{invoiceId}/payments/{paymentId}': {
    saleStatus: 'Invoiced',
  },
  'GET /receivables': { saleStatus: 'Invoiced' },
  'POST /sales/{saleId}/invoice': {
    saleStatus: 'Approved',
    body: { ...invoice, id: '{newId}' },
  },
  'PATCH /sales/{saleId}/invoice': { saleStatus: 'Invoiced', body: invoice },

  'POST /sales/{saleId}/quote': { query: { format: 'pdf', language: 'tr' } },
  'GET /sales/{saleId}/quote-files': { hasQuoteFiles: true, query: page },
  'POST /sales/{saleId}/handover-note': {
    saleStatus: 'Approved',
    query: { language: 'tr' },
  },
  'POST /sales/{saleId}/return-report': {
    saleStatus: 'Returned',
    query: { language: 'tr' },
  },
  'GET /summary/invoice-pdfs': {
    saleStatus: 'Invoiced',
    query: { month: '2027-02', language: 'tr' },
  },
  'GET /summary/workbook': { query: { month: '2027-02', language: 'tr' } },

  'POST /media': {
    file: createPdfBytes(),
    query: { takenAt: '2027-01-05T09:00:00Z', source: 'camera' },
  },
  'GET /photo-details': { query: { keys: '{key}' } },
  'GET /media/{key}': { query: { size: 'thumbnail' } },

  'GET /items': {
    query: { ...page, search: 'l', sort: 'earnings', isRetired: false },
  },
  'GET /items/{itemId}': { saleStatus: 'OnRent' },
  'POST /items/availability': {
    saleStatus: 'OnRent',
    body: { itemNames: ['Oil lamp'] },
  },
  'PATCH /items/{itemId}': {
    body: { itemName: 'Lamp', ownedQuantity: 4, isRetired: false },
  },
  'POST /items/{itemId}/merge': { body: { targetItemId: '{targetItemId}' } },
  'DELETE /items/{itemId}/photos/{key}': {},

  'GET /known-items': { query: { firmId: '{firmId}' } },
  'POST /suggest/item-name': {
    body: { photoKey: '{key}', language: 'tr', firmId: '{firmId}' },
  },
  'POST /suggest/return-match': {
    body: {
      photoKey: '{key}',
      saleId: '{saleId}',
      checkedSaleLineIds: ['{saleLineId}'],
    },
  },
  'POST /suggest/sales-by-photo': { body: { photoKey: '{key}' } },

  'GET /projects': { query: page },
  'POST /sales/{saleId}/outstanding-report': {
    saleStatus: 'OnRent',
    query: { language: 'tr' },
  },
  'PATCH /sales/{saleId}/project': {
    body: { projectName: 'Spring', isJoinAllowed: false },
  },

  'GET /project-purchases': {
    query: {
      ...page,
      projectName: 'Winter Tale',
      search: 'lantern',
      saleId: '{saleId}',
      warehouseId: '{warehouseId}',
    },
  },
  'POST /project-purchases': { body: { ...purchase, id: '{newId}' } },
  'PATCH /project-purchases/{purchaseId}': { body: purchase },
  'DELETE /project-purchases/{purchaseId}': {},

  'GET /expenses': { query: { ...page, month: '2027-02' } },
  'POST /expenses': { body: { ...expense, id: '{newId}' } },
  'PATCH /expenses/{expenseId}': { body: expense },
  'DELETE /expenses/{expenseId}': {},
  'GET /expense-categories': {},
  'GET /summary/year': { saleStatus: 'Approved', query: { year: '2027' } },
  'GET /summary': { saleStatus: 'Approved', query: { month: '2027-02' } },

  'GET /reference-data': {},
  'GET /warehouses': { query: page },
  'POST /warehouses': { body: { id: '{newId}', name: 'Kadıköy' } },
  'PATCH /warehouses/{warehouseId}': {
    body: { name: 'Kadıköy', isArchived: false },
  },
  'DELETE /warehouses/{warehouseId}': {},
  'GET /firms': { query: { ...page, search: 'film' } },
  'POST /firms': { body: { ...firm, id: '{newId}' } },
  'PATCH /firms/{firmId}': { body: { ...firm, isArchived: false } },
  'POST /firms/{firmId}/merge': { body: { targetFirmId: '{targetFirmId}' } },
  'GET /firms/{firmId}/statement': { query: { language: 'tr' } },
  'DELETE /firms/{firmId}': {},
  'GET /company-profile': {},
  'PATCH /company-profile': { body: companyProfile },
  'GET /backup-status': {},
};

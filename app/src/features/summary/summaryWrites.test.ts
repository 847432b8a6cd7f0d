import { canChangeSummary, canChangeWorkbook } from './summaryWrites';

test.each([
  [{ type: 'createExpense', body: { date: '2027-02-28' } }, true],
  [{ type: 'createExpense', body: { date: '2027-03-01' } }, false],
  [{ type: 'deleteExpense' }, true],
  [{ type: 'saveApproval' }, true],
  [{ type: 'cancelSale' }, true],
  [{ type: 'updateSale', body: { deliveryDate: '2027-03-01' } }, true],
  [{ type: 'updateSale', body: { newFirmName: 'Ada Yapım' } }, true],
  [{ type: 'updateSale', body: { contactName: 'Set office' } }, false],
  [{ type: 'addSaleLine' }, false],
])('canChangeSummary of %j in February is %s', (operation, expected) => {
  expect(canChangeSummary(operation, '2027-02')).toBe(expected);
});

test.each([
  'createInvoice',
  'updateCompanyProfile',
  'updateFirm',
  'updateWarehouse',
])('%s can change the workbook', type => {
  expect(canChangeWorkbook({ type }, '2027-02')).toBe(true);
});

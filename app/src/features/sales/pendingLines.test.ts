import { buildSale, STAFF_USER } from '@kulis/dev/testing/sales/saleFixtures';
import {
  buildLineAddition,
  buildPendingWrite,
} from '@kulis/dev/testing/sync/writeFactories';

import { applySaleWrites } from './pendingSale';

const saleId = 'sale-1';

function applyOperations(sale, operations) {
  const writes = operations.map(operation => buildPendingWrite(operation));
  return applySaleWrites(sale, writes, STAFF_USER);
}

function listItemNames({ lines }) {
  return lines.map(line => line.itemName);
}

test('consecutive line writes apply in order', () => {
  const addition = buildLineAddition(saleId, 'Top hat');
  const { saleLineId } = addition;

  const sale = applyOperations(buildSale(), [
    addition,
    { type: 'reorderSaleLines', saleId, body: { saleLineIds: [saleLineId] } },
    { type: 'updateSaleLine', saleId, saleLineId, body: { quantity: 3 } },
    { type: 'deleteSaleLine', saleId, saleLineId: 'line-1' },
    buildLineAddition(saleId, 'Cane'),
  ]);

  expect(listItemNames(sale)).toEqual(['Top hat', 'Oil lamp', 'Cane']);
  expect(sale).toMatchObject({ lineCount: 3, quoteTotal: '139.99' });
});

test('a line write that will be rejected does not affect its neighbours', () => {
  const sale = applyOperations(buildSale(), [
    buildLineAddition(saleId, 'Top hat'),
    {
      type: 'deleteSaleLine',
      saleId,
      saleLineId: 'line-1',
      expectedValues: { quantity: 9 },
    },
    buildLineAddition(saleId, 'Cane'),
  ]);

  expect(sale).toMatchObject({ lineCount: 4, quoteTotal: '420.99' });
});

test('the line limit applies to each addition in turn', () => {
  const sale = applyOperations(buildSale({ lineCount: 2000 }), [
    buildLineAddition(saleId, 'Top hat'),
    { type: 'deleteSaleLine', saleId, saleLineId: 'line-1' },
    buildLineAddition(saleId, 'Cane'),
  ]);

  expect(listItemNames(sale)).toEqual(['Oil lamp', 'Cane']);
});

test('an extension takes a pending service, but no goods', () => {
  const service = buildLineAddition(saleId, 'Storage');
  const extension = buildSale({ followUpKind: 'Extension', lines: [] });

  const sale = applyOperations(extension, [
    buildLineAddition(saleId, 'Top hat'),
    { ...service, body: { ...service.body, isService: true } },
  ]);

  expect(listItemNames(sale)).toEqual(['Storage']);
});

test('a step sees the lines that were added before it', () => {
  const sale = applyOperations(buildSale(), [
    buildLineAddition(saleId),
    { type: 'markSent', saleId, body: { expectedQuoteTotal: '410.99' } },
  ]);

  expect(sale.status).toBe('QuoteSent');
});

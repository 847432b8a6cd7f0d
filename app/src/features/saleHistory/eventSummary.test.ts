import type { FieldChange, SaleEvent } from '@kulis/domain';

import { getDisplayedType, summarizeEvent } from './eventSummary';

function buildEvent(
  type: SaleEvent['type'],
  changes: FieldChange[],
): SaleEvent {
  return {
    id: '1',
    type,
    actorName: 'Staff',
    occurredAt: '2027-01-10T09:00:00.000Z',
    changes,
  };
}

function buildLineChanges(
  field: FieldChange['field'],
  lineCount: number,
): FieldChange[] {
  return Array.from({ length: lineCount }, (_, index) => ({
    field,
    oldValue: '0',
    newValue: '2',
    itemName: `Chair ${index + 1}`,
  }));
}

test('an added line is named once, not in each change', () => {
  const event = buildEvent('LineAdded', [
    { field: 'itemName', oldValue: null, newValue: 'Cape', itemName: 'Cape' },
    { field: 'quantity', oldValue: null, newValue: '2', itemName: 'Cape' },
  ]);

  const { itemName, changes } = summarizeEvent(event, false);

  expect(itemName).toBe('Cape');
  expect(changes).toEqual([
    { field: 'quantity', oldValue: null, newValue: '2' },
  ]);
});

test('a return check of 100 lines lists only its damage', () => {
  const event = buildEvent('ReturnChecked', [
    ...buildLineChanges('returnedQty', 100),
    ...buildLineChanges('damagedQty', 1),
  ]);

  expect(summarizeEvent(event, false)).toMatchObject({
    changes: [{ field: 'damagedQty', itemName: 'Chair 1' }],
    omittedChangeCount: 100,
    returnedUnitCount: 200,
  });
});

test('a return check with 100 missing lines lists 4 of them', () => {
  const event = buildEvent(
    'ReturnChecked',
    buildLineChanges('missingQty', 100),
  );

  expect(summarizeEvent(event, false).changes).toHaveLength(4);
});

test('a short return check lists every change', () => {
  const event = buildEvent('ReturnChecked', buildLineChanges('returnedQty', 4));

  expect(summarizeEvent(event, false).changes).toHaveLength(4);
});

test('an event type from a newer server is shown as an edit', () => {
  expect(getDisplayedType({ type: 'DepositReturned', changes: [] })).toBe(
    'SaleUpdated',
  );
});

test('an edit of 12 lines is collapsed to their names', () => {
  const event = buildEvent('LineUpdated', buildLineChanges('unitPrice', 12));

  expect(summarizeEvent(event, false)).toMatchObject({
    itemName: expect.stringMatching(/^Chair 1, .*, Chair 10 \+2$/),
    changes: [],
    omittedChangeCount: 12,
  });
});

test('each change of an edit of two lines names its line', () => {
  const changes = buildLineChanges('unitPrice', 2);

  expect(
    summarizeEvent(buildEvent('LineUpdated', changes), false).changes,
  ).toEqual(changes);
});

test.each([
  [
    'SaleUpdated',
    { field: 'signerName', newValue: 'Driver' },
    'HandoverSigned',
  ],
  ['SaleUpdated', { field: 'notePhotoCount', newValue: '2' }, 'NoteAdded'],
  ['SaleUpdated', { field: 'note', newValue: null }, 'NoteDeleted'],
  [
    'InvoiceCorrected',
    { field: 'invoiceNo', newValue: null },
    'InvoiceRemoved',
  ],
  ['LineUpdated', { field: 'note', itemName: 'Gown' }, 'LineUpdated'],
])('%s with the change %j is shown as %s', (type, change, expectedType) => {
  expect(getDisplayedType({ type, changes: [change] })).toBe(expectedType);
});

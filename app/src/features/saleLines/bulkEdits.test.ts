import fc from 'fast-check';

import {
  applyBulkLineEdit,
  createSaleLine,
  listNumberedLines,
} from '@kulis/domain';

import { buildBulkDeletion } from './bulkEdits';

const SALE_ID = 'sale-1';
const LINES = Array.from({ length: 12 }, (_, index) =>
  createSaleLine(
    SALE_ID,
    {
      id: `line-${index}`,
      itemName: 'Kaftan',
      quantity: 1,
      unitPrice: '10.00',
      groupName: ['Sultan', null, 'Guard', 'Cook'][index % 4],
    },
    index,
  ),
);

function listDisplayedIds(lines) {
  return listNumberedLines(lines).map(({ line }) => line.id);
}

test('Undo of any deletion from interleaved groups restores every line number', () => {
  fc.assert(
    fc.property(fc.subarray(LINES, { minLength: 1 }), selectedLines => {
      const { deletion, restoration } = buildBulkDeletion(selectedLines, LINES);
      const { lines: keptLines } = applyBulkLineEdit(
        SALE_ID,
        LINES,
        deletion.operation.body,
      );

      const { lines } = applyBulkLineEdit(
        SALE_ID,
        keptLines,
        restoration.operation.body,
      );

      expect(listDisplayedIds(lines)).toEqual(listDisplayedIds(LINES));
    }),
    { seed: 1, numRuns: 500 },
  );
});

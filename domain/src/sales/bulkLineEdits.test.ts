import fc from 'fast-check';

import { applyBulkLineEdit } from './bulkLineEdits';
import { createSaleLine } from './lineTransitions';

const SALE_ID = 'sale-1';
const LINES = Array.from({ length: 12 }, (_, index) =>
  createSaleLine(
    SALE_ID,
    {
      id: `line-${index}`,
      itemName: `Chair ${index}`,
      quantity: 1,
      unitPrice: '10.00',
    },
    index,
  ),
);

function buildRestoredLine(line) {
  return { saleLineId: line.id, index: line.position, line };
}

test('restoring any deleted lines, in any order, gives the original lines', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(LINES), selectedLines => {
      const { lines: keptLines } = applyBulkLineEdit(SALE_ID, LINES, {
        deletedLines: selectedLines.map(line => ({ saleLineId: line.id })),
      });

      const { lines } = applyBulkLineEdit(SALE_ID, keptLines, {
        restoredLines: selectedLines.map(buildRestoredLine),
      });

      expect(lines).toEqual(LINES);
    }),
    { seed: 1 },
  );
});

test('a line whose index exceeds the remaining lines is restored last', () => {
  const { lines } = applyBulkLineEdit(SALE_ID, [LINES[0]], {
    restoredLines: [buildRestoredLine(LINES[9])],
  });

  expect(lines.map(line => line.id)).toEqual(['line-0', 'line-9']);
});

test('an edit that is applied again changes nothing', () => {
  const expectedValues = { unitPrice: '10.00' };
  const edit = {
    deletedLines: [{ saleLineId: 'line-1', expectedValues }],
    updatedLines: [{ saleLineId: 'line-2', unitPrice: '8.50', expectedValues }],
    restoredLines: [buildRestoredLine(LINES[0])],
  };
  const { lines } = applyBulkLineEdit(SALE_ID, LINES.slice(1), edit);

  expect(applyBulkLineEdit(SALE_ID, lines, edit)).toEqual({
    lines,
    removedLines: [],
    addedLines: [],
  });
});

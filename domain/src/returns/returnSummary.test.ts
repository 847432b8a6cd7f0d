import fc from 'fast-check';

import { resolveReturnLine, validateReturnLine } from './returnRules';
import { RETURN_CONDITIONS } from './returns';
import { summarizeReturnCheck } from './returnSummary';

/** Each entry holds a line's sent quantity and its return line input. */
function summarizeEntries(entries) {
  return summarizeReturnCheck(
    entries.map(({ quantity }, id) => ({ id, quantity })),
    entries.map((entry, saleLineId) =>
      resolveReturnLine({ ...entry, saleLineId }, entry.quantity),
    ),
  );
}

test('each group counts its lines and units', () => {
  const summary = summarizeEntries([
    { quantity: 2, condition: 'ok', returnedQty: 2 },
    { quantity: 3, condition: 'damaged', returnedQty: 3 },
    { quantity: 4, condition: 'missing', returnedQty: 0 },
  ]);

  expect(summary).toMatchObject({
    ok: { lineCount: 1, unitCount: 2 },
    damaged: { lineCount: 1, unitCount: 3 },
    missing: { lineCount: 1, unitCount: 4 },
    outstanding: { lineCount: 0, unitCount: 0 },
  });
});

test('a line with ok, damaged and missing units is in all three groups', () => {
  const summary = summarizeEntries([
    { quantity: 10, condition: 'damaged', returnedQty: 9, damagedQty: 2 },
  ]);

  expect(summary).toMatchObject({
    ok: { lineCount: 1, unitCount: 7 },
    damaged: { lineCount: 1, unitCount: 2 },
    missing: { lineCount: 1, unitCount: 1 },
  });
});

test('the rest of a line without a condition is outstanding', () => {
  const summary = summarizeEntries([
    { quantity: 10, condition: null, returnedQty: 4 },
  ]);

  expect(summary.outstanding).toMatchObject({ lineCount: 1, unitCount: 6 });
});

test('an unchecked line is outstanding', () => {
  const summary = summarizeReturnCheck([{ id: 'cape', quantity: 2 }], []);

  expect(summary.outstanding.lines).toMatchObject([
    { saleLine: { id: 'cape' }, returnLine: null, outstandingQty: 2 },
  ]);
});

test('any valid check accounts for every unit exactly once', () => {
  const validEntryArbitrary = fc
    .record({
      quantity: fc.integer({ min: 1, max: 6 }),
      condition: fc.constantFrom(...RETURN_CONDITIONS, null),
      returnedQty: fc.nat(7),
      damagedQty: fc.option(fc.nat(7), { nil: undefined }),
      note: fc.constant('Chipped'),
    })
    .filter(entry => {
      const line = resolveReturnLine(entry, entry.quantity);
      return Object.keys(validateReturnLine(line, entry.quantity)).length === 0;
    });

  fc.assert(
    fc.property(fc.array(validEntryArbitrary), entries => {
      const unitCounts = Object.values(summarizeEntries(entries)).map(
        group => group.unitCount,
      );

      expect(Math.min(...unitCounts)).toBeGreaterThanOrEqual(0);
      expect(unitCounts.reduce((sum, count) => sum + count)).toBe(
        entries.reduce((sum, entry) => sum + entry.quantity, 0),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});

import { getDispatchedQuantity, listDispatchedLines } from './dispatchedLines';

test('a line without a loading count is dispatched in full', () => {
  expect(getDispatchedQuantity({ quantity: 3 })).toBe(3);
});

test('a service is never dispatched', () => {
  const line = { quantity: 3, dispatchedQuantity: 3, isService: true };

  expect(getDispatchedQuantity(line)).toBe(0);
});

test('a partly loaded line is listed with its dispatched quantity', () => {
  const lines = listDispatchedLines([{ quantity: 3, dispatchedQuantity: 2 }]);

  expect(lines).toEqual([{ quantity: 2, dispatchedQuantity: 2 }]);
});

test('a line that was left behind is not listed', () => {
  expect(listDispatchedLines([{ quantity: 3, dispatchedQuantity: 0 }])).toEqual(
    [],
  );
});

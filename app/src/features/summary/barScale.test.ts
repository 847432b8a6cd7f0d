import { calculateBarExtent } from './barScale';

test('positive bars start at the left edge and scale to the largest amount', () => {
  expect(calculateBarExtent('50.00', ['200.00', '50.00'])).toEqual({
    start: 0,
    length: 25,
    axis: 0,
  });
});

test('a negative bar ends at the axis', () => {
  expect(calculateBarExtent('-50.00', ['300.00', '-100.00', '-50.00'])).toEqual(
    { start: 12.5, length: 12.5, axis: 25 },
  );
});

test('a positive bar starts at the axis when another amount is negative', () => {
  expect(calculateBarExtent('300.00', ['300.00', '-100.00'])).toEqual({
    start: 25,
    length: 75,
    axis: 25,
  });
});

test('a chart of zeros has no bars', () => {
  expect(calculateBarExtent('0.00', ['0.00'])).toEqual({
    start: 0,
    length: 0,
    axis: 0,
  });
});

import { ApiError, LocalError } from '../api/errors';
import { describeError } from './describeError';

test('an error has its type, message and stack', () => {
  expect(describeError(new TypeError('sale is undefined'))).toMatch(
    /^TypeError: sale is undefined\n +at .*describeError\.test\.ts/,
  );
});

test('a cause follows its error', () => {
  const cause = new Error('SQLITE_FULL');

  expect(
    describeError(new LocalError('phone_storage_failed', 'Failed', { cause })),
  ).toContain('\nCaused by Error: SQLITE_FULL\n');
});

test('a circular chain of causes ends after two', () => {
  const error = new Error('Failed');
  error.cause = error;

  expect(describeError(error).match(/Caused by/g)).toHaveLength(2);
});

test("an ApiError has its codes and not the server's message", () => {
  const error = new ApiError(400, {
    code: 'validation_failed',
    message: 'name Ay Yapım is too long',
    fieldErrors: { name: 'too_long' },
  });

  expect(describeError(error)).toBe(
    'ApiError: 400 validation_failed name=too_long',
  );
});

test.each([
  ['"{"password":"gizli"" is not valid JSON', '[redacted] is not valid JSON'],
  ['“Kış Masalı.pdf” couldn’t be moved', '[redacted] couldn’t be moved'],
  ['GET /sales?q=sandalye&limit=5 failed', 'GET /sales[redacted] failed'],
  ['ENOENT: /Caches/exports/Kış Masalı.pdf', 'ENOENT: /Caches[redacted]'],
  ['Cannot read content://drive/Ay Yapım.pdf', 'Cannot read [redacted]'],
  ['ENOENT: /storage/emulated/0/Ay Yapım.pdf', 'ENOENT: [redacted]'],
  ['Missing file for primary:Ay Yapım.pdf', 'Missing file for [redacted]'],
  [`Bad header Bearer ${'a-B_'.repeat(10)}xyz`, 'Bad header Bearer [redacted]'],
])('the message %s is redacted', (message, expectedMessage) => {
  expect(describeError({ message })).toBe(`Error: ${expectedMessage}`);
});

test('a line of a message is not taken for a stack frame', () => {
  expect(describeError(new Error('Bad note "meet\n  at noon"'))).not.toContain(
    'noon',
  );
});

test.each([
  ['Camera is busy', 'Error: Camera is busy'],
  [undefined, 'Error: undefined'],
  [{ message: null, stack: null }, 'Error: null'],
])('the thrown value %j is described', (value, expectedText) => {
  expect(describeError(value)).toBe(expectedText);
});

import { ApiError, NetworkError } from '../api/errors';

const MAX_STACK_FRAME_COUNT = 8;
const MAX_CAUSE_COUNT = 2;

/** The parts of a library's or the system's message that can hold typed text or a token. */
const SENSITIVE_PATTERNS = [
  /["“][^]*["”]/g,
  // A query string holds search text.
  /\?\w+=\S*/g,
  // An exported file is named after its project, and a picked file by its author.
  /(\/(exports|storage)\/|(file|content):\/\/|primary:).*/g,
  // A token has 43 characters, a UUID 36.
  /[\w-]{43,}/g,
];

/** Returns the error's message, stack and causes, without typed text and tokens. */
export function describeError(
  error: unknown,
  causeCount = MAX_CAUSE_COUNT,
): string {
  if (error instanceof ApiError) {
    // The server's message can quote the request's values.
    const { code, fieldErrors = {} } = error.body;
    const fields = Object.entries(fieldErrors).map(entry => entry.join('='));
    return ['ApiError:', error.status, code, ...fields].join(' ');
  }
  if (error instanceof NetworkError) {
    return `NetworkError: ${redactMessage(error.message)}`;
  }
  // Native modules also reject with plain objects and strings.
  const {
    name = 'Error',
    message = String(error),
    stack = '',
    cause,
  }: Partial<Error> = Object(error);
  return [
    `${name}: ${redactMessage(String(message))}`,
    ...listStackFrames(String(stack).replace(message, '')),
    ...(cause && causeCount > 0
      ? [`Caused by ${describeError(cause, causeCount - 1)}`]
      : []),
  ].join('\n');
}

export function listStackFrames(stack: string): string[] {
  return stack
    .split('\n')
    .filter(line => /^\s+at /.test(line))
    .slice(0, MAX_STACK_FRAME_COUNT);
}

function redactMessage(message: string): string {
  return SENSITIVE_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, '[redacted]'),
    message,
  );
}

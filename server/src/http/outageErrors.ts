// 53100 is PostgreSQL's disk_full.
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', '53100'];

// The database is the only peer that the server connects to.
const SOCKET_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

const UNAVAILABLE_SQLSTATE_PREFIXES = [
  '08', // Connection exception
  '25P03', // Idle transaction timeout
  '53300', // Too many connections
  '55000', // The database does not accept connections
  '57014', // Statement timeout
  '57P', // Shutdown, crash or start-up
];

// pg reports a lost connection and its own timeouts with a message and no code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect|timeout expired|Query read timeout)/;

export function isDiskFullError({ code = '' }: NodeJS.ErrnoException): boolean {
  return DISK_FULL_CODES.includes(code);
}

export function isDatabaseUnavailableError(
  error: NodeJS.ErrnoException,
): boolean {
  const code = String(error.code);
  return (
    error.syscall === 'connect' ||
    SOCKET_ERROR_CODES.includes(code) ||
    UNAVAILABLE_SQLSTATE_PREFIXES.some(prefix => code.startsWith(prefix)) ||
    CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}

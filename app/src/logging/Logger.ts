import { logger as reactNativeLogs } from 'react-native-logs';

import type { KeyValueStorage } from '../device/deviceServices';
import { describeError } from './describeError';
import { type LogEntry, LogStore } from './LogStore';

/** The phone's local log. message is stored as given, so it must hold no typed text; error is redacted. */
export interface Logger {
  info(message: string): void;
  /** For a failure that the app recovers from. */
  warn(message: string, error: unknown): void;
  /** For a failure that ends what the user was doing. */
  error(message: string, error: unknown): void;
  /** Resolves once every entry is stored, or storing has failed. */
  flush(): Promise<void>;
  readText(): Promise<string>;
}

export function createLogger(storage: KeyValueStorage): Logger {
  const logStore = new LogStore(storage);
  const log = reactNativeLogs.createLogger({
    severity: 'info',
    printDate: false,
    transport: ({ msg }) => logStore.appendEntry(msg.trimEnd()),
  });
  return {
    info: message => log.info(message),
    warn: (message, error) => log.warn(`${message}\n${describeError(error)}`),
    error: (message, error) => log.error(`${message}\n${describeError(error)}`),
    flush: () => logStore.flush(),
    readText: async () =>
      (await logStore.readEntries()).map(formatEntry).join('\n\n'),
  };
}

function formatEntry({
  text,
  occurrenceCount,
  firstLoggedAt,
  lastLoggedAt,
}: LogEntry): string {
  return occurrenceCount === 1
    ? `${lastLoggedAt} ${text}`
    : `${lastLoggedAt} (${occurrenceCount} times since ${firstLoggedAt}) ${text}`;
}

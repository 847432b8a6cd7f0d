import { Mutex } from 'async-mutex';

import type { KeyValueStorage } from '../device/deviceServices';

const LOG_KEY = 'log.v1';
const MAX_ENTRY_COUNT = 200;
const MAX_TEXT_LENGTH = 3000;
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

export interface LogEntry {
  text: string;
  occurrenceCount: number;
  firstLoggedAt: string;
  lastLoggedAt: string;
}

/** The latest log entries, oldest first. No method rejects: while storage fails, the entries stay in memory. */
export class LogStore {
  private readonly entriesByKey = new Map<string, LogEntry>();
  private readonly mutex = new Mutex();
  private isWriteQueued = false;

  constructor(private readonly storage: KeyValueStorage) {
    this.enqueueStorageTask(() => this.restoreEntries());
  }

  /** A repeated text replaces its earlier entry, so a failure that is retried for hours evicts no other. */
  appendEntry(text: string): void {
    const loggedAt = new Date().toISOString();
    this.mergeEntry({
      text: text.slice(0, MAX_TEXT_LENGTH),
      occurrenceCount: 1,
      firstLoggedAt: loggedAt,
      lastLoggedAt: loggedAt,
    });
    if (!this.isWriteQueued) {
      this.isWriteQueued = true;
      this.enqueueStorageTask(() => this.writeEntries());
    }
  }

  flush(): Promise<void> {
    return this.mutex.waitForUnlock();
  }

  async readEntries(): Promise<LogEntry[]> {
    await this.flush();
    return [...this.entriesByKey.values()];
  }

  private enqueueStorageTask(task: () => Promise<void>): void {
    this.mutex.runExclusive(task).catch(() => undefined);
  }

  private mergeEntry(entry: LogEntry): void {
    const key = entry.text.replace(UUID_PATTERN, '');
    const earlierEntry = this.entriesByKey.get(key);
    this.entriesByKey.delete(key);
    this.entriesByKey.set(key, {
      ...entry,
      occurrenceCount:
        entry.occurrenceCount + (earlierEntry?.occurrenceCount ?? 0),
      firstLoggedAt: (earlierEntry ?? entry).firstLoggedAt,
    });
    if (this.entriesByKey.size > MAX_ENTRY_COUNT) {
      const [oldestKey] = this.entriesByKey.keys();
      this.entriesByKey.delete(oldestKey);
    }
  }

  private async restoreEntries(): Promise<void> {
    const { [LOG_KEY]: storedText } = await this.storage.getMany([LOG_KEY]);
    const entries: LogEntry[] = [
      ...JSON.parse(storedText ?? '[]'),
      ...this.entriesByKey.values(),
    ];
    this.entriesByKey.clear();
    entries.forEach(entry => this.mergeEntry(entry));
  }

  private writeEntries(): Promise<void> {
    this.isWriteQueued = false;
    return this.storage.setMany({
      [LOG_KEY]: JSON.stringify([...this.entriesByKey.values()]),
    });
  }
}

import { Index, MetricKind, ScalarKind } from 'usearch';

import type { IndexEntry } from '../embeddings/repository';

/** usearch takes every core by default, which would slow other requests during a rebuild. */
const THREAD_COUNT = 1;
const CONNECTIVITY = 16;
/** The default of 128 doubles the time of a rebuild, and lookups ask for enough neighbours not to need it. */
const EXPANSION_ON_ADD = 48;

export interface IndexBatch {
  afterId: number;
  entries: IndexEntry[];
}

export interface IndexQuery {
  vector: Uint8Array;
  count: number;
}

let index: Index | undefined;
let lastId = 0;

export function getLastId(): number {
  return lastId;
}

export function addEntries({ afterId, entries }: IndexBatch): void {
  // This thread replaced a crashed one after the batch was read; adding the batch would leave a gap.
  if (afterId !== lastId) {
    throw new Error(
      `afterId is ${afterId}, but the index ends at id ${lastId}`,
    );
  }
  for (const { id, vector } of entries) {
    index ??= new Index(
      vector.length,
      MetricKind.Cos,
      ScalarKind.I8,
      CONNECTIVITY,
      EXPANSION_ON_ADD,
    );
    index.add(BigInt(id), vector, THREAD_COUNT);
    lastId = id;
  }
}

export function findNearestIds({ vector, count }: IndexQuery): number[] {
  if (!index) {
    return [];
  }
  return Array.from(index.search(vector, count, THREAD_COUNT).keys, Number);
}

import fc from 'fast-check';

import { startTestServer } from '@kulis/dev/testing/server/testServer';
import {
  createTestStorage,
  type TestStorage,
} from '@kulis/dev/testing/server/testStorage';

import type { TestPhone } from '../support/TestPhone';
import { runSchedule } from './runSchedule';
import { scheduleArbitrary } from './schedule';

// A long run: SYNC_MODEL_RUN_COUNT=1000 SYNC_MODEL_SEED=7 npx jest exactlyOnce
const RUN_COUNT = Number(process.env.SYNC_MODEL_RUN_COUNT ?? 10);
const SEED = Number(process.env.SYNC_MODEL_SEED ?? 1);
const TIMEOUT_MS = 120_000 + RUN_COUNT * 20_000;

let storage: TestStorage;
beforeAll(async () => {
  storage = await createTestStorage();
});
afterAll(() => storage.remove());

function checkSchedules(
  runCount: number,
  preparePhone?: (phone: TestPhone) => void,
) {
  const property = fc.asyncProperty(scheduleArbitrary, async steps => {
    const server = await startTestServer(storage);
    try {
      expect(await runSchedule(server, steps, preparePhone)).toEqual([]);
    } finally {
      await server.close();
    }
  });
  // The seed fixes the steps but not the timing of real requests, so shrinking would be unreliable.
  return fc.assert(property, {
    numRuns: runCount,
    seed: SEED,
    endOnFailure: true,
    includeErrorInReport: true,
  });
}

/** An upload keeps its header, which is also its media key. */
function stripIdempotencyKeys({ device: { network } }: TestPhone) {
  const { interceptRequest } = network;
  network.interceptRequest = (request, forwardRequest) => {
    if (request.path !== '/media') {
      request.headers.delete('Idempotency-Key');
    }
    return interceptRequest(request, forwardRequest);
  };
}

test(
  'every confirmed save is applied exactly once or visibly failed',
  async () => {
    await expect(checkSchedules(RUN_COUNT)).resolves.toBeUndefined();
  },
  TIMEOUT_MS,
);

test(
  'the same check fails without idempotency keys',
  async () => {
    await expect(checkSchedules(50, stripIdempotencyKeys)).rejects.toThrow(
      /was applied/,
    );
  },
  TIMEOUT_MS,
);

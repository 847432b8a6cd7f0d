import type { Response, Test } from 'supertest';

import {
  addDays,
  getBusinessDate,
  type IsoDate,
  type User,
} from '@kulis/domain';
import type { RunningServer } from '@kulis/server/src/startServer';

import {
  createTestClient,
  type TestClient,
} from '../testing/accounts/testUsers';
import type { FakeClock } from '../testing/server/FakeClock';

type Role = 'manager' | 'staff';

function assertSuccess({ error, text }: Response): void {
  if (error) {
    throw new Error(`Seeding failed: ${error.message} ${text}`);
  }
}

/** Calls the API at past times, so that timestamps and histories look as if they grew over months. */
export class SeedApi {
  private readonly startTime = new Date();

  constructor(
    private readonly server: RunningServer,
    private readonly clock: FakeClock,
    private readonly users: Record<Role, User>,
  ) {}

  /** dayOffset counts from today; the past is negative. */
  getDate(dayOffset: number): IsoDate {
    return addDays(
      getBusinessDate(this.startTime, this.server.context.businessTimeZone),
      dayOffset,
    );
  }

  /** Moves the server's clock to a time (HH:MM) in Istanbul. The client is valid until the next call. */
  async signInAt(
    role: Role,
    dayOffset: number,
    time: string,
  ): Promise<TestClient> {
    this.clock.setNow(`${this.getDate(dayOffset)}T${time}+03:00`);
    const client = await createTestClient(
      {
        context: this.server.context,
        url: `http://127.0.0.1:${this.server.port}`,
      },
      this.users[role],
    );
    return client.use((request: Test) => request.expect(assertSuccess));
  }
}

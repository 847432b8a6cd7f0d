import { pino } from 'pino';

import { readServerConfig } from '@kulis/server/src/config';
import { startServer } from '@kulis/server/src/startServer';

import { StubSuggestionService } from '../server/StubSuggestionService';
import { FakeClock } from '../testing/server/FakeClock';
import { seedAccounts } from './accounts';
import { seedDirectory } from './directory';
import { seedExpenses } from './expenses';
import { seedPurchases } from './purchases';
import { seedSales } from './sales';
import { SeedApi } from './SeedApi';

const FIRST_DAY = -100;

/** Fills a migrated, empty database through a temporary server. */
export async function seedDatabase(
  databaseUrl: string,
  mediaDirectory: string,
): Promise<void> {
  const clock = new FakeClock();
  const config = readServerConfig({
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    PORT: '0',
  });
  const server = await startServer(config, {
    clock,
    logger: pino({ level: 'error' }),
    createSuggestionService: ({ pool }) => new StubSuggestionService(pool),
  });
  try {
    const api = new SeedApi(
      server,
      clock,
      await seedAccounts(server.context.pool),
    );
    const directory = await seedDirectory(
      await api.signInAt('manager', FIRST_DAY, '09:00'),
    );
    await seedPurchases(api, await seedSales(api, directory));
    await seedExpenses(api, directory.warehouseIds);
  } finally {
    await server.close();
  }
}

import { pino } from 'pino';

import type { User } from '@kulis/domain';
import { readServerConfig } from '@kulis/server/src/config';
import { type RunningServer, startServer } from '@kulis/server/src/startServer';

import { StubSuggestionService } from '../server/StubSuggestionService';
import { FakeClock } from '../testing/server/FakeClock';
import { seedAccounts } from './accounts';
import { seedCostumeOrders } from './costumeOrders';
import { seedDirectory } from './directory';
import { seedExpenses } from './expenses';
import { seedOwnedQuantities } from './items';
import { seedPurchases } from './purchases';
import { seedSales, uploadItemPhotos } from './sales';
import { SeedApi } from './SeedApi';
import { extendAndInvoiceSeries } from './series';

const FIRST_DAY = -400;

/** Leaves clock, which must be the server's, in the past. */
export async function seedServer(
  server: RunningServer,
  clock: FakeClock,
): Promise<{ manager: User; staff: User }> {
  const users = await seedAccounts(server.context.pool);
  const api = new SeedApi(server, clock, users);
  const directory = await seedDirectory(
    await api.signInAt('manager', FIRST_DAY, '09:00'),
  );
  const photoKeys = await uploadItemPhotos(
    await api.signInAt('staff', FIRST_DAY, '10:00'),
  );
  const sales = await seedSales(api, directory, photoKeys);
  await extendAndInvoiceSeries(api, sales);
  await seedCostumeOrders(api, directory, photoKeys);
  await seedPurchases(api, sales);
  await seedOwnedQuantities(api);
  await seedExpenses(api, directory.warehouseIds);
  return users;
}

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
    await seedServer(server, clock);
  } finally {
    await server.close();
  }
}

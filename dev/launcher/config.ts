import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';

import { z } from 'zod';

import { readDatabaseUrl } from '@kulis/server/src/config';

import type { DevelopmentStorage } from '../seed/prepareDatabase';
import { getDevelopmentDatabaseUrl } from '../server/databases';

const portSchema = z.coerce.number().int().min(1).max(65535);

const environmentSchema = z.object({
  // 0.0.0.0 lets an iPhone reach Metro and the API, and opens the test logins to the local network.
  HOST: z.enum(['0.0.0.0', '127.0.0.1']).default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRO_PORT: portSchema.default(8081),
  PREVIEW_PORT: portSchema.default(5173),
  SUGGESTIONS: z.enum(['real', 'stub', 'failing']).default('real'),
});

export type DevelopmentConfig = z.output<typeof environmentSchema>;

export function readDevelopmentConfig(
  environment: NodeJS.ProcessEnv,
): DevelopmentConfig {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  return result.data;
}

export function getDevelopmentStorage(): DevelopmentStorage {
  const databaseUrl = readDatabaseUrl({
    DATABASE_URL: getDevelopmentDatabaseUrl(),
  });
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  if (!/^[\w-]+$/.test(databaseName)) {
    throw new Error(
      'DATABASE_URL must end in a database name of letters, digits, "_" or "-"',
    );
  }
  return {
    databaseUrl,
    databaseName,
    mediaDirectory: path.join(__dirname, '../../.data/media', databaseName),
  };
}

export async function assertPortIsFree(
  variableName: string,
  port: number,
  host: string,
): Promise<void> {
  const server = net.createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') {
      throw new Error(
        `Port ${port} is in use. Stop the process that listens on it, or set ${variableName}.`,
      );
    }
    throw error;
  }
  await once(server.close(), 'close');
}

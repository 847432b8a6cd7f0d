import { z } from 'zod';

import { DEFAULT_BUSINESS_TIME_ZONE } from '@kulis/domain';

function isTimeZone(timeZone: string): boolean {
  // Node.js accepts an offset such as +03:00, which PostgreSQL reads with the opposite sign.
  if (/^[+-]/.test(timeZone)) {
    return false;
  }
  try {
    new Date().toLocaleDateString('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string('is required')
    .regex(
      /^postgres(ql)?:\/\/[^#]*$/,
      'must be a postgres:// URL with special characters percent-encoded',
    ),
});

const storageEnvironmentSchema = databaseEnvironmentSchema.extend({
  MEDIA_DIRECTORY: z.string('is required'),
});

const serverEnvironmentSchema = storageEnvironmentSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  BUSINESS_TIME_ZONE: z
    .string()
    .refine(isTimeZone, 'must be an IANA time zone')
    .default(DEFAULT_BUSINESS_TIME_ZONE),
  TRUSTED_PROXY_COUNT: z.coerce
    .number('must be a non-negative integer')
    .int()
    .min(0)
    .default(0),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

export type StorageConfig = z.output<typeof storageEnvironmentSchema>;
export type ServerConfig = z.output<typeof serverEnvironmentSchema>;

export function readServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return parseEnvironment(serverEnvironmentSchema, environment);
}

export function readStorageConfig(
  environment: NodeJS.ProcessEnv,
): StorageConfig {
  return parseEnvironment(storageEnvironmentSchema, environment);
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

function parseEnvironment<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  // An empty variable counts as unset; PORT= would otherwise be coerced to 0.
  const variables = Object.entries(environment).filter(([, value]) =>
    value?.trim(),
  );
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(`Invalid configuration. ${problems.join('; ')}`);
  }
  return result.data;
}

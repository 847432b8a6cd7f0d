import { dropDatabase } from '../../server/databases';

export default async function dropTemplateDatabases(): Promise<void> {
  for (const variableName of [
    'TEMPLATE_DATABASE_NAME',
    'UPGRADED_TEMPLATE_DATABASE_NAME',
  ]) {
    const databaseName = process.env[variableName];
    if (databaseName) {
      await dropDatabase(databaseName);
      delete process.env[variableName];
    }
  }
}

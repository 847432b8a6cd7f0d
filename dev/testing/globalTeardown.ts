import { dropDatabase } from '../server/databases';

export default async function dropTemplateDatabase(): Promise<void> {
  if (process.env.TEMPLATE_DATABASE_NAME) {
    await dropDatabase(process.env.TEMPLATE_DATABASE_NAME);
    delete process.env.TEMPLATE_DATABASE_NAME;
  }
}

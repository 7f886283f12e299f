import { migrateDatabase } from '@shuttle/server/database/migrate';
import { LOCAL_ENVIRONMENT } from '../stand-ins/local-environment';
import { createTemporaryDatabase } from './temporary-database';

/** Global set-up for both test runners: migrates once, and each test server copies the result. */
export default async function createTemplateDatabase() {
  const template = await createTemporaryDatabase();
  try {
    await migrateDatabase(template.url, {
      timeZone: LOCAL_ENVIRONMENT.TIME_ZONE,
      currency: LOCAL_ENVIRONMENT.CURRENCY,
    });
  } catch (error) {
    await template.drop();
    throw error;
  }
  process.env.TEMPLATE_DATABASE = template.name;
  return template.drop;
}

import { randomBytes } from 'node:crypto';
import { readCliSettings } from '@shuttle/server/cli/cli-database';
import { replaceDatabaseName, runWithConnection } from '@shuttle/server/database/connect';

/**
 * A new database on the server that DATABASE_URL names; that database itself is not touched.
 * It is a copy of `templateName`, and by default empty.
 */
export async function createTemporaryDatabase(templateName = 'template0') {
  const serverUrl = readCliSettings().DATABASE_URL;
  const name = `shuttle_test_${randomBytes(6).toString('hex')}`;

  async function runOnServer(statement: string): Promise<void> {
    await runWithConnection(replaceDatabaseName(serverUrl, 'postgres'), (client) =>
      client.query(statement),
    );
  }

  await runOnServer(`create database ${name} encoding 'UTF8' template ${templateName}`);
  return {
    name,
    url: replaceDatabaseName(serverUrl, name),
    drop: () => runOnServer(`drop database ${name} with (force)`),
  };
}

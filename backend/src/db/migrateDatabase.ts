import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { MIGRATIONS_DIRECTORY } from '../paths';
import { connectClient } from './Database';

/**
 * Applies the missing migrations. The database's format version is the number of migrations
 * applied to it; this throws, and changes nothing, if that exceeds the number that it has.
 */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const config = { migrationsFolder: MIGRATIONS_DIRECTORY };
  const supportedVersion = readMigrationFiles(config).length;
  const client = await connectClient(databaseUrl);
  try {
    // Processes that start together take turns. The lock ends with the connection.
    await client.query("SELECT pg_advisory_lock(hashtext('tankside migrations'))");
    await migrate(drizzle({ client }), config);
    const { rows } = await client.query('SELECT id FROM drizzle.__drizzle_migrations');
    if (rows.length > supportedVersion) {
      throw new Error(
        `The database has format version ${rows.length}, but this server supports at most ${supportedVersion}. Upgrade the server.`,
      );
    }
  } finally {
    await client.end();
  }
}

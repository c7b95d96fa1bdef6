import path from 'node:path';
import type { FastifyBaseLogger } from 'fastify';
import { runner } from 'node-pg-migrate';
import { CONNECTION_TIMEOUT_MS } from './connection';

export async function migrateDatabase(
  databaseUrl: string,
  logger: FastifyBaseLogger,
): Promise<void> {
  try {
    await runner({
      databaseUrl: {
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      },
      dir: path.join(__dirname, '../migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      // Instances that start together migrate one after the other.
      advisoryLockMode: 'wait',
      logger,
    });
  } catch (error) {
    throw new Error('cannot migrate the PostgreSQL database at DATABASE_URL', {
      cause: error,
    });
  }
}

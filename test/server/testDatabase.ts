import { randomBytes } from 'node:crypto';
import type { QueryResultRow } from 'pg';
import {
  createDatabaseIfMissing,
  getDevelopmentDatabaseUrl,
  queryDatabase,
  replaceDatabaseName,
} from '../../dev/developmentDatabase';

/** Creates a database on the development server: empty, or a copy of `templateName`. */
export async function createTestDatabase(templateName?: string) {
  const name = `dotleaf_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  const maintenanceUrl = replaceDatabaseName(url, 'postgres');
  if (templateName === undefined) {
    await createDatabaseIfMissing(url);
  } else {
    await queryDatabase(
      maintenanceUrl,
      `CREATE DATABASE ${name} TEMPLATE ${templateName}`,
    );
  }

  return {
    name,
    url,
    query: <Row extends QueryResultRow>(sql: string, parameters?: unknown[]) =>
      queryDatabase<Row>(url, sql, parameters),
    terminateConnections: () =>
      queryDatabase(
        maintenanceUrl,
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
        [name],
      ),
    drop: () =>
      queryDatabase(maintenanceUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

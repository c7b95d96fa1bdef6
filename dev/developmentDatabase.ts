import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/dotleaf_dev';
const CONNECTION_TIMEOUT_MS = 10_000;

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Rejects with a message that names PostgreSQL and DATABASE_URL. The caller ends the client. */
export async function connectToDatabase(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    // A host with several addresses fails with an AggregateError, whose message is empty.
    const reason = error.message || error.code;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${reason}). Start PostgreSQL, or set DATABASE_URL to its address.`,
      { cause: error },
    );
  });
  return client;
}

export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters?: unknown[],
): Promise<Row[]> {
  const client = await connectToDatabase(databaseUrl);
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const databaseName = getDatabaseName(databaseUrl);
  const rows = await queryDatabase(
    maintenanceUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (rows.length === 0) {
    await queryDatabase(
      maintenanceUrl,
      `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

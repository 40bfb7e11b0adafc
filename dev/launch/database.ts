import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, defaults, escapeIdentifier, type QueryResult } from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/private/tmp', '/tmp'];

// For a URL without a host or user, connect as the Go server's driver does.
defaults.host = SOCKET_DIRECTORIES.find(directory => existsSync(directory));
defaults.user = userInfo().username;

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres:///rankline_dev';

/** Returns the URL of another database on the server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `sql` in the maintenance database, which every server has. */
export async function runMaintenanceQuery(sql: string): Promise<QueryResult> {
  const client = new Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    return await client.query(sql);
  } finally {
    await client.end();
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(
    `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}

import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import path from 'node:path';
import {Client, escapeIdentifier, escapeLiteral} from 'pg';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

const ENV_FILE_PATH = path.join(import.meta.dirname, '../.env');
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Prefers the Unix socket, on which the current system user needs no password. */
function getLocalDatabaseUrl(): string {
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(path.join(directory, '.s.PGSQL.5432')),
  );
  const url = `postgres://${encodeURIComponent(userInfo().username)}@localhost/stillpost_dev`;
  return socketDirectory ? `${url}?host=${socketDirectory}` : url;
}

/** DATABASE_URL from the environment or server/.env, or else the local server. */
export function getDevDatabaseUrl(): string {
  if (existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
  return process.env.DATABASE_URL || getLocalDatabaseUrl();
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function executeStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export function createDatabase(
  name: string,
  templateName = 'template1',
): Promise<void> {
  return executeStatement(
    getSiblingDatabaseUrl('postgres'),
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(templateName)}`,
  );
}

/** `WITH (FORCE)` fails for a role without superuser rights while autovacuum runs in the database. */
async function dropDatabase(name: string): Promise<void> {
  const serverUrl = getSiblingDatabaseUrl('postgres');
  await executeStatement(
    serverUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = ${escapeLiteral(name)} AND usename = current_user`,
  );
  await executeStatement(
    serverUrl,
    `DROP DATABASE IF EXISTS ${escapeIdentifier(name)}`,
  );
}

/** Creates a database with a random name on the server that DATABASE_URL names. */
export async function createTemporaryDatabase(
  templateName?: string,
): Promise<TemporaryDatabase> {
  const name = `stillpost_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, templateName);
  return {
    name,
    url: getSiblingDatabaseUrl(name),
    drop: () => dropDatabase(name),
  };
}

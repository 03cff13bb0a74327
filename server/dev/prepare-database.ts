import {
  createDatabase,
  executeStatement,
  getDatabaseName,
} from './dev-database.js';
import {migrateDatabase} from './migrate-database.js';

/** A problem of the developer's machine. Its message is one line that names the fix. */
export class SetupError extends Error {}

const DATABASE_MISSING = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';
const LOGIN_REFUSED_CLASS = '28';

export function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function describeDatabaseError(
  error: unknown,
  databaseUrl: string,
): string {
  const {username, host, searchParams} = new URL(databaseUrl);
  const code = getErrorCode(error);
  if (code === INSUFFICIENT_PRIVILEGE) {
    return `PostgreSQL role "${username}" cannot create databases. Run: sudo -u postgres psql -c 'ALTER ROLE "${username}" CREATEDB'`;
  }
  // node-postgres reports a missing password itself, without an SQLSTATE code.
  if (code.startsWith(LOGIN_REFUSED_CLASS) || String(error).includes('SASL')) {
    return `PostgreSQL refused the login of "${username}". Run "sudo -u postgres createuser --createdb ${username}", or correct DATABASE_URL in server/.env.`;
  }
  return `PostgreSQL is not reachable at ${searchParams.get('host') ?? host} (${code || String(error)}). Start it, or set DATABASE_URL in server/.env.`;
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<boolean> {
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
    return false;
  } catch (error) {
    if (getErrorCode(error) !== DATABASE_MISSING) {
      throw error;
    }
    await createDatabase(getDatabaseName(databaseUrl));
    return true;
  }
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(
  databaseUrl: string,
): Promise<{wasCreated: boolean}> {
  if (!URL.canParse(databaseUrl) || !getDatabaseName(databaseUrl)) {
    throw new SetupError(
      'DATABASE_URL must have the form postgres://user:password@host:5432/database.',
    );
  }
  const wasCreated = await createDatabaseIfMissing(databaseUrl).catch(
    (error: unknown) => {
      throw new SetupError(describeDatabaseError(error, databaseUrl));
    },
  );
  await migrateDatabase(databaseUrl);
  return {wasCreated};
}

import type {ClientBase} from 'pg';
import type {DataSourceOptions} from 'typeorm';

import {SECOND_MS} from '../common/durations.js';
import {ENTITIES} from './entities.js';
import {MIGRATIONS} from './migrations/index.js';

async function configureConnection(client: ClientBase): Promise<void> {
  // TypeORM adds its listener after a checkout, and an earlier error event would
  // end the process. The next query on the connection fails instead.
  client.on('error', () => undefined);
  // A frozen or unreachable process must not hold an account or a scheduled task locked.
  await client.query(`SET idle_in_transaction_session_timeout = '60s'`);
  // Compiling takes longer than running any of the server's queries.
  await client.query('SET jit = off');
}

/** Options of node-postgres's pool. Keep-alive probes end a query whose server is unreachable. */
export const POOL_OPTIONS = {
  onConnect: configureConnection,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10 * SECOND_MS,
};

export function createDataSourceOptions(
  url: string,
  poolSize?: number,
): DataSourceOptions {
  return {
    type: 'postgres',
    url,
    poolSize,
    // Without a timeout, a connection attempt can block a fetch loop or the scheduler indefinitely.
    connectTimeoutMS: 10 * SECOND_MS,
    extra: POOL_OPTIONS,
    entities: ENTITIES,
    migrations: MIGRATIONS,
    synchronize: false,
    // Selects gen_random_uuid(), which is built in and needs no extension.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
  };
}

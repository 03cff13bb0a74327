import type {DataSourceOptions} from 'typeorm';

import {ENTITIES} from './entities.js';
import {MIGRATIONS} from './migrations/index.js';

export function createDataSourceOptions(
  url: string,
  poolSize?: number,
): DataSourceOptions {
  return {
    type: 'postgres',
    url,
    poolSize,
    entities: ENTITIES,
    migrations: MIGRATIONS,
    synchronize: false,
    // Selects gen_random_uuid(), which is built in and needs no extension.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
  };
}

import {DataSource} from 'typeorm';

import {createDataSourceOptions} from '../src/database/data-source-options.js';

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const dataSource = await new DataSource(
    createDataSourceOptions(databaseUrl),
  ).initialize();
  try {
    await dataSource.runMigrations();
  } finally {
    await dataSource.destroy();
  }
}

import type {TestProject} from 'vitest/node';

import {createTemporaryDatabase} from '../../dev/dev-database.js';
import {migrateDatabase} from '../../dev/migrate-database.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Vitest's global setup: migrates one database per run, which each test server copies. */
export async function setup(
  project: TestProject,
): Promise<() => Promise<void>> {
  const template = await createTemporaryDatabase();
  try {
    await migrateDatabase(template.url);
  } catch (error) {
    await template.drop();
    throw error;
  }
  project.provide('templateDatabaseName', template.name);
  return () => template.drop();
}

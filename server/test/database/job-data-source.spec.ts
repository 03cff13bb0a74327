import {range} from 'es-toolkit';
import {afterEach, beforeEach, describe, expect, it} from 'vitest';

import {
  type TemporaryDatabase,
  createTemporaryDatabase,
} from '../../dev/dev-database.js';
import {JobDataSource} from '../../src/database/job-data-source.js';

const SELECT_ITEM = 'SELECT * FROM item WHERE id = $1';

let database: TemporaryDatabase;
let dataSource: JobDataSource;

beforeEach(async () => {
  database = await createTemporaryDatabase();
  dataSource = await new JobDataSource(database.url, 1).initialize();
  await dataSource.query('CREATE TABLE item AS SELECT 1 AS id');
});
afterEach(async () => {
  await dataSource.destroy();
  await database.drop();
});

function listPreparedStatements() {
  return dataSource.query('SELECT statement FROM pg_prepared_statements');
}

describe("the jobs' connections", () => {
  it('prepare a repeated statement once', async () => {
    await dataSource.query(SELECT_ITEM, [1]);
    await dataSource.query(SELECT_ITEM, [2]);

    expect(await listPreparedStatements()).toEqual([{statement: SELECT_ITEM}]);
  });

  it('do not prepare a bulk insert', async () => {
    const ids = range(1, 101);

    await dataSource.query(
      `INSERT INTO item VALUES ${ids.map(id => `($${id})`).join(', ')}`,
      ids,
    );

    expect(await listPreparedStatements()).toEqual([]);
  });

  it('run a statement again after a migration has made it fail', async () => {
    await dataSource.query(SELECT_ITEM, [1]);
    await dataSource.query('ALTER TABLE item ADD COLUMN name text');
    await expect(dataSource.query(SELECT_ITEM, [1])).rejects.toThrow(
      'cached plan',
    );

    expect(await dataSource.query(SELECT_ITEM, [1])).toEqual([
      {id: 1, name: null},
    ]);
  });
});

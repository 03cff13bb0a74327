import {afterAll, expect, it} from 'vitest';

import {startTestServer} from '../support/index.js';

const server = await startTestServer();
afterAll(() => server.close());

it('migrates to the schema that the entities describe', async () => {
  const {upQueries} = await server.dataSource.driver
    .createSchemaBuilder()
    .log();

  expect(upQueries.map(({query}) => query)).toEqual([]);
});

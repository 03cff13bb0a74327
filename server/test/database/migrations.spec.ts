import {afterAll, beforeAll, expect, it} from 'vitest';

import {type TestServer, startTestServer} from '../support/index.js';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.close());

// TypeORM's schema introspection runs concurrent queries on one client, so pg prints a DeprecationWarning here.
it('migrates to the schema that the entities describe', async () => {
  const {upQueries} = await server.dataSource.driver
    .createSchemaBuilder()
    .log();

  expect(upQueries.map(({query}) => query)).toEqual([]);
});

import {once} from 'node:events';
import {type AddressInfo, createServer} from 'node:net';
import {DataSource} from 'typeorm';
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from 'vitest';

import {
  type TemporaryDatabase,
  createTemporaryDatabase,
} from '../../dev/dev-database.js';
import {createDataSourceOptions} from '../../src/database/data-source-options.js';

const BLOCK_DURATION_MS = 300;

let database: TemporaryDatabase;
let dataSource: DataSource;

beforeEach(async () => {
  database = await createTemporaryDatabase();
  dataSource = new DataSource(createDataSourceOptions(database.url));
  await dataSource.initialize();
});
afterEach(async () => {
  await dataSource.destroy();
  await database.drop();
});

/** A busy process reads a connection's greeting and its termination in one chunk. */
async function runOnBusyEventLoop(action: () => Promise<unknown>) {
  const cell = new Int32Array(new SharedArrayBuffer(4));
  const timer = setInterval(() => Atomics.wait(cell, 0, 0, BLOCK_DURATION_MS));
  await action().finally(() => clearInterval(timer));
}

describe('database connections', () => {
  it('do not crash the process when they are dropped as they open', async () => {
    const onUncaughtException = vi.fn();
    process.on('uncaughtExceptionMonitor', onUncaughtException);
    await dataSource.query(
      `ALTER DATABASE ${database.name} SET idle_session_timeout = 1`,
    );

    await runOnBusyEventLoop(() =>
      Promise.allSettled([
        dataSource.query('SELECT 1'),
        dataSource.query('SELECT 2'),
      ]),
    );

    expect(onUncaughtException).not.toHaveBeenCalled();
  });

  it('time out when the server accepts the socket and never responds', async () => {
    const unresponsiveServer = createServer(socket => socket.resume()).listen(
      0,
      '127.0.0.1',
    );
    onTestFinished(() => void unresponsiveServer.close());
    await once(unresponsiveServer, 'listening');
    const {port} = unresponsiveServer.address() as AddressInfo;

    const options = createDataSourceOptions(
      `postgres://test@127.0.0.1:${port}/test`,
    );

    await expect(new DataSource(options).initialize()).rejects.toThrow(
      'timeout',
    );
  });

  it('limit how long a stalled process holds the locks of a transaction', async () => {
    expect(
      await dataSource.query('SHOW idle_in_transaction_session_timeout'),
    ).toEqual([{idle_in_transaction_session_timeout: '1min'}]);
  });
});

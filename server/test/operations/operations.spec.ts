import {afterEach, describe, expect, it, vi} from 'vitest';

import {
  ApiClient,
  type TestServer,
  requireSuccess,
  startTestServer,
} from '../support/index.js';

const METRICS_TOKEN = 'metrics-token-for-tests';

let server: TestServer;
afterEach(() => server.close());

async function readMetric(name: string): Promise<number> {
  const content = await requireSuccess(
    new ApiClient(server.url, METRICS_TOKEN).get<Buffer>('/metrics'),
  );
  const line = content
    .toString()
    .split('\n')
    .find(candidate => candidate.startsWith(`${name} `));
  return Number(line?.slice(name.length));
}

describe('health checks', () => {
  it('reports the database without a session', async () => {
    server = await startTestServer();

    expect(await server.api.get('/health')).toMatchObject({
      status: 200,
      body: {info: {database: {status: 'up'}}},
    });
  });

  it('fails only readiness when the database does not answer', async () => {
    server = await startTestServer();
    vi.spyOn(server.dataSource, 'query').mockRejectedValue(
      new Error('Connection refused'),
    );

    expect(await server.api.get('/health')).toMatchObject({status: 503});
    expect(await server.api.get('/health/live')).toMatchObject({status: 200});
  });
});

describe('metrics', () => {
  it('are disabled by default', async () => {
    server = await startTestServer();

    expect(await server.api.get('/metrics')).toMatchObject({status: 404});
  });

  it("refuse a user's session token", async () => {
    server = await startTestServer({environment: {METRICS_TOKEN}});
    const account = await server.createTestAccount({skipSetup: true});

    expect(await account.api.get('/metrics')).toMatchObject({status: 401});
  });

  it('count quota units by method', async () => {
    server = await startTestServer({environment: {METRICS_TOKEN}});

    await server.createTestAccount({existingMessages: [{}, {}, {}]});

    expect(
      await readMetric(
        'stillpost_gmail_quota_units_total{method="messages.get.metadata"}',
      ),
    ).toBe(60);
  });

  it('show a stalled sync as lag and overdue holds', async () => {
    server = await startTestServer({environment: {METRICS_TOKEN}});
    const account = await server.createTestAccount();
    await account.createTestRule({
      conditions: [{field: 'toMeOnly'}],
      targetIntray: 'daily',
    });
    await account.deliverMessage();
    const historyCall = account.mailbox.faults.pauseCall({
      method: 'history.list',
    });

    await server.clock.advanceTo(new Date('2027-01-11T18:00:00Z'));
    await historyCall.reached;

    expect(await readMetric('stillpost_overdue_holds')).toBe(1);
    expect(await readMetric('stillpost_sync_lag_seconds')).toBeGreaterThan(
      7 * 3600,
    );
    historyCall.resume();
  });
});

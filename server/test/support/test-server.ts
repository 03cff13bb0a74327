import {DateTime, Duration, type DurationLikeObject} from 'luxon';
import {inject} from 'vitest';

import {AdjustableClock} from '../../dev/adjustable-clock.js';
import {ApiClient} from '../../dev/api-client.js';
import {
  type TemporaryDatabase,
  createTemporaryDatabase,
} from '../../dev/dev-database.js';
import {DevStack} from '../../dev/dev-stack.js';
import {waitForDueWork} from '../../dev/wait-for-work.js';
import {TestAccount, type TestAccountOptions} from './test-account.js';

export interface TestServerOptions {
  startTime?: Date | string;
  environment?: NodeJS.ProcessEnv;
  latencyMs?: number;
}

/** A Monday. */
const DEFAULT_START_TIME = '2027-01-11T10:00:00Z';

export class TestServer {
  constructor(
    readonly stack: DevStack,
    private readonly database: TemporaryDatabase,
  ) {}

  get url() {
    return this.stack.apiUrl;
  }

  get app() {
    return this.stack.app;
  }

  get dataSource() {
    return this.stack.dataSource;
  }

  get fakes() {
    return this.stack.fakes;
  }

  get clock() {
    return this.fakes.clock;
  }

  /** A client without a session. */
  get api() {
    return new ApiClient(this.url);
  }

  createTestAccount(options: TestAccountOptions = {}): Promise<TestAccount> {
    return TestAccount.create(this.stack, options);
  }

  /** Also waits for the work that becomes due. `clock.advanceBy` does not wait. */
  async advanceClock(target: DurationLikeObject | Date): Promise<void> {
    await (target instanceof Date
      ? this.clock.advanceTo(target)
      : this.clock.advanceBy(Duration.fromObject(target).toMillis()));
    if (this.stack.isAppRunning) {
      await waitForDueWork(this.stack);
    }
  }

  /** Advances to the next occurrence of `time` (HH:mm) in `zone`. */
  advanceClockToTime(time: string, zone = 'UTC'): Promise<void> {
    const now = DateTime.fromJSDate(this.clock.now(), {zone});
    const sameDayTime = DateTime.fromISO(`${now.toISODate()}T${time}`, {zone});
    return this.advanceClock(
      (sameDayTime > now
        ? sameDayTime
        : sameDayTime.plus({days: 1})
      ).toJSDate(),
    );
  }

  stopApp(): Promise<void> {
    return this.stack.stopApp();
  }

  /** Also waits for the work that became due while the app was stopped. */
  async startApp(): Promise<void> {
    await this.stack.startApp();
    await waitForDueWork(this.stack);
  }

  async close(): Promise<void> {
    await this.stack.close();
    await this.database.drop();
  }
}

/** Starts the fakes and the real app on a fresh database and free ports. */
export async function startTestServer({
  startTime = DEFAULT_START_TIME,
  environment,
  latencyMs,
}: TestServerOptions = {}): Promise<TestServer> {
  const database = await createTemporaryDatabase(
    inject('templateDatabaseName'),
  );
  try {
    const stack = await DevStack.start({
      databaseUrl: database.url,
      clock: AdjustableClock.startAt(new Date(startTime)),
      latencyMs,
      environment: {
        LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
        PROVIDER_TIMEOUT_MS: '2000',
        ...environment,
      },
    });
    return new TestServer(stack, database);
  } catch (error) {
    await database.drop();
    throw error;
  }
}

// `npm run dev`: the real server and the provider fakes on the development database.
import {AdjustableClock} from './adjustable-clock.js';
import {NEW_USER, RETURNING_USER, createDemoState} from './demo/seed-demo.js';
import {getDatabaseName, getDevDatabaseUrl} from './dev-database.js';
import {DevStack} from './dev-stack.js';
import {type DevState, loadDevState, saveDevState} from './dev-state.js';
import {LOOPBACK_HOST} from './http-listener.js';
import {SetupError, getErrorCode, prepareDatabase} from './prepare-database.js';
import {announceStack, waitForStopRequest} from './process-lifecycle.js';

const SAVE_INTERVAL_MS = 10_000;

async function loadOrCreateState(databaseUrl: string): Promise<DevState> {
  const {wasCreated} = await prepareDatabase(databaseUrl);
  const savedState = wasCreated
    ? undefined
    : loadDevState(getDatabaseName(databaseUrl));
  if (savedState) {
    return savedState;
  }
  console.log('Creating the demo mailboxes…');
  return {clockOffsetMs: 0, fakes: await createDemoState(databaseUrl)};
}

function startStack(databaseUrl: string, state: DevState): Promise<DevStack> {
  const {
    DEV_HOST = LOOPBACK_HOST,
    PORT = '4000',
    FAKES_PORT = '4010',
    RCT_METRO_PORT = '8081',
  } = process.env;
  return DevStack.start({
    databaseUrl,
    clock: new AdjustableClock(state.clockOffsetMs),
    state: state.fakes,
    host: DEV_HOST,
    apiPort: Number(PORT),
    fakesPort: Number(FAKES_PORT),
    appOrigins: ['localhost', LOOPBACK_HOST, DEV_HOST].map(
      host => `http://${host}:${RCT_METRO_PORT}`,
    ),
    environment: {JOB_CONCURRENCY: '10'},
  });
}

function describeStartupError(error: unknown): unknown {
  switch (getErrorCode(error)) {
    case 'EADDRINUSE':
      return `${String(error)}. Stop the process that uses the port, or set PORT and FAKES_PORT.`;
    case 'EADDRNOTAVAIL':
      return `${String(error)}. Set DEV_HOST to an address of this computer.`;
    default:
      return error instanceof SetupError ? error.message : error;
  }
}

async function runDevServer(): Promise<void> {
  const databaseUrl = getDevDatabaseUrl();
  const stack = await startStack(
    databaseUrl,
    await loadOrCreateState(databaseUrl),
  );
  const saveState = () =>
    saveDevState(getDatabaseName(databaseUrl), stack.fakes);
  saveState();
  setInterval(saveState, SAVE_INTERVAL_MS).unref();

  console.log(`API:          ${stack.apiUrl}`);
  console.log(`Dev console:  ${stack.fakes.url}`);
  console.log(
    `Mailboxes:    ${NEW_USER.emailAddress} (new), ${RETURNING_USER.emailAddress} (two weeks of use)`,
  );
  announceStack(stack);

  await waitForStopRequest();
  await stack.close();
  saveState();
}

try {
  await runDevServer();
} catch (error) {
  console.error(describeStartupError(error));
  process.exit(1);
}

// The process behind one Playwright worker: the dev stack on a fresh database and free ports.
import {DataSource} from 'typeorm';

import {AdjustableClock} from './adjustable-clock.js';
import {seedNewUser, seedReturningUser} from './demo/seed-demo.js';
import {createTemporaryDatabase} from './dev-database.js';
import {DevStack} from './dev-stack.js';
import {listAccountTables} from './list-account-tables.js';
import {migrateDatabase} from './migrate-database.js';
import {announceStack, waitForStopRequest} from './process-lifecycle.js';
import {waitForDueWork, waitUntilIdle} from './wait-for-work.js';

/** A Monday. */
const START_TIME = new Date('2027-01-11T09:41:00Z');

function addControlRoutes(stack: DevStack): void {
  const actionsByPath = {
    '/control/idle': () => waitUntilIdle(stack, {ignoreRetries: true}),
    '/control/demo-account': () => seedReturningUser(stack, 'UTC'),
    '/control/demo-mailbox': () => seedNewUser(stack.fakes),
    '/control/due-work': () => waitForDueWork(stack),
  };
  for (const [path, runAction] of Object.entries(actionsByPath)) {
    stack.fakes.requestHandler.post(path, async (_request, response) => {
      await runAction();
      response.json({});
    });
  }
  stack.fakes.requestHandler.get(
    '/control/accounts/:accountId/tables',
    async (request, response) => {
      response.json(
        await listAccountTables(
          stack.app.get(DataSource),
          request.params.accountId,
        ),
      );
    },
  );
}

const stopRequest = waitForStopRequest();
const database = await createTemporaryDatabase();
try {
  await migrateDatabase(database.url);
  const stack = await DevStack.start({
    databaseUrl: database.url,
    clock: AdjustableClock.startAt(START_TIME),
    appOrigins: process.argv.slice(2),
  });
  addControlRoutes(stack);
  announceStack(stack);
  await stopRequest;
  await stack.close();
} finally {
  await database.drop();
}

import {setTimeout} from 'node:timers/promises';

import type {ServerProcess} from '../../dev/cluster/server-process.js';
import {executeStatement} from '../../dev/dev-database.js';
import type {SeededRandom} from './seeded-random.js';
import type {SimulationState} from './simulation-state.js';

const DROPS_PER_ROUND = 2;
const ROUNDS_PER_API_KILL = 4;

const DROP_CONNECTIONS_SQL = `
  SELECT pg_terminate_backend(pid) FROM pg_stat_activity
  WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`;

async function recordInterruption(
  state: SimulationState,
  interrupt: () => Promise<void>,
): Promise<void> {
  const startMs = state.nowMs;
  await interrupt();
  state.timeline.interruptions.push({startMs, endMs: state.nowMs});
}

async function dropConnections(state: SimulationState): Promise<void> {
  await recordInterruption(state, () =>
    executeStatement(state.cluster.database.url, DROP_CONNECTIONS_SQL),
  );
  state.activity.addCount('Drops of all database connections');
}

async function killAndRestart(
  state: SimulationState,
  serverProcess: ServerProcess,
): Promise<void> {
  const killProcess = () => serverProcess.stop('SIGKILL');
  await (serverProcess.role === 'api'
    ? killProcess()
    : recordInterruption(state, killProcess));
  state.activity.addCount(`SIGKILLs: ${serverProcess.role}`);
  await serverProcess.start();
}

/** The drops come first, because a process may refuse to start without its database. */
export async function injectProcessFaults(
  state: SimulationState,
  random: SeededRandom,
  roundIndex: number,
): Promise<void> {
  const drawDelayMs = () => random.drawInteger(1000, 3000);
  for (let dropIndex = 0; dropIndex < DROPS_PER_ROUND; dropIndex += 1) {
    await setTimeout(drawDelayMs());
    await dropConnections(state);
  }
  const killsApi = roundIndex % ROUNDS_PER_API_KILL === 0;
  await Promise.all(
    state.cluster.processes.map(async serverProcess => {
      await setTimeout(drawDelayMs() * random.drawInteger(1, 2));
      const hasCrashed = serverProcess.pid === undefined;
      if (serverProcess.role !== 'api' || killsApi || hasCrashed) {
        await killAndRestart(state, serverProcess);
      }
    }),
  );
}

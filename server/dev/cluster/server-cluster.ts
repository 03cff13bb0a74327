import {rm} from 'node:fs/promises';
import path from 'node:path';

import type {Config} from '../../src/config/config.js';
import {connectFakes} from '../connect-fakes.js';
import {
  type TemporaryDatabase,
  createTemporaryDatabase,
} from '../dev-database.js';
import {type RunningFakes, startFakes} from '../fakes/start-fakes.js';
import {openHttpListener} from '../http-listener.js';
import {migrateDatabase} from '../migrate-database.js';
import {
  compileServer,
  createOutputDirectory,
  getCompiledPath,
} from './compile-server.js';
import {ServerProcess} from './server-process.js';
import {SharedClock} from './shared-clock.js';

export interface ClusterOptions {
  /** One process each. The first serves `apiUrl` and the webhooks. */
  roles: Config['processRole'][];
  startTime?: Date;
  latencyMs?: number;
  /** Overrides the development values of the server's environment variables. */
  environment?: NodeJS.ProcessEnv;
  /** A TypeScript module that calls `runChildProcess` and imports only from src/ and dev/. */
  entryPath?: string;
  nodeOptions?: string[];
}

export interface ServerCluster {
  apiUrl: string;
  /** They run in the calling process. Their clock is also that of every server process. */
  fakes: RunningFakes;
  database: TemporaryDatabase;
  config: Config;
  /** In the order of `roles`. */
  processes: ServerProcess[];
  /** Kills the processes and drops the database. */
  close(): Promise<void>;
}

async function findFreeUrl(): Promise<string> {
  const listener = await openHttpListener();
  await listener.close();
  return listener.url;
}

async function startResources(
  options: ClusterOptions,
  cleanup: AsyncDisposableStack,
): Promise<ServerCluster> {
  const {
    startTime = new Date(),
    entryPath = path.join(import.meta.dirname, 'child-entry.ts'),
    nodeOptions = [],
  } = options;
  const outputDirectory = await createOutputDirectory();
  cleanup.defer(() => rm(outputDirectory, {recursive: true}));
  await compileServer(outputDirectory, entryPath);

  const database = await createTemporaryDatabase();
  cleanup.defer(() => database.drop());
  await migrateDatabase(database.url);

  const clock = new SharedClock(path.join(outputDirectory, 'clock'), startTime);
  cleanup.defer(() => clock.close());
  const fakes = await startFakes({clock, latencyMs: options.latencyMs});
  cleanup.defer(() => fakes.close());

  const apiUrl = await findFreeUrl();
  const config = await connectFakes(fakes, {
    databaseUrl: database.url,
    apiUrl,
    environment: options.environment,
  });
  const processes = options.roles.map((processRole, index) => {
    const port = index === 0 ? Number(new URL(apiUrl).port) : 0;
    return cleanup.adopt(
      new ServerProcess(
        getCompiledPath(outputDirectory, entryPath),
        nodeOptions,
        {
          config: Object.assign({}, config, {processRole, port}),
          clockFilePath: clock.filePath,
        },
      ),
      serverProcess => serverProcess.stop('SIGKILL'),
    );
  });
  await Promise.all(processes.map(serverProcess => serverProcess.start()));
  const close = () => cleanup.disposeAsync();
  return {apiUrl, fakes, database, config, processes, close};
}

/** Starts real server processes on a fresh database, with the provider fakes on loopback. */
export async function startCluster(
  options: ClusterOptions,
): Promise<ServerCluster> {
  const cleanup = new AsyncDisposableStack();
  try {
    return await startResources(options, cleanup);
  } catch (error) {
    await cleanup.disposeAsync();
    throw error;
  }
}

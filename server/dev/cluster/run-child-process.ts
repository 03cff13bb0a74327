import type {INestApplication} from '@nestjs/common';
import {once} from 'node:events';

import type {Config} from '../../src/config/config.js';
import {createApp} from '../../src/create-app.js';
import {SharedClockReader} from './shared-clock.js';

/** The parent's first message. Each later one requests a `ResourceUsage`. */
export interface StartRequest {
  config: Config;
  clockFilePath: string;
}

export interface ResourceUsage {
  rssBytes: number;
  /** The largest of the samples since the previous request. */
  peakRssBytes: number;
  /** User and system time since the process started. */
  cpuTimeMs: number;
}

const MEMORY_SAMPLE_INTERVAL_MS = 20;

function serveResourceUsage(): void {
  let peakRssBytes = 0;
  setInterval(() => {
    peakRssBytes = Math.max(peakRssBytes, process.memoryUsage.rss());
  }, MEMORY_SAMPLE_INTERVAL_MS).unref();

  process.on('message', () => {
    const rssBytes = process.memoryUsage.rss();
    const {user, system} = process.cpuUsage();
    process.send?.({
      rssBytes,
      peakRssBytes: Math.max(peakRssBytes, rssBytes),
      cpuTimeMs: (user + system) / 1000,
    } satisfies ResourceUsage);
    peakRssBytes = 0;
  });
}

/** The counterpart of src/main.ts in a `ServerProcess`. `prepareApp` runs before the app starts. */
export async function runChildProcess(
  prepareApp?: (app: INestApplication) => void,
): Promise<void> {
  process.on('disconnect', () => process.exit(1));
  const [{config, clockFilePath}] = (await once(process, 'message')) as [
    StartRequest,
  ];
  const app = await createApp({
    config,
    clock: new SharedClockReader(clockFilePath),
  });
  prepareApp?.(app);
  app.enableShutdownHooks();
  await app.listen(config.port, config.host);
  serveResourceUsage();
  process.send?.(await app.getUrl());
}

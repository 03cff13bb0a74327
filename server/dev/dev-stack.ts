import type {NestExpressApplication} from '@nestjs/platform-express';
import {DataSource} from 'typeorm';

import type {Config} from '../src/config/config.js';
import {createApp} from '../src/create-app.js';
import {connectFakes} from './connect-fakes.js';
import type {DevConfigOptions} from './dev-config.js';
import type {FakesOptions} from './fakes/create-fakes.js';
import {type RunningFakes, startFakes} from './fakes/start-fakes.js';
import {type HttpListener, openHttpListener} from './http-listener.js';

export interface DevStackOptions
  extends FakesOptions, Omit<DevConfigOptions, 'apiUrl' | 'fakesUrl'> {
  /** Defaults to loopback. */
  host?: string;
  /** Both ports default to free ones. */
  apiPort?: number;
  fakesPort?: number;
}

/** The real server and the provider fakes in one process, on one clock. */
export class DevStack {
  private runningApp: NestExpressApplication | null = null;

  private constructor(
    readonly fakes: RunningFakes,
    readonly config: Config,
    private readonly apiListener: HttpListener,
  ) {}

  /** The database must be migrated. */
  static async start(options: DevStackOptions): Promise<DevStack> {
    const apiListener = await openHttpListener(options.apiPort, options.host);
    const fakes = await startFakes({...options, port: options.fakesPort});
    const config = await connectFakes(fakes, {
      ...options,
      apiUrl: apiListener.url,
    });
    const stack = new DevStack(fakes, config, apiListener);
    await stack.startApp();
    return stack;
  }

  get apiUrl(): string {
    return this.apiListener.url;
  }

  get isAppRunning(): boolean {
    return this.runningApp !== null;
  }

  get app(): NestExpressApplication {
    if (!this.runningApp) {
      throw new Error('The app is stopped; call startApp first');
    }
    return this.runningApp;
  }

  get dataSource(): DataSource {
    return this.app.get(DataSource);
  }

  async startApp(): Promise<void> {
    const app = await createApp({config: this.config, clock: this.fakes.clock});
    this.runningApp = await app.init();
    this.apiListener.setHandler(app.getHttpAdapter().getInstance());
  }

  /** The fakes keep running, and the API's port stays reserved for `startApp`. */
  async stopApp(): Promise<void> {
    const app = this.runningApp;
    this.runningApp = null;
    this.apiListener.setHandler(null);
    await app?.close();
  }

  async close(): Promise<void> {
    await this.stopApp();
    await Promise.all([this.apiListener.close(), this.fakes.close()]);
  }
}
